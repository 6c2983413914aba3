import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AddressField,
  Button,
  DraftBanner,
  ErrorBanner,
  FormField,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import { useScreenExit } from '../../hooks/useScreenExit';
import { spacing } from '../../theme';
import { LogoErrorBanner, LogoPicker } from './LogoPicker';
import { NameFields } from './NameFields';
import { RegionalFields } from './RegionalFields';
import {
  toLocationPatch,
  toNamesPatch,
  useBusinessForm,
} from './useBusinessForm';
import { useLogoUpload } from './useLogoUpload';

const LogoSection = () => {
  const { t } = useTranslation();
  const { logoUrl } = useBusiness();
  const getErrorMessage = useErrorMessage();
  const upload = useLogoUpload();
  const removal = useApiMutation(api => api.delete('/business/logo'));

  return (
    <View>
      <LogoPicker upload={upload} size={96} />
      <View style={styles.logoActions}>
        <Button
          variant="plain"
          size="compact"
          label={t(logoUrl ? 'business.logo.change' : 'business.logo.add')}
          isDisabled={upload.isUploading}
          onPress={upload.pickLogo}
        />
        {logoUrl && (
          <Button
            variant="destructivePlain"
            size="compact"
            label={t('business.logo.remove')}
            isLoading={removal.isPending}
            onPress={removal.run}
          />
        )}
      </View>
      {upload.error && (
        <LogoErrorBanner error={upload.error} onRetry={upload.retryUpload} />
      )}
      <ErrorBanner message={removal.error && getErrorMessage(removal.error)} />
    </View>
  );
};

export const BusinessProfileScreen = () => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const isOnline = useIsOnline();
  const { form, defaultValues, saveForm, isSaving, errorMessage } =
    useBusinessForm({
      draftKey: 'business:profile',
      toPatch: (values, initialValues) => ({
        ...toNamesPatch(values),
        ...toLocationPatch(values),
        // An unedited number is in the format of the old base's country.
        ...(values.publicPhone !== initialValues.publicPhone && {
          publicPhoneE164: values.publicPhone,
        }),
      }),
      onSaved: () => {
        showToast(t('business.saved'));
        closeScreen();
      },
    });

  return (
    <Screen
      header={<ScreenHeader title={t('business.title')} />}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorBanner message={isOnline ? errorMessage : null} />
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            isDisabled={!isOnline}
            onPress={saveForm}
          />
        </>
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      <DraftBanner form={form} defaultValues={defaultValues} />
      <LogoSection />
      <NameFields form={form} />
      <FormField
        control={form.control}
        name="publicPhone"
        icon="phone-outline"
        label={t('business.publicPhone.label')}
        hint={t('business.publicPhone.hint')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />
      <AddressField
        isUnitHidden
        variant="sheet"
        control={form.control}
        name="baseAddress"
        label={t('business.baseAddress.label')}
        hint={t('business.baseAddress.hint')}
        onSelect={({ timezone }) => form.setValue('timezone', timezone)}
      />
      <RegionalFields control={form.control} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  logoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
