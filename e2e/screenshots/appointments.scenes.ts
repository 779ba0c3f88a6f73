import type { Appointment } from '../../src/api/generated';
import { LONG_NAME, LONG_TEXT, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('schedule', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor);
  await app.captureStateAfter('list', 'Appointments');
  await app.captureStateAfter('month', /^\w+ \d{4}$/);
  await app.captureStateAfter('to-confirm', /^\w+ \d{4}$/, 'To confirm');
  await app.captureStateAfter('form-edit', /M, Lucía Herrera/);
  await app.scrollToText('Cancel appointment');
  await app.captureState('form-edit-end');
  await app.captureStateAfter('cancel', 'Cancel appointment');
  await app.pressControls('Keep it', /, Time$/);
  await app.scrollToText('Next day');
  await app.captureState('form-move');
  await app.pressControls('Back', 'To confirm');
  await app.setOffline(true);
  await app.captureState('offline');
  await app.captureStateAfter('form-offline', 'New appointment');
});

sampleScene('stored appointment', async ({ app, dealership, page }) => {
  // Without a list response the appointment is not cached, so the form has to load it.
  await page.route('/api/appointments?*', (route) => route.fulfill({ status: 500 }));
  await app.signIn(dealership.advisor);
  await app.captureLoadStates('form', '/appointments/*', () =>
    app.pressControls('Lucía Herrera', /^Oil change booked/),
  );
  await app.waitForText('Cancel appointment');
});

scene('empty', async ({ app, dealership }) => {
  await app.captureLoadStates('list', '/appointments?*from=*', async () => {
    await app.signIn(dealership.advisor);
    await app.pressControls('Appointments');
  });
  await app.captureState('empty');
  await app.captureStateAfter('to-confirm-empty', 'To confirm');
});

longContentScene.describe('with room for one appointment', () => {
  const businessHours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '13:00' }));
  longContentScene.use({ dealershipFields: { slotCapacity: 1, businessHours } });

  longContentScene('booking', async ({ app, dealership }) => {
    await app.signIn(dealership.manager);
    await app.pressControls('Appointments', 'Next week');
    await app.captureLoadStates('slots', '/appointments/slots*', () => app.pressControls('New appointment'));
    await app.captureStateAfter('form-invalid', 'Book appointment');
    await app.captureStateAfter('customer-picker', 'Choose a customer');
    await app.captureStateAfter('service-picker', LONG_NAME, /Service ·/);
    await app.closeSheet();
    await app.captureStateAfter('vehicle-picker', /, Vehicle$/);
    await app.closeSheet();
    await app.captureStateAfter('date-picker', /, Date$/);
    await app.pressControls('Cancel');
    await app.fillField('Notes', LONG_TEXT.slice(0, 1000));
    await app.captureStateAfter('form-long', '9:00 AM');
    await app.captureStateAfter('list-long', 'Book appointment');
    await app.pressControls('New appointment', 'Choose a customer', /^Zoë/, '9:00 AM');
    await app.captureStateAfter('slot-full', 'Book appointment');
  });

  longContentScene('closed day', async ({ app, dealership, requestAsManager }) => {
    await app.signIn(dealership.manager);
    await app.pressControls('Appointments', 'Next week', 'New appointment', 'Choose a customer', /^Zoë/);
    await app.pressControls('9:00 AM', 'Book appointment');
    await app.waitForText('1 appointment');
    const { items } = await requestAsManager<{ items: Appointment[] }>('GET', '/appointments');
    const holidays = items.map(({ start }) => ({ name: 'Inventory day', date: start.slice(0, 10) }));
    await requestAsManager('PUT', '/dealership', { holidays });
    await app.waitForText('Closed that day');
    await app.captureState('list-closed-day');
    await app.captureStateAfter('holiday-booked', 'Account', 'Business hours', 'Inventory day');
    await app.closeSheet();
    await app.captureStateAfter('form-closed-day', 'Back', 'Appointments', '9:00 AM');
    await app.captureStateAfter('list-cancelled', 'Cancel appointment', 'Yes, cancel it');
    await app.pressControls('9:00 AM', /^Zoë/, 'Delete customer', 'Delete');
    await app.waitForText('This appointment was deleted');
    await app.captureState('form-deleted');
    await app.captureStateAfter('empty-closed-day', 'Close');
  });
});
