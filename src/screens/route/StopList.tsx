import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  DetailText,
  Icon,
  joinDetails,
  Touchable,
} from '../../components';
import { useDriveLabel } from '../../hooks/useDriveLabel';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job } from '../../services/api/models';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { findScheduledConflicts } from '../../utils/scheduling';
import { PinButton } from './PinButton';
import { MARKER_SIZE, StopMarker } from './StopMarker';

const DASH_INDEXES = [0, 1, 2, 3];

const Leg = ({ job, stops }: { job: Job; stops: Job[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const getDriveLabel = useDriveLabel();
  const conflict = findScheduledConflicts(job, stops).find(
    ({ kind }) => kind === 'previous_job' && job.status === 'scheduled',
  );

  return (
    <View style={styles.row}>
      <View style={styles.dashes}>
        {DASH_INDEXES.map(index => (
          <View key={index} style={styles.dash} />
        ))}
      </View>
      <AppText variant="captionStrong" color="travelText" style={styles.text}>
        {getDriveLabel(job)}
        {conflict && (
          <AppText variant="captionStrong" color="error">
            {' · '}
            {t('route.late', { duration: formatDuration(conflict.lateByMin) })}
          </AppText>
        )}
      </AppText>
    </View>
  );
};

export const StopList = ({ date, stops }: { date: string; stops: Job[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { formatAddress, formatTime } = useFormatter();
  const firstLeaveBy = stops[0]?.leaveBy;

  if (stops.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText color="textSecondary">{t('route.emptyMessage')}</AppText>
        <Button
          variant="secondary"
          icon="plus"
          label={t('day.action.newJob')}
          onPress={() => navigate('JobForm', { date })}
        />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.base}>
          <Icon name="home-outline" size={18} color="textSecondary" />
        </View>
        <View style={styles.text}>
          <DetailText>
            {joinDetails([
              t('route.base'),
              firstLeaveBy &&
                t('day.drive.leaveBy', { time: formatTime(firstLeaveBy) }),
            ])}
          </DetailText>
        </View>
      </View>
      {stops.map((job, index) => (
        <Fragment key={job.id}>
          <Leg job={job} stops={stops} />
          <View style={styles.stop}>
            <Touchable
              onPress={() => navigate('JobDetail', { jobId: job.id })}
              style={[styles.row, styles.target]}
            >
              <StopMarker
                number={index + 1}
                isMuted={job.status === 'completed'}
              />
              <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {job.clientName}
                </AppText>
                <DetailText>
                  {joinDetails([
                    formatTime(job.start),
                    formatAddress(job.address),
                  ])}
                </DetailText>
              </View>
            </Touchable>
            {stops.length > 1 && <PinButton job={job} />}
          </View>
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stop: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  base: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  // iOS cannot dash one side of a border.
  dashes: {
    width: MARKER_SIZE,
    minHeight: 28,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  dash: { width: 2, height: 4, backgroundColor: colors.travel },
}));
