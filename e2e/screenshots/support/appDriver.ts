import type { JSHandle, Page, Request, Route } from '@playwright/test';
import { expect, signInOnPage, type Login } from '../../support/fixtures';
import { captureVariants, scrollToElement } from './captureVariants';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;
const LONG_PRESS_MS = 900;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The steps that scenes are written in. File names start with `areaName`. */
export function createAppDriver(page: Page, areaName: string) {
  const pendingRequests = new Set<Request>();
  let scrollTarget: JSHandle<Element> | undefined;
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('load', () => pendingRequests.clear());

  /** A string matches a whole name or its first part. Sheets and dialogs are last in the DOM, so they win. */
  function getControl(label: string | RegExp) {
    const name = typeof label === 'string' ? new RegExp(`^${label.replace(/[^\w\s]/g, '.')}($|,| ·)`) : label;
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  async function pressControls(...labels: (string | RegExp)[]) {
    for (const label of labels) await getControl(label).click();
  }

  async function loadPage({ denied = '', link = '' } = {}) {
    await page.goto(`/?insets=47,34&denied=${denied}#${link}`);
  }

  async function captureState(stateName: string) {
    await expect.poll(() => pendingRequests.size).toBe(0);
    await captureVariants(page, `${areaName}.${stateName}.png`, scrollTarget);
    scrollTarget = undefined;
  }

  /** Captures the screen while `apiPath` is pending and after it fails, then loads it with Retry. */
  async function captureLoadStates(screenName: string, apiPath: string, openScreen: () => Promise<void>) {
    const urlPattern = `/api${apiPath}`;
    const pendingRoutes: Route[] = [];
    await page.route(urlPattern, (route) => {
      pendingRequests.delete(route.request());
      pendingRoutes.push(route);
    });
    await openScreen();
    await captureState(`${screenName}-loading`);

    const failRoute = (route: Route) => route.fulfill({ status: 500 });
    await page.route(urlPattern, failRoute);
    await Promise.all(pendingRoutes.map(failRoute));
    await getControl('Retry').waitFor();
    await captureState(`${screenName}-error`);

    await page.unroute(urlPattern);
    await pressControls('Retry');
  }

  return {
    loadPage,
    pressControls,
    captureState,
    captureLoadStates,
    async signIn(login: Login, options?: { denied: string }) {
      await loadPage(options);
      await signInOnPage(page, login);
    },
    /** Turns the app lock on and restarts the app, which then opens locked. */
    async lockApp() {
      // The preview takes an accepted dialog as a biometric match. Playwright dismisses every later one.
      page.once('dialog', (dialog) => void dialog.accept());
      await pressControls('Account', 'Profile', 'Unlock with Face ID');
      await expect(getControl('Unlock with Face ID')).toBeChecked();
      await page.reload();
      await page.getByText('Lanebell is locked').waitFor();
    },
    /** Presses the controls in order, then captures the result. */
    async captureStateAfter(stateName: string, ...labels: (string | RegExp)[]) {
      await pressControls(...labels);
      await captureState(stateName);
    },
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text),
    longPressText: (text: string | RegExp) => page.getByText(text).last().click({ delay: LONG_PRESS_MS }),
    closeSheet: () => getControl('Dismiss').click({ position: { x: 4, y: 4 } }),
    /** Also applies to each variant of the next capture. */
    async scrollToText(text: string) {
      // Unlike a locator, a handle stays valid when a variant translates the text.
      scrollTarget = await page
        .getByText(text, { exact: true })
        .last()
        .evaluateHandle((element) => element);
      await scrollToElement(scrollTarget);
    },
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    /** Keeps toasts and the typing indicator on screen through every variant, by never running a long timeout. */
    suspendTimeouts: () =>
      page.evaluate(() => {
        const startTimeout = window.setTimeout.bind(window);
        Object.assign(window, {
          setTimeout: (handler: () => void, delayMs = 0, ...handlerArguments: unknown[]) =>
            delayMs < 3000 ? startTimeout(handler, delayMs, ...handlerArguments) : 0,
        });
      }),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
  };
}
