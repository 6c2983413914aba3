import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useThemeTokens, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface TintedCircleProps {
  tone: Tone;
  size: number;
}

export const TintedCircle = ({
  tone,
  size,
  children,
}: PropsWithChildren<TintedCircleProps>) => {
  const { colors } = useThemeTokens();
  const backgroundColor = colors[tones[tone].background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
};

interface IconCircleProps extends Partial<TintedCircleProps> {
  icon: IconName;
}

export const IconCircle = ({
  icon,
  tone = 'primary',
  size = sizes.iconCircle,
}: IconCircleProps) => (
  <TintedCircle tone={tone} size={size}>
    <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
  </TintedCircle>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
