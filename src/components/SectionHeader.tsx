import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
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
    {trailing}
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
  title: { flexShrink: 1 },
});
