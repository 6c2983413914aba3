import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';

export const DeletedClientScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t('clients.deleted.title')}
        message={t('clients.deleted.message')}
      />
    </Screen>
  );
};
