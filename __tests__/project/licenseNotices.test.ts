import { listLicenseNotices } from '../../scripts/licenseNotices';
import bundledNotices from '../../src/assets/licenses/notices.json';

test('notices.json equals the output of `npm run licenses:generate`', () => {
  expect(bundledNotices).toEqual(listLicenseNotices());
});
