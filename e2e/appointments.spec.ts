import type { Appointment } from '../src/api/generated';
import { blockServer, openTab, waitUntilCached } from './support/actions';
import { getSlotStart, OPEN_NOW } from './support/businessHours';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createCustomerWithAppointment } from './support/records';

// UTC+14 is ahead of every time zone that OPEN_NOW can select.
test.use({ timezoneId: 'Pacific/Kiritimati', dealershipFields: { ...OPEN_NOW, slotCapacity: 1 } });

test("a phone in another time zone books a new customer at the dealership's time", async ({
  page,
  signIn,
  requestAsManager,
}) => {
  await signIn();
  await openTab(page, 'Appointments');
  await getButton(page, 'Next week').click();

  await getButton(page, 'New appointment').click();
  await getButton(page, /Choose a customer/).click();
  await getButton(page, 'New customer').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Grace Kim');
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('(312) 555 0188');
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: '5:00 PM, 1 left' }).click();
  await getButton(page, 'Book appointment').click();

  await expect(getButton(page, /^5:00 PM, Grace Kim/)).toBeVisible();
  const { items } = await requestAsManager<{ items: Appointment[] }>('GET', '/appointments');
  expect(items).toMatchObject([{ start: getSlotStart(17, 7), customer: { phone: '+13125550188' } }]);
});

test('the list is readable after a start without the server', async ({ page, signIn, requestAsManager }) => {
  await createCustomerWithAppointment(requestAsManager, { start: getSlotStart(9, 2), notes: 'Will wait' });
  await signIn();
  await waitUntilCached(page, 'Will wait');
  await blockServer(page);

  await page.reload();
  await openTab(page, 'Appointments');

  await expect(getButton(page, /^9:00 AM, Marcus Bell/)).toBeVisible();
});
