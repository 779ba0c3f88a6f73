import type { Page } from '@playwright/test';
import type { Appointment, Customer, Dealership } from '../src/api/generated';
import { expect, test } from './support/fixtures';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
/** UTC-7 all year. */
const DEALERSHIP_TIME_ZONE = 'America/Phoenix';

test.use({
  timezoneId: 'Asia/Tokyo',
  dealershipFields: {
    timezone: DEALERSHIP_TIME_ZONE,
    slotCapacity: 1,
    businessHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '12:00' })),
  },
});

/** 9:00 at the dealership a week from today. In Tokyo that is already the next day. */
function getNextWeekStart() {
  const date = new Date(Date.now() + WEEK_MS).toLocaleDateString('en-CA', { timeZone: DEALERSHIP_TIME_ZONE });
  return `${date}T16:00:00.000Z`;
}

async function openFormForNextWeek(page: Page) {
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('button', { name: 'New appointment' }).click();
  await page.getByRole('button', { name: /Choose a customer/ }).click();
}

test("a phone in another time zone books a new customer at the dealership's time", async ({
  page,
  signIn,
  requestAsManager,
}) => {
  await signIn();
  await openFormForNextWeek(page);

  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Grace Kim');
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('(312) 555 0188');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('radio', { name: '9:00 AM, 1 left' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(page.getByRole('button', { name: /^9:00 AM, Grace Kim/ })).toBeVisible();
  const { items } = await requestAsManager<{ items: Appointment[] }>('GET', '/appointments');
  expect(items).toMatchObject([{ start: getNextWeekStart(), customer: { phone: '+13125550188' } }]);
});

test.describe('with a booking next week', () => {
  test.beforeEach(async ({ requestAsManager, signIn }) => {
    const { serviceTypes } = await requestAsManager<Dealership>('GET', '/dealership');
    const customer = await requestAsManager<Customer>('POST', '/customers', { name: 'Marcus Bell' });
    await requestAsManager('POST', '/appointments', {
      customerId: customer.id,
      serviceTypeId: serviceTypes[0]?.id,
      start: getNextWeekStart(),
    });
    await signIn();
  });

  test('a slot at capacity is rejected with "Slot full" (acceptance check 10)', async ({ page }) => {
    await openFormForNextWeek(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Marcus Bell' }).click();
    await page.getByRole('radio', { name: '9:00 AM, Full' }).click();

    const pendingResponse = page.waitForResponse('**/api/appointments');
    await page.getByRole('button', { name: 'Book appointment' }).click();

    expect((await pendingResponse).status()).toBe(422);
    await expect(page.getByText('Slot full. 10:00 AM is the next open time.')).toBeVisible();
  });

  test('the list is readable after a start without the server', async ({ page }) => {
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Marcus Bell'));
    await page.route('**/api/**', (route) => route.abort());

    await page.reload();
    await page.getByRole('tab', { name: 'Appointments' }).click();

    await expect(page.getByRole('button', { name: /^9:00 AM, Marcus Bell/ })).toBeVisible();
  });
});
