import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene } from './support/scene';

sampleScene('manager', async ({ app, dealership }) => {
  await app.signIn(dealership.manager);
  await app.captureStateAfter('manager', 'Account');
  await app.captureStateAfter('appearance', 'Appearance');
  await app.closeSheet();
  await app.scrollToText('Dealership settings');
  await app.captureState('manager-end');
  await app.captureLoadStates('invites', '/invites', () => app.pressControls('Staff'));
  await app.captureState('staff');
  await app.captureStateAfter('staff-member', 'Sam Ortiz');
  await app.captureStateAfter('staff-remove', 'Remove from staff');
  await app.pressControls('Cancel');
  await app.closeSheet();
  await app.captureStateAfter('invite-invalid', 'Invite a teammate', 'Send invite');
  await app.closeSheet();
  await app.captureStateAfter('profile', 'Back', 'Profile');
  await app.captureStateAfter('language', 'Language');
  await app.closeSheet();
  await app.captureStateAfter('password', 'Change password');
  await app.fillField('New password', 'short');
  await app.captureStateAfter('password-invalid', 'Save');
  await app.pressControls('Back', 'Discard');
  await app.fillField('Mobile number', '555');
  await app.captureStateAfter('profile-invalid', 'Save');
  await app.captureStateAfter('sign-out', 'Sign out');
});

sampleScene('advisor', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor, { denied: 'notifications' });
  await app.captureStateAfter('advisor', 'Account');
  await app.captureStateAfter('notifications-denied', 'Notifications');
  await app.setOffline(true);
  await app.captureStateAfter('offline', 'Back');
});

longContentScene('long content', async ({ app, dealership, requestAsManager }) => {
  const email = 'bartholomew.featherstonehaugh@lakeside-chicagoland.example';
  await requestAsManager('PATCH', '/me', { name: LONG_NAME, quietStart: '21:00', quietEnd: '07:00' });
  await requestAsManager('POST', '/invites', { email, role: 'advisor' });
  await app.signIn(dealership.manager);
  await app.captureStateAfter('long', 'Account');
  await app.captureStateAfter('notifications', 'Notifications');
  await app.captureStateAfter('staff-long', 'Back', 'Staff');
  await app.captureStateAfter('last-manager', /\(you\)/);
  await app.closeSheet();
  await app.captureStateAfter('open-invite', email);
  await app.captureStateAfter('invite-revoke', 'Revoke invite');
});
