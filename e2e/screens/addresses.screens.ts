import { ADDRESSES, API_URL, captureScreen, expect, test } from '../support';
import { openAddressSheet } from '../support/addressSheet';

test.beforeEach(({ phone, owner }) => openAddressSheet(phone, owner));

test('address search', async ({ phone, page }) => {
  await phone.fill('Address', 'herrera 1200');
  await phone.getText('Approximate').first().waitFor();
  await captureScreen(page, 'address-suggestions');

  await phone.fill('Address', '12 Nonexistent Road');
  await phone.getText('Address not found.').waitFor();
  await captureScreen(page, 'address-not-found');

  await phone.press('Close');
  await phone.press('Save client');
  await captureScreen(page, 'address-not-chosen');

  await phone.press('Address:');
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await phone.fill('Address', 'Zabala 1400 bis apto 3');
  await phone.press(/^Zabala 1400 bis/);
  await captureScreen(page, 'address-approximate');

  await phone.press('Use this address');
  await captureScreen(page, 'address-chosen');
});

test('current location', async ({ phone, page }) => {
  await phone.updateState({ locationPermission: 'denied' });
  await phone.press('Use my current location');
  await captureScreen(page, 'address-location-denied');

  const { lat, lng } = ADDRESSES.malvin;
  await phone.updateState({
    locationPermission: 'granted',
    position: { lat, lng },
  });
  await phone.press('Use my current location');
  await phone.getText('Near you').waitFor();
  await captureScreen(page, 'address-nearby');
});

test('address search without an answer', async ({ phone, page }) => {
  await page.route(`${API_URL}/addresses?query=Pilcomayo`, () => {});
  await phone.fill('Address', 'Pilcomayo');
  await captureScreen(page, 'address-loading');

  await page.route(`${API_URL}/addresses?query=Zabala`, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.fill('Address', 'Zabala');
  await phone.getText('Vanward is having trouble').waitFor();
  await captureScreen(page, 'address-error');

  await phone.setOffline(true);
  await phone.fill('Address', 'Pilcomayo 4821');
  await phone.getText('Address search works once').waitFor();
  await captureScreen(page, 'address-offline');
});
