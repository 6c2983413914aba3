import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  ChoiceRow,
  ListCard,
  Screen,
  ScreenHeader,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  resolveLanguage,
  useAppLanguage,
  usePreferences,
} from '../../hooks/usePreferences';
import { useBusiness } from '../../hooks/useRecords';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n';
import type { Language } from '../../services/api/models';
import type { LanguagePreference } from '../../store/preferencesSlice';

const PREFERENCES = ['system', 'en', 'es'] as const;

export const LanguagePreferenceScreen = () => {
  const { t } = useTranslation();
  const { languageTag } = useDeviceServices().getLocale();
  const preferences = usePreferences();
  const appLanguage = useAppLanguage();
  const businessLanguage = useBusiness().language;
  const getErrorMessage = useErrorMessage();
  const update = useApiMutation((api, language: Language) =>
    api.patch('/business', { body: { language } }),
  );

  const chooseLanguage = (preference: LanguagePreference) => {
    preferences.setLanguage(preference);
    update.run(resolveLanguage(preference, languageTag));
  };

  return (
    <Screen header={<ScreenHeader title={t('settings.language.title')} />}>
      <ListCard>
        {PREFERENCES.map(preference => (
          <ChoiceRow
            key={preference}
            label={
              preference === 'system'
                ? t('settings.language.system')
                : NATIVE_LANGUAGE_NAMES[preference]
            }
            description={
              preference === appLanguage
                ? undefined
                : t(`settings.language.descriptions.${preference}`)
            }
            isSelected={preferences.language === preference}
            onPress={() => chooseLanguage(preference)}
          />
        ))}
      </ListCard>
      {businessLanguage === appLanguage || update.isPending ? (
        <AppText variant="detail" color="textSecondary">
          {t('settings.language.hint')}
        </AppText>
      ) : (
        <Banner
          tone="travel"
          title={t(`settings.language.clientsSee.${businessLanguage}`)}
          message={update.error ? getErrorMessage(update.error) : undefined}
          action={{
            label: t('settings.language.switch'),
            onPress: () => update.run(appLanguage),
          }}
        />
      )}
    </Screen>
  );
};
