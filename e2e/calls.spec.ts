import { OPEN_NOW } from './support/businessHours';
import { expect, test } from './support/fixtures';
import { getButton, getCallTimer, getInboxRow } from './support/locators';
import { CUSTOMER_PHONE, FORMATTED_CUSTOMER_PHONE } from './support/records';

test.use({ dealershipFields: { ...OPEN_NOW, overflowRingSec: 60 } });
test.beforeEach(({ signIn }) => signIn());

test('a first callback asks for the staff mobile, connects and is recorded', async ({ page, simulator }) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Please call me about my brakes');
  await getInboxRow(page, FORMATTED_CUSTOMER_PHONE).click();

  await getButton(page, 'Call back').click();
  await page.getByRole('textbox', { name: 'Your mobile number' }).fill('630 555 0163');
  await getButton(page, 'Save and call').click();
  const staffLeg = await simulator.waitForDelivery('+16305550163');
  await simulator.sendTurn(staffLeg.id, { digit: '1' });
  const customerLeg = await simulator.waitForDelivery(CUSTOMER_PHONE);
  await simulator.sendTurn(customerLeg.id, { text: 'Hello?' });
  await expect(getCallTimer(page)).toBeVisible();
  await getButton(page, 'End').click();

  await expect(page.getByRole('article', { name: 'Outgoing call' })).toContainText('You');
});

test('an answered call continues as a bar until the customer hangs up', async ({ page, simulator }) => {
  const callId = await simulator.startCall(CUSTOMER_PHONE);
  await getButton(page, 'Answer').click();
  await expect(getCallTimer(page)).toBeVisible();
  await getButton(page, 'Minimize').click();
  await expect(getButton(page, /^Return to the call/)).toBeVisible();

  await simulator.endCall(callId);

  await expect(getButton(page, /^Return to the call/)).toBeHidden();
});

test('a live AI call is followed, taken over, and keeps its transcript', async ({ page, simulator }) => {
  const callId = await simulator.startCall(CUSTOMER_PHONE);
  await getButton(page, 'Send to AI').click();
  await getButton(page, /^AI is on a call/).click();
  await simulator.sendTurn(callId, { text: 'My brakes have started squeaking.' });
  await expect(page.getByRole('log', { name: 'Transcript' })).toContainText('started squeaking');

  await getButton(page, 'Take over call').click();
  await expect(getCallTimer(page)).toBeVisible();
  await getButton(page, 'Open conversation').click();

  await expect(page.getByRole('article', { name: 'Incoming call' })).toContainText(
    /Taken over from the AI.*My brakes have started squeaking.*colleague/,
  );
});
