import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ErrorBanner,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BookingRuleRow, RULE_NAMES } from './BookingRuleRow';
import { formatRange, listUpcomingRanges } from './daysOff';
import { HoursSheet } from './HoursSheet';
import { useAvailabilityEditor } from './useAvailabilityEditor';
import { WeekdayRow } from './WeekdayRow';
import {
  appendWindow,
  getDayHours,
  listWeekdays,
  setDayHours,
  suggestDayHours,
  type Hours,
} from './weeklyHours';

const SUMMARY_RANGE_COUNT = 3;

export const AvailabilityScreen = ({
  navigation,
}: RootScreenProps<'Availability'>) => {
  const { t } = useTranslation();
  const { firstWeekday, formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const today = useToday();
  const { refresh } = useRefresh();
  const editor = useAvailabilityEditor();
  const { weekly, daysOff } = editor.availability;
  const [editedDay, setEditedDay] = useState<{
    weekday: number;
    initialHours: Hours[];
  } | null>(null);

  const editDay = (weekday: number, initialHours: Hours[]) => {
    editor.clearError();
    setEditedDay({ weekday, initialHours });
  };

  const toggleDay = (weekday: number, isOpen: boolean) => {
    const dayHours = isOpen ? suggestDayHours(weekly, weekday) : [];
    editor.save({ weekly: setDayHours(weekly, [weekday], dayHours) });
  };

  const daysOffSummary = listUpcomingRanges(daysOff, today)
    .slice(0, SUMMARY_RANGE_COUNT)
    .map(range => formatRange(range, date => formatDate(date, 'short')))
    .join(', ');

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('availability.title')} />
          {/* Changes save by themselves, so a failure must be visible at any scroll position. */}
          {editor.errorMessage && !editedDay && (
            <View style={styles.error}>
              <ErrorBanner message={editor.errorMessage} />
            </View>
          )}
        </>
      }
      onRefresh={refresh}
    >
      {!isOnline && !editor.errorMessage && <NeedsConnectionBanner />}
      <ListCard>
        {listWeekdays(firstWeekday).map(weekday => {
          const dayHours = getDayHours(weekly, weekday);
          return (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              dayHours={dayHours}
              isDisabled={!isOnline}
              onToggle={isOpen => toggleDay(weekday, isOpen)}
              onEdit={() => editDay(weekday, dayHours)}
              onAddWindow={() => editDay(weekday, appendWindow(dayHours))}
            />
          );
        })}
      </ListCard>
      <ListCard>
        <ListRow
          icon="beach"
          tone="travel"
          title={t('daysOff.title')}
          subtitle={daysOffSummary || t('daysOff.none')}
          onPress={() => navigation.navigate('DaysOff')}
        />
        {RULE_NAMES.map(name => (
          <BookingRuleRow
            key={name}
            name={name}
            editor={editor}
            isReadOnly={!isOnline}
          />
        ))}
      </ListCard>
      <AppText variant="detail" color="textSecondary" align="center">
        {t('availability.footnote')}
      </AppText>
      {editedDay && (
        <HoursSheet
          {...editedDay}
          editor={editor}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
