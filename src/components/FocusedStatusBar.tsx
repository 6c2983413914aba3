import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'react-native';

/** Overrides the theme's status bar style while its screen has focus. */
export const FocusedStatusBar = ({ barStyle }: { barStyle: StatusBarStyle }) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
