import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsOnDate } from '../../hooks/useJobs';
import { getBalanceCents, isOwed, sumBalances } from '../../utils/jobs';

/** Opens Charge for today's latest completed job that is unpaid, and totals the earlier ones. */
export const OwedJobsCard = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const owedJobs = useJobsOnDate(today).filter(isOwed);
  const latestJob = owedJobs.at(-1);
  const earlierJobs = owedJobs.slice(0, -1);
  if (!latestJob) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        icon="qrcode"
        title={t('home.owed.charge', { client: latestJob.clientName })}
        subtitle={t(
          latestJob.paymentState === 'pending'
            ? 'home.owed.requested'
            : 'home.owed.balance',
          { amount: formatMoney(getBalanceCents(latestJob)) },
        )}
        onPress={() => navigate('Charge', { jobId: latestJob.id })}
      />
      {earlierJobs.length > 0 && (
        <ListRow
          icon="cash-clock"
          tone="travel"
          title={t('home.owed.earlier', { count: earlierJobs.length })}
          subtitle={t('home.owed.balance', {
            amount: formatMoney(sumBalances(earlierJobs)),
          })}
          onPress={() => navigate('UnpaidJobs')}
        />
      )}
    </ListCard>
  );
};
