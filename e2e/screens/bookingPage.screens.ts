import {
  ADDRESSES,
  API_URL,
  captureScreen,
  devApi,
  expect,
  generateEmail,
  test,
  toInstant,
  type Owner,
} from '../support';
import { ADD_ONS, BookingPage, createBooking } from '../support/bookingPage';

const THURSDAY = '2027-01-14';

const createServices = async (owner: Owner) => {
  await owner.createService({
    name: 'Express wash',
    description: 'Hand wash, wheels and windows',
    durationMin: 45,
    priceCents: 6000,
  });
  return owner.createService({
    description: 'Inside and out, with wax',
    durationMin: 90,
    addOns: ADD_ONS,
  });
};

test('booking steps', async ({ owner, page }) => {
  await owner.api.patch('/business', { taxRatePercent: 8.25 });
  const service = await createServices(owner);
  await createBooking(owner, service.id, '11:30', THURSDAY);
  await owner.api.post('/time-blocks', {
    start: toInstant('09:00', '2027-01-13'),
    end: toInstant('17:00', '2027-01-13'),
  });
  const booking = new BookingPage(page);
  const email = generateEmail();

  await booking.open(owner);
  await captureScreen(page, 'booking-services');
  await booking.press('Full detail');
  await page.getByRole('checkbox', { name: 'SUV' }).check();
  await captureScreen(page, 'booking-extras');
  await booking.press('Continue');
  await booking.press('Add address');
  await page.getByRole('combobox').fill('rivera 23');
  await page.getByRole('option').first().waitFor();
  await captureScreen(page, 'booking-address');
  await booking.chooseAddress(ADDRESSES.pocitos.text);
  await booking.getChoice('Thursday').check();
  await booking.getChoice('2:00').check();
  await captureScreen(page, 'booking-slots');
  await booking.chooseTime('2:00');
  await booking.press('Confirm booking');
  await captureScreen(page, 'booking-details', { height: 1250 });
  await booking.fillDetails();
  await booking.getField('E-mail').fill(email);
  await booking.press('Confirm booking');
  await expect(booking.getHeading()).toContainText("You're booked");
  await captureScreen(page, 'booking-confirmed');

  await booking.press('Reschedule');
  await booking.getChoice('3:00').check();
  await captureScreen(page, 'booking-reschedule');
  await booking.press('Keep it');
  await booking.press(/^Cancel$/);
  await captureScreen(page, 'booking-cancel');
  await booking.press('Cancel booking');
  await expect(booking.getHeading()).toContainText('canceled');
  await captureScreen(page, 'booking-canceled');

  const [confirmation] = await devApi.listMessages(email);
  await page.goto('about:blank');
  await page.setContent(confirmation!.html!);
  await captureScreen(page, 'booking-email');
});

test('booking states', async ({ owner, page }) => {
  const service = await createServices(owner);
  const booking = new BookingPage(page);
  const setAvailability = async (changes: object) =>
    owner.api.put('/availability', {
      ...(await owner.api.get<object>('/availability')),
      ...changes,
    });

  await page.route('**/slots?*', () => {});
  await booking.open(owner);
  await booking.press('Express wash');
  await captureScreen(page, 'booking-loading');
  await page.route('**/slots?*', route => route.abort());
  await page.reload();
  await captureScreen(page, 'booking-load-failed');
  await page.unrouteAll();
  await booking.press('Try again');

  await booking.getChoice('Thursday').check();
  await booking.chooseTime('2:00');
  await booking.fillDetails();
  await createBooking(owner, service.id, '14:00', THURSDAY);
  await booking.press('Confirm booking');
  await page.getByText('Slot no longer available').waitFor();
  await captureScreen(page, 'booking-slot-taken');

  await booking.press('Change address');
  await page.getByRole('combobox').fill('Zzyzx 99');
  await page.getByText('Address not found').waitFor();
  await captureScreen(page, 'booking-address-not-found');
  await setAvailability({ maxTravelMin: 5 });
  await booking.chooseAddress(ADDRESSES.carrasco.text);
  await page.getByText('outside our service area').first().waitFor();
  await captureScreen(page, 'booking-outside-area');
  await setAvailability({ maxTravelMin: 45, weekly: [] });
  await page.reload();
  await page.getByText('no free times').first().waitFor();
  await captureScreen(page, 'booking-no-times');

  await owner.api.patch('/business', { bookingEnabled: false });
  await page.reload();
  await captureScreen(page, 'booking-closed');
  await page.goto(`${API_URL}/b/no-such-business`);
  await captureScreen(page, 'booking-unknown-link');
});

test.describe('on a Spanish desktop', () => {
  const viewport = { width: 1280, height: 900 };
  test.use({ isMobile: false, locale: 'es-UY', viewport });

  test('booking slots', async ({ owner, page }) => {
    await createServices(owner);
    const booking = new BookingPage(page);

    await booking.open(owner);
    await booking.press('Express wash');
    await booking.getChoice('jueves').check();
    await page.screenshot({ path: 'screenshots/booking-slots.desktop.png' });
  });
});
