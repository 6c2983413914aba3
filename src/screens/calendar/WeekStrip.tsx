import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { CalendarDay } from '../../store/jobSelectors';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  HOUR_GUTTER_WIDTH,
  TIMELINE_MAX_FONT_SCALE,
  type CalendarMode,
} from './timelineScale';

interface WeekStripProps {
  days: CalendarDay[];
  mode: CalendarMode;
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export const WeekStrip = ({
  days,
  mode,
  selectedDate,
  today,
  onSelect,
}: WeekStripProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const highlightedDate = mode === 'day' ? selectedDate : today;

  return (
    <View style={[styles.strip, mode === 'week' && styles.aboveColumns]}>
      {days.map(({ date, jobs }) => {
        const isHighlighted = date === highlightedDate;
        const todayColor = date === today ? 'primary' : undefined;
        const color = isHighlighted ? 'onPrimary' : todayColor;
        return (
          <Touchable
            key={date}
            aria-label={`${formatDate(date, 'long')}, ${t('calendar.jobCount', { count: jobs.length })}`}
            aria-selected={isHighlighted}
            onPress={() => onSelect(date)}
            style={[styles.day, isHighlighted && styles.highlightedDay]}
          >
            <AppText
              variant="caption"
              color={color ?? 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText
              variant="heading"
              color={color}
              maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
            >
              {Number(date.slice(-2))}
            </AppText>
            {mode === 'day' && jobs.length > 0 && !isHighlighted && (
              <View style={styles.jobDot} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginHorizontal: spacing.gutter },
  aboveColumns: { paddingLeft: HOUR_GUTTER_WIDTH },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radii.control + 2,
  },
  highlightedDay: { backgroundColor: colors.primary },
  jobDot: {
    position: 'absolute',
    bottom: 2,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
