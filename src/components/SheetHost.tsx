import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {});

/** Presents sheets above `children`, which screen readers skip while a sheet is open. */
export const SheetHost = ({ children }: PropsWithChildren) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
};

/** Counts the calling component as an open sheet while it is mounted. */
export const useRegisterOpenSheet = () => {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
