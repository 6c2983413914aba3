import {
  ADDRESSES,
  chooseBaseAddress,
  devApi,
  enterNames,
  expect,
  generateEmail,
  generatePhone,
  signInByEmail,
  signInOwner,
  test,
} from './support';
import { BookingPage } from './support/bookingPage';
import {
  getPaidHeading,
  openCharge,
  payWithTestCard,
  showQrCode,
} from './support/payments';

test('the main path: from signing in to a paid job', async ({
  phone,
  page,
  context,
}) => {
  test.slow();
  const email = generateEmail();
  const clientPhone = generatePhone();
  const clientPage = await context.newPage();

  await test.step('sign in and set up the business', async () => {
    await phone.launch();
    await signInByEmail(phone, email);
    await enterNames(phone);
    await phone.press('Continue');
    await chooseBaseAddress(phone);
    await phone.press('Continue');
    await phone.press('Skip for now');
  });
  const owner = await signInOwner(email);

  await test.step('upgrade and enable payouts', async () => {
    await phone.openTab('Settings');
    await phone.press(/month. Upgrade$/);
    await phone.press('Upgrade to Pro');
    await expect(phone.getText("You're on Pro")).toBeVisible();
    await owner.enablePayouts();
  });

  await test.step('create a service', async () => {
    await phone.press('Services');
    await phone.press('New service');
    await phone.fill('Name', 'Full detail');
    await phone.fill('Price', '1800');
    await phone.fill('Duration', '60');
    await phone.press('Save service');
    await phone.getText(/1,800/).waitFor();
    await phone.press('Back');
  });

  await test.step('create a client', async () => {
    await phone.openTab('Clients');
    await phone.press('Add your first client');
    await phone.fill('Name', 'Tom Becker');
    await phone.fill('Phone', clientPhone);
    await phone.press(/^Address/);
    await phone.fill('Address', ADDRESSES.malvin.text);
    await phone.press(new RegExp(`^${ADDRESSES.malvin.text}`));
    await phone.press('Save client');
    await page.getByRole('heading', { name: 'Tom Becker' }).waitFor();
    await phone.press('Back');
  });

  await test.step('schedule a job and see when to leave', async () => {
    await phone.openTab('Home');
    await phone.press('New job');
    await phone.press('Choose a client');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Tom Becker' })
      .click();
    await phone.press('Start: ');
    await phone.pickDateTime('10:30');
    await phone.press('Save job');

    await expect(phone.getText(/^Leave by\s*(9|10):\d\d/).last()).toBeVisible();
    await expect(phone.getText(/\d+\smin in typical traffic/)).toBeVisible();
  });

  await test.step('a booking appears on Home without a refresh', async () => {
    const booking = new BookingPage(clientPage);
    await booking.open(owner);
    await booking.press('Full detail');
    await booking.chooseTime('2:00');
    await booking.fillDetails();
    await booking.press('Confirm booking');

    await expect(
      page.getByRole('button', { name: /Priya Nair.*Booked online/ }),
    ).toBeVisible();
  });

  await test.step('the client pays the QR code and gets the receipt', async () => {
    await expect(phone.getText(/\s0\.00 earned/)).toBeVisible();
    await openCharge(phone, 'Tom Becker');
    const payment = await showQrCode(phone, owner);
    await payWithTestCard(clientPage, payment);

    await expect(getPaidHeading(phone)).toBeVisible();
    await expect(phone.getText('Receipt sent by text')).toBeVisible();
    expect(await devApi.listMessages(clientPhone)).toMatchObject([
      { body: expect.stringContaining(payment.url) },
    ]);
  });

  await test.step("today's earnings rise", async () => {
    await phone.press(/^Done$/);
    await phone.press('Back');

    await expect(phone.getText(/1,800\.00 earned/)).toBeVisible();
  });
});
