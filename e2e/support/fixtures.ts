import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

export { expect };

export const test = base.extend<{ app: AppDriver; secondApp: AppDriver }>({
  app: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await page.addInitScript(
      fontScale => localStorage.setItem('preview.fontScale', fontScale),
      process.env.FONT_SCALE ?? '1',
    );
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
  /** Another device, with its own storage. */
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});
