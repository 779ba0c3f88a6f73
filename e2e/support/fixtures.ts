import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Dealership } from '../../src/api/generated';
import { createSimulator, type Simulator } from './simulator';

export { expect };

export interface Login {
  email: string;
  password: string;
}

export interface TestDealership {
  id: string;
  dealershipNumber: string;
  inboundEmailAddress: string;
  manager: Login;
  advisor: Login;
}

/** `data` is sent as JSON or, if it is a FormData, as multipart. */
export type RequestAsManager = <Body>(method: string, path: string, data?: object) => Promise<Body>;

interface Fixtures {
  /** Overrides fields of `dealership`: `test.use({ dealershipFields: { slotCapacity: 1 } })`. */
  dealershipFields: Partial<Dealership>;
  /** A new, empty dealership. */
  dealership: TestDealership;
  /** Opens the app and signs in, by default as the dealership's manager. */
  signIn: (login?: Login) => Promise<void>;
  /** Calls the API as the dealership's manager, to arrange or inspect records. */
  requestAsManager: RequestAsManager;
  simulator: Simulator;
  /** Matches the console errors and warnings that do not fail a test. */
  expectedConsolePattern: RegExp;
  consoleCheck: void;
}

/** Chromium logs every refused or failed request as an error, also when the app handles it. */
const EXPECTED_CONSOLE_ERROR =
  /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection .* failed/;

export async function signInOnPage(page: Page, { email, password }: Login) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
}

export const test = baseTest.extend<Fixtures>({
  dealershipFields: [{}, { option: true }],
  expectedConsolePattern: [EXPECTED_CONSOLE_ERROR, { option: true }],

  async dealership({ request, dealershipFields }, provide) {
    const response = await request.post('/api/dev/dealerships', {
      data: dealershipFields,
      failOnStatusCode: true,
    });
    await provide((await response.json()) as TestDealership);
  },

  async signIn({ page, dealership }, provide) {
    await provide((login = dealership.manager) => signInOnPage(page, login));
  },

  async requestAsManager({ request, dealership }, provide) {
    const signInResponse = await request.post('/api/auth/login', { data: dealership.manager });
    const { accessToken } = (await signInResponse.json()) as { accessToken: string };
    const headers = { Authorization: `Bearer ${accessToken}` };
    await provide(async <Body>(method: string, path: string, data?: object) => {
      const content = data instanceof FormData ? { multipart: data } : { data };
      const response = await request.fetch(`/api${path}`, {
        method,
        headers,
        ...content,
        failOnStatusCode: true,
      });
      return (response.status() === 204 ? undefined : await response.json()) as Body;
    });
  },

  async simulator({ request, dealership }, provide) {
    await provide(createSimulator(request, dealership));
  },

  consoleCheck: [
    async ({ context, expectedConsolePattern }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !expectedConsolePattern.test(message.text())) errors.push(message.text());
      });
      await provide();
      expect(errors, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
