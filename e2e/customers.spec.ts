import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const CUSTOMER_PHONE = '+13125550117';
const REPAIR_ORDER = {
  roNumber: 'R10442',
  vin: '1HGCM82633A004352',
  openedAt: '2024-05-02',
  status: 'closed',
  lines: [{ description: 'Oil change', amountCents: 6995 }],
};

async function openCustomerPanel(page: Page) {
  await page.getByRole('button', { name: /Marcus Bell/ }).click();
  await page.getByRole('button', { name: /^Customer panel, / }).click();
  await expect(page.getByRole('heading', { name: 'Repair orders' })).toBeVisible();
}

test.beforeEach(async ({ requestAsManager, simulator }) => {
  await requestAsManager('POST', '/customers', { name: 'Marcus Bell', phones: [CUSTOMER_PHONE] });
  await simulator.sendText(CUSTOMER_PHONE, 'This is Marcus. Any news?');
});

test('an advisor has no Delete option (acceptance check 11)', async ({ page, dealership, signIn }) => {
  await signIn(dealership.advisor);

  await openCustomerPanel(page);

  await expect(page.getByRole('button', { name: /Delete/ })).toHaveCount(0);
});

test('the panel shows an imported repair order (acceptance check 12)', async ({
  page,
  request,
  dealership,
  signIn,
}) => {
  const signInResponse = await request.post('/api/auth/login', { data: dealership.manager });
  const { accessToken } = (await signInResponse.json()) as { accessToken: string };
  await request.post('/api/repair-orders/imports', {
    headers: { Authorization: `Bearer ${accessToken}` },
    multipart: {
      file: {
        name: 'orders.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify([REPAIR_ORDER])),
      },
    },
    failOnStatusCode: true,
  });
  await signIn();
  await openCustomerPanel(page);

  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByRole('textbox', { name: 'VIN' }).fill('1hg cm826 33a004352');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /^R10442/ })).toContainText(/R10442.*May 2, 2024.*\$69\.95/);
});

test("a manager deletes a customer, and the open conversation loses the customer's name", async ({
  page,
  signIn,
}) => {
  await signIn();
  await openCustomerPanel(page);

  await page.getByRole('button', { name: 'Delete customer' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('This is [removed]. Any news?').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Marcus')).toHaveCount(0);
});
