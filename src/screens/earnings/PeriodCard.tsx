import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  IconButton,
  Skeleton,
  StatusBadge,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { radii, spacing } from '../../theme';
import { capitalize } from '../../utils/dateFormatter';
import { BarChart, CHART_HEIGHT } from './BarChart';
import {
  calculateChangePercent,
  isInRange,
  splitPeriod,
  sumDays,
  type DateRange,
  type DayTotal,
  type PeriodUnit,
} from './earningsPeriod';
import { SelectionStepper } from './SelectionStepper';
import { useRangeLabel } from './useRangeLabel';

const ChangeBadge = ({ percent }: { percent: number }) => {
  const { t } = useTranslation();
  const direction = percent < 0 ? 'down' : 'up';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`earnings.change.${direction}`, {
        percent: Math.abs(percent),
      })}
    >
      <StatusBadge
        icon={`arrow-${direction}`}
        tone={percent < 0 ? 'neutral' : 'success'}
        label={`${Math.abs(percent)}%`}
      />
    </View>
  );
};

interface PeriodCardProps {
  unit: PeriodUnit;
  period: DateRange;
  previousPeriod: DateRange;
  /** Undefined while loading. */
  days: DayTotal[] | undefined;
  /** Replaces the total and the chart. The buttons stay, so that another period can be chosen. */
  errorBanner?: ReactNode;
  selectedRange: DateRange | null;
  onSelect: (range: DateRange | null) => void;
  onStep: (step: -1 | 1) => void;
}

export const PeriodCard = ({
  unit,
  period,
  previousPeriod,
  days,
  errorBanner,
  selectedRange,
  onSelect,
  onStep,
}: PeriodCardProps) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const getRangeLabel = useRangeLabel();
  const today = useToday();
  const changePercent =
    days && calculateChangePercent(days, period, previousPeriod, today);

  const getAxisLabel = (date: string, index: number): string => {
    if (unit === 'month') {
      return index % 7 === 0 ? String(index + 1) : '';
    }
    const style = unit === 'week' ? 'weekdayNarrow' : 'monthShort';
    return capitalize(formatDate(date, style)).charAt(0);
  };

  const ranges = splitPeriod(unit, period);
  const highlightedIndex = ranges.findIndex(range =>
    isInRange(selectedRange?.from ?? today, range),
  );
  const bars = ranges.map((range, index) => ({
    name: getRangeLabel(range),
    axisLabel: getAxisLabel(range.from, index),
    totalCents: sumDays(days ?? [], range).totalCents,
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="detail" color="textSecondary" style={styles.range}>
          {getRangeLabel(period)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t(`earnings.previous.${unit}`)}
          onPress={() => onStep(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t(`earnings.next.${unit}`)}
          isDisabled={period.to >= today}
          onPress={() => onStep(1)}
        />
      </View>
      {errorBanner ? (
        <View style={styles.error}>{errorBanner}</View>
      ) : (
        <>
          <View style={styles.total}>
            {days ? (
              <AppText variant="title">
                {formatMoney(sumDays(days, period).totalCents)}
              </AppText>
            ) : (
              <Skeleton width={130} height={32} />
            )}
            {changePercent ? <ChangeBadge percent={changePercent} /> : null}
          </View>
          {days ? (
            <BarChart
              bars={bars}
              highlightedIndex={highlightedIndex}
              onSelect={index => onSelect(ranges[index] ?? null)}
            />
          ) : (
            <Skeleton height={CHART_HEIGHT} radius={radii.control} />
          )}
          {selectedRange && (
            <SelectionStepper
              unit={unit === 'year' ? 'month' : 'day'}
              range={selectedRange}
              previousRange={ranges[highlightedIndex - 1]}
              nextRange={ranges[highlightedIndex + 1]}
              onSelect={onSelect}
            />
          )}
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // The buttons' targets are taller than the line, and overlap the space around it.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  error: { marginTop: spacing.xs },
  range: { flex: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
