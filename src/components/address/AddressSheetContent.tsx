import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, type ComponentProps } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../theme';
import { SheetScrollView } from '../SheetScrollView';
import { AddressSearch } from './AddressSearch';

export const AddressSheetContent = (
  props: ComponentProps<typeof AddressSearch>,
) => {
  const inputRef = useRef<TextInput>(null);
  const { animatedIndex } = useBottomSheet();
  const focusInput = () => inputRef.current?.focus();

  // Focusing an input while the sheet is still sliding in scrolls the sheet's header out of view.
  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isOpen, wasOpen) => {
      if (isOpen && wasOpen === false) {
        scheduleOnRN(focusInput);
      }
    },
  );

  return (
    <SheetScrollView contentStyle={styles.content}>
      <AddressSearch {...props} isLabelHidden inputRef={inputRef} />
    </SheetScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
