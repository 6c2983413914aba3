import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';

export const DeletedClientScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t('clients.deleted.title')}
        message={t('clients.deleted.message')}
        action={{
          label: t('clients.deleted.action'),
          variant: 'secondary',
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
};
