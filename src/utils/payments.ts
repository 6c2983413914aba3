import type { IconName } from '../components/Icon';
import type { Business, Payment } from '../services/api/models';

export const PAYMENT_METHOD_ICONS: Record<Payment['method'], IconName> = {
  qr: 'qrcode',
  link: 'link-variant',
  cash: 'cash',
  other: 'swap-horizontal',
};

export const canTakeCards = (business: Business): boolean =>
  business.capabilities.cardPayments && business.payoutsEnabled;

export const isCardPayment = ({ method }: Payment): boolean =>
  method === 'qr' || method === 'link';

export const isPaid = (
  payment: Payment,
): payment is Payment & { paidAt: string } =>
  payment.paidAt !== null &&
  (payment.status === 'succeeded' || payment.status === 'refunded');

export const getRefundableCents = (payment: Payment): number =>
  payment.totalCents - payment.refundedCents;

/** `delayed` means that an attempt failed and the server will retry. */
export const getDeliveryState = ({
  status = 'queued',
  isDelayed,
}: NonNullable<Payment['receipt']>) =>
  status === 'queued' && isDelayed ? 'delayed' : status;
