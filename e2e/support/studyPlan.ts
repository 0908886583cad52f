import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** Starts on Home, and ends on the plan's screen. */
export async function createPlan(app: AppDriver) {
  await app.press('Study plan');
  await app.press('Create my plan');
  await expect(app.getButton('Recalculate plan')).toBeVisible();
}
