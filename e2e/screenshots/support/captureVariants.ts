import type { Page, ViewportSize } from '@playwright/test';
import type { i18n } from 'i18next';
import path from 'node:path';

declare global {
  /** Exposed by dev/main.tsx. */
  interface Window {
    i18n: i18n;
    setFontScale: (fontScale: number) => void;
  }
}

interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  language: 'en' | 'es';
  /** The system text size. Defaults to 1. */
  fontScale?: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };

/** Scenes find controls by their English names, so every capture ends in this variant. */
const DEFAULT_VARIANT: Variant = { viewport: PHONE, colorScheme: 'light', language: 'en' };

/** The tablet comes last, because content that fits its height loses its scroll position. */
const VARIANTS: Record<string, Variant> = {
  '390-light': DEFAULT_VARIANT,
  '320-spanish': { viewport: SMALL_PHONE, colorScheme: 'light', language: 'es' },
  '320-light': { viewport: SMALL_PHONE, colorScheme: 'light', language: 'en' },
  '320-dark': { viewport: SMALL_PHONE, colorScheme: 'dark', language: 'en' },
  '390-dark': { viewport: PHONE, colorScheme: 'dark', language: 'en' },
  '390-large-text': { ...DEFAULT_VARIANT, fontScale: 2 },
  '820-dark': { viewport: TABLET, colorScheme: 'dark', language: 'en' },
  '820-light': { viewport: TABLET, colorScheme: 'light', language: 'en' },
};

/** Resolves once the DOM has not changed for several frames in a row. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    await document.fonts.ready;
    while (stableFrameCount++ < 6) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

async function applyVariant(page: Page, { viewport, colorScheme, language, fontScale = 1 }: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (code) => {
    if (window.i18n.language !== code) await window.i18n.changeLanguage(code);
  }, language);
  await page.evaluate((scale) => window.setFontScale(scale), fontScale);
  await waitForStableLayout(page);
}

/** Writes `screenshots/<variant>/<fileName>` for each variant whose name matches the `VARIANTS` pattern. */
export async function captureVariants(page: Page, fileName: string, beforeScreenshot: () => Promise<void>) {
  const variantPattern = new RegExp(process.env.VARIANTS ?? '');
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (!variantPattern.test(variantName)) continue;
    await applyVariant(page, variant);
    await beforeScreenshot();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variantName, fileName),
      animations: 'disabled',
      // On a phone, the system draws notifications.
      style: '.notification-banner { display: none }',
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
