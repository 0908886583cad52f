import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export async function openCardDetail(app: AppDriver) {
  await app.openTab('Library');
  await app.press('Search theories');
  await app.page.getByRole('textbox').fill('three sources of tentative');
  await app.press("Name Tyler's three sources");
}

/** Reviews the open, new card once on each of `dates`, and returns to its detail. */
export async function reviewOpenCard(app: AppDriver, dates: string[]) {
  await app.press('Card actions');
  await app.press(/^Bookmark$/);
  await app.press('Back');
  await app.press('Back');
  await app.press('Bookmarks');
  for (const date of dates) {
    await app.reopenAt(`${date}T08:00:00+09:00`);
    await app.press('Review 1 bookmark');
    await app.gradeCards('Knew it');
    await app.press(/^Done$/);
  }
  await app.press("Name Tyler's three sources");
  await expect(app.getText('Memory today')).toBeVisible();
}

export async function openReport(app: AppDriver) {
  await app.openTab('Stats');
  await app.press('Weekly report');
}
