import type { Page } from '@playwright/test';
import { expect, signInOnPage, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const CUSTOMER_PHONE = '+13125550117';
const CUSTOMER_TEXT = 'Any news on the brakes?';
const REPLY = 'It will be ready by 3 PM.';

async function openConversation(page: Page) {
  await page.getByRole('button', { name: /\(312\) 555-0117/ }).click();
}

async function typeReply(page: Page) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(REPLY);
}

async function sendReply(page: Page) {
  await typeReply(page);
  await getButton(page, 'Send').click();
}

async function createPhoto(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64'),
  };
}

function getPreviewSize(page: Page, position: number) {
  return getButton(page, `Preview photo ${position}`)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    });
}

test.describe('in an open text conversation', () => {
  test.beforeEach(async ({ page, simulator, signIn }) => {
    await simulator.sendText(CUSTOMER_PHONE, CUSTOMER_TEXT);
    await signIn();
    await openConversation(page);
    await expect(getVisibleText(page, CUSTOMER_TEXT)).toBeVisible();
  });

  test('acceptance check 4: a reply is sent and the status becomes waiting', async ({ page, simulator }) => {
    await sendReply(page);

    await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
    await expect(getVisibleText(page, 'Text · Waiting · Unassigned')).toBeVisible();
    expect(await simulator.listDeliveries(CUSTOMER_PHONE)).toMatchObject([
      { body: expect.stringContaining(REPLY) },
    ]);
  });

  test('acceptance check 5: an offline reply is queued and sent when online', async ({
    page,
    context,
    simulator,
  }) => {
    await context.setOffline(true);
    await sendReply(page);
    await expect(getVisibleText(page, 'Queued')).toBeVisible();

    await context.setOffline(false);

    await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
    expect(await simulator.listDeliveries(CUSTOMER_PHONE)).toHaveLength(1);
  });

  test('acceptance check 6: two camera photos are resized and sent as one MMS', async ({
    page,
    simulator,
  }) => {
    const photos = [await createPhoto(page, 4000, 3000), await createPhoto(page, 2400, 3200)];
    await getButton(page, 'Add photos').click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Take a photo').click();
    await (await fileChooser).setFiles(photos);
    expect(await getPreviewSize(page, 1)).toEqual([1600, 1200]);
    expect(await getPreviewSize(page, 2)).toEqual([1200, 1600]);

    await getButton(page, 'Send').click();

    await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
    expect(await simulator.listDeliveries(CUSTOMER_PHONE)).toMatchObject([
      { channel: 'mms', photoUrls: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('a restart without the server keeps the messages and the queued reply', async ({ page }) => {
    await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith(':messages')));
    await page.route('/api/**', (route) => route.abort());
    await page.routeWebSocket(/\/events/, (socket) => socket.close());
    await sendReply(page);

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

    await sendReply(page);

    // Only a message that the server has confirmed shows its author.
    await expect(getVisibleText(page, /^Alex · /)).toBeVisible();
    await expect(getVisibleText(page, REPLY)).toHaveCount(1);
    await expect.poll(() => simulator.listDeliveries(CUSTOMER_PHONE)).toHaveLength(1);
  });

  test('a colleague who types is shown as replying', async ({ page, browser, dealership }) => {
    const colleaguePage = await browser.newPage();
    await signInOnPage(colleaguePage, dealership.advisor);
    await openConversation(colleaguePage);

    await typeReply(colleaguePage);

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

  test('a search result opens at its match and pages forward', async ({ page }) => {
    await page.getByRole('searchbox').fill('alternator');
    await page.getByRole('button', { name: /alternator/ }).click();
    await expect(getVisibleText(page, 'The alternator whines')).toBeInViewport();

    await scrollUntilVisible(page, 'Text 90', 600);

    await expect(getVisibleText(page, 'Text 89')).toBeInViewport();
  });
});
