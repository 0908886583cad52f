import { expect, type Page } from '@playwright/test';
import { SAMPLE_LEARNERS } from '../../dev/sampleLearners/learners';
import { grantPremium } from './premium';

/** A Wednesday. */
export const DEFAULT_TIME = '2027-09-08T09:41:00+09:00';

/** Operates the preview as a learner would. Locators skip the screens beneath the current one. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens a new install whose clock starts at `time`. */
  async launch(time = DEFAULT_TIME) {
    await this.page.addInitScript(
      offsetMs => {
        localStorage['preview.clockOffsetMs'] ??= offsetMs;
      },
      Date.parse(time) - Date.now(),
    );
    await this.page.goto(process.env.PREVIEW_URL);
    await this.page.waitForFunction(() => window.preview);
  }

  /** Opens Home on an install whose trial started at `time`, unless `settings` say otherwise. */
  async launchOnboarded({ time = DEFAULT_TIME, settings = {} } = {}) {
    const trialStartedAt = new Date(time).toISOString();
    await this.page.addInitScript(
      json => {
        localStorage['settings.deviceSettings'] ??= json;
      },
      JSON.stringify({ isOnboarded: true, trialStartedAt, ...settings }),
    );
    await this.launch(time);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Opens Home with a generated history. `learner` is a name in SAMPLE_LEARNERS, or its options. */
  async launchSampleLearner(
    learner,
    { time = DEFAULT_TIME, isPremium = false, isOnline = true } = {},
  ) {
    await this.pauseQueriesAtLaunch('PRAGMA user_version');
    await this.launch(time);
    // Offline, premium is only a cached entitlement, which the first refresh removes.
    const entitlement =
      isPremium && !isOnline ? { expiresAt: '2099-01-01T00:00:00.000Z', refreshedAt: time } : null;
    await this.page.evaluate(
      async options => {
        await window.preview.loadSampleLearner(options.learner);
        const settings = JSON.parse(localStorage['settings.deviceSettings']);
        localStorage['settings.deviceSettings'] = JSON.stringify({
          ...settings,
          entitlement: options.entitlement,
        });
        localStorage['preview.isOnline'] = options.isOnline;
      },
      { learner: SAMPLE_LEARNERS[learner] ?? learner, entitlement, isOnline },
    );
    await this.page.reload();
    await expect(this.page.getByRole('tablist')).toBeVisible();
    if (isPremium && isOnline) {
      await grantPremium(this);
    }
  }

  /** Holds the statements that contain `sqlFragment` during the first launch of the page. */
  async pauseQueriesAtLaunch(sqlFragment: string) {
    await this.page.addInitScript(fragment => {
      if (performance.getEntriesByType('navigation')[0].type === 'navigate') {
        window.addEventListener('previewready', () =>
          window.preview.sqlConnection.pauseStatements(fragment),
        );
      }
    }, sqlFragment);
  }

  /** Sets the phone's clock while the app is in the background. */
  async reopenAt(time: string) {
    await this.page.evaluate(timestamp => {
      window.preview.clock.setTime(timestamp);
      window.preview.lifecycle.reenterForeground();
    }, time);
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate(value => window.preview.network.setOnline(value), isOnline);
  }

  /** Uses the keyboard, which the guard against double taps does not delay. */
  async gradeCards(grade: string, cardCount = 1) {
    for (let index = 0; index < cardCount; index += 1) {
      await this.getButton('Show answer').press('Enter');
      const gradeButton = this.getButton(new RegExp(`^${grade}, `));
      await gradeButton.press('Enter');
      await expect(gradeButton).toBeHidden();
    }
  }
}
