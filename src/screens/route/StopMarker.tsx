import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { radii, useThemeTokens } from '../../theme';

export const MARKER_SIZE = 28;

export const StopMarker = ({
  number,
  isMuted,
}: {
  number: number;
  isMuted: boolean;
}) => {
  const { colors } = useThemeTokens();
  const backgroundColor = isMuted ? colors.textSecondary : colors.primary;
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <AppText variant="label" color="onPrimary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
