import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { extractAppLink } from '../dev/fakes/links';
import type { InboxPage, StaffMember } from '../src/api/generated';
import { openTab, sendReply } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getInboxRow } from './support/locators';
import { CUSTOMER_PHONE, FORMATTED_CUSTOMER_PHONE } from './support/records';
import type { Simulator } from './support/simulator';

const NEW_PASSWORD = 'a long password';

async function runCli(args: string[]) {
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...args], {
    cwd: path.join(__dirname, '../server'),
    env: {
      DATABASE_URL: process.env.TEMPORARY_DATABASE_URL,
      PUBLIC_URL: process.env.SERVER_URL,
      TOKEN_SECRET: randomUUID(),
      MEDIA_DIRECTORY: tmpdir(),
    },
  });
  return stdout;
}

async function receiveEmailedLink(simulator: Simulator, email: string) {
  const { body } = await simulator.waitForDelivery(email);
  return extractAppLink(body);
}

async function acceptInvite(page: Page, link: string, name: string) {
  await page.goto(`/#${link}`);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Choose a password').fill(NEW_PASSWORD);
  await getButton(page, 'Join the team').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
}

async function openProfile(page: Page) {
  await openTab(page, 'Account');
  await getButton(page, /^Profile/).click();
}

test('a new dealership goes from the CLI through set-up to an advisor’s first reply', async ({
  page,
  request,
  simulator,
}) => {
  const dealershipNumber = '+16085550100';
  const advisorEmail = 'jordan@hilltop.example';

  await test.step('the first manager accepts the invite of the CLI', async () => {
    const output = await runCli([
      'create-dealership',
      '--name=Hilltop Motors',
      `--number=${dealershipNumber}`,
      '--timezone=America/Chicago',
      '--manager-email=dana@hilltop.example',
    ]);
    await acceptInvite(page, extractAppLink(output), 'Dana Reyes');
    await expect(page.getByText('0 of 4')).toBeVisible();
  });

  await test.step('the manager completes the checklist', async () => {
    await getButton(page, 'Set business hours').click();
    await page.getByRole('switch', { name: 'Sunday' }).click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Add your services').click();
    await getButton(page, 'New service').click();
    await page.getByLabel('Name', { exact: true }).fill('Detailing');
    await getButton(page, 'Add').click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Try the AI').click();
    await page.getByLabel('Type what a caller says').fill('When are you open?');
    await getButton(page, 'Send').click();
    await expect(page.getByLabel('Type what a caller says')).toBeEmpty();
    await getButton(page, 'Back').click();

    await getButton(page, 'Invite your team').click();
    await getButton(page, 'Invite a teammate').click();
    await page.getByLabel('Their work email').fill(advisorEmail);
    await getButton(page, 'Send invite').click();
    await expect(page.getByRole('button', { name: advisorEmail })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('4 of 4')).toBeVisible();
  });

  await test.step('the advisor joins on the same phone', async () => {
    await openProfile(page);
    await getButton(page, 'Sign out').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByLabel('Work email')).toBeVisible();
    await acceptInvite(page, await receiveEmailedLink(simulator, advisorEmail), 'Jordan Lee');
  });

  await test.step('the advisor answers the first text', async () => {
    await request.post('/api/dev/sms', {
      data: { from: CUSTOMER_PHONE, to: dealershipNumber, body: 'Do you do detailing?' },
    });
    await getInboxRow(page, FORMATTED_CUSTOMER_PHONE).click();
    await sendReply(page, 'We do. When suits you?');

    const { body } = await simulator.waitForDelivery(CUSTOMER_PHONE, dealershipNumber);
    expect(body).toContain('We do. When suits you?');
  });
});

test('an emailed link lets a user replace a forgotten password', async ({
  page,
  request,
  simulator,
  dealership,
}) => {
  const { email } = dealership.advisor;
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.goto(`/#${await receiveEmailedLink(simulator, email)}`);
  await openProfile(page);
  await getButton(page, 'Change password').click();
  await expect(page.getByLabel('Current password')).toBeHidden();
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(await request.post('/api/auth/login', { data: { email, password: NEW_PASSWORD } })).toBeOK();
});

test('a locked app opens a conversation link from a cold start only after the password', async ({
  page,
  signIn,
  simulator,
  dealership,
  requestAsManager,
}) => {
  await simulator.sendText(CUSTOMER_PHONE, 'Is my car ready?');
  const { items } = await requestAsManager<InboxPage>('GET', '/conversations');
  await signIn();
  await openProfile(page);
  // Playwright dismisses every later dialog, which the preview takes as a failed biometric check.
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  await expect(page.getByRole('switch', { name: 'Unlock with Face ID' })).toBeChecked();

  await page.goto('about:blank');
  await page.goto(`/#lanebell://conversations/${items[0]?.id}`);
  await getButton(page, 'Use password').click();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByLabel('Password', { exact: true }).fill(dealership.manager.password);
  await getButton(page, 'Unlock').click();

  await expect(getButton(page, 'Call back')).toBeVisible();
});

test('a role change and a removal take effect in a running app', async ({
  page,
  signIn,
  dealership,
  requestAsManager,
}) => {
  const { items } = await requestAsManager<{ items: StaffMember[] }>('GET', '/staff');
  const advisorPath = `/staff/${items.find(({ role }) => role === 'advisor')?.id}`;
  await signIn(dealership.advisor);
  await openTab(page, 'Account');

  await requestAsManager('PATCH', advisorPath, { role: 'manager' });
  await getButton(page, /^Staff/).click();
  await expect(page.getByText('Team · 2')).toBeVisible();

  await requestAsManager('PATCH', advisorPath, { role: 'advisor' });
  await expect(page.getByText('Team · 2')).toBeHidden();

  await requestAsManager('DELETE', advisorPath);
  await expect(page.getByText('You were signed out.')).toBeVisible();
});
