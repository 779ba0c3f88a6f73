import { getInboxRow } from '../support/locators';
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

sampleScene('swipe', async ({ app, dealership, page }) => {
  await app.signIn(dealership.advisor);
  const row = getInboxRow(page, 'Marcus Bell');
  await row.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await row.boundingBox()) ?? {};

  // The button is never released, so neither action changes the shared conversation.
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await app.captureState('swipe-left');
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await app.captureState('swipe-right');
});

scene('next page that does not load', async ({ app, dealership, page, simulator }) => {
  for (let suffix = 20; suffix < 55; suffix++)
    await simulator.sendText(`+131255501${suffix}`, 'Is my car ready?');
  await page.route('/api/conversations?*cursor=*', (route) => route.fulfill({ status: 500 }));
  await app.signIn(dealership.advisor);
  await app.scrollToListEdge('end', '(312) 555-0154');
  await app.waitForText('We couldn’t load older conversations.');
  await app.captureState('next-page-error');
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
