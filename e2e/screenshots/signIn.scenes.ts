import { extractAppLink } from '../../dev/fakes/links';
import { expect } from '../support/fixtures';
import { scene } from './support/scene';

scene('password', async ({ app }) => {
  await app.loadPage();
  await app.captureState('empty');
  await app.captureStateAfter('invalid', 'Sign in');
  await app.fillField('Work email', 'casey@lakeside.example');
  await app.fillField('Password', 'wrong password');
  await app.captureStateAfter('wrong-password', 'Sign in');
  await app.captureStateAfter('cooldown', 'Sign in', 'Sign in', 'Sign in', 'Sign in');
});

scene('email link', async ({ app, dealership }) => {
  await app.loadPage();
  await app.fillField('Work email', dealership.advisor.email);
  await app.setOffline(true);
  await app.captureStateAfter('offline', 'Email me a sign-in link');
  await app.setOffline(false);
  await app.captureStateAfter('check-email', 'Email me a sign-in link');
  await app.loadPage({ link: 'lanebell://sign-in?token=expired' });
  await app.captureState('link-expired');
});

scene('email link while signed in', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor);
  await app.loadPage({ link: 'lanebell://sign-in?token=unused' });
  await app.waitForText('Continue with this link');
  await app.captureState('link-signed-in');
});

scene('invite', async ({ app, requestAsManager, simulator }) => {
  const email = 'robin@lakeside.example';
  await requestAsManager('POST', '/invites', { email, role: 'advisor' });
  await expect.poll(() => simulator.listDeliveries(email)).toHaveLength(1);
  const [invite] = await simulator.listDeliveries(email);

  const link = extractAppLink(invite?.body ?? '');
  await app.captureLoadStates('invite', '/auth/invite/preview', () => app.loadPage({ link }));
  await app.captureState('invite');
  await app.captureStateAfter('invite-invalid', 'Join the team');
  await app.loadPage({ link: 'lanebell://invite?token=expired' });
  await app.captureState('invite-expired');
});

scene('unlock', async ({ app, dealership }) => {
  await app.signIn(dealership.advisor);
  await app.lockApp();
  await app.captureState('locked');
  await app.captureStateAfter('locked-password', 'Use password');
});

scene('session', async ({ app, dealership, page }) => {
  await app.loadPage();
  await app.fillField('Work email', dealership.advisor.email);
  await app.fillField('Password', dealership.advisor.password);
  await app.captureLoadStates('session', '/dealership', () => app.pressControls('Sign in'));
  await app.waitForText('No conversations yet');
  await page.route('/api/**', (route) => route.fulfill({ status: 401 }));
  await page.reload();
  await app.waitForText('You were signed out.');
  await app.captureState('session-expired');
});

scene.describe('with a time zone that cannot be formatted', () => {
  scene.use({ expectedConsolePattern: /Invalid time zone|Reduced motion setting is enabled/ });

  scene('render error', async ({ app, dealership, page }) => {
    await app.signIn(dealership.advisor);
    await page.route('/api/dealership', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ json: { ...((await response.json()) as object), timezone: 'Invalid/Zone' } });
    });
    await page.reload();
    await app.waitForText('Retry');
    await app.captureState('render-error');
  });
});
