import type { Page } from '@playwright/test';

/** Call it before the launch. `pressedId` is the notification that launches the app. */
export async function prepareNotifications(page: Page, permission: string, pressedId = null) {
  await page.addInitScript(
    options =>
      window.addEventListener('previewready', () => {
        window.preview.pushGateway.permission = options.permission;
        if (options.pressedId) {
          window.preview.pushGateway.pressNotification(options.pressedId);
        }
      }),
    { permission, pressedId },
  );
}

export function listNotificationIds(page: Page) {
  return page.evaluate(() => window.preview.pushGateway.pendingNotifications.map(({ id }) => id));
}

export function pressNotification(page: Page, notificationId: string) {
  return page.evaluate(id => window.preview.pushGateway.pressNotification(id), notificationId);
}

/** Changes the permission in the system settings, and returns to the app. */
export function setNotificationPermission(page: Page, permission: string) {
  return page.evaluate(status => {
    window.preview.pushGateway.permission = status;
    window.preview.lifecycle.reenterForeground();
  }, permission);
}
