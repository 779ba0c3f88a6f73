import { LONG_NAME, LONG_NAME_PHONE, LONG_TEXT, longContentScene } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('text thread', async ({ app, dealership, page }) => {
  await app.open(dealership.manager, { denied: 'camera' });
  await app.captureAfter('text', 'Marcus Bell');
  await app.captureAfter('photo', 'Photo 1 of 2');
  await app.captureAfter('assign', 'Close', 'Assign');
  await app.closeSheet();
  await page.getByText('Go ahead with the rotors too').last().click({ delay: 700 });
  await app.capture('message-menu');
  await app.closeSheet();
  await app.captureAfter('saved-replies', 'Saved replies and team note');
  await app.captureAfter('team-note', 'Team note');
  await app.captureAfter('photo-source', 'Close the team note', 'Add photos');
  await app.captureAfter('camera-denied', 'Take a photo');

  await page.route('/api/conversations/*/messages', (route) => route.fulfill({ status: 422 }));
  await app.fill('Message', 'Will do.');
  await app.press('Send');
  await app.waitForText('Failed — tap to retry');
  await app.setOffline(true);
  await app.fill('Message', 'It will be ready by 3 PM.');
  await app.captureAfter('offline', 'Send');
});

sampleScene('other channels', async ({ app, dealership }) => {
  await app.captureLoadStates('timeline', '/conversations/*/messages*', async () => {
    await app.open(dealership.advisor);
    await app.press('Lucía Herrera');
  });
  await app.capture('ai-booking');
  await app.captureAfter('ai-message', 'Back', 'Dana Whitfield');
  await app.captureAfter('assign-as-advisor', 'Assign');
  await app.closeSheet();
  await app.captureAfter('sales-lead', 'Back', 'Owen Park');
  await app.captureAfter('email', 'Back', 'Email', 'Priya Nair');
  await app.captureAfter('web-chat', 'Back', 'All', 'Chat', 'Bea', 'Add photos');
});

scene('first message', async ({ app, dealership, page }) => {
  await app.open(dealership.manager);
  await app.press('New message');
  await app.fill('Name, phone or email', '630 555 0199');
  await app.captureAfter('empty', 'Text (630) 555-0199');

  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Add photos', 'Choose from library');
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await (await fileChooser).setFiles([photo, photo, photo, photo, photo]);
  await page.getByLabel('Remove photo 5').waitFor();
  await app.capture('draft-photos');
});

longContentScene('long content', async ({ app, dealership, simulator }) => {
  await app.open(dealership.manager);
  await app.captureAfter('no-name', '(312) 555-0193');
  await app.captureAfter('emoji', 'Back', /^Zoë/);
  await app.captureAfter('long', 'Back', LONG_NAME);
  await app.fill('Message', `${LONG_TEXT} Thanks!`);
  await app.capture('long-draft');
  await app.fill('Message', '');
  await simulator.sendText(LONG_NAME_PHONE, 'STOP');
  await app.waitForText('They can text START');
  await app.capture('opted-out');
});
