import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingAddButton, Screen } from '../../components';
import { CACHED_HISTORY_DAYS } from '../../config/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsByDate } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import type { TabParamList } from '../../navigation/routes';
import { addDays, DAYS_PER_WEEK } from '../../utils/dates';
import { CalendarHeader } from './CalendarHeader';
import { CalendarSummary } from './CalendarSummary';
import { OlderJobsLoader } from './OlderJobsLoader';
import { SwipePager } from './SwipePager';
import { Timeline } from './Timeline';
import type { CalendarMode } from './timelineScale';
import { WeekStrip } from './WeekStrip';

export const CalendarScreen = ({
  route,
}: BottomTabScreenProps<TabParamList, 'Calendar'>) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { getWeekStart } = useFormatter();
  const today = useToday();
  const [mode, setMode] = useState<CalendarMode>('day');
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState(route.params?.date ?? null);
  useEffect(() => {
    if (route.params?.date) {
      setChosenDate(route.params.date);
    }
  }, [route.params]);

  const date = chosenDate ?? today;
  const weekStart = getWeekStart(date);
  const week = useJobsByDate(weekStart, DAYS_PER_WEEK);
  const days = mode === 'week' ? week : week.filter(day => day.date === date);
  const selectDate = (newDate: string) =>
    setChosenDate(newDate === today ? null : newDate);
  const isWeekCached = weekStart > addDays(today, -CACHED_HISTORY_DAYS);
  const summary = <CalendarSummary days={days} selectedDate={date} />;

  return (
    <Screen
      isScrollable={false}
      header={
        <CalendarHeader
          date={date}
          today={today}
          isTodayVisible={days.some(day => day.date === today)}
          mode={mode}
          onChangeDate={selectDate}
          onChangeMode={setMode}
        />
      }
      overlay={
        <FloatingAddButton
          label={t('day.action.newJob')}
          onPress={() => navigate('JobForm', { date })}
        />
      }
    >
      <SwipePager
        onTurnPage={direction =>
          selectDate(addDays(date, direction * DAYS_PER_WEEK))
        }
      >
        <WeekStrip
          days={week}
          mode={mode}
          selectedDate={date}
          today={today}
          onSelect={selectedDate => {
            selectDate(selectedDate);
            setMode('day');
          }}
        />
      </SwipePager>
      {isWeekCached ? (
        summary
      ) : (
        <OlderJobsLoader weekStart={weekStart}>{summary}</OlderJobsLoader>
      )}
      <SwipePager
        style={styles.timeline}
        onTurnPage={direction =>
          selectDate(addDays(date, direction * days.length))
        }
      >
        <Timeline days={days} mode={mode} today={today} />
      </SwipePager>
    </Screen>
  );
};

const styles = StyleSheet.create({ timeline: { flex: 1, overflow: 'hidden' } });
