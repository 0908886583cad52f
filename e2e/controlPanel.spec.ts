import { createEmail } from './support/account';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test("the control panel's inbox shows a code that signs in", async ({ page }) => {
  const email = createEmail();
  const phone = page.frameLocator('iframe');
  await page.goto(process.env.PREVIEW_URL);
  await phone.getByRole('button', { name: 'I already have an account' }).click();
  await phone.getByRole('textbox', { name: 'Email address' }).fill(email);
  await phone.getByRole('button', { name: 'Send code' }).click();

  const code = await page.getByText(email).getByRole('mark').textContent();
  await phone.getByRole('textbox', { name: '6-digit code' }).fill(code);

  await expect(phone.getByRole('img', { name: 'Step 1 of 3' })).toBeVisible();
});
