import path from 'node:path';

import type { Phone } from './phone';

export const LOGO_PATH = path.join(__dirname, 'logo.png');

export const enterNames = async (phone: Phone) => {
  await phone.fill('Your name', 'Sam Rivera');
  await phone.fill('Business name', 'Shine On Detailing');
};

export const chooseBaseAddress = async (phone: Phone) => {
  await phone.fill('Base address', '18 de julio 1205');
  await phone.page
    .getByRole('button', { name: /^Avenida 18 de Julio 1205/ })
    .first()
    .click();
};
