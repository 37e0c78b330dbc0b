import { test as baseTest } from '../fixtures.mjs';

// The default viewport and theme come last, so that a scenario continues in them.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];

// Longer than the sheet and chart animations, which run in JavaScript and emit no event.
const ANIMATION_WAIT_MS = 600;

export const test = baseTest.extend({
  /** `capture(name)` writes screenshots/NAME.THEME.WIDTH.png for each theme and viewport. */
  async capture({ page }, use) {
    await use(async (name, { viewports = VIEWPORTS } = {}) => {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          await page.screenshot({
            path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
          });
        }
      }
    });
  },
});

export { expect } from '../fixtures.mjs';
