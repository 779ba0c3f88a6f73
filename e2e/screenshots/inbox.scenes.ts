import { TABLET } from './support/captureVariants';
import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('list, filters and search', async ({ app, dealership }) => {
  await app.captureLoadStates('list', '/conversations{,?*}', () => app.signIn(dealership.manager));
  await app.captureState('list');
  await app.captureStateAfter('filters', 'Filters', 'Calls', 'Texts', 'Needs attention');
  await app.captureStateAfter('filtered', 'Show conversations');
  await app.captureStateAfter('filtered-empty', 'Closed');
  await app.pressControls('Clear filters');
  await app.fillField('Search conversations', '4352');
  await app.waitForText(/^\d+ conversations$/);
  await app.captureState('search');
  await app.fillField('Search conversations', 'zeppelin');
  await app.waitForText('No matches for');
  await app.captureState('search-empty');
  await app.setOffline(true);
  await app.fillField('Search conversations', 'Marcus');
  await app.waitForText('1 conversation');
  await app.captureState('search-offline');
  await app.captureStateAfter('offline', 'Cancel');
  await app.longPressText('Dana Whitfield');
  await app.captureState('row-menu-offline');
});

sampleScene('row actions', async ({ app, dealership, page }) => {
  await app.signIn(dealership.advisor);
  await app.longPressText('Dana Whitfield');
  await app.captureState('row-menu');
  await app.closeSheet();

  await page.setViewportSize(TABLET);
  await app.waitForText('Conversations open here.');
  await app.captureStateAfter('selected', 'Lucía Herrera');

  await page.route('/api/conversations{,?*}', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.waitForText('Retry');
  await app.captureState('refresh-error');
});

sampleScene('new message', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor, { denied: 'notifications' });
  await app.captureState('notifications-denied');
  await app.captureLoadStates('new-message', '/customers*', () => app.pressControls('New message'));
  await app.captureState('new-message');
  await app.fillField('Name, phone or email', '630 555 0199');
  await app.waitForText('No matching customers.');
  await app.captureState('new-message-number');
  await app.setOffline(true);
  await app.captureState('new-message-offline');
});

scene('empty', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureState('empty');
  await app.captureStateAfter('new-message-empty', 'New message');
});

longContentScene('long content', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor);
  await app.captureState('long');
  await app.captureStateAfter('new-message-long', 'New message', LONG_NAME);
});
