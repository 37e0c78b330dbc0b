import { test as baseTest, expect } from '../fixtures.mjs';
import { auditScreen } from './auditScreen.mjs';
import { scaleText } from './scaleText.mjs';
import { waitForIdleDom } from './waitForIdleDom.mjs';

// The default viewport and theme come last, so that a scenario continues in them.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LARGE_FONT_SCALE = 1.5;

// Idle frames that cover a new layout, and the short timers that follow an interaction.
const RESIZE_FRAME_COUNT = 5;
const TIMER_FRAME_COUNT = 12;

// Chromium encodes a JPEG about three times as fast as a PNG.
const JPEG_QUALITY = 95;

/** Options of `capture` that add both viewports in landscape. */
export const WITH_LANDSCAPE = {
  viewports: [
    ...VIEWPORTS.map(({ width, height }) => ({ width: height, height: width })),
    ...VIEWPORTS,
  ],
};

/** Returns options of `capture` that show the first `height` points of a scrolling screen. */
export const buildTallViewports = height => ({
  viewports: VIEWPORTS.map(({ width }) => ({ width, height })),
});

async function captureVariant(page, name, variant) {
  const fileName = `${name}.${variant}.${page.viewportSize().width}.jpg`;
  await page.screenshot({ path: `screenshots/${fileName}`, quality: JPEG_QUALITY });
  expect.soft(await page.evaluate(auditScreen), `Violations in ${fileName}`).toEqual([]);
}

async function captureThemes(page, name) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await captureVariant(page, name, colorScheme);
  }
}

async function captureLargeText(page, name) {
  const setFontScale = fontScale => page.evaluate(value => window.setFontScale(value), fontScale);

  await setFontScale(LARGE_FONT_SCALE);
  const animations = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  await page.evaluate(waitForIdleDom, RESIZE_FRAME_COUNT);
  await captureVariant(page, name, 'large-text');
  await animations.evaluate(list => list.forEach(animation => animation.cancel()));
  await setFontScale(1);
}

export const test = baseTest.extend({
  /**
   * `capture(name)` writes and audits screenshots/NAME.VARIANT.WIDTH.jpg for each viewport, in
   * both themes and with large text. It first waits for loading to end, unless `isLoading`,
   * and for a toast to leave, unless `hasToast`.
   */
  async capture({ page }, use) {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await use(async (name, { viewports = VIEWPORTS, isLoading = false, hasToast = false } = {}) => {
      const busyElement = page.locator('[aria-busy=true]:visible').first();
      await page.evaluate(waitForIdleDom, TIMER_FRAME_COUNT);
      await expect(busyElement).toBeVisible({ visible: isLoading });
      await expect(page.getByTestId('toast')).toBeVisible({ visible: hasToast });

      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.evaluate(waitForIdleDom, RESIZE_FRAME_COUNT);
        await captureThemes(page, name);
        await captureLargeText(page, name);
      }
    });
  },
});

export { expect };
