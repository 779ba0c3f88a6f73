import { expect, type Page } from '@playwright/test';
import { getButton, getComposer, getInboxRow } from './locators';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function sendReply(page: Page, body: string) {
  await getComposer(page).fill(body);
  await getButton(page, 'Send').click();
}

export async function openCustomerPanel(page: Page, customerName: string) {
  await getInboxRow(page, customerName).click();
  await getButton(page, /^Customer panel, /).click();
  await expect(page.getByRole('heading', { name: 'Repair orders' })).toBeVisible();
}

/** Call it before signing in. A device gets no alert until it has registered. */
export function waitForDeviceRegistration(page: Page) {
  return page.waitForResponse('/api/devices');
}

/** Applies to the requests and sockets that start afterwards. Unlike offline mode, it lets the page reload. */
export async function blockServer(page: Page) {
  await page.route('/api/**', (route) => route.abort());
  await page.routeWebSocket(/\/events/, (socket) => socket.close());
}

export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction((expectedText) => JSON.stringify(localStorage).includes(expectedText), text);
}
