import { devApi, expect, test, toInstant } from '../support';
import { BookingPage, createBooking } from '../support/bookingPage';
import { BROWSER_LOCALES } from '../support/pageTexts';

const THURSDAY = '2027-01-14';
const THURSDAY_LABEL = '(Thursday|jueves)';
const THREE_PM_LABEL = '(3|15):00';
const SCREEN_BY_STATUS = {
  en_route: 'manage-on-the-way',
  in_progress: 'manage-started',
  completed: 'manage-over',
};

for (const { language, locale } of BROWSER_LOCALES) {
  test.describe(language, () => {
    test.use({ locale });

    test('reschedule and cancel', async ({ owner, page }) => {
      const { id } = await owner.createService();
      const { manageUrl } = await createBooking(owner, id, '10:00', THURSDAY);
      const booking = new BookingPage(page, language);
      const getText = (key: string) => booking.getText(key, 'manage');

      await page.goto(manageUrl);
      await booking.press(getText('reschedule'));
      await booking.getChoice(THURSDAY_LABEL).check();
      await booking.getChoice(THREE_PM_LABEL).check();
      await booking.capture('manage-reschedule');
      await booking.chooseTime(THREE_PM_LABEL);
      await expect(booking.getHeading()).toContainText(getText('movedTitle'));
      await booking.capture('manage-moved');

      await booking.press(new RegExp(`^${getText('cancel')}$`));
      await booking.capture('manage-cancel');
      await page.route('**/cancel', route => route.abort(), { times: 1 });
      await booking.press(getText('confirmCancel'));
      await page.locator('#cancel-error:not(:empty)').waitFor();
      await booking.capture('manage-cancel-failed');
      await booking.press(getText('confirmCancel'));
      await expect(booking.getHeading()).toHaveText(getText('canceledTitle'));
      await booking.capture('manage-canceled');
    });

    test('the day of the job', async ({ owner, page }) => {
      await owner.api.patch('/business', { publicPhoneE164: '099 123 456' });
      const service = await owner.createService();
      const job = await createBooking(owner, service.id, '10:00', THURSDAY);
      const booking = new BookingPage(page, language);
      await devApi.put('/dev/clock', { now: toInstant('09:40', THURSDAY) });

      await page.goto(job.manageUrl);
      await booking.capture('manage-past-cutoff');
      for (const [status, name] of Object.entries(SCREEN_BY_STATUS)) {
        await owner.api.patch(`/jobs/${job.id}`, { status });
        await page.reload();
        await booking.capture(name);
      }
    });
  });
}
