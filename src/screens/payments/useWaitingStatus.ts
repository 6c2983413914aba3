import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Payment } from '../../services/api/models';

const ICONS = {
  offline: 'wifi-off',
  processing: 'bank-outline',
  declined: 'credit-card-off-outline',
  waiting: 'timer-sand',
} satisfies Record<string, IconName>;

const getWaitingState = (payment: Payment, isOnline: boolean) => {
  if (!isOnline) {
    return 'offline';
  }
  if (payment.isProcessing) {
    return 'processing';
  }
  return payment.wasDeclined ? 'declined' : 'waiting';
};

/** Describes what a pending charge is waiting for. */
export const useWaitingStatus = (payment: Payment) => {
  const { t } = useTranslation();
  const state = getWaitingState(payment, useIsOnline());
  return { state, icon: ICONS[state], label: t(`payments.waiting.${state}`) };
};
