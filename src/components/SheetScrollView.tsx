import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScrolling } from '../hooks/useFocusedInputScrolling';
import { spacing } from '../theme';

/** A sheet's scrolling content. It clears the home bar and keeps the focused input in view. */
export const SheetScrollView = ({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>) => {
  const insets = useSafeAreaInsets();
  const inputScrollingProps = useFocusedInputScrolling();
  return (
    <BottomSheetScrollView
      {...inputScrollingProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        contentStyle,
      ]}
    >
      {children}
    </BottomSheetScrollView>
  );
};
