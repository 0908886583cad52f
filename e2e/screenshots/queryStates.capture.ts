import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from './captureLoadingAndError';

const CARD_COUNTS_SQL = 'AS suspendedCount';
const THEORY_SQL = 'AS classroomApplication';

/** `path` lists the buttons that lead from `tab` to the screen. */
const SCREENS = [
  { name: 'bookmarks', sqlFragment: CARD_COUNTS_SQL, path: [/^Bookmarks/] },
  { name: 'own-cards', sqlFragment: CARD_COUNTS_SQL, path: [/^My cards/] },
  { name: 'library-subject', sqlFragment: CARD_COUNTS_SQL, path: [/^Psychology/] },
  { name: 'library-search', sqlFragment: CARD_COUNTS_SQL, path: ['Search theories'] },
  {
    name: 'library-theory',
    sqlFragment: THEORY_SQL,
    path: [/^Psychology/, /^Piaget's cognitive development/, 'Open theory'],
  },
  { name: 'recall', sqlFragment: THEORY_SQL, path: [/^Research/, 'Key-point recall'] },
  {
    name: 'card-actions',
    sqlFragment: 'SELECT value FROM records',
    tab: 'Home',
    path: ['Start review', 'Card actions'],
  },
];

for (const { name, sqlFragment, tab = 'Library', path } of SCREENS) {
  test(`${name} loading and error`, async ({ app }) => {
    await app.launchOnboarded();
    await app.openTab(tab);
    for (const buttonName of path.slice(0, -1)) {
      await app.press(buttonName);
    }
    const lastButton = app.getButton(path.at(-1));
    await expect(lastButton).toBeVisible();
    await captureLoadingAndError(app, name, sqlFragment, () => lastButton.click());
  });
}
