import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, LinkButton } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { CalendarDay } from '../../store/jobSelectors';
import { spacing } from '../../theme';
import { sumDrives } from '../../utils/scheduling';

interface CalendarSummaryProps {
  days: CalendarDay[];
  selectedDate: string;
}

export const CalendarSummary = ({
  days,
  selectedDate,
}: CalendarSummaryProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDuration, formatPrice, toDate } = useFormatter();
  // A job that crosses midnight counts on its start day.
  const jobs = days.flatMap(day =>
    day.jobs.filter(job => toDate(job.start) === day.date),
  );
  const summary = t('calendar.summary', {
    jobs: t('calendar.jobCount', { count: jobs.length }),
    driving: formatDuration(sumDrives(jobs).minutes),
    total: formatPrice(jobs.reduce((sum, job) => sum + job.totalCents, 0)),
  });

  return (
    <View style={styles.row}>
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.summary}
      >
        {jobs.length > 0 ? summary : t('calendar.empty')}
      </AppText>
      {days.length === 1 && jobs.length > 0 ? (
        <LinkButton
          icon="map-marker-path"
          label={t('day.action.route')}
          onPress={() => navigate('RouteOfDay', { date: selectedDate })}
        />
      ) : (
        <LinkButton
          label={t('calendar.block.action')}
          onPress={() => navigate('TimeBlockForm', { date: selectedDate })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  summary: { flex: 1, paddingVertical: spacing.sm },
});
