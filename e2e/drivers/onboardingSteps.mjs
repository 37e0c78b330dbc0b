import { formatISO, subYears } from 'date-fns';

import { START_TIME } from '../clock.mjs';

export function pressContinue(page) {
  return page.getByRole('button', { name: 'Continue' }).click();
}

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function signInWithCode({ page, server }, email) {
  await requestCode(page, email);
  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(await server.waitForSignInCode(email));
}

export async function chooseDate(page, label, date) {
  const field = page.getByRole('button', { name: label });
  await field.click();
  await page.getByTestId('date-picker').fill(formatISO(date, { representation: 'date' }));
  await field.click();
}

export async function submitAge(page, years) {
  await chooseDate(page, 'Birth date', subYears(START_TIME, years));
  await pressContinue(page);
}
