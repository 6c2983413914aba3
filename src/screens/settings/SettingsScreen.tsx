import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Screen, ScreenHeader } from '../../components';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader variant="large" title={t('common.tabs.Settings')} />
      }
    >
      <ListCard>
        <ListRow
          icon="theme-light-dark"
          title={t('settings.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListCard>
    </Screen>
  );
};
