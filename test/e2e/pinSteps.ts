import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const enterPin = async (app: AppDriver, pin: string) => {
  for (const digit of pin) {
    await app.press(digit);
  }
};

/** Chooses and confirms `pin`, and returns the recovery code that was shown. */
export const setUpPin = async (app: AppDriver, page: Page, pin: string) => {
  await enterPin(app, pin);
  await enterPin(app, pin);
  const recoveryCode = await page.getByTestId('recoveryCode').innerText();
  await app.press('I’ve written it down', 'switch');
  await app.press('Continue');
  return recoveryCode;
};

/** Opens the member switcher and chooses the member. */
export const chooseMember = async (app: AppDriver, page: Page, name: string) => {
  await app.press(/^Switch member/);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await app.waitUntilSettled();
};
