import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Columns,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  NeedsConnectionBanner,
  ProBenefitList,
  QrCode,
  Screen,
  ScreenHeader,
} from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMissingBookingSetup } from '../../hooks/useMissingBookingSetup';
import { useBusiness } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { BookingSwitchCard } from './BookingSwitchCard';
import { LinkNameSheet } from './LinkNameSheet';

const MAX_QR_SIZE = 260;
const QR_WIDTH_RATIO = 0.66;

const MissingSetupBanner = ({
  missing,
}: {
  missing: 'noService' | 'noHours';
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="travel"
      message={t(`bookingLink.${missing}`)}
      action={{
        label: t(`bookingLink.${missing}Action`),
        onPress: () =>
          navigation.navigate(
            missing === 'noHours' ? 'Availability' : 'ServiceForm',
          ),
      }}
    />
  );
};

const UpgradeContent = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={t('bookingLink.title')} />}
      footer={
        <Button
          label={t('upgrade.action')}
          onPress={() => navigation.navigate('Plan')}
        />
      }
    >
      <EmptyState
        icon="qrcode"
        title={t('upgrade.booking.title')}
        message={t('upgrade.booking.message')}
      />
      <Card style={styles.benefits}>
        <ProBenefitList />
      </Card>
    </Screen>
  );
};

const LinkContent = ({ url, slug }: { url: string; slug: string }) => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const { width } = useWindowDimensions();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const missingSetup = useMissingBookingSetup();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('bookingLink.title')} />}
      footer={
        <Columns>
          <Button
            variant="secondary"
            icon="eye-outline"
            label={t('bookingLink.preview')}
            isDisabled={!isOnline}
            onPress={() => externalApps.openUrl(url)}
          />
          <Button
            icon="share-variant"
            label={t('common.share')}
            isDisabled={!isOnline}
            onPress={() => externalApps.shareText(url)}
          />
        </Columns>
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      {missingSetup && <MissingSetupBanner missing={missingSetup} />}
      <BookingSwitchCard isReady={!missingSetup} isDisabled={!isOnline} />
      <Card style={styles.code}>
        <QrCode
          value={url}
          label={t('bookingLink.qrLabel')}
          size={Math.min(MAX_QR_SIZE, Math.round(width * QR_WIDTH_RATIO))}
        />
        <AppText variant="heading" align="center" style={styles.name}>
          {business.name}
        </AppText>
        <AppText variant="detail" color="textSecondary" align="center">
          {t('bookingLink.qrHint')}
        </AppText>
      </Card>
      <ListCard>
        <ListRow
          icon="link-variant"
          title={t('bookingLink.linkName')}
          subtitle={url.replace(/^https?:\/\//, '')}
          // Not `isDisabled`, which would dim the link that the owner may want to read out.
          trailing={
            isOnline && <Icon name="pencil-outline" color="textSecondary" />
          }
          onPress={isOnline ? () => setIsRenaming(true) : undefined}
        />
      </ListCard>
      {isRenaming && (
        <LinkNameSheet
          currentSlug={slug}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
};

export const BookingLinkScreen = () => {
  const { isPro, bookingUrl, slug } = useBusiness();
  return isPro && bookingUrl && slug ? (
    <LinkContent url={bookingUrl} slug={slug} />
  ) : (
    <UpgradeContent />
  );
};

const styles = StyleSheet.create({
  code: { gap: spacing.xs, paddingBottom: spacing.gutter },
  name: { marginTop: spacing.sm },
  benefits: { paddingBottom: spacing.sm },
});
