import type { Page } from '@playwright/test';
import { CLOSED_NOW, OPEN_NOW } from '../support/businessHours';
import { signInOnPage } from '../support/fixtures';
import { getButton, getCallTimer } from '../support/locators';
import { LONG_NAME, LONG_NAME_PHONE, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

const CALLER_PHONE = '+13125550172';
const MANAGER_MOBILE = '+13125550163';
const HANNAH_PHONE = '+13125550156';
const CALL_TIMER = /^\d\d:\d\d$/;

/** A scene in which the manager is signed in on a second device. */
const colleagueScene = scene.extend<{ colleaguePage: Page }>({
  async colleaguePage({ browser, dealership }, provide) {
    const colleaguePage = await browser.newPage();
    await signInOnPage(colleaguePage, dealership.manager);
    await provide(colleaguePage);
    await colleaguePage.close();
  },
});

sampleScene('callback', async ({ app, dealership, simulator }) => {
  async function getLatestCallId(phone: string) {
    return String((await simulator.listDeliveries(phone)).at(-1)?.callId);
  }

  async function answerMobile() {
    await app.waitForText('Ringing your mobile…');
    await simulator.sendTurn(await getLatestCallId(MANAGER_MOBILE), { digit: '1' });
    await app.waitForText('Calling the customer…');
  }

  await app.signIn(dealership.manager);
  await app.captureStateAfter('callback-ringing', 'Hannah Lindqvist', 'Call back');
  await answerMobile();
  await simulator.endCall(await getLatestCallId(HANNAH_PHONE));
  await app.waitForText('Retry');
  await app.captureState('callback-failed');
  await app.pressControls('Retry');
  await answerMobile();
  await simulator.sendTurn(await getLatestCallId(HANNAH_PHONE), { text: 'Hello?' });
  await app.waitForText(CALL_TIMER);
  await app.captureState('in-progress');
  await app.captureStateAfter('minimized', 'Minimize');
  await app.pressControls(/^Return to the call/);
  await app.setOffline(true);
  await app.captureState('in-progress-offline');
  await simulator.endCall(await getLatestCallId(HANNAH_PHONE));
});

sampleScene('callback without a mobile number', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor);
  await app.captureStateAfter('mobile-number', 'Marcus Bell', 'Call back');
  await app.captureStateAfter('mobile-number-invalid', 'Save and call');
});

sampleScene('callback without the microphone', async ({ app, dealership }) => {
  await app.signIn(dealership.manager, { denied: 'microphone' });
  await app.captureStateAfter('microphone-denied', 'Marcus Bell', 'Call back');
});

sampleScene('callback that the server refuses', async ({ app, dealership, page }) => {
  await page.route('/api/calls/callback', (route) => route.fulfill({ status: 500 }));
  await app.signIn(dealership.manager);
  await app.pressControls('Marcus Bell', 'Call back');
  await app.waitForText('The call didn’t start');
  await app.captureState('callback-refused');
});

scene.describe('after hours', () => {
  scene.use({ dealershipFields: CLOSED_NOW });

  scene('takeover of one of several AI calls', async ({ app, dealership, simulator }) => {
    await app.signIn(dealership.advisor);
    await simulator.startCall(HANNAH_PHONE);
    await simulator.sendTurn(await simulator.startCall(CALLER_PHONE), {
      text: 'Necesito un cambio de aceite.',
    });
    await app.captureStateAfter('live-list', 'AI is on 2 calls');
    await app.pressControls('(312) 555-0172', 'Take over call');
    await app.waitForText(CALL_TIMER);
    await app.captureStateAfter('taken-over', 'Open conversation');
  });

  colleagueScene(
    'AI call that a colleague takes over',
    async ({ app, colleaguePage, dealership, simulator }) => {
      await app.signIn(dealership.advisor);
      const callId = await simulator.startCall(CALLER_PHONE);
      await simulator.sendTurn(callId, { text: 'My brakes have started squeaking.' });
      await app.pressControls('AI is on a call');
      await getButton(colleaguePage, /^AI is on a call/).click();
      await getButton(colleaguePage, 'Take over call').click();
      await getCallTimer(colleaguePage).waitFor();
      await app.waitForText('took over this call');
      await app.captureState('live-taken-by-colleague');
      await simulator.endCall(callId);
    },
  );
});

scene.describe('in business hours', () => {
  scene.use({ dealershipFields: { ...OPEN_NOW, overflowRingSec: 60 } });

  scene('incoming call', async ({ app, dealership, requestAsManager, simulator }) => {
    const customer = { name: 'Owen Park', phones: [CALLER_PHONE] };
    const { id } = await requestAsManager<{ id: string }>('POST', '/customers', customer);
    await requestAsManager('POST', `/customers/${id}/vehicles`, {
      year: 2020,
      make: 'Honda',
      model: 'Ridgeline',
    });
    await app.signIn(dealership.advisor);

    const callId = await simulator.startCall(CALLER_PHONE);
    await app.waitForText('AI answers in');
    await app.captureState('incoming');
    await app.pressControls('Send to AI');
    await app.waitForText('AI is on a call');
    await simulator.sendTurn(callId, { text: 'My brakes have started squeaking.' });
    await app.captureState('live-banner');
    await simulator.sendTurn(callId, { text: 'Yes. Anything Thursday?' });
    await app.captureStateAfter('live', 'AI is on a call');
    await app.setOffline(true);
    await app.captureState('live-offline');
    await app.setOffline(false);
    await simulator.endCall(callId);
    await app.waitForText('Open conversation');
    await app.captureState('live-ended');
  });

  colleagueScene(
    'incoming call that a colleague answers',
    async ({ app, colleaguePage, dealership, simulator }) => {
      await app.signIn(dealership.advisor);
      const callId = await simulator.startCall(CALLER_PHONE);
      await app.waitForText('AI answers in');
      // The call screen would close 1500 ms after the answer.
      await app.suspendTimeouts({ minDelayMs: 1500 });
      await getButton(colleaguePage, 'Answer').click();
      await getCallTimer(colleaguePage).waitFor();
      await app.waitForText(/^Alex.* answered$/);
      await app.captureState('incoming-taken-by-colleague');
      await simulator.endCall(callId);
    },
  );

  scene('call over the lock screen', async ({ app, dealership, simulator }) => {
    await app.signIn(dealership.advisor);
    await app.lockApp();
    const callId = await simulator.startCall(CALLER_PHONE);
    await app.waitForText('Ringing…');
    await app.captureState('locked-incoming');
    await app.pressControls('Answer');
    await app.waitForText(CALL_TIMER);
    await app.captureState('locked-in-progress');
    await simulator.endCall(callId);
  });

  longContentScene('long content', async ({ app, dealership, simulator }) => {
    await app.signIn(dealership.advisor);
    const callId = await simulator.startCall(LONG_NAME_PHONE);
    await app.waitForText('AI answers in');
    await app.captureState('incoming-long');
    await app.pressControls('Answer');
    await app.waitForText(CALL_TIMER);
    await app.captureStateAfter('in-progress-long', 'Mute');
    await app.captureStateAfter('minimized-long', 'Minimize');
    await simulator.endCall(callId);
    await simulator.endCall(await simulator.startCall(LONG_NAME_PHONE));
    await app.captureStateAfter('missed', LONG_NAME);
  });
});
