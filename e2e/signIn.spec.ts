import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test('a restart keeps the user signed in', async ({ page, signIn }) => {
  await signIn();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('five wrong passwords start the cooldown', async ({ page, dealership }) => {
  await page.goto('/');
  await page.getByLabel('Work email').fill(dealership.manager.email);
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    const response = page.waitForResponse('**/auth/login');
    await getButton(page, 'Sign in').click();
    await response;
  }

  await expect(getButton(page, /Try again in \d+ s/)).toBeDisabled();
});
