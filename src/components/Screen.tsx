import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScrolling } from '../hooks/useFocusedInputScrolling';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { createThemedStyles, spacing } from '../theme';
import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The action bar. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the content, for example a FloatingAddButton. */
  overlay?: ReactNode;
  /** False when the children scroll by themselves. They then get no padding. */
  isScrollable?: boolean;
  /** True when the content, such as a map, extends under the status bar. */
  isFullBleed?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export const Screen = ({
  header,
  footer,
  overlay,
  isScrollable = true,
  isFullBleed = false,
  onRefresh,
  contentStyle,
  children,
}: PropsWithChildren<ScreenProps>) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputScrollingProps = useFocusedInputScrolling();
  const bottomInset = isAboveTabBar || isKeyboardVisible ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {!isFullBleed && <View style={{ height: insets.top }} />}
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            {...inputScrollingProps}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <PullToRefresh onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, contentStyle]}>{children}</View>
        )}
        {overlay}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
