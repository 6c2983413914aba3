import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DetailText,
  IconButton,
  LinkButton,
  useIsTextLarge,
  type IconName,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { CalendarDay } from '../../store/jobSelectors';
import { spacing } from '../../theme';
import { sumDrives } from '../../utils/scheduling';

interface CalendarSummaryProps {
  days: CalendarDay[];
  selectedDate: string;
}

interface SummaryActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Shows only its icon where the label leaves too little width for the summary. */
const SummaryAction = (props: SummaryActionProps) =>
  useIsNarrow() ? (
    <IconButton variant="tinted" {...props} />
  ) : (
    <LinkButton {...props} />
  );

export const CalendarSummary = ({
  days,
  selectedDate,
}: CalendarSummaryProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDuration, formatPrice, toDate } = useFormatter();
  const isTextLarge = useIsTextLarge();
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
      <View style={styles.summary}>
        <DetailText variant={isTextLarge ? 'caption' : 'detail'}>
          {jobs.length > 0 ? summary : t('calendar.empty')}
        </DetailText>
      </View>
      {days.length === 1 && jobs.length > 0 ? (
        <SummaryAction
          icon="map-marker-path"
          label={t('day.action.route')}
          onPress={() => navigate('RouteOfDay', { date: selectedDate })}
        />
      ) : (
        <SummaryAction
          icon="calendar-lock-outline"
          label={t('calendar.block.link')}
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
