import { Children, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export const Card = ({ style, children }: CardProps) => {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
};

export const Divider = () => <View style={useStyles().divider} />;

/** A card of rows, with a divider between each two children. */
export const ListCard = ({ style, children }: CardProps) => {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
};

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Adjacent items look like one ListCard. */
export const ListCardItem = ({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListCardItemProps>) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  item: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstItem: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
