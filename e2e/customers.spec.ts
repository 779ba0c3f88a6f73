import { openCustomerPanel } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { CUSTOMER, CUSTOMER_PHONE } from './support/records';

test.beforeEach(async ({ page, requestAsManager, signIn, simulator }) => {
  await requestAsManager('POST', '/customers', CUSTOMER);
  await simulator.sendText(CUSTOMER_PHONE, 'This is Marcus. Any news?');
  await signIn();
  await openCustomerPanel(page, CUSTOMER.name);
});

test('a vehicle is added from a lowercase VIN with spaces', async ({ page }) => {
  await getButton(page, 'Add vehicle').click();
  await page.getByRole('textbox', { name: 'VIN' }).fill('1hg cm826 33a004352');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '1HGCM82633A004352')).toBeVisible();
});

test("a manager deletes a customer, and the open conversation loses the customer's name", async ({
  page,
}) => {
  await getButton(page, 'Delete customer').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'This is [removed]. Any news?')).toBeVisible();
  await expect(page.getByText('Marcus')).toHaveCount(0);
});
