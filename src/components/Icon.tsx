import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { useThemeTokens, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export const Icon = ({ name, size = 20, color = 'text' }: IconProps) => {
  const { colors } = useThemeTokens();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
};
