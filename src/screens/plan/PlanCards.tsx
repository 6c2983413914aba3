import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  GradientBackground,
  ProBenefitList,
  ProgressBar,
  StatusBadge,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useMonthlyJobCount } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';
import { radii, spacing } from '../../theme';

interface PlanHeadingProps {
  name: string;
  summary?: string | null;
  isCurrent: boolean;
  isOnGradient?: boolean;
}

const PlanHeading = ({
  name,
  summary,
  isCurrent,
  isOnGradient,
}: PlanHeadingProps) => {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="title"
          color={isOnGradient ? 'onGradient' : 'text'}
        >
          {name}
        </AppText>
        {isCurrent && <StatusBadge label={t('plan.current')} />}
      </View>
      {summary ? (
        <AppText color={isOnGradient ? 'onGradient' : 'textSecondary'}>
          {summary}
        </AppText>
      ) : null}
    </View>
  );
};

export const FreePlanCard = ({ limits }: { limits: Schemas['PlanLimits'] }) => {
  const { t } = useTranslation();
  const used = useMonthlyJobCount(useToday());
  const limit = limits.jobsPerMonth;
  const usage = t('home.meter.label', { used, limit });

  return (
    <Card style={styles.free}>
      <PlanHeading
        isCurrent
        name={t('common.free')}
        summary={t('plan.freeSummary', { limit })}
      />
      <View style={styles.meter}>
        <AppText variant="label">{usage}</AppText>
        <ProgressBar
          progress={used / limit}
          label={usage}
          color={used >= limit ? 'travel' : 'primary'}
        />
      </View>
    </Card>
  );
};

/** `plan` is undefined until the store's price has loaded. */
export const ProPlanCard = ({ plan }: { plan?: Schemas['PlanResponse'] }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney, toDate } = useFormatter();
  const { isPro, planStatus } = useBusiness();
  const price = plan?.monthlyPrice;
  const priceText =
    price &&
    t('plan.price', { amount: formatMoney(price.amountCents, price.currency) });
  const renewsAt = isPro && planStatus === 'active' && plan?.planRenewsAt;

  return (
    <Card style={styles.pro}>
      <View style={styles.proHeading}>
        <GradientBackground />
        <PlanHeading
          isOnGradient
          isCurrent={isPro}
          name={t('common.pro')}
          summary={plan?.isPlanGranted ? t('plan.granted') : priceText}
        />
      </View>
      <View style={styles.proBody}>
        <ProBenefitList />
        {renewsAt ? (
          <AppText variant="detail" color="textSecondary">
            {t('plan.renews', { date: formatDate(toDate(renewsAt), 'full') })}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  free: { gap: spacing.lg },
  meter: { gap: spacing.sm },
  pro: { padding: 0 },
  proHeading: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  proBody: { gap: spacing.lg, padding: spacing.lg },
});
