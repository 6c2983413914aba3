import {
  ADDRESSES,
  API_URL,
  captureScreen,
  devApi,
  expect,
  generateEmail,
  LONG_BUSINESS_NAME,
  test,
  toInstant,
  type Owner,
} from '../support';
import { ADD_ONS, BookingPage, createBooking } from '../support/bookingPage';
import { BROWSER_LOCALES } from '../support/pageTexts';

const THURSDAY = '2027-01-14';
const THURSDAY_LABEL = '(Thursday|jueves)';
const TWO_PM_LABEL = '(2|14):00';
const THREE_PM_LABEL = '(3|15):00';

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

for (const { language, locale } of BROWSER_LOCALES) {
  test.describe(language, () => {
    test.use({ locale });

    test('booking steps', async ({ owner, page }) => {
      await owner.api.patch('/business', { taxRatePercent: 8.25, language });
      const service = await createServices(owner);
      await createBooking(owner, service.id, '11:30', THURSDAY);
      await owner.api.post('/time-blocks', {
        start: toInstant('09:00', '2027-01-13'),
        end: toInstant('17:00', '2027-01-13'),
      });
      const booking = new BookingPage(page, language);
      const email = generateEmail();

      await booking.open(owner);
      await captureScreen(page, 'booking-services');
      await booking.press('Full detail');
      await page.getByRole('checkbox', { name: 'SUV' }).check();
      await captureScreen(page, 'booking-extras');
      await booking.press(booking.getText('continue'));
      await booking.press(booking.getText('addAddress'));
      await page.getByRole('combobox').fill('rivera 23');
      await page.getByRole('option').first().waitFor();
      await captureScreen(page, 'booking-address');
      await booking.chooseAddress(ADDRESSES.pocitos.text);
      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.getChoice(TWO_PM_LABEL).check();
      await captureScreen(page, 'booking-slots');
      await booking.chooseTime(TWO_PM_LABEL);
      await booking.press(booking.getText('submit'));
      await captureScreen(page, 'booking-details', { height: 1250 });
      await booking.fillDetails();
      await booking.getField(booking.getText('emailLabel')).fill(email);
      await booking.press(booking.getText('submit'));
      await expect(booking.getHeading()).toContainText(
        booking.getText('bookedTitle', 'manage'),
      );
      await captureScreen(page, 'booking-confirmed');

      await booking.press(booking.getText('reschedule', 'manage'));
      await booking.getChoice(THREE_PM_LABEL).check();
      await captureScreen(page, 'booking-reschedule');
      await booking.press(booking.getText('keepTime', 'manage'));
      await booking.press(
        new RegExp(`^${booking.getText('cancel', 'manage')}$`),
      );
      await captureScreen(page, 'booking-cancel');
      await booking.press(booking.getText('confirmCancel', 'manage'));
      await expect(booking.getHeading()).toContainText(
        booking.getText('canceledTitle', 'manage'),
      );
      await captureScreen(page, 'booking-canceled');

      const [confirmation] = await devApi.listMessages(email);
      await page.goto('about:blank');
      await page.setContent(confirmation!.html!);
      await captureScreen(page, 'booking-email');
    });

    test('booking states', async ({ owner, page }) => {
      await owner.api.patch('/business', { name: LONG_BUSINESS_NAME });
      const service = await createServices(owner);
      const booking = new BookingPage(page, language);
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
      await booking.press(booking.getText('retry', 'page'));

      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.chooseTime(TWO_PM_LABEL);
      await booking.fillDetails();
      await createBooking(owner, service.id, '14:00', THURSDAY);
      await booking.press(booking.getText('submit'));
      await page.getByText(booking.getText('error.slot_unavailable')).waitFor();
      await captureScreen(page, 'booking-slot-taken');

      await booking.press(booking.getText('changeAddress'));
      await page.getByRole('combobox').fill('Zzyzx 99');
      await page.getByText(booking.getText('addressNotFound')).waitFor();
      await captureScreen(page, 'booking-address-not-found');
      await setAvailability({ maxTravelMin: 5 });
      await booking.chooseAddress(ADDRESSES.carrasco.text);
      await page
        .getByText(booking.getText('error.outside_service_area'))
        .first()
        .waitFor();
      await captureScreen(page, 'booking-outside-area');
      await setAvailability({ maxTravelMin: 45, weekly: [] });
      await page.reload();
      await page.getByText(booking.getText('noTimes')).first().waitFor();
      await captureScreen(page, 'booking-no-times');

      await owner.api.patch('/business', { bookingEnabled: false });
      await page.reload();
      await captureScreen(page, 'booking-closed');
      await page.goto(`${API_URL}/b/no-such-business`);
      await captureScreen(page, 'booking-unknown-link');
    });
  });
}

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
