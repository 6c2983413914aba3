import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Banner,
  Button,
  FocusedStatusBar,
  GradientBackground,
  Icon,
  IconButton,
  QrCode,
} from '../../components';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useBusiness } from '../../hooks/useRecords';
import type { Payment } from '../../services/api/models';
import { spacing } from '../../theme';
import { AmountFigure } from './AmountFigure';
import { useTextLink } from './usePaymentLink';
import { useWaitingStatus } from './useWaitingStatus';

const MAX_WIDTH_RATIO = 0.85;
const MAX_HEIGHT_RATIO = 0.42;
const LARGE_TEXT_HEIGHT_RATIO = 0.35;
/** Larger text for the client would push the owner's status line off the screen. */
const CLIENT_FONT_SCALE_LIMIT = 1.2;

const WaitingStatus = ({ payment }: { payment: Payment }) => {
  const { state, icon, label } = useWaitingStatus(payment);
  const isNarrow = useIsNarrow();

  if (state === 'declined') {
    return <Banner tone="error" icon={icon} message={label} />;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.status}>
      {/* Beside a label that wraps, the icon would sit at the screen's edge. */}
      {!isNarrow && <Icon name={icon} size={18} color="onGradientSecondary" />}
      <AppText
        color="onGradientSecondary"
        align="center"
        style={styles.statusText}
      >
        {label}
      </AppText>
    </View>
  );
};

interface QrViewProps {
  payment: Payment;
  onLinkSent: () => void;
  onCancel: () => void;
}

export const QrView = ({ payment, onLinkSent, onCancel }: QrViewProps) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const heightRatio =
    fontScale > CLIENT_FONT_SCALE_LIMIT
      ? LARGE_TEXT_HEIGHT_RATIO
      : MAX_HEIGHT_RATIO;
  const { textLink, isTexting } = useTextLink();
  useKeepAwake();

  const sendLink = async () => {
    if (await textLink(payment)) {
      onLinkSent();
    }
  };

  return (
    <View
      style={[
        styles.screen,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <GradientBackground />
      <FocusedStatusBar barStyle="light-content" />
      <View style={[styles.bar, { marginTop: insets.top }]}>
        <IconButton
          variant="onGradient"
          icon="close"
          label={t('common.close')}
          onPress={goBack}
        />
        <IconButton
          variant="onGradient"
          icon="trash-can-outline"
          label={t('payments.cancel.action')}
          isDisabled={!isOnline}
          onPress={onCancel}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <AppText
            variant="bodyStrong"
            color="onGradient"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={CLIENT_FONT_SCALE_LIMIT}
          >
            {business.name}
          </AppText>
          <AmountFigure amountCents={payment.totalCents} color="onGradient" />
        </View>
        <QrCode
          value={payment.url}
          label={t('payments.qrLabel')}
          size={Math.min(width * MAX_WIDTH_RATIO, height * heightRatio)}
        />
        <View style={styles.instructions}>
          <AppText
            variant="heading"
            color="onGradient"
            align="center"
            maxFontSizeMultiplier={CLIENT_FONT_SCALE_LIMIT}
          >
            {t('payments.scan')}
          </AppText>
          <WaitingStatus payment={payment} />
        </View>
      </ScrollView>
      {isOnline && (
        <Button
          variant="onGradientSecondary"
          icon="message-text-outline"
          label={t('payments.textInstead')}
          isLoading={isTexting}
          onPress={sendLink}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 6,
    paddingHorizontal: spacing.gutter - 2,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  instructions: { gap: spacing.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  statusText: { flexShrink: 1 },
  action: { marginHorizontal: spacing.gutter },
});
