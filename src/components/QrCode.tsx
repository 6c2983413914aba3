import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { createThemedStyles, radii, useThemeTokens } from '../theme';

const QUIET_ZONE_RATIO = 0.09;

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  /** The outer size, including the white quiet zone. */
  size: number;
}

export const QrCode = ({ value, label, size }: QrCodeProps) => {
  const { colors } = useThemeTokens();
  const styles = useStyles();
  const padding = Math.round(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { padding }]}
    >
      <QRCodeSvg
        value={value}
        size={size - 2 * padding}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.qrBackground,
  },
}));
