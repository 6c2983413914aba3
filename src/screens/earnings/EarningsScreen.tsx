import { useTranslation } from 'react-i18next';

import {
  Banner,
  Columns,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components';
import { EXPORT_TIMEOUT_MS, useCsvExport } from '../../hooks/useCsvExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness, usePayments } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { getDeliveryState } from '../../utils/payments';
import { EarningsReport } from './EarningsReport';
import { NoPayments } from './PaymentList';
import { UnpaidTile } from './UnpaidTile';

const EarningsNotice = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = usePayments()
    .map(payment =>
      payment.status === 'pending' ? payment.linkDelivery : payment.receipt,
    )
    .filter(
      delivery => delivery && getDeliveryState(delivery) === 'delayed',
    ).length;

  if (!isOnline) {
    return (
      <Banner tone="neutral" icon="wifi-off" message={t('earnings.offline')} />
    );
  }
  return count > 0 ? (
    <Banner
      tone="travel"
      icon="message-text-clock-outline"
      message={t('earnings.delayed', { count })}
    />
  ) : null;
};

const ExportButton = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { exportCsv, isExporting } = useCsvExport('payments.csv', api =>
    api.get('/exports/payments.csv', { timeoutMs: EXPORT_TIMEOUT_MS }),
  );
  return (
    <IconButton
      icon="tray-arrow-up"
      label={t('earnings.export')}
      isDisabled={!isOnline || isExporting}
      onPress={exportCsv}
    />
  );
};

export const EarningsScreen = () => {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  // The first payment locks the currency.
  const hasPayments = useBusiness().isCurrencyLocked;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.Earnings')}
          trailing={hasPayments && <ExportButton />}
        />
      }
      onRefresh={refresh}
    >
      <EarningsNotice />
      {hasPayments ? (
        <EarningsReport />
      ) : (
        <>
          <NoPayments scope="first" />
          <Columns>
            <UnpaidTile />
          </Columns>
        </>
      )}
    </Screen>
  );
};
