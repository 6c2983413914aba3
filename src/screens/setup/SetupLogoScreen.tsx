import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ErrorBanner } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBusiness } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routes';
import { LogoErrorBanner, LogoPicker } from '../business/LogoPicker';
import { useLogoUpload } from '../business/useLogoUpload';
import { SetupStep } from './SetupStep';

const PICKER_TO_WINDOW_HEIGHT_RATIO = 0.2;

export const SetupLogoScreen = ({
  navigation,
}: RootScreenProps<'SetupLogo'>) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { logoUrl } = useBusiness();
  const getErrorMessage = useErrorMessage();
  const upload = useLogoUpload();
  // The root navigator opens Home once the synced setupState is complete.
  const completion = useApiMutation(api =>
    api.post('/business/setup/complete'),
  );

  const completeProps = {
    isLoading: completion.isPending,
    onPress: completion.run,
  };
  const uploadProps = upload.error
    ? ({
        label: t('common.retry'),
        icon: 'refresh',
        onPress: upload.retryUpload,
      } as const)
    : {
        label: t(logoUrl ? 'setup.logo.chooseAnother' : 'setup.logo.choose'),
        onPress: upload.pickLogo,
      };

  const footer = (
    <>
      {upload.error && !completion.error && (
        <LogoErrorBanner error={upload.error} />
      )}
      <ErrorBanner
        message={completion.error && getErrorMessage(completion.error)}
      />
      {logoUrl && <Button label={t('setup.logo.finish')} {...completeProps} />}
      <Button
        variant={logoUrl ? 'secondary' : 'primary'}
        isLoading={upload.isUploading}
        {...uploadProps}
      />
      {!logoUrl && (
        <Button
          variant="secondary"
          label={t('setup.logo.skip')}
          {...completeProps}
        />
      )}
    </>
  );

  return (
    <SetupStep
      step="logo"
      onBack={() => navigation.popTo('SetupLocation')}
      footer={footer}
    >
      <View style={styles.picker}>
        <LogoPicker
          upload={upload}
          size={Math.round(height * PICKER_TO_WINDOW_HEIGHT_RATIO)}
        />
      </View>
    </SetupStep>
  );
};

const styles = StyleSheet.create({
  picker: { flexGrow: 1, justifyContent: 'center' },
});
