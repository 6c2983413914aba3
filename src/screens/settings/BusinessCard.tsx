import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  DetailText,
  ListCard,
  ListRow,
  ProgressBar,
  StatusBadge,
  Touchable,
} from '../../components';
import { useMonthlyJobCount } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useBusiness } from '../../hooks/useRecords';
import { spacing } from '../../theme';

const FreePlanMeter = ({
  jobLimit,
  onPress,
}: {
  jobLimit: number;
  onPress: () => void;
}) => {
  const { t } = useTranslation();
  const jobCount = useMonthlyJobCount(useToday());
  const label = t('settings.plan.usage', { jobCount, jobLimit });

  return (
    <Touchable
      aria-label={`${label}. ${t('settings.plan.upgrade')}`}
      onPress={onPress}
      style={styles.meter}
    >
      <View style={styles.meterText}>
        <View style={styles.usage}>
          <DetailText>{label}</DetailText>
        </View>
        <AppText variant="label" color="primary">
          {t('settings.plan.upgrade')}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        progress={jobCount / jobLimit}
        color={jobCount < jobLimit ? 'primary' : 'travel'}
      />
    </Touchable>
  );
};

export const BusinessCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, ownerName, logoUrl, limits, planStatus } = useBusiness();
  const isPastDue = planStatus === 'past_due';
  const openPlan = () => navigation.navigate('Plan');

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} imageUrl={logoUrl} tone="primary" />}
        title={name}
        subtitle={ownerName}
        onPress={() => navigation.navigate('BusinessProfile')}
      />
      {limits ? (
        <FreePlanMeter jobLimit={limits.jobsPerMonth} onPress={openPlan} />
      ) : (
        <ListRow
          icon="rocket-launch-outline"
          tone={isPastDue ? 'travel' : 'primary'}
          title={t('settings.plan.pro')}
          subtitle={t(
            isPastDue
              ? 'settings.plan.updatePayment'
              : 'upgrade.benefits.unlimited',
          )}
          trailing={
            isPastDue ? (
              <StatusBadge tone="travel" label={t('settings.plan.pastDue')} />
            ) : undefined
          }
          onPress={openPlan}
        />
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  meter: { gap: 10, paddingTop: spacing.md, paddingBottom: spacing.lg },
  meterText: { flexDirection: 'row', gap: spacing.md },
  usage: { flex: 1 },
});
