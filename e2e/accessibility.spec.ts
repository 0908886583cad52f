import { maxBy } from 'es-toolkit/array';
import theories from '../src/assets/catalog/seed.json';
import { expect, test } from './support/fixtures';

const longestCard = maxBy(
  theories.flatMap(theory => theory.cards).filter(card => card.translations.en.hints.length === 3),
  card => JSON.stringify(card.translations.en).length,
);

test.describe('edge case: large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(() => localStorage.setItem('preview.fontScale', '2'));
    await app.launchOnboarded();
    await page.evaluate(
      cardId =>
        window.preview.sqlConnection.executeBatch([
          { sql: 'UPDATE cards SET is_retired = id <> ?', parameters: [cardId] },
        ]),
      longestCard.id,
    );
    for (const buttonName of ['Start review', 'Hint', 'Next hint', 'Next hint']) {
      await app.press(buttonName);
    }
  });

  test('the card scrolls to its third hint', async ({ app }) => {
    const thirdHint = app.getText(longestCard.translations.en.hints[2]);

    await thirdHint.scrollIntoViewIfNeeded();

    await expect(thirdHint).toHaveCSS('font-size', '32px');
    await expect(thirdHint).toBeInViewport();
  });

  test('all four grades are readable and reachable', async ({ app }) => {
    await app.press('Show answer');

    for (const label of ['Don’t know', 'Unsure', 'Knew it', 'Perfect']) {
      const button = app.getButton(`${label}, 1 day`);
      await expect(button).toBeInViewport({ ratio: 1 });
      expect(await button.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
    }
  });
});

test('Reduce Motion replaces the slide of a card with a 100 ms fade', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchOnboarded();
  await app.press('Start review');
  await expect(app.getButton('Show answer')).toBeVisible();

  const durations = await page
    .locator('#root div')
    .evaluateAll(elements =>
      elements.map(element => window.getComputedStyle(element).animationDuration),
    );

  expect(new Set(durations)).toEqual(new Set(['0s', '0.1s']));
});
