import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import type { ApiFailure } from '../../services/api/errors';

/** Like useErrorMessage, with the limits of `amount_out_of_range` formatted as money. */
export const useChargeErrorMessage = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getErrorMessage = useErrorMessage();

  return (error: ApiFailure): string =>
    error.code === 'amount_out_of_range'
      ? t('charge.outOfRange', {
          min: formatMoney(Number(error.params.minCents)),
          max: formatMoney(Number(error.params.maxCents)),
        })
      : getErrorMessage(error);
};
