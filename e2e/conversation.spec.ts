import type { Page } from '@playwright/test';
import { blockServer, sendReply } from './support/actions';
import { expect, signInOnPage, test } from './support/fixtures';
import { getButton, getComposer, getInboxRow, getVisibleText } from './support/locators';
import { CUSTOMER_PHONE, FORMATTED_CUSTOMER_PHONE } from './support/records';

const CUSTOMER_TEXT = 'Any news on the brakes?';
const REPLY = 'It will be ready by 3 PM.';

async function openConversation(page: Page) {
  await getInboxRow(page, FORMATTED_CUSTOMER_PHONE).click();
}

test.describe('in an open text conversation', () => {
  test.beforeEach(async ({ page, simulator, signIn }) => {
    await simulator.sendText(CUSTOMER_PHONE, CUSTOMER_TEXT);
    await signIn();
    await openConversation(page);
    await expect(getVisibleText(page, CUSTOMER_TEXT)).toBeVisible();
  });

  test('a restart without the server keeps the messages and the queued reply', async ({ page }) => {
    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith(':messages')));
    await blockServer(page);
    await sendReply(page, REPLY);

    await page.reload();
    await openConversation(page);

    await expect(getVisibleText(page, CUSTOMER_TEXT)).toBeVisible();
    await expect(getVisibleText(page, 'Queued')).toBeVisible();
  });

  test('a reply whose response is lost is delivered once', async ({ page, simulator }) => {
    await page.routeWebSocket(/\/events/, (socket) => socket.close());
    await page.reload();
    await openConversation(page);
    await page.route('/api/conversations/*/messages', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });

    await sendReply(page, REPLY);

    // Only a message that the server has confirmed shows its author.
    await expect(getVisibleText(page, /^Alex · /)).toBeVisible();
    await expect(getVisibleText(page, REPLY)).toHaveCount(1);
    await expect.poll(() => simulator.listDeliveries(CUSTOMER_PHONE)).toHaveLength(1);
  });

  test('a colleague who types is shown as replying', async ({ page, browser, dealership }) => {
    const colleaguePage = await browser.newPage();
    await signInOnPage(colleaguePage, dealership.advisor);
    await openConversation(colleaguePage);

    await getComposer(colleaguePage).fill(REPLY);

    await expect(page.getByText('Sam is replying')).toBeVisible();
    await colleaguePage.close();
  });
});

test.describe('in a conversation of 90 texts', () => {
  async function scrollUntilVisible(page: Page, text: string, deltaY: number) {
    await page.mouse.move(300, 400);
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getVisibleText(page, text)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0] });
  }

  test.beforeEach(async ({ simulator, signIn }) => {
    for (let sequence = 1; sequence <= 90; sequence += 1) {
      await simulator.sendText(
        CUSTOMER_PHONE,
        sequence === 25 ? 'The alternator whines' : `Text ${sequence}`,
      );
    }
    await signIn();
  });

  test('scrolling up pages back to the first text', async ({ page }) => {
    const readResponse = page.waitForResponse('/api/conversations/*/read');
    await openConversation(page);
    await expect(getVisibleText(page, 'Text 90')).toBeInViewport();
    await readResponse;

    await scrollUntilVisible(page, 'Text 1', -600);

    await expect(getButton(page, 'Go to the latest message')).toBeVisible();
  });

  test('the composer keeps the focus while a reply wraps', async ({ page }) => {
    const longReply = `${REPLY} `.repeat(4);
    const composer = getComposer(page);
    await openConversation(page);
    await expect(getVisibleText(page, 'Text 89')).toBeInViewport();

    await composer.click();
    await page.keyboard.type(longReply, { delay: 5 });

    await expect(composer).toHaveValue(longReply);
  });

  test('a search result opens at its match and pages forward', async ({ page }) => {
    await page.getByRole('searchbox').fill('alternator');
    await getButton(page, /alternator/).click();
    await expect(getVisibleText(page, 'The alternator whines')).toBeInViewport();

    await scrollUntilVisible(page, 'Text 90', 600);

    await expect(getVisibleText(page, 'Text 89')).toBeInViewport();
  });
});
