import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Columns,
  ErrorState,
  IconButton,
  LinkButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  StatTile,
} from '../../components';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobs } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { usePayments } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { isOwed, sumBalances } from '../../utils/jobs';
import { getDeliveryState } from '../../utils/payments';
import { PayoutList } from '../payouts/PayoutList';
import {
  getPeriod,
  PERIOD_UNITS,
  sumDays,
  type DateRange,
  type PeriodUnit,
} from './earningsPeriod';
import { PaymentList, PendingCharges } from './PaymentList';
import { PeriodCard } from './PeriodCard';
import { useDayTotals } from './useEarnings';
import { useRangeLabel } from './useRangeLabel';

const LISTS = ['payments', 'payouts'] as const;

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
    api.get('/exports/payments.csv'),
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
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const { refresh } = useRefresh();
  const getErrorMessage = useErrorMessage();
  const getRangeLabel = useRangeLabel();
  const today = useToday();
  const owedCents = sumBalances(useJobs().filter(isOwed));
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const [list, setList] = useState<(typeof LISTS)[number]>('payments');

  const period = getPeriod(unit, offset, today);
  const previousPeriod = getPeriod(unit, offset - 1, today);
  const { days, error, refetch } = useDayTotals({
    from: previousPeriod.from,
    to: period.to,
  });

  const showPeriod = (newUnit: PeriodUnit, newOffset: number) => {
    setUnit(newUnit);
    setOffset(newOffset);
    setSelectedRange(null);
  };

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.Earnings')}
          trailing={<ExportButton />}
        />
      }
      onRefresh={refresh}
    >
      <EarningsNotice />
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`earnings.unit.${value}`),
        }))}
        value={unit}
        onChange={newUnit => showPeriod(newUnit, 0)}
      />
      {!days && error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <PeriodCard
          unit={unit}
          period={period}
          previousPeriod={previousPeriod}
          days={days}
          selectedRange={selectedRange}
          onSelect={setSelectedRange}
          onStep={step => showPeriod(unit, offset + step)}
        />
      )}
      <Columns>
        <StatTile
          label={t('earnings.tips')}
          value={days ? formatMoney(sumDays(days, period).tipCents) : '–'}
        />
        <StatTile
          label={t('earnings.unpaid.title')}
          value={formatMoney(owedCents)}
          onPress={() => navigate('UnpaidJobs')}
        />
      </Columns>
      <SegmentedControl
        variant="underlined"
        options={LISTS.map(value => ({ value, label: t(`earnings.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'payouts' ? (
        <PayoutList />
      ) : (
        <>
          {selectedRange && (
            <SectionHeader
              title={getRangeLabel(selectedRange)}
              trailing={
                <LinkButton
                  label={t('earnings.showAll')}
                  onPress={() => setSelectedRange(null)}
                />
              }
            />
          )}
          {!selectedRange && offset === 0 && <PendingCharges />}
          <PaymentList range={selectedRange ?? period} />
        </>
      )}
    </Screen>
  );
};
