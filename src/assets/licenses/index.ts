/** One licence text, and the packages that carry it. */
export interface LicenseNotice {
  packageNames: string[];
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** scripts/buildLicenses.ts generates the file from the production dependencies. */
export async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  return (await import('./notices.json')).default;
}
