import { expect, type Page } from '@playwright/test';
import { listControlDefects } from './auditControls';

const DEVICES = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

const DEFAULT_VARIANT = { width: 390, language: 'en', theme: 'light' };

const VARIANTS = [390, 320].flatMap(width =>
  ['en', 'ko'].flatMap(language => ['light', 'dark'].map(theme => ({ width, language, theme }))),
);

async function applyVariant(page: Page, session, { width, language, theme }) {
  const { height, insets } = DEVICES[width];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(async systemLanguage => {
    const { operatingSystem, lifecycle } = window.preview;
    if (operatingSystem.language !== systemLanguage) {
      operatingSystem.language = systemLanguage;
      lifecycle.reenterForeground();
    }
    // The safe-area provider reads new insets at the end of a CSS transition.
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation instanceof CSSTransition)
        .map(({ finished }) => finished),
    );
    await new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 }));
    await document.fonts.ready;
  }, language);
}

const sessionsByPage = new WeakMap();

/**
 * Saves the current screen in each size, language and theme as
 * build/screenshots/<name>.<width>-<language>-<theme>.png. SCREENSHOT_VARIANTS is a regular
 * expression that selects among those suffixes.
 */
export async function captureScreen(page: Page, name: string) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  for (const variant of VARIANTS) {
    const suffix = `${variant.width}-${variant.language}-${variant.theme}`;
    if (new RegExp(process.env.SCREENSHOT_VARIANTS ?? '').test(suffix)) {
      await applyVariant(page, session, variant);
      await page.screenshot({
        path: `build/screenshots/${name}.${suffix}.png`,
        animations: 'disabled',
      });
      expect.soft(await listControlDefects(page), `${name}.${suffix}`).toEqual([]);
    }
  }
  await applyVariant(page, session, DEFAULT_VARIANT);
}
