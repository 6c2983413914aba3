import { captureScreen, expect, test } from '../support';

test('services', async ({ owner, phone, page }) => {
  await phone.launch(owner);
  await phone.openTab('Settings');
  await phone.press('Services');
  await captureScreen(page, 'services-empty');
  await phone.press('New service');
  await phone.fill('Duration', '0');
  await phone.press('Save service');
  await captureScreen(page, 'service-form-invalid');
  await phone.press('Close');

  await owner.createService({
    durationMin: 120,
    description: 'Hand wash, wax, and a deep clean of the seats and carpets.',
    addOns: [
      { name: 'SUV', priceCents: 3000, durationMin: 20 },
      { name: 'Pet hair', priceCents: 2500, durationMin: 15 },
    ],
  });
  await owner.createService({
    name: 'Interior clean',
    durationMin: 90,
    priceCents: 12000,
  });
  await owner.createService({
    name: 'Quick wash',
    durationMin: 45,
    priceCents: 4950,
  });
  await expect(phone.getText('Quick wash')).toBeVisible();
  await captureScreen(page, 'services');
  await phone.press('Full detail');
  await captureScreen(page, 'service-form', { height: 1400 });
  await phone.press('Delete service');
  await captureScreen(page, 'service-delete');
  await phone.press('Cancel');
  await phone.setOffline(true);
  await captureScreen(page, 'service-form-offline');
  await phone.setOffline(false);
  await phone.press('Close');

  await owner.setPlan('free');
  await expect(phone.getText('one active service')).toBeVisible();
  await captureScreen(page, 'services-downgraded');
  await phone.press('Choose the active service');
  await captureScreen(page, 'services-choose-active');
  await phone.press('Close');
  await phone.press('New service');
  await captureScreen(page, 'services-upgrade');
});
