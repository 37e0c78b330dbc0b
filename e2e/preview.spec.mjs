import { expect, test } from './fixtures.mjs';

test.use({ viewport: { width: 1280, height: 940 } });

test('the dev controls switch the phone beside them offline', async ({ page, server }) => {
  const rider = await server.createRider();
  await page.goto(`/you#token=${rider.token}`);

  await page.getByRole('button', { name: 'Offline' }).click();
  await page.waitForTimeout(1000);
  await expect(page.frameLocator('iframe').getByText(rider.email)).toBeVisible();
});
