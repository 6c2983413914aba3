import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

interface ColumnsProps {
  /** Narrower columns wrap onto another line. Grows with the text size. */
  minColumnWidth?: number;
}

/** Lays out buttons, fields or tiles side by side at equal widths. */
export const Columns = ({
  minColumnWidth = 130,
  children,
}: PropsWithChildren<ColumnsProps>) => {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minColumnWidth * fontScale;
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
