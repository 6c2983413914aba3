import { expect } from '@playwright/test';

import { devApi } from './owner';
import type { Phone } from './phone';

export const requestCodeByEmail = async (phone: Phone, email: string) => {
  await phone.openTab('E-mail');
  await phone.fill('E-mail address', email);
  await phone.press('Send code');
  await expect(phone.getText('Enter your code')).toBeVisible();
};

/** Signs in on the Sign in screen, as a user does. */
export const signInByEmail = async (phone: Phone, email: string) => {
  await requestCodeByEmail(phone, email);
  await phone.fill('6-digit code', await devApi.readSignInCode(email));
};
