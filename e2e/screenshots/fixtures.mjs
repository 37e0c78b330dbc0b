import { test as baseTest, expect } from '../fixtures.mjs';
import { auditScreen } from './auditScreen.mjs';
import { scaleText } from './scaleText.mjs';

// The default viewport and theme come last, so that a scenario continues in them.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LARGE_FONT_SCALE = 1.5;

// Longer than the sheet and chart animations, which run in JavaScript and emit no event.
const ANIMATION_WAIT_MS = 600;

async function captureVariant(page, fileName) {
  await page.screenshot({ path: `screenshots/${fileName}.png` });
  expect.soft(await page.evaluate(auditScreen), `Violations in ${fileName}`).toEqual([]);
}

async function captureLargeText(page, name) {
  const animations = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await captureVariant(page, `${name}.large-text.${page.viewportSize().width}`);
  await animations.evaluate(list => list.forEach(animation => animation.cancel()));
}

export const test = baseTest.extend({
  /**
   * `capture(name)` writes and audits screenshots/NAME.VARIANT.WIDTH.png for each theme and
   * viewport, and once with large text.
   */
  async capture({ page }, use) {
    await use(async (name, { viewports = VIEWPORTS } = {}) => {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(() => new Promise(requestAnimationFrame));
          await captureVariant(page, `${name}.${colorScheme}.${viewport.width}`);
        }
      }
      await captureLargeText(page, name);
    });
  },
});

export { expect };
