import type { Call } from '../src/api/generated';
import { CLOSED_NOW, OPEN_NOW } from './support/businessHours';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const CUSTOMER_PHONE = '+16305550148';
const STAFF_MOBILE = '+16305550163';
const CALL_TIMER = /^\d\d:\d\d$/;

test('acceptance check 7: Call back rings the staff mobile first and shows the dealership number', async ({
  page,
  dealership,
  signIn,
  simulator,
}) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Please call me about my brakes');
  await signIn();
  await getButton(page, /Please call me about my brakes/).click();

  await getButton(page, 'Call back').click();
  await page.getByRole('textbox', { name: 'Your mobile number' }).fill('630 555 0163');
  await getButton(page, 'Save and call').click();

  await expect(page.getByText('Ringing your mobile…')).toBeVisible();
  const [staffLeg] = await simulator.listDeliveries(STAFF_MOBILE);
  expect(staffLeg).toMatchObject({ channel: 'call' });
  expect(await simulator.listDeliveries(CUSTOMER_PHONE)).toEqual([]);

  await simulator.sendTurn(String(staffLeg?.callId), { digit: '1' });

  await expect(page.getByText('Calling the customer…')).toBeVisible();
  const [customerLeg] = await simulator.listDeliveries(CUSTOMER_PHONE);
  expect(customerLeg).toMatchObject({ channel: 'call', from: dealership.dealershipNumber });

  await simulator.sendTurn(String(customerLeg?.callId), { text: 'Hello?' });
  await expect(page.getByText(CALL_TIMER)).toBeVisible();
  await getButton(page, 'End').click();

  await expect(page.getByRole('article', { name: 'Outgoing call' })).toContainText('You');
});

test.describe('after hours', () => {
  test.use({ dealershipFields: CLOSED_NOW });

  test('acceptance check 8: the AI books an oil change in Spanish', async ({
    page,
    requestAsManager,
    signIn,
    simulator,
  }) => {
    await signIn();
    const callId = await simulator.startCall(CUSTOMER_PHONE);

    const { replies } = await simulator.sendTurn(callId, { text: 'Hola, necesito un cambio de aceite.' });
    for (const text of ['Un Honda CR-V 2019', 'La primera', 'Lucía Herrera', 'Sí']) {
      await simulator.sendTurn(callId, { text });
    }
    await simulator.endCall(callId);

    expect(new Set(replies.map((reply) => reply.language))).toEqual(new Set(['es']));
    expect(await requestAsManager<Call>('GET', `/calls/${callId}`)).toMatchObject({
      appointments: [{ bookedBy: 'ai' }],
    });
    await getButton(page, /^Lucía Herrera/).click();
    const callEntry = page.getByRole('article', { name: 'Incoming call' });
    await expect(callEntry).toContainText(
      /After hours.*AI handled.*Spanish.*Hola, necesito un cambio de aceite/,
    );
    await expect(callEntry.getByRole('button', { name: 'Oil change booked' })).toBeVisible();
  });
});

test.describe('in business hours', () => {
  test.use({ dealershipFields: { ...OPEN_NOW, overflowRingSec: 20 } });

  test('acceptance check 9: the AI picks up after 20 s when nobody answers', async ({
    page,
    requestAsManager,
    signIn,
    simulator,
  }) => {
    await signIn();

    const callId = await simulator.startCall(CUSTOMER_PHONE);

    await expect(page.getByText(/^AI answers in \d+ s$/)).toBeVisible();
    await expect(getButton(page, /^AI is on a call/)).toBeVisible({ timeout: 40_000 });
    const call = await requestAsManager<Call>('GET', `/calls/${callId}`);
    const ringSec = (Date.parse(String(call.answeredAt)) - Date.parse(call.startedAt)) / 1000;
    expect(call.aiReason).toBe('overflow');
    // A precision of -1 allows 5 s either way.
    expect(ringSec).toBeCloseTo(20, -1);
  });

  test('an answered call continues as a bar until the customer hangs up', async ({
    page,
    signIn,
    simulator,
  }) => {
    await signIn();
    const callId = await simulator.startCall(CUSTOMER_PHONE);

    await getButton(page, 'Answer').click();
    await expect(page.getByText(CALL_TIMER)).toBeVisible();
    await getButton(page, 'Minimize').click();
    await expect(getButton(page, /^Return to the call/)).toBeVisible();
    await simulator.endCall(callId);

    await expect(getButton(page, /^Return to the call/)).toBeHidden();
  });

  test('a live AI call is followed, taken over, and keeps its transcript', async ({
    page,
    signIn,
    simulator,
  }) => {
    await signIn();
    const callId = await simulator.startCall(CUSTOMER_PHONE);
    await getButton(page, 'Send to AI').click();
    await getButton(page, /^AI is on a call/).click();
    await simulator.sendTurn(callId, { text: 'My brakes have started squeaking.' });
    await expect(page.getByRole('log', { name: 'Transcript' })).toContainText(
      'My brakes have started squeaking.',
    );

    await getButton(page, 'Take over call').click();
    await expect(page.getByText(CALL_TIMER)).toBeVisible();
    await getButton(page, 'Open conversation').click();

    await expect(page.getByRole('article', { name: 'Incoming call' })).toContainText(
      /Taken over from the AI.*My brakes have started squeaking.*colleague/,
    );
  });
});
