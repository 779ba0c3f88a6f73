import { LONG_TEXT } from './support/longContent';
import { sampleScene, scene } from './support/scene';

sampleScene('AI answering', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('ai', 'Account', 'AI answering');
  await app.scrollToText('Knowledge');
  await app.captureState('ai-end');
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
  await app.scrollToText('The chat button works only on these websites.');
  await app.captureState('channels-end');
  await app.captureStateAfter('website', 'Add a website');
  await app.closeSheet();
  await app.captureStateAfter('saved-replies', 'Back', 'Saved replies');
  await app.captureStateAfter('saved-reply', 'Ready for pickup');
  await app.captureStateAfter('saved-reply-delete', 'Delete reply');
  await app.setOffline(true);
  await app.captureStateAfter('channels-offline', 'Cancel', 'Back', 'Back', 'Channels');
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

scene('set-up steps', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('hours-setup', 'Set business hours');
  await app.captureStateAfter('services-setup', 'Back', 'Add your services');
});

scene('failed saves', async ({ app, dealership, page, requestAsManager }) => {
  await app.signIn(dealership.manager);
  await app.pressControls('Account', 'Business hours', 'Monday closes');
  await app.fillField('Monday closes', '06:00');
  await app.captureStateAfter('hours-invalid', 'Done', 'Save');
  await app.pressControls('Back', 'Discard', 'AI answering');
  await app.fillField('Greeting', 'Welcome to Lakeside Motors.');
  await requestAsManager('PUT', '/dealership', { aiGreeting: 'Thanks for calling Lakeside Motors.' });
  await app.captureStateAfter('conflict', 'Save');
  await page.route('/api/dealership', (route) => route.fulfill({ status: 500 }));
  await app.captureStateAfter('save-error', 'Save mine');
});

scene('long content', async ({ app, dealership, requestAsManager }) => {
  const longTitle = 'Transmission and transfer case fluid exchange with filter';
  await requestAsManager('PUT', '/dealership', {
    serviceTypes: [{ name: longTitle, durationMin: 480 }],
    aiQuestions: [
      {
        id: crypto.randomUUID(),
        translations: {
          en: { question: `Do you offer a ${longTitle.toLowerCase()}?`, answer: LONG_TEXT.slice(0, 500) },
        },
      },
    ],
  });
  await requestAsManager('POST', '/saved-replies', { title: longTitle, body: LONG_TEXT });
  await app.signIn(dealership.manager);
  await app.captureStateAfter('services-long', 'Account', 'Services and capacity');
  await app.captureStateAfter('saved-replies-long', 'Back', 'Saved replies');
  await app.captureStateAfter('questions-long', 'Back', 'AI answering', 'Questions and answers');
});
