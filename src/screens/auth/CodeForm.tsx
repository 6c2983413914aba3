import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, LinkButton, showToast } from '../../components';
import { useAndroidBackPress } from '../../hooks/useAndroidBackPress';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { isRetryable } from '../../services/api/errors';
import { spacing } from '../../theme';
import { formatPhone, parsePhone } from '../../utils/phone';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useCodeRequest, type SentCode } from './useCodeRequest';

const COUNTDOWN_INTERVAL_MS = 1000;

interface CodeFormProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onBack: () => void;
}

const formatDestination = ({ destination, country }: SentCode['request']) => {
  const phoneE164 =
    !destination.includes('@') && parsePhone(destination, country ?? '');
  return phoneE164 ? formatPhone(phoneE164, '') : destination;
};

export const CodeForm = ({ sentCode, onResent, onBack }: CodeFormProps) => {
  const { t } = useTranslation();
  const { clock } = useDeviceServices();
  const { signIn } = useSession();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { request, resendAt } = sentCode;
  const method = request.destination.includes('@') ? 'email' : 'phone';

  const now = Math.max(useNow(COUNTDOWN_INTERVAL_MS), clock.now());
  const remainingSeconds = Math.ceil((resendAt - now) / 1000);

  useAndroidBackPress(onBack);
  const codeRequest = useCodeRequest();
  const verification = useApiMutation(async (api, enteredCode: string) =>
    signIn(
      await api.post('/auth/verify', {
        body: { ...request, code: enteredCode },
      }),
    ),
  );

  const verifyCode = async (enteredCode: string) => {
    const result = await verification.run(enteredCode);
    if (!result.ok) {
      setError(getErrorMessage(result.error));
      // After a lost connection the same code can be sent again.
      setCode(isRetryable(result.error) ? enteredCode : '');
    }
  };

  const changeCode = (enteredCode: string) => {
    if (verification.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    setError(null);
    if (enteredCode.length === CODE_LENGTH) {
      verifyCode(enteredCode);
    }
  };

  const resendCode = async () => {
    const result = await codeRequest.run(request);
    setError(result.ok ? null : getErrorMessage(result.error));
    if (result.ok) {
      setCode('');
      onResent(result.data);
      showToast(t('signIn.code.resent'));
    }
  };

  return (
    <>
      <View style={styles.intro}>
        <AppText role="heading" variant="heading">
          {t('signIn.code.title')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('signIn.code.sentTo')}{' '}
          <AppText variant="label">{formatDestination(request)}</AppText>
        </AppText>
      </View>
      <CodeInput
        label={t('signIn.code.label')}
        value={code}
        error={error}
        onChange={changeCode}
      />
      <Button
        label={t('signIn.code.submit')}
        isLoading={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <LinkButton label={t(`signIn.${method}.change`)} onPress={onBack} />
        <LinkButton
          label={
            remainingSeconds > 0
              ? t('signIn.code.resendIn', { seconds: remainingSeconds })
              : t('signIn.code.resend')
          }
          isDisabled={remainingSeconds > 0}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.md,
  },
});
