import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { radii, useThemeTokens, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export const ProgressBar = ({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps) => {
  const { colors } = useThemeTokens();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={radii.pill}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
};
