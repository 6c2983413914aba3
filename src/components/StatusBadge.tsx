import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useThemeTokens, type Tone } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const StatusBadge = ({
  label,
  tone = 'primary',
  icon,
}: StatusBadgeProps) => {
  const { colors } = useThemeTokens();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
