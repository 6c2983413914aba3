import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Columns,
  LinkButton,
  SectionHeader,
  SegmentedControl,
  StatTile,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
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
import { UnpaidTile } from './UnpaidTile';
import { useDayTotals } from './useEarnings';
import { useRangeLabel } from './useRangeLabel';

const LISTS = ['payments', 'payouts'] as const;

export const EarningsReport = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getRangeLabel = useRangeLabel();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const [list, setList] = useState<(typeof LISTS)[number]>('payments');

  const period = getPeriod(unit, offset, today);
  const previousPeriod = getPeriod(unit, offset - 1, today);
  const listRange = selectedRange ?? period;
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
    <>
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`earnings.unit.${value}`),
        }))}
        value={unit}
        onChange={newUnit => showPeriod(newUnit, 0)}
      />
      <PeriodCard
        unit={unit}
        period={period}
        previousPeriod={previousPeriod}
        days={days}
        selectedRange={selectedRange}
        onSelect={setSelectedRange}
        onStep={step => showPeriod(unit, offset + step)}
        errorBanner={
          !days &&
          error && (
            <Banner
              tone="neutral"
              icon="cloud-alert-outline"
              message={t('earnings.totalsFailed')}
              action={{ label: t('common.retry'), onPress: refetch }}
            />
          )
        }
      />
      <Columns>
        <StatTile
          label={t('earnings.tips')}
          value={days ? formatMoney(sumDays(days, period).tipCents) : '–'}
        />
        <UnpaidTile />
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
          {/* The key drops a paging error along with its range. */}
          <PaymentList key={listRange.from + listRange.to} range={listRange} />
        </>
      )}
    </>
  );
};
