import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export const SectionHeader = ({ title, trailing }: SectionHeaderProps) => (
  <View style={styles.row}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  // A link's target is taller than the heading's line, and overlaps the gaps around it.
  trailing: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  title: { flexShrink: 1 },
});
