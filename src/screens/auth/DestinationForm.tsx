import { getExampleNumber } from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  MAX_COMPACT_FONT_SCALE,
  SegmentedControl,
  TextField,
} from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppLanguage } from '../../hooks/usePreferences';
import { CountryCodeButton } from './CountryCodeButton';
import { useCodeRequest, type SentCode } from './useCodeRequest';
import {
  splitPhoneInput,
  type DestinationInput,
  type DestinationValues,
} from './useDestinationInput';

const METHODS = ['phone', 'email'] as const;

interface DestinationFormProps {
  input: DestinationInput;
  onSent: (sentCode: SentCode) => void;
}

export const DestinationForm = ({ input, onSent }: DestinationFormProps) => {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useCodeRequest();
  const [error, setError] = useState<string | null>(null);
  const [isSmsUnavailable, setIsSmsUnavailable] = useState(false);
  const { method, country } = input;

  const updateInput = (changes: Partial<DestinationValues>) => {
    setError(null);
    input.update(changes);
  };

  const sendCode = async () => {
    const destination = input[method].trim();
    if (!destination) {
      setError(t(`signIn.${method}.required`));
      return;
    }
    // The server would read text without an at sign as a phone number.
    if (method === 'email' && !destination.includes('@')) {
      setError(t('errors.invalid_email'));
      return;
    }
    const result = await codeRequest.run({ destination, country, language });
    if (result.ok) {
      onSent(result.data);
    } else if (result.error.code === 'sms_unavailable') {
      setIsSmsUnavailable(true);
      updateInput({ method: 'email' });
    } else {
      setError(getErrorMessage(result.error));
    }
  };

  const fieldProps = {
    label: t(`signIn.${method}.label`),
    value: input[method],
    error,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    returnKeyType: 'done',
    onSubmitEditing: sendCode,
  } as const;

  return (
    <>
      {isSmsUnavailable ? (
        <Banner tone="travel" message={t('errors.sms_unavailable')} />
      ) : (
        <SegmentedControl
          options={METHODS.map(value => ({
            value,
            label: t(`signIn.${value}.tab`),
          }))}
          value={method}
          onChange={value => updateInput({ method: value })}
        />
      )}
      {method === 'phone' ? (
        <TextField
          key="phone"
          {...fieldProps}
          keyboardType="phone-pad"
          autoComplete="tel"
          placeholder={getExampleNumber(
            country,
            exampleNumbers,
          )?.formatNational()}
          leading={
            <CountryCodeButton
              country={country}
              onChange={value => updateInput({ country: value })}
            />
          }
          onChangeText={text => updateInput(splitPhoneInput(text))}
        />
      ) : (
        <TextField
          key="email"
          {...fieldProps}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          icon="email-outline"
          placeholder={t('signIn.email.placeholder')}
          onChangeText={email => updateInput({ email })}
        />
      )}
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={sendCode}
      />
      <AppText variant="detail" color="textSecondary" align="center">
        {t(`signIn.${method}.hint`)}
      </AppText>
    </>
  );
};
