import axios from 'axios';
import type { AppDriver } from './appDriver';

export function createServerClient(token = null) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return axios.create({ baseURL: process.env.VITE_API_URL, proxy: false, headers });
}

export async function issueActivationCode() {
  const { data } = await createServerClient().post('/dev/activation-codes', {
    productId: 'yearly',
  });
  return data.code;
}

export async function redeemNewCode(client) {
  await client.post('/entitlement/redeem', { code: await issueActivationCode() });
}

/** Redeems a code for the account of the running app, and waits until the app has learned of it. */
export async function grantPremium({ page }: AppDriver) {
  const credentials = await page.waitForFunction(() => localStorage['keychain.credentials']);
  await redeemNewCode(createServerClient(JSON.parse(await credentials.jsonValue()).token));
  await page.evaluate(() => window.preview.lifecycle.reenterForeground());
  await page.waitForFunction(() => JSON.parse(localStorage['settings.deviceSettings']).entitlement);
}

export function setBillingOutcome({ page }: AppDriver, outcome: string) {
  return page.evaluate(value => {
    window.preview.billingScript.outcome = value;
  }, outcome);
}

/** Starts on Home. */
export async function openPaywall(app: AppDriver) {
  await app.press('Study plan');
  await app.press('Unlock with Premium');
}
