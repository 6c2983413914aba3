import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  ProBenefitList,
  ProgressBar,
  StatusBadge,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useMonthlyJobCount } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';
import { createThemedStyles, spacing } from '../../theme';

interface PlanCardProps {
  name: string;
  summary?: string | null;
  isCurrent: boolean;
}

const PlanCard = ({
  name,
  summary,
  isCurrent,
  children,
}: PropsWithChildren<PlanCardProps>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          {isCurrent && <StatusBadge label={t('plan.current')} />}
        </View>
        {summary ? <AppText color="textSecondary">{summary}</AppText> : null}
      </View>
      {children}
    </Card>
  );
};

export const FreePlanCard = ({ limits }: { limits: Schemas['PlanLimits'] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const used = useMonthlyJobCount(useToday());
  const limit = limits.jobsPerMonth;
  const usage = t('home.meter.label', { used, limit });

  return (
    <PlanCard
      isCurrent
      name={t('common.free')}
      summary={t('plan.freeSummary', { limit })}
    >
      <View style={styles.meter}>
        <AppText variant="label">{usage}</AppText>
        <ProgressBar
          progress={used / limit}
          label={usage}
          color={used >= limit ? 'travel' : 'primary'}
        />
      </View>
    </PlanCard>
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
    <PlanCard
      isCurrent={isPro}
      name={t('common.pro')}
      summary={plan?.isPlanGranted ? t('plan.granted') : priceText}
    >
      <ProBenefitList />
      {renewsAt ? (
        <AppText variant="detail" color="textSecondary">
          {t('plan.renews', { date: formatDate(toDate(renewsAt), 'full') })}
        </AppText>
      ) : null}
    </PlanCard>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, borderWidth: 2, borderColor: colors.transparent },
  current: { borderColor: colors.primary },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  meter: { gap: spacing.sm },
}));
