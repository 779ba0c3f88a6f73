import { expect, test } from './support/fixtures';

test('acceptance check 1: a new dealership has an empty inbox', async ({ page, signIn }) => {
  await signIn();

  await expect(
    page.getByText('No conversations yet — calls, texts, emails and chats will appear here.'),
  ).toBeVisible();
});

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
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await response;
  }

  await expect(page.getByRole('button', { name: /Try again in \d+ s/ })).toBeDisabled();
});
