import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import {
  AppText,
  FLOATING_BUTTON_CLEARANCE,
  PullToRefresh,
} from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatter } from '../../hooks/useFormatter';
import { useAvailability } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { CalendarDay } from '../../store/jobSelectors';
import { createThemedStyles, spacing } from '../../theme';
import { DayColumn } from './DayColumn';
import {
  getMinuteOfDay,
  listWorkingRanges,
  MINUTES_PER_DAY,
} from './dayLayout';
import {
  HOUR_GUTTER_WIDTH,
  POINTS_PER_MINUTE,
  type CalendarMode,
} from './timelineScale';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const DEFAULT_FIRST_MINUTE = 9 * 60;
const MINUTES_ABOVE_FIRST_ENTRY = 60;
const VISIBLE_PAST_MINUTES = 90;

interface TimelineProps {
  days: CalendarDay[];
  mode: CalendarMode;
  today: string;
}

const HourLines = memo(({ scale }: { scale: number }) => {
  const styles = useStyles();
  const { formatHour } = useFormatter();
  return HOURS.map(hour => (
    <View
      key={hour}
      aria-hidden
      style={[styles.hour, { top: hour * 60 * scale }]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.hourLabel}
      >
        {formatHour(hour)}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
});

export const Timeline = ({ days, mode, today }: TimelineProps) => {
  const styles = useStyles();
  const { clock } = useDeviceServices();
  const { timezone } = useFormatter();
  const availability = useAvailability();
  const { refresh } = useRefresh();
  const scrollRef = useRef<ScrollView>(null);
  const scale = POINTS_PER_MINUTE[mode];
  const firstDate = days[0]?.date;

  const getFirstMinute = () => {
    if (mode === 'day' && firstDate === today) {
      const minute = getMinuteOfDay(clock.now(), today, timezone);
      return minute - VISIBLE_PAST_MINUTES;
    }
    const minutes = days.flatMap(({ date, jobs }) => [
      ...jobs.map(job => getMinuteOfDay(job.start, date, timezone)),
      ...listWorkingRanges(availability, date).map(range => range.startMinute),
    ]);
    const minute = minutes.length ? Math.min(...minutes) : DEFAULT_FIRST_MINUTE;
    return minute - MINUTES_ABOVE_FIRST_ENTRY;
  };
  const scrollToFirstMinute = () =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, getFirstMinute() * scale),
      animated: false,
    });
  const onDatesChange = useEffectEvent(scrollToFirstMinute);
  useEffect(() => onDatesChange(), [firstDate]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFirstMinute}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.columns, { height: MINUTES_PER_DAY * scale }]}>
        <HourLines scale={scale} />
        {days.map((day, index) => (
          <DayColumn
            key={index}
            day={day}
            mode={mode}
            isToday={day.date === today}
          />
        ))}
      </View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    paddingTop: spacing.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    paddingHorizontal: spacing.gutter,
  },
  columns: { flexDirection: 'row', paddingLeft: HOUR_GUTTER_WIDTH },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 20,
    marginTop: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLabel: { width: HOUR_GUTTER_WIDTH },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
