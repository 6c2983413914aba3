import type { Route } from '@playwright/test';

import type { Client } from '../src/services/api/models';
import { ADDRESSES, API_URL, expect, test, type Owner } from './support';
import { openAddressSheet } from './support/addressSheet';

const getSavedAddress = async (owner: Owner) =>
  (await owner.api.get<{ items: Client[] }>('/clients')).items[0]?.address;

test.beforeEach(({ phone, owner }) => openAddressSheet(phone, owner));

test('a chosen suggestion is saved with its typed unit', async ({
  owner,
  phone,
}) => {
  await phone.fill('Address', 'av 18 de julio 1205 apto 301');
  await phone.press('Avenida 18 de Julio 1205, 301');
  await phone.press('Save client');

  await expect
    .poll(() => getSavedAddress(owner))
    .toMatchObject({ text: ADDRESSES.centro.text, unit: '301' });
});

test('an approximate match is used only after confirmation', async ({
  phone,
}) => {
  await phone.fill('Address', 'Zabala 1400 bis');
  await phone.press(/^Zabala 1400 bis.*Approximate/);
  await phone.press('Use this address');

  await expect(phone.getText('Approximate location')).toBeVisible();
});

test('an unknown street names the covered area', async ({ phone }) => {
  await phone.fill('Address', '12 Nonexistent Road');

  await expect(
    phone.getText(/Address not found.*We cover Montevideo/),
  ).toBeVisible();
});

test('a late reply does not replace newer suggestions', async ({
  phone,
  page,
}) => {
  const slowUrl = `${API_URL}/addresses?query=Pilcomayo`;
  const heldRoute = new Promise<Route>(resolve => page.route(slowUrl, resolve));
  const newerSuggestion = phone.getText(ADDRESSES.centro.text);
  await phone.fill('Address', 'Pilcomayo');
  const route = await heldRoute;
  await phone.fill('Address', '18 de julio 1205');
  await newerSuggestion.waitFor();

  await Promise.all([page.waitForResponse(slowUrl), route.continue()]);

  await expect(newerSuggestion).toBeVisible();
  await expect(phone.getText('Pilcomayo')).toBeHidden();
});

test('a search that was typed offline runs on reconnect', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.fill('Address', '18 de julio 1205');
  await expect(phone.getText('Address search works once')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText(ADDRESSES.centro.text)).toBeVisible();
});

test('the current location suggests the house at it', async ({ phone }) => {
  const { text, ...position } = ADDRESSES.malvin;
  await phone.updateState({ position });

  await phone.press('Use my current location');

  await expect(phone.getText(text, { exact: true })).toBeVisible();
});
