import { LONG_NAME, longContentScene } from './support/longContent';
import { sampleScene } from './support/scene';

sampleScene('manager', async ({ app, dealership }) => {
  await app.open(dealership.manager);
  await app.captureAfter('manager', 'Account');
  await app.captureAfter('appearance', 'Appearance');
  await app.closeSheet();
  await app.captureLoadStates('invites', '/invites', () => app.press('Staff'));
  await app.capture('staff');
  await app.captureAfter('staff-member', 'Sam Ortiz');
  await app.captureAfter('staff-remove', 'Remove from staff');
  await app.press('Cancel');
  await app.closeSheet();
  await app.captureAfter('invite-invalid', 'Invite a teammate', 'Send invite');
  await app.closeSheet();
  await app.captureAfter('profile', 'Back', 'Profile');
  await app.captureAfter('password', 'Change password');
  await app.captureAfter('sign-out', 'Back', 'Sign out');
});

sampleScene('advisor', async ({ app, dealership }) => {
  await app.open(dealership.advisor, { denied: 'notifications' });
  await app.captureAfter('advisor', 'Account');
  await app.captureAfter('notifications-denied', 'Notifications');
  await app.setOffline(true);
  await app.captureAfter('offline', 'Back');
});

longContentScene('long content', async ({ app, dealership, requestAsManager }) => {
  const email = 'bartholomew.featherstonehaugh@lakeside-chicagoland.example';
  await requestAsManager('PATCH', '/me', { name: LONG_NAME, quietStart: '21:00', quietEnd: '07:00' });
  await requestAsManager('POST', '/invites', { email, role: 'advisor' });
  await app.open(dealership.manager);
  await app.captureAfter('long', 'Account');
  await app.captureAfter('notifications', 'Notifications');
  await app.captureAfter('staff-long', 'Back', 'Staff');
  await app.captureAfter('open-invite', email);
});
