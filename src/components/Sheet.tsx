import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackPress } from '../hooks/useAndroidBackPress';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Shown beside a close button. */
  title?: string;
  /** Fills the screen for children that scroll by themselves, such as a BottomSheetFlatList. */
  isFullHeight?: boolean;
  /** Leaves vertical drags to children such as a picker wheel. The handle still moves the sheet. */
  hasOwnGestures?: boolean;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 240 };

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.55}
  />
);

// The default background and handle carry untranslated accessibility labels.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);

const Handle = () => <View style={useStyles().handle} />;

const PresentedSheet = ({
  onClose,
  title,
  isFullHeight = false,
  hasOwnGestures = false,
  children,
}: PropsWithChildren<SheetProps>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.md;
  const windowHeight = useWindowDimensions().height;
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useAndroidBackPress(onClose);
  useRegisterOpenSheet();

  const dialogProps: ViewProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
    // The content stays on screen while the sheet slides out, and must not act on a second tap.
    onStartShouldSetResponderCapture: () => !isMountedRef.current,
  };

  const header = title ? (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.fill}
      >
        {title}
      </AppText>
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  ) : null;

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      // After a window resize, the library ignores a move to position 0, so content stays 1 point short.
      maxDynamicContentSize={windowHeight - topInset - 1}
      enableContentPanningGesture={!hasOwnGestures}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // Unmounting also dismisses the modal, but then the owner has already closed it.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      {isFullHeight ? (
        <View {...dialogProps} style={styles.fill}>
          {header}
          {children}
        </View>
      ) : (
        <SheetScrollView>
          <View {...dialogProps}>
            {header}
            <View style={styles.content}>{children}</View>
          </View>
        </SheetScrollView>
      )}
    </BottomSheetModal>
  );
};

/** A modal bottom sheet. Its children mount on opening, outside the screen's React context. */
export const Sheet = (props: PropsWithChildren<SheetProps>) =>
  props.isOpen ? <PresentedSheet {...props} /> : null;

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flex: 1 },
}));
