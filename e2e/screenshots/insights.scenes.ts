import { sampleScene, scene } from './support/scene';

sampleScene('figures', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureLoadStates('week', '/insights?*', () => app.press('Insights'));
  await app.capture('week');
  await app.captureAfter('period', '7 days');
  await app.captureAfter('today', 'Today');
  await app.captureAfter('month', 'Today', '30 days');
  await app.captureLoadStates('calls', '/insights/conversations*', () => app.press('Calls answered'));
  await app.capture('calls');
  await app.captureAfter('ai-bookings', 'Back', 'Booked by AI');
  await app.setOffline(true);
  await app.captureAfter('offline', 'Back');
  await app.scrollTo('Team');
  await app.capture('team');
});

scene('empty', async ({ app, dealership, page }) => {
  await app.open(dealership.advisor);
  await app.captureAfter('empty', 'Insights');
  await page.route('/api/insights?*', (route) => route.fulfill({ status: 500 }));
  await app.captureAfter('refresh-error', 'Inbox', 'Insights');
});
