import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { listLicenseNotices } from './licenseNotices';

const OUTPUT_PATH = 'src/assets/licenses/notices.json';

writeFileSync(OUTPUT_PATH, JSON.stringify(listLicenseNotices(), null, 2));
execSync(`npx prettier --write ${OUTPUT_PATH}`);
