import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface Shortcut {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export const ShortcutRow = ({ shortcuts }: { shortcuts: Shortcut[] }) => (
  <Card style={styles.card}>
    {shortcuts.map(({ icon, label, onPress, isDisabled }) => (
      <Touchable
        key={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.shortcut}
      >
        <IconCircle icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
        <AppText
          variant="captionStrong"
          color={isDisabled ? 'textSecondary' : 'text'}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  label: { alignSelf: 'stretch' },
});
