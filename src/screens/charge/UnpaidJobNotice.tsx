import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsOnDate } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useScreenExit } from '../../hooks/useScreenExit';
import { getBalanceCents, isOwed } from '../../utils/jobs';

/** Offers today's latest unpaid job, which a charge without a job would leave unpaid. */
export const UnpaidJobNotice = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { replaceScreen } = useScreenExit();
  const job = useJobsOnDate(useToday()).filter(isOwed).at(-1);

  return job ? (
    <Banner
      icon="cash-clock"
      message={t('charge.unpaidJob.message', {
        client: job.clientName,
        amount: formatMoney(getBalanceCents(job)),
      })}
      action={{
        label: t('charge.unpaidJob.action'),
        onPress: () => replaceScreen('Charge', { jobId: job.id }),
      }}
    />
  ) : null;
};
