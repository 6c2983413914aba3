import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  tones,
  typography,
  useThemeTokens,
  type Tone,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** The bold start of the paragraph. */
  title?: string;
  message?: string;
  /** Makes the whole banner a button, and appends its label as a link. */
  action?: { label: string; onPress: () => void };
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  travel: 'alert-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  neutral: 'information-outline',
};

export const Banner = ({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: BannerProps) => {
  const { colors } = useThemeTokens();
  const { foreground, background } = tones[tone];
  // A neutral banner has the colors of a disabled button, so its title and link are darker.
  const emphasis = tone === 'neutral' ? 'text' : foreground;
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const lineHeight = typography.detail.lineHeight * useFontScale();

  const content = (
    <>
      <View style={[styles.icon, { minHeight: lineHeight }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.body}>
        <AppText variant="detail" color={foreground} style={styles.text}>
          {title ? (
            <AppText variant="label" color={emphasis}>
              {title}{' '}
            </AppText>
          ) : null}
          {message}
        </AppText>
        {action && (
          <AppText
            variant="label"
            color={emphasis}
            style={[styles.text, styles.link]}
          >
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return action ? (
    <Touchable
      aria-label={[title, message, action.label].filter(Boolean).join(' ')}
      onPress={() => action.onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
};

/** Shows a refusal inline. Renders nothing without a message. */
export const ErrorBanner = ({ message }: { message?: string | null }) =>
  message ? <Banner tone="error" message={message} /> : null;

export const NeedsConnectionBanner = ({ message }: { message?: string }) => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="wifi-off"
      title={t('common.needsConnection')}
      message={message ?? t('common.needsConnectionHint')}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  // The link follows a short text on its line, and otherwise starts a new line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
