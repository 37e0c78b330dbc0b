import { expect } from '@playwright/test';

/** Returns the operations that drive the Paywall and the fake store. */
export function createBillingDriver({ page, app }) {
  const welcomeHeading = page.getByRole('heading', { name: 'Welcome to Premium.' });
  const setOptions = options =>
    app.control(({ billing }, value) => billing.setOptions(value), options);

  async function startPurchase(options) {
    await setOptions(options);
    await page.getByRole('button', { name: 'Start Premium', exact: true }).click();
  }

  return {
    setOptions,
    startPurchase,
    welcomeHeading,
    changePurchaseState: state =>
      app.control(({ billing }, value) => billing.changePurchaseState(value), state),

    /** Starts and ends on the Subscription screen. */
    async subscribeToPremium(options) {
      await page.getByRole('button', { name: 'See Premium' }).click();
      await startPurchase(options);
      await expect(welcomeHeading).toBeVisible();
      await page.getByRole('button', { name: 'Continue' }).click();
      await expect(page.getByText('Renews on')).toBeVisible();
    },
  };
}
