import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** `large` is the title of a tab. The others center the title beside a button. */
  variant?: 'large' | 'back' | 'close';
  /** A line above a large title. */
  overline?: string;
  trailing?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
}

export const ScreenHeader = ({
  title,
  variant = 'back',
  overline,
  trailing,
  onBack,
}: ScreenHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (variant === 'large') {
    return (
      <View style={styles.header}>
        <View style={styles.title}>
          {overline ? (
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
    );
  }

  return (
    <View style={[styles.header, styles.bar]}>
      <IconButton
        icon={variant === 'close' ? 'close' : 'chevron-left'}
        label={t(`common.${variant}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.gutter,
  },
  // An IconButton's target is 2 points wider than its circle on each side.
  bar: { paddingHorizontal: spacing.gutter - 2 },
  title: { flex: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
