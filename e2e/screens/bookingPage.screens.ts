import {
  ADDRESSES,
  API_URL,
  devApi,
  expect,
  generateEmail,
  test,
  toInstant,
  type Owner,
} from '../support';
import { ADD_ONS, BookingPage, createBooking } from '../support/bookingPage';
import { BROWSER_LOCALES } from '../support/pageTexts';

const THURSDAY = '2027-01-14';
const THURSDAY_LABEL = '(Thursday|jueves)';
const TWO_PM_LABEL = '(2|14):00';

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
      await booking.capture('booking-services');
      await booking.press('Full detail');
      await page.getByRole('checkbox', { name: 'SUV' }).check();
      await booking.capture('booking-extras');
      await booking.press(booking.getText('continue'));
      await booking.press(booking.getText('addAddress'));
      await page.getByRole('combobox').fill('rivera 23');
      await page.getByRole('option').first().waitFor();
      await booking.capture('booking-address');
      await booking.chooseAddress(ADDRESSES.pocitos.text);
      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.getChoice(TWO_PM_LABEL).check();
      await booking.capture('booking-slots');
      await booking.chooseTime(TWO_PM_LABEL);
      await booking.press(booking.getText('submit'));
      await booking.capture('booking-details', { height: 1250 });
      await booking.fillDetails();
      await booking.getField(booking.getText('emailLabel')).fill(email);
      await booking.press(booking.getText('submit'));
      await expect(booking.getHeading()).toContainText(
        booking.getText('bookedTitle', 'manage'),
      );
      await booking.capture('booking-confirmed');

      await expect.poll(() => devApi.listMessages(email)).toHaveLength(1);
      const [confirmation] = await devApi.listMessages(email);
      await page.goto('about:blank');
      await page.setContent(confirmation!.html!);
      await booking.capture('booking-email');
    });

    test('booking states', async ({ owner, page }) => {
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
      await booking.capture('booking-loading');
      await page.route('**/slots?*', route => route.abort());
      await page.reload();
      await booking.capture('booking-load-failed');
      await page.unrouteAll();
      await booking.press(booking.getText('retry', 'page'));

      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.chooseTime(TWO_PM_LABEL);
      await booking.fillDetails();
      await page.route('**/bookings', route => route.abort(), { times: 1 });
      await booking.press(booking.getText('submit'));
      await page.locator('#form-error:not(:empty)').waitFor();
      await booking.capture('booking-submit-failed');
      await createBooking(owner, service.id, '14:00', THURSDAY);
      await booking.press(booking.getText('submit'));
      await page.getByText(booking.getText('error.slot_unavailable')).waitFor();
      await booking.capture('booking-slot-taken');

      await booking.press(booking.getText('changeAddress'));
      await page.getByRole('combobox').fill('Zzyzx 99');
      await page.getByText(booking.getText('addressNotFound')).waitFor();
      await booking.capture('booking-address-not-found');
      await setAvailability({ maxTravelMin: 5 });
      await booking.chooseAddress(ADDRESSES.carrasco.text);
      await page
        .getByText(booking.getText('error.outside_service_area'))
        .first()
        .waitFor();
      await booking.capture('booking-outside-area');
      await setAvailability({
        maxTravelMin: 45,
        daysOff: [19, 20, 21, 22, 25].map(day => `2027-01-${day}`),
      });
      await page.reload();
      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.press(booking.getText('nextWeek'));
      await booking.capture('booking-empty-week');
      await setAvailability({ weekly: [] });
      await page.reload();
      await page.getByText(booking.getText('noTimes')).first().waitFor();
      await booking.capture('booking-no-times');

      await owner.api.patch('/business', { bookingEnabled: false });
      await page.reload();
      await booking.capture('booking-closed');
      await page.goto(`${API_URL}/b/no-such-business`);
      await booking.capture('booking-unknown-link');
    });

    test('server unavailable', async ({ owner, page }) => {
      const booking = new BookingPage(page, language);
      // Any 503 renders this page for a browser. A provider outage is one that /dev can cause.
      await devApi.put('/dev/provider', { isAvailable: false });
      const response = await page.request.post(
        `${API_URL}/payouts/onboarding`,
        {
          headers: {
            Accept: 'text/html',
            'Accept-Language': locale,
            Authorization: `Bearer ${owner.session.token}`,
          },
        },
      );
      await devApi.put('/dev/provider', { isAvailable: true });
      expect(response.status()).toBe(503);
      await page.route('**/b/*', route => route.fulfill({ response }));

      await booking.open(owner);
      await booking.capture('booking-unavailable');
    });
  });
}
