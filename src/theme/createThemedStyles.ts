import { StyleSheet } from 'react-native';

import { darkTokens, lightTokens, type Theme } from './themes';
import { useThemeTokens } from './useThemeTokens';

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightTokens));
  const darkStyles = StyleSheet.create(buildStyles(darkTokens));

  return function useStyles() {
    return useThemeTokens().isDark ? darkStyles : lightStyles;
  };
};
