import type { Locator, Page } from '@playwright/test';
import { openTab, waitForDeviceRegistration, waitUntilCached } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getInboxRow, getNotification, getVisibleText } from './support/locators';
import { CUSTOMER_PHONE, FORMATTED_CUSTOMER_PHONE } from './support/records';

async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(30, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('a tap on an alert opens the conversation with the new message', async ({ page, signIn, simulator }) => {
  await Promise.all([waitForDeviceRegistration(page), signIn()]);
  await openTab(page, 'Account');
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  await getNotification(page).click();

  await expect(getButton(page, 'Call back')).toBeVisible();
  await expect(getVisibleText(page, 'Is my car ready?')).toHaveCount(1);
});

test('an offline search opens an earlier message', async ({ page, context, signIn, simulator }) => {
  await simulator.sendText(CUSTOMER_PHONE, 'The alternator whines');
  await simulator.sendText(CUSTOMER_PHONE, 'I can come at 3.');
  await signIn();
  await waitUntilCached(page, 'alternator');
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('alternator');
  await getButton(page, /alternator/).click();

  await expect(getButton(page, 'Call back')).toBeVisible();
  await expect(getVisibleText(page, 'The alternator whines')).toBeInViewport();
});

test('a new conversation comes into view above a full screen of rows', async ({
  page,
  signIn,
  simulator,
}) => {
  for (let suffix = 20; suffix < 34; suffix++) await simulator.sendText(`+131255501${suffix}`, 'Hello');
  await signIn();
  await expect(getInboxRow(page, '(312) 555-0133')).toBeInViewport();

  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  await expect(getInboxRow(page, FORMATTED_CUSTOMER_PHONE)).toBeInViewport({ ratio: 1 });
});

test('a swipe closes a conversation, and Undo returns it to the open ones', async ({
  page,
  signIn,
  simulator,
}) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Thanks!');
  await signIn();
  await page.getByRole('checkbox', { name: 'Open' }).click();
  const row = getInboxRow(page, FORMATTED_CUSTOMER_PHONE);

  await swipeLeft(page, row);
  await expect(page.getByText('No conversations match these filters.')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(row).toBeVisible();
});

test('a new message to a known number opens the existing conversation', async ({
  page,
  signIn,
  simulator,
}) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');
  await simulator.sendText(CUSTOMER_PHONE, 'I can come at 3.');
  await signIn();

  await getButton(page, 'New message').click();
  await page.getByRole('searchbox', { name: 'Name, phone or email' }).fill('312 555 0117');
  await getButton(page, 'Text (312) 555-0117').click();

  await expect(page.getByText('Is my car ready?')).toBeVisible();
});
