import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene } from './support/scene';

sampleScene('panel and forms', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureLoadStates('panel', '/customers/**', () => app.press('Marcus Bell', 'Customer panel'));
  await app.capture('panel');
  await app.captureAfter('contact-form', 'Edit contact');
  await app.closeSheet();
  await app.captureAfter('vehicle-form', '2022 Honda Accord');
  await app.fill('VIN', '1HGCM82633AOO4352');
  await app.captureAfter('vehicle-form-invalid', 'Save');
  await app.closeSheet();
  await app.capture('discard-changes');
  await app.press('Discard');
  await app.scrollTo('Delete customer');
  await app.capture('panel-end');
  await app.captureAfter('delete', 'Delete customer');
  await app.press('Cancel');
  await app.closeSheet();
  await app.setOffline(true);
  await app.captureAfter('panel-offline', 'Customer panel');
});

longContentScene('long content', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureAfter('panel-long', LONG_NAME, 'Customer panel');
  await app.closeSheet();
  await app.captureAfter('panel-empty', 'Back', '(312) 555-0193', 'Customer panel');
  await app.captureAfter('deleted', 'Delete customer', 'Delete');
});
