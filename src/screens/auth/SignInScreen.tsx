import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  Banner,
  BrandMark,
  Card,
  IconCircle,
  MAX_COMPACT_FONT_SCALE,
  Screen,
} from '../../components';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSession } from '../../hooks/useSession';
import { radii, spacing } from '../../theme';
import { CodeForm } from './CodeForm';
import { DestinationForm } from './DestinationForm';
import type { SentCode } from './useCodeRequest';
import { useDestinationInput } from './useDestinationInput';

const COMPACT_WINDOW_HEIGHT = 700;

const BENEFITS = [
  { name: 'booking', icon: 'calendar-check-outline', tone: 'primary' },
  { name: 'travel', icon: 'car-clock', tone: 'travel' },
  { name: 'payment', icon: 'qrcode', tone: 'success' },
] as const;

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const input = useDestinationInput();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  return (
    <Screen contentStyle={styles.content}>
      {/* The form and its button must fit above the keyboard of a small phone. */}
      {!isKeyboardVisible && (
        <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
          <BrandMark size={isCompact ? 52 : 72} />
          <AppText role="heading" variant="title" style={styles.name}>
            Vanward
          </AppText>
          <AppText
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('signIn.tagline')}
          </AppText>
        </View>
      )}

      {isExpired && !sentCode && (
        <Banner
          icon="lock-outline"
          title={t('signIn.expired.title')}
          message={t('signIn.expired.message')}
        />
      )}

      <Card style={styles.card}>
        {sentCode ? (
          <CodeForm
            sentCode={sentCode}
            onResent={setSentCode}
            onBack={() => setSentCode(null)}
          />
        ) : (
          <DestinationForm input={input} onSent={setSentCode} />
        )}
      </Card>

      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon, tone }) => (
          <View key={name} style={styles.benefit}>
            <IconCircle icon={icon} tone={tone} />
            <AppText
              variant="label"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`signIn.benefits.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingTop: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs },
  spaciousBrand: { paddingTop: 36 },
  name: { marginTop: spacing.sm, fontSize: 32, lineHeight: 38 },
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radii.sheet },
  benefits: { flexDirection: 'row', paddingTop: spacing.sm },
  benefit: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
