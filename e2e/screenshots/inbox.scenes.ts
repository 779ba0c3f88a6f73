import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('list, filters and search', async ({ app, dealership }) => {
  await app.captureLoadStates('list', '/conversations{,?*}', () => app.open(dealership.manager));
  await app.capture('list');
  await app.captureAfter('filters', 'Filters', 'Calls', 'Texts', 'Needs attention');
  await app.captureAfter('filtered', 'Show conversations');
  await app.captureAfter('filtered-empty', 'Closed');
  await app.press('Clear filters');
  await app.fill('Search conversations', '4352');
  await app.waitForText(/^\d+ conversations$/);
  await app.capture('search');
  await app.fill('Search conversations', 'zeppelin');
  await app.waitForText('No matches for');
  await app.capture('search-empty');
  await app.setOffline(true);
  await app.fill('Search conversations', 'Marcus');
  await app.capture('search-offline');
  await app.captureAfter('offline', 'Cancel');
});

sampleScene('new message', async ({ app, dealership }) => {
  await app.open(dealership.advisor, { denied: 'notifications' });
  await app.capture('notifications-denied');
  await app.captureLoadStates('new-message', '/customers*', () => app.press('New message'));
  await app.capture('new-message');
  await app.fill('Name, phone or email', '630 555 0199');
  await app.waitForText('No matching customers.');
  await app.capture('new-message-number');
  await app.setOffline(true);
  await app.capture('new-message-offline');
});

scene('empty', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.capture('empty');
  await app.captureAfter('new-message-empty', 'New message');
});

longContentScene('long content', async ({ app, dealership }) => {
  await app.open(dealership.advisor);
  await app.capture('long');
  await app.captureAfter('new-message-long', 'New message', LONG_NAME);
});
