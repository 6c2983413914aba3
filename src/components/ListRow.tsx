import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { spacing, type ColorName, type Tone } from '../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon circle, for example with an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** The text's share of the width, which grows with its size. A wider `trailing` wraps below it. */
const MIN_TEXT_PERCENT = 35;

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-right" size={22} color="textSecondary" />
  ),
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps) => {
  const isNarrow = useIsNarrow();
  const textPercent = MIN_TEXT_PERCENT * useFontScale();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: `${textPercent}%` }]}>
          <AppText
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={isNarrow ? 3 : 2}
          >
            {title}
          </AppText>
          {subtitle ? <DetailText>{subtitle}</DetailText> : null}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
});
