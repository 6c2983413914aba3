import type { Locator, Page } from '@playwright/test';

import { applyFontScaleLimits, setLongNames } from './textVariants';

const OUTPUT_DIRECTORY = 'screenshots';
const MAP_TIMEOUT_MS = 60_000;
const INSET_TRANSITION_MS = 120;
const MAX_ATTEMPTS = 8;
const ATTEMPT_INTERVAL_MS = 150;

const DEFAULT_SETTINGS = {
  width: 390,
  height: 844,
  insetTop: 47,
  insetBottom: 24,
  colorScheme: 'light' as 'light' | 'dark',
  isTextLarge: false,
  hasLongNames: false,
  languageTag: 'en-US',
};

type Settings = typeof DEFAULT_SETTINGS;

const VARIANTS: Record<string, Partial<Settings>> = {
  light: {},
  dark: { colorScheme: 'dark', width: 430, height: 932, insetTop: 59 },
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  large: { isTextLarge: true },
  long: { hasLongNames: true },
  spanish: { languageTag: 'es-UY' },
};

const selectedVariants =
  process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** A public page takes its language from the browser, so its scenario runs once for each locale. */
const listVariants = async (page: Page): Promise<string[]> => {
  const { isSpanish, isApp } = await page.evaluate(() => ({
    isSpanish: navigator.language.startsWith('es'),
    isApp: Boolean(window.device),
  }));
  return selectedVariants.filter(variant =>
    variant === 'spanish' ? isSpanish || isApp : !isSpanish,
  );
};

const applySettings = async (page: Page, settings: Settings) => {
  await page.emulateMedia({ colorScheme: settings.colorScheme });
  await page.evaluate(({ insetTop, insetBottom, isTextLarge, languageTag }) => {
    const { style, classList } = document.documentElement;
    style.setProperty('--inset-top', `${insetTop}px`);
    style.setProperty('--inset-bottom', `${insetBottom}px`);
    classList.toggle('large-text', isTextLarge);
    // Public pages have no simulated phone, and size their text in rem.
    if (window.device) {
      window.device.updateState({ languageTag });
    } else {
      style.fontSize = isTextLarge ? '200%' : '';
    }
    return document.fonts.ready;
  }, settings);
  // A sheet measures its container only on a resize, so the insets have to change first.
  await page.waitForTimeout(INSET_TRANSITION_MS);
  await page.setViewportSize({
    width: settings.width,
    height: settings.height,
  });
  await setLongNames(page, settings.hasLongNames);
};

/** A map's page sets `data-streets` once it has drawn its tiles or given up. */
const waitForMaps = async (page: Page) => {
  for (const frame of await page.locator('iframe:visible').all()) {
    await frame
      .contentFrame()
      .locator('body[data-streets]')
      .waitFor({ state: 'attached', timeout: MAP_TIMEOUT_MS });
  }
};

/** Retakes the picture until two in a row are equal, so that layout and map tiles have settled. */
const saveStableScreenshot = async (page: Page, path: string) => {
  await waitForMaps(page);
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    await applyFontScaleLimits(page);
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
};

/**
 * Saves the current screen as `screenshots/NAME.VARIANT.png` for each selected variant.
 * A `height` shows more of a long screen, and a `scrollTarget` is centered in each variant.
 */
export const captureScreen = async (
  page: Page,
  name: string,
  {
    scrollTarget,
    ...options
  }: { height?: number; scrollTarget?: Locator } = {},
) => {
  // Forces a resize for the first variant too.
  await page.setViewportSize({
    width: DEFAULT_SETTINGS.width,
    height: DEFAULT_SETTINGS.height - 1,
  });
  for (const variant of await listVariants(page)) {
    if (!VARIANTS[variant]) {
      throw new Error(
        `VARIANTS must be among ${Object.keys(VARIANTS)}, not ${variant}`,
      );
    }
    await applySettings(page, {
      ...DEFAULT_SETTINGS,
      ...options,
      ...VARIANTS[variant],
    });
    await scrollTarget?.evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
    await saveStableScreenshot(
      page,
      `${OUTPUT_DIRECTORY}/${name}.${variant}.png`,
    );
  }
  await applySettings(page, DEFAULT_SETTINGS);
};
