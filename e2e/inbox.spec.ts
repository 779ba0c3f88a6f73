import type { Locator, Page } from '@playwright/test';
import type { InboxPage } from '../src/api/generated';
import { expect, test } from './support/fixtures';

const CUSTOMER_PHONE = '+13125550117';
const OTHER_PHONE = '+13125550148';

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, Text` });
}

function getNotification(page: Page) {
  return page.getByRole('link', { name: 'New conversation' });
}

async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(30, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 2: a text from a new number appears as an unread conversation with an alert', async ({
  page,
  signIn,
  simulator,
  requestAsManager,
}) => {
  await Promise.all([page.waitForResponse('**/devices'), signIn()]);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  await expect(getNotification(page)).toHaveAccessibleName(/\(312\) 555-0117 Is my car ready\?/);
  await expect(getRow(page, '(312) 555-0117')).toHaveAccessibleName(/1 unread, Is my car ready\?/);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  const { items } = await requestAsManager<InboxPage>('GET', '/conversations');
  expect(items).toMatchObject([{ channel: 'sms', status: 'open', customer: { name: null } }]);
});

test('a tap on an alert opens the conversation with the new message', async ({ page, signIn, simulator }) => {
  await Promise.all([page.waitForResponse('**/devices'), signIn()]);
  await page.getByRole('tab', { name: 'Account' }).click();
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  await getNotification(page).click();

  await expect(page.getByRole('button', { name: 'Call back' })).toBeVisible();
  await expect(page.getByText('Is my car ready?').filter({ visible: true })).toHaveCount(1);
});

test('acceptance check 3: searching "4352" lists the owner of that VIN', async ({
  page,
  signIn,
  simulator,
  requestAsManager,
}) => {
  const { id } = await requestAsManager<{ id: string }>('POST', '/customers', {
    name: 'Marcus Bell',
    phones: [CUSTOMER_PHONE],
  });
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');
  await simulator.sendText(OTHER_PHONE, 'When does the shuttle run?');
  await requestAsManager('POST', `/customers/${id}/vehicles`, {
    vin: '1HGCM82633A004352',
    make: 'Honda',
    model: 'Accord',
  });
  await signIn();

  await page.getByRole('searchbox').fill('4352');

  await expect(getRow(page, 'Marcus Bell')).toContainText('Accord · 1HGCM82633A004352');
  await expect(getRow(page, '(312) 555-0148')).toBeHidden();
});

test('a new conversation comes into view above a full screen of rows', async ({
  page,
  signIn,
  simulator,
}) => {
  for (let suffix = 20; suffix < 34; suffix++) await simulator.sendText(`+131255501${suffix}`, 'Hello');
  await signIn();
  await expect(getRow(page, '(312) 555-0133')).toBeInViewport();

  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  await expect(getRow(page, '(312) 555-0117')).toBeInViewport({ ratio: 1 });
});

test('a swipe closes a conversation, and Undo returns it to the open ones', async ({
  page,
  signIn,
  simulator,
}) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Thanks!');
  await signIn();
  await page.getByRole('checkbox', { name: 'Open' }).click();
  const row = getRow(page, '(312) 555-0117');

  await swipeLeft(page, row);
  await expect(page.getByText('No conversations match these filters.')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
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

  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('searchbox', { name: 'Name, phone or email' }).fill('312 555 0117');
  await page.getByRole('button', { name: 'Text (312) 555-0117' }).click();

  await expect(page.getByText('Is my car ready?')).toBeVisible();
});
