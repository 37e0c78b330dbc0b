import { expect } from '@playwright/test';

export const getPlatformCard = (page, name) => page.getByRole('group', { name });

/** Opens the stand-in's consent page, and returns its frame. */
export async function openConsentPage(page, name) {
  await page.getByRole('button', { name: `Connect ${name}` }).click();
  return page.getByTitle('Browser').contentFrame();
}

export async function connectPlatform(page, name, { hasHistory = false } = {}) {
  const consentPage = await openConsentPage(page, name);
  await consentPage.getByLabel('Give a new account past rides').setChecked(hasHistory);
  await consentPage.getByRole('button', { name: 'Allow' }).click();
  await expect(getPlatformCard(page, name)).toContainText(/Connected.*Synced/);
}

export function createPlatformControls(server, rider, provider) {
  const buildUrl = control => `/dev/platforms/${provider}/${control}?email=${rider.email}`;
  return {
    runControl: (control, body = {}) => server.post(buildUrl(control), body),
    listCalendar: async () => (await server.get(buildUrl('calendar'))).items,
  };
}
