import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeTokens } from '../theme';

export const BrandMark = ({ size }: { size: number }) => {
  const { colors } = useThemeTokens();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <Path
        d="M16 21 L30 46 L44 21"
        fill="none"
        stroke={colors.onGradient}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={45.5}
        cy={19}
        r={7.5}
        fill={colors.brandAccent}
        stroke={colors.brand}
        strokeWidth={2.5}
      />
    </Svg>
  );
};
