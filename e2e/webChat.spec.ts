import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import type { ChannelOverview } from '../src/api/generated';
import { sendReply } from './support/actions';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const QUESTION = 'Do you have <b>loaner</b> cars?';
const REPLY = 'We do. Reserve one at https://lakeside.example/loaners.';
/** Would hide or distort the widget if the page's styles reached it. */
const SITE_STYLES =
  'button, dialog, lanebell-chat { display: none !important } * { font-size: 90px !important }';

/** `sitePage` is the dealership's website, on an origin of its own, with the widget's panel open. */
const test = baseTest.extend<{ sitePage: Page }>({
  async sitePage({ context, requestAsManager }, provide) {
    const site = createServer().listen(0, '127.0.0.1');
    await once(site, 'listening');
    const origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
    const { widgetSnippet } = await requestAsManager<ChannelOverview>('POST', '/channels/chat-origins', {
      origin,
    });
    // The test server listens on a random port, which its PUBLIC_URL does not know.
    const snippet = widgetSnippet.replace(/http[^"]+(?=\/widget\.js)/, String(process.env.SERVER_URL));
    site.on('request', (_request, response) =>
      response.end(`<!doctype html><html lang="en"><style>${SITE_STYLES}</style>${snippet}`),
    );

    const sitePage = await context.newPage();
    await sitePage.goto(origin);
    await getButton(sitePage, 'Chat with us').click();
    await sitePage.getByLabel('Your name').fill('Jordan Avery');
    await sitePage.getByLabel('Message').fill(QUESTION);
    await provide(sitePage);
    site.close();
  },
});

test.use({ dealershipFields: { businessHours: [] } });

test('a visitor and the app chat live, and the chat survives a reload', async ({
  page,
  signIn,
  sitePage,
}) => {
  await signIn();
  await sitePage.getByLabel('Chat here').check();
  await getButton(sitePage, 'Start chat').click();

  await getButton(page, /Jordan Avery/).click();
  await sendReply(page, REPLY);
  await expect(sitePage.getByRole('log').getByRole('link')).toHaveAttribute(
    'href',
    'https://lakeside.example/loaners',
  );

  await sitePage.reload();
  await expect(sitePage.getByRole('log').getByRole('paragraph')).toHaveText([QUESTION, REPLY]);
  await sitePage.getByLabel('Message').fill('Great, thank you');
  await sitePage.keyboard.press('Enter');
  await expect(getVisibleText(page, 'Great, thank you')).toBeVisible();
});

test('a visitor of a closed dealership asks to be texted', async ({ sitePage }) => {
  await expect(sitePage.getByText('We’re closed right now')).toBeVisible();
  await expect(sitePage.getByText('you agree to receive texts')).toBeVisible();

  await sitePage.getByLabel('Mobile number').fill('(312) 555-0142');
  await getButton(sitePage, 'Send').click();

  await expect(sitePage.getByText('Our reply goes to (312) 555-0142')).toBeVisible();
});
