import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Job } from '../src/services/api/models';
import {
  ADDRESSES,
  API_URL,
  devApi,
  expect,
  generatePhone,
  test,
  TODAY,
  toInstant,
  type Owner,
} from './support';
import { ADD_ONS, BookingPage, createBooking } from './support/bookingPage';

const FRIDAY = '2027-01-15';

const listJobs = async (owner: Owner) =>
  (await owner.api.get<{ items: Job[] }>(`/jobs?from=${TODAY}&to=${FRIDAY}`))
    .items;

const openSlots = async (page: Page, owner: Owner) => {
  const service = await owner.createService();
  const booking = new BookingPage(page);
  await booking.open(owner);
  await booking.press('Full detail');
  return { booking, service };
};

const expectNoAxeViolation = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
};

test('a client books a service with an add-on and tax', async ({
  owner,
  page,
}) => {
  await owner.api.patch('/business', { taxRatePercent: 10 });
  await owner.createService({ addOns: ADD_ONS });
  const booking = new BookingPage(page);
  const phone = generatePhone();

  await booking.open(owner);
  await booking.press('Full detail');
  await page.getByRole('checkbox', { name: 'SUV' }).check();
  await booking.press('Continue');
  await booking.chooseTime('2:00');
  await booking.fillDetails(phone);
  await expect(page.locator('.total')).toHaveText('Total$231.00');
  await booking.press('Confirm booking');

  await expect(booking.getHeading()).toHaveText("You're booked, Priya");
  const [job] = await listJobs(owner);
  expect(job).toMatchObject({ source: 'booking', totalCents: 23100 });
  expect(Date.parse(job!.end)).toBe(Date.parse(toInstant('15:20')));
  await expect.poll(() => devApi.listMessages(phone)).toHaveLength(1);
});

test('acceptance 6: the slower client sees "slot no longer available" and keeps the form', async ({
  owner,
  page,
}) => {
  const { booking, service } = await openSlots(page, owner);
  await booking.chooseTime('2:00');
  await booking.fillDetails();
  await createBooking(owner, service.id, '14:00', TODAY);

  await booking.press('Confirm booking');

  await expect(page.getByText('Slot no longer available')).toBeVisible();
  await expect(booking.getChoice('2:00')).toHaveCount(0);
  await booking.chooseTime('4:00');
  await booking.press('Confirm booking');
  await expect(booking.getHeading()).toHaveText("You're booked, Priya");
});

test('Back and reload lose nothing', async ({ owner, page }) => {
  const { booking } = await openSlots(page, owner);
  await booking.getChoice('Friday').check();
  await booking.chooseTime('2:00');
  await booking.fillDetails();

  await page.goBack();
  await page.reload();
  await expect(booking.getChoice('Friday')).toBeChecked();
  await expect(booking.getChoice('2:00')).toBeChecked();
  await page.goForward();

  await expect(booking.getField('Name')).toHaveValue('Priya Nair');
  await expect(page.getByRole('combobox')).toHaveValue(/Ramón Masini 3260/);
});

test('a retry after a lost reply books once', async ({ owner, page }) => {
  const { booking } = await openSlots(page, owner);
  await booking.chooseTime('2:00');
  await booking.fillDetails();
  await page.route(
    '**/bookings',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await booking.press('Confirm booking');
  await expect(page.getByText('Check your connection and try')).toBeVisible();
  await booking.press('Confirm booking');

  await expect(booking.getHeading()).toHaveText("You're booked, Priya");
  expect(await listJobs(owner)).toHaveLength(1);
});

test('an e-mail address clears the request for a contact detail', async ({
  owner,
  page,
}) => {
  const { booking } = await openSlots(page, owner);
  const error = page.getByText('Enter a mobile number or an e-mail address');
  await booking.chooseTime('2:00');
  await booking.press('Confirm booking');
  await expect(error).toBeVisible();

  await booking.getField('E-mail').fill('priya@example.com');

  await expect(error).toBeHidden();
});

test('a failed slot list is visible on a small phone, and can be retried', async ({
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/slots?*', route => route.abort(), { times: 1 });
  const { booking } = await openSlots(page, owner);

  await expect(page.locator('.empty-state')).toBeInViewport({ ratio: 0.75 });
  await booking.press('Try again');

  await expect(booking.getChoice('Tuesday')).toBeChecked();
});

test('the page opens on the first free day, weeks ahead, and marks full days', async ({
  owner,
  page,
}) => {
  await owner.api.put('/availability', {
    ...(await owner.api.get<object>('/availability')),
    minNoticeMin: 34 * 24 * 60,
  });
  await owner.api.post('/time-blocks', {
    start: toInstant('00:00', '2027-02-15'),
    end: toInstant('00:00', '2027-02-17'),
  });

  const { booking } = await openSlots(page, owner);

  await expect(booking.getChoice('Wednesday, February 17')).toBeChecked();
  await expect(booking.getChoice('Tuesday, February 16 Full')).toBeDisabled();
});

test('returning to the tab refreshes the slots', async ({ owner, page }) => {
  const { booking, service } = await openSlots(page, owner);
  await expect(booking.getChoice('2:00')).toBeVisible();
  await createBooking(owner, service.id, '14:00', TODAY);

  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(booking.getChoice('2:00')).toHaveCount(0);
});

test('a client can book with the keyboard alone', async ({ owner, page }) => {
  await owner.createService();
  const booking = new BookingPage(page);
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  const pressTab = (count: number) => pressKeys(...Array(count).fill('Tab'));

  await booking.open(owner);
  await pressKeys('Tab', 'Enter');
  await expect(booking.getChoice('Tuesday')).toBeChecked();
  await pressTab(5);
  await pressKeys('ArrowRight', 'Tab', 'Space', 'Tab', 'Enter');
  await expect(page.getByText('Your details')).toBeFocused();
  await pressTab(3);
  await page.keyboard.type('Priya');
  await pressTab(1);
  await page.keyboard.type(generatePhone());
  await pressTab(2);
  await page.keyboard.type(ADDRESSES.pocitos.text);
  await expect(page.getByRole('option').first()).toContainText('3260');
  await pressKeys('ArrowDown', 'Enter', 'Tab', 'Enter');

  await expect(booking.getHeading()).toHaveText("You're booked, Priya");
  await expect(page.getByText('Wednesday, January 13').first()).toBeVisible();
});

test('the page reaches the slots within 100 kB and 8 requests to its own host', async ({
  owner,
  page,
  request,
}) => {
  const logo = await page.screenshot();
  await request.post(`${API_URL}/business/logo`, {
    headers: { Authorization: `Bearer ${owner.session.token}` },
    multipart: {
      file: { name: 'logo.png', mimeType: 'image/png', buffer: logo },
    },
    failOnStatusCode: true,
  });

  const { booking } = await openSlots(page, owner);
  await expect(booking.getChoice('2:00')).toBeVisible();

  const transfers = await page.evaluate(() =>
    ['navigation', 'resource']
      .flatMap(type => performance.getEntriesByType(type))
      .map(entry => entry.toJSON()),
  );
  const byteCount = transfers.reduce((sum, item) => sum + item.transferSize, 0);
  expect(transfers.length).toBeLessThanOrEqual(8);
  expect(byteCount).toBeLessThanOrEqual(100_000);
  expect(transfers.filter(item => !item.name.startsWith(API_URL))).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation in any step, in the ${colorScheme} scheme`, async ({
    owner,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await owner.createService({ addOns: ADD_ONS, description: 'With wax' });
    const booking = new BookingPage(page);

    await booking.open(owner);
    await expectNoAxeViolation(page);
    await booking.press('Full detail');
    await expectNoAxeViolation(page);
    await booking.press('Continue');
    await booking.getChoice('Friday').check();
    await expectNoAxeViolation(page);
    await booking.chooseTime('2:00');
    await booking.press('Confirm booking');
    await page.getByRole('combobox').fill('Masini');
    await page.getByRole('option').first().waitFor();
    await expectNoAxeViolation(page);
    await booking.fillDetails();
    await booking.press('Confirm booking');
    await expect(booking.getHeading()).toHaveText("You're booked, Priya");
    await expectNoAxeViolation(page);
  });
}

test('markup in a service name stays text', async ({ owner, page }) => {
  const name = '<i>Wash</i> & "wax"';
  await owner.createService({ name });
  const booking = new BookingPage(page);

  await booking.open(owner);
  await booking.press(name);

  await expect(page.locator('[data-step="time"]')).toContainText(name);
});

test('a client reschedules and then cancels', async ({ owner, page }) => {
  const service = await owner.createService();
  const { manageUrl } = await createBooking(owner, service.id, '10:00', FRIDAY);
  const booking = new BookingPage(page);

  await page.goto(manageUrl);
  await booking.press('Reschedule');
  await booking.getChoice('Thursday').check();
  await booking.chooseTime('3:00');
  await expect(booking.getHeading()).toHaveText('Your new time is set, Tom');
  await booking.press(/^Cancel$/);
  await booking.press('Cancel booking');

  await expect(booking.getHeading()).toHaveText('This booking is canceled');
  expect(await listJobs(owner)).toMatchObject([
    { status: 'canceled', start: '2027-01-14T18:00:00Z' },
  ]);
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-UY' });

  test('the pages and the confirmation are in Spanish', async ({
    owner,
    page,
  }) => {
    const phone = generatePhone();
    const { booking } = await openSlots(page, owner);

    await booking.getChoice('viernes').check();
    await booking.chooseTime('14:00');
    await booking.getField('Nombre').fill('Lucía Pérez');
    await booking.getField('Número de celular').fill(`0${phone.slice(4)}`);
    await booking.chooseAddress(ADDRESSES.pocitos.text);
    await booking.press('Confirmar reserva');

    await expect(booking.getHeading()).toHaveText('Reserva confirmada, Lucía');
    await expect
      .poll(async () => (await devApi.listMessages(phone))[0]?.body)
      .toContain('reservaste Full detail');
  });
});
