import { sampleScene, scene } from './support/scene';

sampleScene('AI answering', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('ai', 'Account', 'AI answering');
  await app.captureStateAfter('ai-off', 'Answer calls with AI');
  await app.captureStateAfter('questions', 'Answer calls with AI', 'Questions and answers');
  await app.captureStateAfter('question', /^Where are you located/);
  await app.pressControls('Back', 'Back');
  await app.captureLoadStates('rehearsal', '/rehearsals', () => app.pressControls('Try the AI'));
  await app.captureState('rehearsal');
  await app.fillField(
    'Type what a caller says',
    'This is Dana Reyes, I need an oil change for my 2019 Civic',
  );
  await app.captureStateAfter('rehearsal-booking', 'Send');
  await app.fillField('Type what a caller says', 'Never mind, goodbye');
  await app.captureStateAfter('rehearsal-ended', 'Send');
});

sampleScene('hours and services', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('hours', 'Account', 'Business hours');
  await app.captureStateAfter('time-picker', 'Monday opens');
  await app.captureStateAfter('time-zone', 'Cancel', /Central Time/);
  await app.closeSheet();
  await app.captureStateAfter('holiday-invalid', 'New holiday', 'Add');
  await app.closeSheet();
  await app.captureStateAfter('services', 'Back', 'Services and capacity');
  await app.captureStateAfter('service', 'Oil change');
  await app.closeSheet();
  await app.setOffline(true);
  await app.captureState('services-offline');
});

sampleScene('saved replies and channels', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureLoadStates('channels', '/channels', () => app.pressControls('Account', 'Channels'));
  await app.captureState('channels');
  await app.captureStateAfter('date-order', 'Dates in imported files');
  await app.closeSheet();
  await app.scrollToText('Allowed websites');
  await app.captureState('channels-end');
  await app.captureStateAfter('website', 'Add a website');
  await app.closeSheet();
  await app.captureStateAfter('saved-replies', 'Back', 'Saved replies');
  await app.captureStateAfter('saved-reply', 'Ready for pickup');
});

scene('empty', async ({ app, dealership }) => {
  await app.captureLoadStates('saved-replies', '/saved-replies', async () => {
    await app.signIn(dealership.manager);
    await app.pressControls('Account', 'Saved replies');
  });
  await app.captureState('saved-replies-empty');
  await app.captureStateAfter('channels-empty', 'Back', 'Channels');
  await app.captureStateAfter('questions-empty', 'Back', 'AI answering', 'Questions and answers');
});
