import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ApiFailure } from '../../services/api/errors';
import { Banner } from '../Banner';

interface SearchFailureProps {
  error: ApiFailure;
  onRetry: () => void;
}

export const SearchFailure = ({ error, onRetry }: SearchFailureProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = { label: t('common.retry'), onPress: onRetry };

  return error.code === 'needs_connection' ? (
    <Banner
      tone="neutral"
      icon="wifi-off"
      title={t('common.needsConnection')}
      message={t('address.needsConnection')}
      action={action}
    />
  ) : (
    <Banner tone="error" message={getErrorMessage(error)} action={action} />
  );
};
