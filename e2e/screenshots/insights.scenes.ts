import { sampleScene, scene } from './support/scene';

sampleScene('figures', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureLoadStates('week', '/insights?*', () => app.pressControls('Insights'));
  await app.captureState('week');
  await app.captureStateAfter('period', '7 days');
  await app.captureStateAfter('today', 'Today');
  await app.captureStateAfter('month', 'Today', '30 days');
  await app.captureLoadStates('calls', '/insights/conversations*', () => app.pressControls('Calls answered'));
  await app.captureState('calls');
  await app.captureStateAfter('ai-bookings', 'Back', 'Booked by AI');
  await app.setOffline(true);
  await app.captureStateAfter('offline', 'Back');
  await app.scrollToText('Team');
  await app.captureState('team');
});

scene('empty', async ({ app, dealership, page, simulator }) => {
  await app.signIn(dealership.advisor);
  await app.captureStateAfter('empty', 'Insights');
  await simulator.sendText('+13125550117', 'Is my car ready?');
  await app.waitForText('No calls');
  await app.captureState('no-calls');
  await app.captureStateAfter('calls-empty', 'Calls answered');
  await app.captureStateAfter('ai-bookings-empty', 'Back', 'Booked by AI');
  await page.route('/api/insights?*', (route) => route.fulfill({ status: 500 }));
  await app.captureStateAfter('refresh-error', 'Back');
});
