import { sampleScene, scene } from './support/scene';

sampleScene('AI answering', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureAfter('ai', 'Account', 'AI answering');
  await app.captureAfter('ai-off', 'Answer calls with AI');
  await app.captureAfter('questions', 'Answer calls with AI', 'Questions and answers');
  await app.captureAfter('question', /^Where are you located/);
  await app.press('Back', 'Back');
  await app.captureLoadStates('rehearsal', '/rehearsals', () => app.press('Try the AI'));
  await app.capture('rehearsal');
  await app.fill('Type what a caller says', 'This is Dana Reyes, I need an oil change for my 2019 Civic');
  await app.captureAfter('rehearsal-booking', 'Send');
  await app.fill('Type what a caller says', 'Never mind, goodbye');
  await app.captureAfter('rehearsal-ended', 'Send');
});

sampleScene('hours and services', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureAfter('hours', 'Account', 'Business hours');
  await app.captureAfter('time-picker', 'Monday opens');
  await app.captureAfter('time-zone', 'Cancel', /Central Time/);
  await app.closeSheet();
  await app.captureAfter('holiday-invalid', 'New holiday', 'Add');
  await app.closeSheet();
  await app.captureAfter('services', 'Back', 'Services and capacity');
  await app.captureAfter('service', 'Oil change');
  await app.closeSheet();
  await app.setOffline(true);
  await app.capture('services-offline');
});

sampleScene('saved replies and channels', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureLoadStates('channels', '/channels', () => app.press('Account', 'Channels'));
  await app.capture('channels');
  await app.captureAfter('date-order', 'Dates in imported files');
  await app.closeSheet();
  await app.scrollTo('Allowed websites');
  await app.capture('channels-end');
  await app.captureAfter('website', 'Add a website');
  await app.closeSheet();
  await app.captureAfter('saved-replies', 'Back', 'Saved replies');
  await app.captureAfter('saved-reply', 'Ready for pickup');
});

scene('empty', async ({ app, dealership }) => {
  await app.captureLoadStates('saved-replies', '/saved-replies', async () => {
    await app.open(dealership.manager);
    await app.press('Account', 'Saved replies');
  });
  await app.capture('saved-replies-empty');
  await app.captureAfter('channels-empty', 'Back', 'Channels');
  await app.captureAfter('questions-empty', 'Back', 'AI answering', 'Questions and answers');
});
