import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy, uniq } from 'es-toolkit/array';
import type { LicenseNotice } from '../src/assets/licenses';

interface LockedPackage {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
}

/** Removes the hard line breaks and horizontal rules, which do not fit a phone's width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageNotice(directory: string, { license = '' }: LockedPackage): LicenseNotice {
  const { name } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  return {
    packageNames: [name],
    license,
    text: fileName
      ? readLicenseText(join(directory, fileName))
      : `License: ${license}. Full text: https://spdx.org/licenses/`,
  };
}

function listPackageNotices(): LicenseNotice[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  // Optional packages are build tools for one operating system, and would make the output vary.
  return Object.entries(lockedPackages)
    .filter(
      ([directory, entry]) => directory && !entry.dev && !entry.devOptional && !entry.optional,
    )
    .map(([directory, entry]) => readPackageNotice(directory, entry));
}

/** Lists the notices of the font and the production packages, merging those with equal `text`. */
export function listLicenseNotices(): LicenseNotice[] {
  return [
    {
      packageNames: ['Pretendard'],
      license: 'OFL-1.1',
      text: readLicenseText('src/assets/fonts/OFL.txt'),
    },
    ...Object.values(groupBy(listPackageNotices(), notice => notice.text)).map(group => ({
      ...group[0],
      packageNames: uniq(group.flatMap(notice => notice.packageNames)),
    })),
  ];
}
