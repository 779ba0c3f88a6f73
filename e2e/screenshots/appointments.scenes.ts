import { LONG_NAME, LONG_TEXT, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('schedule', async ({ app, dealership }) => {
  await app.open(dealership.advisor);
  await app.captureAfter('list', 'Appointments');
  await app.captureAfter('month', /^\w+ \d{4}$/);
  await app.captureAfter('to-confirm', /^\w+ \d{4}$/, 'To confirm');
  await app.captureAfter('form-edit', /M, Lucía Herrera/);
  await app.scrollTo('Cancel appointment');
  await app.capture('form-edit-end');
  await app.captureAfter('cancel', 'Cancel appointment');
  await app.press('Keep it', 'Back', 'To confirm');
  await app.setOffline(true);
  await app.capture('offline');
  await app.captureAfter('form-offline', 'New appointment');
});

scene('empty', async ({ app, dealership }) => {
  await app.captureLoadStates('list', '/appointments?*from=*', async () => {
    await app.open(dealership.advisor);
    await app.press('Appointments');
  });
  await app.capture('empty');
  await app.captureAfter('to-confirm-empty', 'To confirm');
});

longContentScene.describe('with room for one appointment', () => {
  const businessHours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '13:00' }));
  longContentScene.use({ dealershipFields: { slotCapacity: 1, businessHours } });

  longContentScene('booking', async ({ app, dealership }) => {
    await app.open(dealership.advisor);
    await app.press('Appointments', 'Next week');
    await app.captureLoadStates('slots', '/appointments/slots*', () => app.press('New appointment'));
    await app.captureAfter('form-invalid', 'Book appointment');
    await app.captureAfter('customer-picker', 'Choose a customer');
    await app.captureAfter('service-picker', LONG_NAME, /Service ·/);
    await app.closeSheet();
    await app.captureAfter('vehicle-picker', /, Vehicle$/);
    await app.closeSheet();
    await app.captureAfter('date-picker', /, Date$/);
    await app.press('Cancel');
    await app.fill('Notes', LONG_TEXT.slice(0, 1000));
    await app.captureAfter('form-long', '9:00 AM');
    await app.captureAfter('list-long', 'Book appointment');
    await app.press('New appointment', 'Choose a customer', /^Zoë/, '9:00 AM');
    await app.captureAfter('slot-full', 'Book appointment');
  });
});
