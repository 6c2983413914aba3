import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useFontScale } from './useFontScale';

interface ColumnsProps {
  /** Narrower columns wrap onto another line. Grows with the text size. */
  minColumnWidth?: number;
}

/** Lays out buttons, fields or tiles side by side at equal widths. */
export const Columns = ({
  minColumnWidth = 130,
  children,
}: PropsWithChildren<ColumnsProps>) => {
  const flexBasis = minColumnWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
