import type { JSHandle, Page, Request, Route } from '@playwright/test';
import { expect, signInOnPage, type Login } from '../../support/fixtures';
import { captureVariants, waitForStableLayout } from './captureVariants';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;
const LONG_PRESS_MS = 900;

interface ScrollTarget {
  /** Unlike a locator, a handle stays valid when a variant translates the text. */
  handle: JSHandle<Element>;
  edge: 'start' | 'end';
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Runs in the page. Returns the content container of the nearest scroll view around `element`. */
function findScrollContent(element: Element): Element {
  let content = element;
  while (content.parentElement && getComputedStyle(content.parentElement).overflowY !== 'auto') {
    content = content.parentElement;
  }
  return content;
}

/** The steps that scenes are written in. File names start with `areaName`. */
export function createAppDriver(page: Page, areaName: string) {
  const pendingRequests = new Set<Request>();
  let scrollTarget: ScrollTarget | undefined;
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

  async function waitForRequests() {
    await expect.poll(() => pendingRequests.size).toBe(0);
  }

  /** Repeats until the target stops moving, because scrolling makes a list measure rows and load pages. */
  async function scrollToTarget() {
    if (!scrollTarget) return;
    const { handle, edge } = scrollTarget;
    const getTop = () => handle.evaluate((element) => element.getBoundingClientRect().top);
    let previousTop: number;
    do {
      await waitForRequests();
      previousTop = await getTop();
      await handle.evaluate((element, block) => element.scrollIntoView({ block }), edge);
      await waitForStableLayout(page);
    } while ((await getTop()) !== previousTop);
  }

  async function captureState(stateName: string) {
    await waitForRequests();
    await captureVariants(page, `${areaName}.${stateName}.png`, scrollToTarget);
    scrollTarget = undefined;
  }

  /** Leaves the matching requests unanswered, and appends each to the returned list. No capture waits for them. */
  async function suspendRequests(urlPattern: string) {
    const pendingRoutes: Route[] = [];
    await page.route(urlPattern, (route) => {
      pendingRequests.delete(route.request());
      pendingRoutes.push(route);
    });
    return pendingRoutes;
  }

  /** Captures the screen while `apiPath` is pending and after it fails, then loads it with Retry. */
  async function captureLoadStates(screenName: string, apiPath: string, openScreen: () => Promise<void>) {
    const urlPattern = `/api${apiPath}`;
    const pendingRoutes = await suspendRequests(urlPattern);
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
    suspendRequests,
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
      const handle = await page
        .getByText(text, { exact: true })
        .last()
        .evaluateHandle((element) => element);
      scrollTarget = { handle, edge: 'start' };
      await scrollToTarget();
    },
    /** Like `scrollToText`, but scrolls to an edge of the list that contains `text`. */
    async scrollToListEdge(edge: ScrollTarget['edge'], text: string) {
      const handle = await page.getByText(text, { exact: true }).last().evaluateHandle(findScrollContent);
      scrollTarget = { handle, edge };
      await scrollToTarget();
    },
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    /** Keeps toasts and the typing indicator on screen through every variant, by never running a long timeout. */
    suspendTimeouts: ({ minDelayMs = 3000 } = {}) =>
      page.evaluate((thresholdMs) => {
        const startTimeout = window.setTimeout.bind(window);
        Object.assign(window, {
          setTimeout: (handler: () => void, delayMs = 0, ...handlerArguments: unknown[]) =>
            delayMs < thresholdMs ? startTimeout(handler, delayMs, ...handlerArguments) : 0,
        });
      }, minDelayMs),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
  };
}
