import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListCard, Screen, ScreenHeader } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';

const THEME_OPTIONS = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export const AppearanceScreen = () => {
  const { t } = useTranslation();
  const { theme, setTheme } = usePreferences();

  return (
    <Screen header={<ScreenHeader title={t('settings.appearance.title')} />}>
      <ListCard>
        {THEME_OPTIONS.map(({ value, icon }) => (
          <ChoiceRow
            key={value}
            icon={icon}
            label={t(`settings.appearance.${value}.label`)}
            description={t(`settings.appearance.${value}.description`)}
            isSelected={theme === value}
            onPress={() => setTheme(value)}
          />
        ))}
      </ListCard>
    </Screen>
  );
};
