import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getInboxRow(page: Page, title: string, channel = 'Text') {
  return page.getByRole('button', { name: `${title}, ${channel}` });
}

export function getNotification(page: Page) {
  return page.getByRole('link', { name: 'New conversation' });
}

export function getCallTimer(page: Page) {
  return page.getByText(/^\d\d:\d\d$/);
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}
