import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export function createEmail() {
  return `owl.${randomUUID().slice(0, 8)}@example.com`;
}

/** Sends a request to the server with the token in the keychain of `app`. */
async function requestAsDevice(app: AppDriver, method: string, path: string, data?: object) {
  const credentials = await app.page.waitForFunction(() => localStorage['keychain.credentials']);
  const { token } = JSON.parse(await credentials.jsonValue());
  return app.page.request.fetch(`${process.env.VITE_API_URL}${path}`, {
    method,
    data,
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
}

export async function listServerLogs(app: AppDriver) {
  const response = await requestAsDevice(app, 'GET', '/sync/logs');
  return (await response.json()).logs;
}

/** Submits the open sign-in screen, and returns the code that the local inbox received. */
export async function submitEmail(app: AppDriver, email: string) {
  await app.page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await app.press('Send code');
  await expect(app.getText('Check your email')).toBeVisible();
  return readLatestCode(app, email);
}

async function readLatestCode(app: AppDriver, email: string) {
  const response = await app.page.request.get(`${process.env.VITE_API_URL}/dev/inbox`, {
    params: { to: email },
  });
  return (await response.json()).messages[0].code;
}

export async function enterCode(app: AppDriver, code: string) {
  await app.page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function completeSignIn(app: AppDriver, email: string) {
  await enterCode(app, await submitEmail(app, email));
}

export async function signInFromSettings(app: AppDriver, email: string) {
  await app.openTab('Settings');
  await app.press('Add an email or sign in');
  await completeSignIn(app, email);
  await expect(app.getButton('Sign out')).toBeVisible();
}

export async function signInFromWelcome(app: AppDriver, email: string) {
  await app.press('I already have an account');
  await completeSignIn(app, email);
  await expect(app.page.getByRole('tablist')).toBeVisible();
}

export async function pressInDialog(app: AppDriver, name: string) {
  await app.page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function returnToForeground(app: AppDriver) {
  await app.page.evaluate(() => window.preview.lifecycle.reenterForeground());
}

/** Ends the session on the server, and lets the app find out. */
export async function revokeSession(app: AppDriver) {
  await requestAsDevice(app, 'POST', '/auth/logout');
  await returnToForeground(app);
}
