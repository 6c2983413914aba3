import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Divider,
  DraftBanner,
  EmptyState,
  FormField,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  StatusBadge,
} from '../../components';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { LogoErrorBanner, LogoPicker } from '../business/LogoPicker';
import { useLogoUpload, type LogoUpload } from '../business/useLogoUpload';
import { SampleBreakdown } from './SampleBreakdown';
import { SaveBusinessFooter } from './SaveBusinessFooter';

interface ReceiptPreviewProps {
  footer: string;
  upload: LogoUpload;
}

const ReceiptPreview = ({ footer, upload }: ReceiptPreviewProps) => {
  const { t } = useTranslation();
  const { name, taxRatePercent, taxMode } = useBusiness();

  return (
    <Card style={styles.preview}>
      <View style={styles.letterhead}>
        <LogoPicker upload={upload} size={72} />
        <AppText variant="heading" align="center">
          {name}
        </AppText>
        <StatusBadge
          tone="success"
          icon="check"
          label={t('payments.state.paid')}
        />
      </View>
      <SampleBreakdown taxRatePercent={taxRatePercent} taxMode={taxMode} />
      {footer ? (
        <>
          <Divider />
          <AppText variant="detail" color="textSecondary" align="center">
            {footer}
          </AppText>
        </>
      ) : null}
    </Card>
  );
};

export const ReceiptBrandingScreen = ({
  navigation,
}: RootScreenProps<'ReceiptBranding'>) => {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const upload = useLogoUpload();
  const defaultValues = { footer: business.receiptFooter };
  const form = useDraftForm<typeof defaultValues>('business:branding', {
    defaultValues,
  });
  const footer = useWatch({ control: form.control, name: 'footer' }).trim();
  const header = <ScreenHeader title={t('settings.branding.title')} />;

  if (!business.isPro) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="rocket-launch-outline"
          title={t('upgrade.branding.title')}
          message={t('upgrade.branding.message')}
          action={{
            label: t('upgrade.action'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SaveBusinessFooter form={form} patch={{ receiptFooter: footer }} />
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      <DraftBanner form={form} defaultValues={defaultValues} />
      <FormField
        multiline
        control={form.control}
        name="footer"
        label={t('receipts.branding.footer')}
        placeholder={t('receipts.branding.footerPlaceholder')}
        hint={t('receipts.branding.footerHint')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t(`business.logo.${business.logoUrl ? 'change' : 'add'}`)}
        isLoading={upload.isUploading}
        isDisabled={!isOnline}
        onPress={upload.pickLogo}
      />
      {upload.error && (
        <LogoErrorBanner error={upload.error} onRetry={upload.retryUpload} />
      )}
      <SectionHeader title={t('receipts.preview')} />
      <ReceiptPreview footer={footer} upload={upload} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: { gap: spacing.lg, padding: spacing.gutter },
  letterhead: { alignItems: 'center', gap: spacing.sm },
});
