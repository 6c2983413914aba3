import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatTile } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobs } from '../../hooks/useJobs';
import { isOwed, sumBalances } from '../../utils/jobs';

export const UnpaidTile = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const owedCents = sumBalances(useJobs().filter(isOwed));

  return (
    <StatTile
      label={t('earnings.unpaid.title')}
      value={formatMoney(owedCents)}
      onPress={() => navigate('UnpaidJobs')}
    />
  );
};
