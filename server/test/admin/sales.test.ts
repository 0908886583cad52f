import { describe, expect, test } from 'vitest';
import { pendingCodeDownloads } from '../../src/admin/tables.js';
import {
  createAdminSite,
  getFieldErrors,
  getFormValues,
  getPageText,
  submitPage,
} from '../helpers/adminSite.js';
import { createGuest } from '../helpers/users.js';

const product = {
  id: 'monthly',
  name_en: 'Monthly',
  name_ko: '1개월',
  price: '4,900',
  duration_days: '30',
  purchase_url: 'https://shop.example.com/monthly',
};

async function createSiteWithProduct(values = {}) {
  const site = await createAdminSite();
  const page = await submitPage(site.editor, '/new-product', 'Save product', {
    ...product,
    ...values,
  });
  return { ...site, page };
}

async function listProducts(server) {
  return (await server.api.get('/products')).body.products;
}

describe('products', () => {
  test.each([
    ['4,900', 'KRW', 4900],
    ['19.99', 'usd', 1999],
  ])('offers a product for %s %s to the app', async (price, currency, priceMinorUnits) => {
    const { server } = await createSiteWithProduct({ price, currency });

    expect(await listProducts(server)).toMatchObject([{ id: 'monthly', priceMinorUnits }]);
  });

  test.each([
    ['price', '39.000'],
    ['price', '4,99'],
    ['price', ''],
    ['currency', 'WON'],
    ['duration_days', '0'],
    ['purchase_url', 'shop.example.com'],
  ])('marks the %s "%s" and keeps the input', async (name, value) => {
    const { page } = await createSiteWithProduct({ [name]: value });

    expect(Object.keys(getFieldErrors(page))).toEqual([name]);
    expect(getFormValues(page.text)).toMatchObject({ ...product, [name]: value });
  });

  test('refuses an id that is taken', async () => {
    const { editor } = await createSiteWithProduct();

    const page = await submitPage(editor, '/new-product', 'Save product', product);

    expect(getFieldErrors(page)).toEqual({ id: 'This ID is already in use. Choose another.' });
  });

  test('hides a product from the app', async () => {
    const { server, editor } = await createSiteWithProduct();

    await submitPage(editor, '/products/monthly', 'Save product', { status: 'inactive' });

    expect(await listProducts(server)).toEqual([]);
  });

  test("a stale form does not overwrite another editor's price", async () => {
    const { server, editor } = await createSiteWithProduct();
    const staleForm = await editor.openPage('/products/monthly');
    await submitPage(editor, '/products/monthly', 'Save product', { price: '5900' });

    await editor.submitForm(staleForm, 'Save product', { name_en: 'Month' }).expect(409);

    expect(await listProducts(server)).toMatchObject([{ priceMinorUnits: 5900 }]);
  });
});

describe('activation codes', () => {
  async function issueCodes(codeCount = '2') {
    const { server, editor } = await createSiteWithProduct();
    const page = await submitPage(editor, '/codes', 'Issue codes', { label: 'March', codeCount });
    const downloadCodes = async () =>
      (await editor.submitForm(page, 'Download once')).text.match(/^\w{4}(-\w{4}){3}/gm);
    const redeemCode = async code =>
      (await createGuest(server)).api.post('/entitlement/redeem').send({ code });
    return { server, editor, page, downloadCodes, redeemCode };
  }

  test('a downloaded code unlocks premium and is counted', async () => {
    const { editor, downloadCodes, redeemCode } = await issueCodes();
    const [code] = await downloadCodes();

    const response = await redeemCode(code);

    expect(response.body).toEqual({ tier: 'premium', expiresAt: '2027-03-31T00:00:00.000Z' });
    expect(getPageText(await editor.openPage('/codes'))).toContain('1 of 2 codes used');
  });

  test('a batch downloads only once', async () => {
    const { editor, page, downloadCodes } = await issueCodes();
    await downloadCodes();

    const secondResponse = await editor.submitForm(page, 'Download once');

    expect(getPageText(secondResponse)).toContain(
      'These codes were already downloaded or revoked.',
    );
  });

  test('codes that await download are not stored in plain text', async () => {
    const { server, downloadCodes } = await issueCodes();
    const [download] = await server.database.select().from(pendingCodeDownloads);

    const [code] = await downloadCodes();

    expect(download.encryptedCodes).not.toContain(code);
  });

  test('a revoked code is refused', async () => {
    const { editor, downloadCodes, redeemCode } = await issueCodes();
    const [code] = await downloadCodes();

    await submitPage(editor, '/codes', 'Revoke');

    expect((await redeemCode(code)).body.code).toBe('activation_code_invalid');
  });

  test.each(['0', '10001', '1.5', 'ten'])('rejects the count %s', async codeCount => {
    const { page } = await issueCodes(codeCount);

    expect(getFieldErrors(page)).toEqual({ codeCount: 'Enter a whole number from 1 to 10,000.' });
  });
});
