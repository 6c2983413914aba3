import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import {
  AppText,
  DetailText,
  GradientBackground,
  Icon,
  JobActionRow,
  joinDetails,
  Touchable,
  type IconName,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { JobProgress } from '../../hooks/useJobProgress';
import type { Job } from '../../services/api/models';
import { createThemedStyles, radii, spacing } from '../../theme';

interface JobHeroCardProps {
  job: Job;
  progress: JobProgress;
  overline: string;
  figure: string;
  unit?: string;
  countdown?: string;
  /** A line about driving, below the address. */
  drive?: string;
}

const DetailLine = ({ icon, text }: { icon: IconName; text: string }) => {
  const styles = useStyles();
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={18} color="onGradientSecondary" />
      <AppText
        variant="detail"
        color="onGradientSecondary"
        numberOfLines={2}
        style={styles.detail}
      >
        {text}
      </AppText>
    </View>
  );
};

/** The gradient card of Home. Its text opens the job, and its children are the buttons. */
export const JobHeroCard = ({
  job,
  progress,
  overline,
  figure,
  unit,
  countdown,
  drive,
  children,
}: PropsWithChildren<JobHeroCardProps>) => {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { formatAddress, formatTime } = useFormatter();

  return (
    <View style={styles.card}>
      <GradientBackground />
      <Touchable onPress={() => navigate('JobDetail', { jobId: job.id })}>
        <View style={styles.topLine}>
          <AppText variant="detail" color="onGradientSecondary">
            {overline}
          </AppText>
          {countdown ? (
            <View style={styles.countdown}>
              <AppText variant="label" color="onBrandAccent" isTabular>
                {countdown}
              </AppText>
            </View>
          ) : null}
        </View>
        <AppText variant="figure" color="onGradient">
          {figure}
          {unit ? (
            <AppText variant="heading" color="onGradient" style={styles.unit}>
              {` ${unit}`}
            </AppText>
          ) : null}
        </AppText>
        <DetailText variant="bodyStrong" color="onGradient">
          {joinDetails([
            job.clientName,
            job.serviceName,
            formatTime(job.start),
          ])}
        </DetailText>
        <DetailLine
          icon="map-marker-outline"
          text={formatAddress(job.address)}
        />
        {drive ? <DetailLine icon="car-outline" text={drive} /> : null}
      </Touchable>
      <JobActionRow progress={progress}>{children}</JobActionRow>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 14,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.gradientEnd,
  },
  topLine: {
    flexDirection: 'row',
    // A wrapped countdown goes above the overline, which labels the figure below it.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  countdown: {
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.brandAccent,
  },
  // On iOS, a nested line height would override the figure's.
  unit: { letterSpacing: 0, lineHeight: undefined },
  detailLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  detail: { flex: 1 },
}));
