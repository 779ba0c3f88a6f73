import { CUSTOMER, CUSTOMER_PHONE } from '../support/records';
import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('panel and forms', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureLoadStates('panel', '/customers/**', () =>
    app.pressControls('Marcus Bell', 'Customer panel'),
  );
  await app.captureState('panel');
  await app.captureStateAfter('contact-form', 'Edit contact');
  await app.closeSheet();
  await app.captureStateAfter('vehicle-form', '2022 Honda Accord');
  await app.captureStateAfter('vehicle-delete', 'Delete vehicle');
  await app.pressControls('Cancel');
  await app.fillField('VIN', '1HGCM82633AOO4352');
  await app.captureStateAfter('vehicle-form-invalid', 'Save');
  await app.closeSheet();
  await app.captureState('discard-changes');
  await app.pressControls('Discard');
  await app.scrollToText('Repair orders');
  await app.captureState('panel-end');
  await app.captureStateAfter('delete', 'Delete customer');
  await app.pressControls('Cancel');
  await app.closeSheet();
  await app.setOffline(true);
  await app.captureStateAfter('panel-offline', 'Customer panel');
});

scene(
  'other conversations, as an advisor',
  async ({ app, dealership, request, requestAsManager, simulator }) => {
    const email = 'marcus.bell@example.com';
    await requestAsManager('POST', '/customers', { ...CUSTOMER, emails: [email] });
    await request.post('/api/dev/emails', {
      params: { to: dealership.inboundEmailAddress },
      headers: { 'Content-Type': 'message/rfc822' },
      data: `From: ${email}\nSubject: Battery warranty question\n\nIs the battery covered?`,
    });
    await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');
    await app.signIn(dealership.advisor);
    await app.pressControls('Marcus Bell, Text', 'Customer panel');
    await app.scrollToText('Other conversations');
    await app.captureState('panel-other-conversations');
  },
);

longContentScene('long content', async ({ app, dealership, page }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('panel-long', LONG_NAME, 'Customer panel');
  await app.pressControls('Edit contact');
  await app.fillField('Phone 2', '555');
  await app.captureStateAfter('contact-form-invalid', 'Save');
  await app.closeSheet();
  await app.pressControls('Discard');
  await app.captureStateAfter('vehicle-form-new', 'Add vehicle');
  await page.reload();
  await app.captureStateAfter('panel-empty', '(312) 555-0193', 'Customer panel');
  await app.captureStateAfter('deleted', 'Delete customer', 'Delete');
});
