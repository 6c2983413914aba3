import { buildPayment } from '../../test/factories';
import { renderWithStore } from '../../test/render';
import { QrView } from '../screens/payments/QrView';

beforeAll(() => jest.useFakeTimers());

const renderPaymentQrCode = () =>
  renderWithStore(
    <QrView
      payment={buildPayment({ status: 'pending' })}
      onLinkSent={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

test('the display stays on while a payment QR code shows', async () => {
  const { phone } = await renderPaymentQrCode();

  expect(phone.isKeptAwake).toBe(true);
});

test('the display can dim again after the QR code closes', async () => {
  const { phone, unmount } = await renderPaymentQrCode();

  unmount();

  expect(phone.isKeptAwake).toBe(false);
});
