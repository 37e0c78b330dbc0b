import { test as baseTest, expect } from '@playwright/test';

import { START_TIME } from './clock.mjs';
import { createAppDriver } from './drivers/createAppDriver.mjs';
import { createBillingDriver } from './drivers/createBillingDriver.mjs';
import { createCoachDriver } from './drivers/createCoachDriver.mjs';
import { createPlanDriver } from './drivers/createPlanDriver.mjs';
import { createPlayerDriver } from './drivers/createPlayerDriver.mjs';
import { createServerDriver } from './drivers/createServerDriver.mjs';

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

  billing: ({ page, app }, use) => use(createBillingDriver({ page, app })),
  coach: ({ page, app }, use) => use(createCoachDriver({ page, app })),
  plan: ({ page, server }, use) => use(createPlanDriver({ page, server })),
  player: ({ page, app, server }, use) => use(createPlayerDriver({ page, app, server })),

  async server({ request }, use) {
    const server = createServerDriver(request);
    await server.setTime(START_TIME);
    await use(server);
  },
});

export { expect };
