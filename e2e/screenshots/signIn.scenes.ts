import { extractAppLink } from '../../dev/fakes/links';
import { expect } from '../support/fixtures';
import { scene } from './support/scene';

scene('password', async ({ app }) => {
  await app.load();
  await app.capture('empty');
  await app.captureAfter('invalid', 'Sign in');
  await app.fill('Work email', 'casey@lakeside.example');
  await app.fill('Password', 'wrong password');
  await app.captureAfter('wrong-password', 'Sign in');
  await app.captureAfter('cooldown', 'Sign in', 'Sign in', 'Sign in', 'Sign in');
});

scene('email link', async ({ app, dealership }) => {
  await app.load();
  await app.fill('Work email', dealership.advisor.email);
  await app.setOffline(true);
  await app.captureAfter('offline', 'Email me a sign-in link');
  await app.setOffline(false);
  await app.captureAfter('check-email', 'Email me a sign-in link');
  await app.load({ link: 'lanebell://sign-in?token=expired' });
  await app.capture('link-expired');
});

scene('invite', async ({ app, requestAsManager, simulator }) => {
  const email = 'robin@lakeside.example';
  await requestAsManager('POST', '/invites', { email, role: 'advisor' });
  await expect.poll(() => simulator.listDeliveries(email)).toHaveLength(1);
  const [invite] = await simulator.listDeliveries(email);

  const link = extractAppLink(invite?.body ?? '');
  await app.captureLoadStates('invite', '/auth/invite/preview', () => app.load({ link }));
  await app.capture('invite');
  await app.captureAfter('invite-invalid', 'Join the team');
  await app.load({ link: 'lanebell://invite?token=expired' });
  await app.capture('invite-expired');
});

scene('unlock', async ({ app, dealership, page }) => {
  await app.open(dealership.advisor);
  // The preview takes an accepted dialog as a biometric match. Playwright dismisses every later one.
  page.once('dialog', (dialog) => void dialog.accept());
  await app.press('Account', 'Profile', 'Unlock with Face ID');
  await expect(page.getByRole('switch', { name: 'Unlock with Face ID' })).toBeChecked();
  await page.reload();
  await app.waitForText('Lanebell is locked');
  await app.capture('locked');
  await app.captureAfter('locked-password', 'Use password');
});

scene('session', async ({ app, dealership, page }) => {
  await app.load();
  await app.fill('Work email', dealership.advisor.email);
  await app.fill('Password', dealership.advisor.password);
  await app.captureLoadStates('session', '/dealership', () => app.press('Sign in'));
  await app.waitForText('No conversations yet');
  await page.route('/api/**', (route) => route.fulfill({ status: 401 }));
  await page.reload();
  await app.waitForText('You were signed out.');
  await app.capture('session-expired');
});
