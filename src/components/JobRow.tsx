import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../hooks/useFormatter';
import { useIsOnline } from '../hooks/useIsOnline';
import { useJobSyncState } from '../hooks/useJobs';
import type { Job } from '../services/api/models';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { JobPaymentBadge, JobStatusBadge } from './JobStatusBadge';
import { StatusBadge } from './StatusBadge';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useIsTextLarge } from './useIsTextLarge';

const LEADING_WIDTH = 52;
/** A price or a badge that leaves the text less than this moves to the next line. */
const MIN_TEXT_WIDTH = 90;

interface JobFlags {
  isNext?: boolean;
  hasOverlap?: boolean;
}

interface JobRowProps extends JobFlags {
  job: Job;
  onPress: () => void;
  /** Leads with the date instead of the start time. */
  showDate?: boolean;
}

/** Shows the one fact about the job that most needs attention, if any. */
const JobRowBadge = ({ job, isNext, hasOverlap }: JobFlags & { job: Job }) => {
  const { t } = useTranslation();
  const syncState = useJobSyncState(job.id);
  const isOnline = useIsOnline();

  if (syncState === 'refused') {
    return <StatusBadge tone="error" label={t('day.flag.refused')} />;
  }
  // While online, a pending edit is confirmed within a moment, and a badge would only flicker.
  if (syncState === 'pending' && !isOnline) {
    return (
      <StatusBadge
        tone="neutral"
        icon="cloud-upload-outline"
        label={t('day.flag.pending')}
      />
    );
  }
  if (job.status === 'completed') {
    return <JobPaymentBadge job={job} />;
  }
  if (job.status !== 'scheduled') {
    return <JobStatusBadge job={job} />;
  }
  if (hasOverlap) {
    return <StatusBadge tone="travel" label={t('day.flag.overlap')} />;
  }
  if (isNext) {
    return <StatusBadge label={t('day.flag.next')} />;
  }
  if (job.paymentState === 'paid') {
    return <JobPaymentBadge job={job} />;
  }
  return job.source === 'booking' ? (
    <StatusBadge tone="neutral" label={t('day.flag.bookedOnline')} />
  ) : null;
};

export const JobRow = ({ job, onPress, showDate, ...flags }: JobRowProps) => {
  const { formatDate, formatPrice, splitTime, toDate } = useFormatter();
  const fontScale = useFontScale();
  const isTextLarge = useIsTextLarge();
  const date = toDate(job.start);
  const { digits, period } = splitTime(job.start);
  const [leadingText, leadingCaption] = showDate
    ? [String(Number(date.slice(8))), formatDate(date, 'monthShort')]
    : [digits, period];
  const textStyle = [styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }];

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.item, !isTextLarge && styles.row]}
    >
      <View
        style={
          isTextLarge ? styles.line : { minWidth: LEADING_WIDTH * fontScale }
        }
      >
        <AppText variant="bodyStrong" isTabular>
          {leadingText}
        </AppText>
        {leadingCaption ? (
          <AppText variant="caption" color="textSecondary">
            {leadingCaption}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.details, !isTextLarge && styles.fill]}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={textStyle}>
            {job.clientName}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatPrice(job.totalCents)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={2}
            style={textStyle}
          >
            {job.serviceName}
          </AppText>
          <JobRowBadge job={job} {...flags} />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  details: { gap: 2 },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
