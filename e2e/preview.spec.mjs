import { requestCode } from './drivers/onboardingSteps.mjs';
import { expect, test } from './fixtures.mjs';

test.use({ viewport: { width: 1280, height: 940 } });

test('the dev controls show the sign-in code', async ({ page, server }) => {
  const email = server.createEmail();
  await page.goto('/');

  await requestCode(page.frameLocator('iframe'), email);

  await expect(
    page.getByText(`${await server.waitForSignInCode(email)} for ${email}`),
  ).toBeVisible();
});

test('the dev controls switch from one rider to another', async ({ page, server }) => {
  await page.goto(`/you#token=${(await server.createRider()).token}`);

  await page.getByRole('group', { name: 'New rider' }).getByRole('button').click();

  await expect(page.frameLocator('iframe').getByText('First, who’s riding?')).toBeVisible();
});

test('the dev controls take the phone offline', async ({ page, server }) => {
  await page.goto(`/you#token=${(await server.createRider()).token}`);

  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(page.frameLocator('iframe').getByText('You’re offline')).toBeVisible();
});
