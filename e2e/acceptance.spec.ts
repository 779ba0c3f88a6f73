import type { Call, InboxPage } from '../src/api/generated';
import { openCustomerPanel, openTab, sendReply, waitForDeviceRegistration } from './support/actions';
import { CLOSED_NOW, getSlotStart, OPEN_NOW } from './support/businessHours';
import { expect, test } from './support/fixtures';
import { getButton, getInboxRow, getNotification, getVisibleText } from './support/locators';
import { attachCameraPhotos, getAttachedPhotoSize } from './support/photos';
import {
  createCustomerWithAppointment,
  createCustomerWithVehicle,
  CUSTOMER,
  CUSTOMER_PHONE,
  FORMATTED_CUSTOMER_PHONE,
} from './support/records';

const STAFF_MOBILE = '+16305550163';
const REPLY = 'It will be ready by 3 PM.';
const SENT_CAPTION = /· Sent$/;
const VEHICLE = { vin: '1HGCM82633A004352', make: 'Honda', model: 'Accord' };
const REPAIR_ORDER = {
  roNumber: 'R10442',
  vin: VEHICLE.vin,
  openedAt: '2024-05-02',
  status: 'closed',
  lines: [{ description: 'Oil change', amountCents: 6995 }],
};

test('1. Empty inbox: the manager of a fresh dealership sees the empty-state text', async ({
  page,
  signIn,
}) => {
  await signIn();

  await expect(
    page.getByText('No conversations yet — calls, texts, emails and chats will appear here.'),
  ).toBeVisible();
});

test('2. New SMS from unknown number: it appears without a refresh, unread and with an alert', async ({
  page,
  signIn,
  simulator,
  requestAsManager,
}) => {
  await Promise.all([waitForDeviceRegistration(page), signIn()]);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');

  const row = getInboxRow(page, FORMATTED_CUSTOMER_PHONE);
  await expect(row).toHaveAccessibleName(/1 unread, Is my car ready\?/);
  await expect(getNotification(page)).toHaveAccessibleName(/\(312\) 555-0117 Is my car ready\?/);
  const { items } = await requestAsManager<InboxPage>('GET', '/conversations');
  expect(items).toMatchObject([
    { channel: 'sms', status: 'open', customer: { name: null, phone: CUSTOMER_PHONE } },
  ]);
});

test('3. Search by VIN: "4352" lists the conversation of its owner', async ({
  page,
  signIn,
  simulator,
  requestAsManager,
}) => {
  await createCustomerWithVehicle(requestAsManager, VEHICLE);
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');
  await simulator.sendText('+13125550148', 'When does the shuttle run?');
  await signIn();

  await page.getByRole('searchbox').fill('4352');

  await expect(getInboxRow(page, CUSTOMER.name)).toContainText('Accord · 1HGCM82633A004352');
  await expect(getInboxRow(page, '(312) 555-0148')).toBeHidden();
});

test.describe('in an open text conversation', () => {
  test.beforeEach(async ({ page, simulator, signIn, requestAsManager }) => {
    await requestAsManager('PATCH', '/me', { mobile: STAFF_MOBILE });
    await simulator.sendText(CUSTOMER_PHONE, 'Any news on the brakes?');
    await signIn();
    await getInboxRow(page, FORMATTED_CUSTOMER_PHONE).click();
    await expect(getVisibleText(page, 'Text · Open · Unassigned')).toBeVisible();
  });

  test('4. Text reply: it shows as sent, and the status becomes waiting', async ({ page, simulator }) => {
    await sendReply(page, REPLY);

    await expect(getVisibleText(page, SENT_CAPTION)).toBeVisible();
    await expect(getVisibleText(page, 'Text · Waiting · Unassigned')).toBeVisible();
    expect((await simulator.waitForDelivery(CUSTOMER_PHONE)).body).toContain(REPLY);
  });

  test('5. Offline reply: it shows "Queued" and sends when online', async ({ page, context, simulator }) => {
    await context.setOffline(true);
    await sendReply(page, REPLY);
    await expect(getVisibleText(page, 'Queued')).toBeVisible();

    await context.setOffline(false);

    await expect(getVisibleText(page, SENT_CAPTION)).toBeVisible();
    expect((await simulator.waitForDelivery(CUSTOMER_PHONE)).body).toContain(REPLY);
  });

  test('6. Photo reply: two photos are resized and delivered as one MMS', async ({ page, simulator }) => {
    await attachCameraPhotos(page, [
      { width: 4000, height: 3000 },
      { width: 2400, height: 3200 },
    ]);
    expect(await getAttachedPhotoSize(page, 1)).toEqual({ width: 1600, height: 1200 });
    expect(await getAttachedPhotoSize(page, 2)).toEqual({ width: 1200, height: 1600 });

    await getButton(page, 'Send').click();

    expect(await simulator.waitForDelivery(CUSTOMER_PHONE)).toMatchObject({
      channel: 'mms',
      photoUrls: [expect.any(String), expect.any(String)],
    });
  });

  test('7. Masked callback: the staff phone rings first, and the customer sees the dealership number', async ({
    page,
    dealership,
    simulator,
  }) => {
    await getButton(page, 'Call back').click();

    const staffLeg = await simulator.waitForDelivery(STAFF_MOBILE);
    expect(staffLeg.channel).toBe('call');
    expect(await simulator.listDeliveries(CUSTOMER_PHONE)).toEqual([]);

    await simulator.sendTurn(staffLeg.id, { digit: '1' });

    const customerLeg = await simulator.waitForDelivery(CUSTOMER_PHONE);
    expect(customerLeg).toMatchObject({ channel: 'call', from: dealership.dealershipNumber });
  });
});

test.describe('outside business hours', () => {
  test.use({ dealershipFields: { ...CLOSED_NOW, aiEnabled: true } });

  test('8. After-hours AI booking: the AI books an oil change in Spanish and stores a transcript', async ({
    page,
    requestAsManager,
    signIn,
    simulator,
  }) => {
    const callerTurns = [
      'Hola, necesito un cambio de aceite.',
      'Un Honda CR-V 2019',
      'La primera',
      'Lucía Herrera',
      'Sí',
    ];
    const replyLanguages = new Set<string>();
    await signIn();

    const callId = await simulator.startCall(CUSTOMER_PHONE);
    for (const text of callerTurns) {
      const { replies } = await simulator.sendTurn(callId, { text });
      replies.forEach(({ language }) => replyLanguages.add(language));
    }
    await simulator.endCall(callId);

    expect([...replyLanguages]).toEqual(['es']);
    expect(await requestAsManager<Call>('GET', `/calls/${callId}`)).toMatchObject({
      appointments: [{ bookedBy: 'ai' }],
      transcript: expect.stringContaining('necesito un cambio de aceite'),
    });
    await getButton(page, /^Lucía Herrera/).click();
    await expect(page.getByRole('article', { name: 'Incoming call' })).toContainText(
      /After hours.*AI handled.*Spanish.*Hola, necesito un cambio de aceite/,
    );
    await expect(getButton(page, /^Oil change booked/)).toBeVisible();
  });
});

test.describe('in business hours', () => {
  test.use({ dealershipFields: { ...OPEN_NOW, overflowRingSec: 20, slotCapacity: 1 } });
  test.beforeEach(({ signIn }) => signIn());

  test('9. Overflow: the AI picks up at about 20 s', async ({ page, requestAsManager, simulator }) => {
    const callId = await simulator.startCall(CUSTOMER_PHONE);

    await expect(page.getByText(/^AI answers in \d+ s$/)).toBeVisible();
    await expect(getButton(page, /^AI is on a call/)).toBeVisible({ timeout: 40_000 });
    const call = await requestAsManager<Call>('GET', `/calls/${callId}`);
    const ringSec = (Date.parse(String(call.answeredAt)) - Date.parse(call.startedAt)) / 1000;
    expect(call.aiReason).toBe('overflow');
    // A precision of -1 allows 5 s either way.
    expect(ringSec).toBeCloseTo(20, -1);
  });

  test('10. Full slot: a new appointment is rejected with "Slot full"', async ({
    page,
    requestAsManager,
  }) => {
    await createCustomerWithAppointment(requestAsManager, { start: getSlotStart(15) });
    await openTab(page, 'Appointments');
    await getButton(page, 'New appointment').click();
    await getButton(page, /Choose a customer/).click();
    await page.getByRole('dialog').getByRole('button', { name: CUSTOMER.name }).click();
    await page.getByRole('radio', { name: '3:00 PM, Full' }).click();

    const pendingResponse = page.waitForResponse('/api/appointments');
    await getButton(page, 'Book appointment').click();

    expect((await pendingResponse).status()).toBe(422);
    await expect(page.getByText('Slot full. 4:00 PM is the next open time.')).toBeVisible();
  });
});

test.describe('in the customer panel', () => {
  test.beforeEach(async ({ requestAsManager, simulator }) => {
    await createCustomerWithVehicle(requestAsManager, VEHICLE);
    await simulator.sendText(CUSTOMER_PHONE, 'Any news?');
  });

  test('11. Advisor cannot delete customer: there is no Delete option', async ({
    page,
    dealership,
    signIn,
  }) => {
    await signIn(dealership.advisor);

    await openCustomerPanel(page, CUSTOMER.name);

    await expect(getButton(page, /Delete/)).toHaveCount(0);
  });

  test('12. Customer context: an imported repair order shows its number, date and total', async ({
    page,
    requestAsManager,
    signIn,
  }) => {
    const form = new FormData();
    form.set('file', new File([JSON.stringify([REPAIR_ORDER])], 'orders.json'));
    await requestAsManager('POST', '/repair-orders/imports', form);
    await signIn();

    await openCustomerPanel(page, CUSTOMER.name);

    await expect(getButton(page, /^R10442/)).toContainText(/R10442.*May 2, 2024.*\$69\.95/);
  });
});
