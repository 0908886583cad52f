import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy, uniq } from 'es-toolkit/array';
import type { LicenseNotice } from '../src/assets/licenses';

const OUTPUT_PATH = 'src/assets/licenses/notices.json';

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

const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  readFileSync('package-lock.json', 'utf8'),
).packages;

// Optional packages are build tools for one operating system, and would make the output vary.
const packageNotices = Object.entries(lockedPackages)
  .filter(([directory, entry]) => directory && !entry.dev && !entry.devOptional && !entry.optional)
  .map(([directory, entry]) => readPackageNotice(directory, entry));

const notices: LicenseNotice[] = [
  {
    packageNames: ['Pretendard'],
    license: 'OFL-1.1',
    text: readLicenseText('src/assets/fonts/OFL.txt'),
  },
  ...Object.values(groupBy(packageNotices, notice => notice.text)).map(group => ({
    ...group[0],
    packageNames: uniq(group.flatMap(notice => notice.packageNames)),
  })),
];

writeFileSync(OUTPUT_PATH, JSON.stringify(notices, null, 2));
execSync(`npx prettier --write ${OUTPUT_PATH}`);
