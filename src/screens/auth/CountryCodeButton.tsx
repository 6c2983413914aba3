import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ChoiceSheet,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  Touchable,
} from '../../components';
import { useAppLanguage } from '../../hooks/usePreferences';
import { listCountryChoices } from '../../i18n/regionalChoices';
import { sizes } from '../../theme';

interface CountryCodeButtonProps {
  country: CountryCode;
  onChange: (country: CountryCode) => void;
}

export const CountryCodeButton = ({
  country,
  onChange,
}: CountryCodeButtonProps) => {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const countries = useMemo(() => listCountryChoices(language), [language]);
  const callingCode = `+${getCountryCallingCode(country)}`;

  return (
    <>
      <Touchable
        aria-label={`${t('signIn.phone.country')}: ${callingCode}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {callingCode}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <ChoiceSheet
        isSearchable
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('signIn.phone.country')}
        options={countries}
        value={country}
        onChange={onChange}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
