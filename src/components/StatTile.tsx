import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StatTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
}

export const StatTile = ({
  label,
  value,
  valueColor,
  onPress,
}: StatTileProps) => {
  const tile = (
    <Card style={styles.card}>
      <View accessible={!onPress} style={styles.text}>
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant="heading"
          color={valueColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.target}>
      {tile}
    </Touchable>
  ) : (
    tile
  );
};

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
