import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  LinkButton,
  ListCard,
  ListRow,
  ProgressBar,
} from '../../components';
import { useMonthlyJobCount } from '../../hooks/useJobs';
import { useBusiness } from '../../hooks/useRecords';
import { spacing } from '../../theme';

/** The meter appears once this share of the month's jobs is used. */
const METER_THRESHOLD = 2 / 3;

const JobLimitMeter = ({ today, limit }: { today: string; limit: number }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const jobCount = useMonthlyJobCount(today);
  if (jobCount < limit * METER_THRESHOLD) {
    return null;
  }

  const label = t('home.meter.label', { used: jobCount, limit });
  return (
    <Card style={styles.meter}>
      <View style={styles.meterHeader}>
        <AppText variant="label" style={styles.meterLabel}>
          {label}
        </AppText>
        <LinkButton
          label={t('home.meter.action')}
          onPress={() => navigate('Plan')}
        />
      </View>
      <ProgressBar
        progress={jobCount / limit}
        label={label}
        color={jobCount >= limit ? 'travel' : 'primary'}
      />
    </Card>
  );
};

export const AccountPrompts = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { capabilities, limits, payoutsStatus } = useBusiness();

  return (
    <>
      {capabilities.cardPayments && payoutsStatus !== 'enabled' && (
        <ListCard>
          <ListRow
            icon="bank-outline"
            tone={payoutsStatus === 'failed' ? 'error' : 'success'}
            title={t('home.payouts.title')}
            subtitle={t(`home.payouts.${payoutsStatus}`)}
            onPress={() => navigate('Payouts')}
          />
        </ListCard>
      )}
      {limits && <JobLimitMeter today={today} limit={limits.jobsPerMonth} />}
    </>
  );
};

const styles = StyleSheet.create({
  meter: { paddingTop: spacing.xs },
  meterHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meterLabel: { flex: 1 },
});
