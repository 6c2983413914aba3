import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useAlertPermissions } from '../../hooks/useAlertPermissions';
import { useAppLanguage, usePreferences } from '../../hooks/usePreferences';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n';

export const PhoneSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme } = usePreferences();
  const language = useAppLanguage();
  const areAlertsOn =
    useAlertPermissions().permissions?.notifications === 'granted';

  return (
    <ListCard>
      <ListRow
        icon={areAlertsOn ? 'bell-outline' : 'bell-off-outline'}
        tone="travel"
        title={t('settings.notifications.title')}
        subtitle={t(
          `settings.notifications.${areAlertsOn ? 'on' : 'off'}.title`,
        )}
        onPress={() => navigation.navigate('Notifications')}
      />
      <ListRow
        icon="theme-light-dark"
        tone="travel"
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${theme}.label`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow
        icon="translate"
        tone="travel"
        title={t('settings.language.title')}
        subtitle={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
    </ListCard>
  );
};
