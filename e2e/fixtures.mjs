import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './createAppDriver.mjs';
import { createPlanDriver } from './createPlanDriver.mjs';
import { createServerDriver } from './createServerDriver.mjs';

export const test = baseTest.extend({
  /** An uncaught error in the app fails the test. */
  async app({ page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    // The preview gives a window of this name a phone's safe-area insets.
    await page.addInitScript(() => (window.name = 'simulated-phone'));
    await use(createAppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },

  plan: ({ page, server }, use) => use(createPlanDriver(page, server)),

  async server({ request }, use) {
    const server = createServerDriver(request);
    await use(server);
    await server.setClockOffset(0);
  },
});

export { expect };
