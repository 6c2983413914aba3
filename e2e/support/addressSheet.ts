import { expect } from '@playwright/test';

import type { Owner } from './owner';
import type { Phone } from './phone';

/** Launches the app and opens the address search of a new client. */
export const openAddressSheet = async (phone: Phone, owner: Owner) => {
  await phone.launch(owner);
  await phone.openTab('Clients');
  await phone.press('Add your first client');
  await phone.fill('Name', 'Priya Nair');
  await phone.press('Address:');
  await expect(
    phone.page.getByRole('textbox', { name: 'Address', exact: true }),
  ).toBeFocused();
};
