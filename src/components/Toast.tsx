import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { LinkButton } from './Button';
import { Icon } from './Icon';

const VISIBILITY_MS = 2500;
const VISIBILITY_WITH_ACTION_MS = 6000;

interface ToastOptions {
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

type ToastContentProps = ToastOptions & { message: string; isVisible: boolean };

export const showToast = (
  message: string,
  options: ToastOptions = {},
): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'app',
    props: { message, ...options },
    visibilityTime: options.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
};

const ToastContent = ({
  message,
  tone = 'success',
  action,
  isVisible,
}: ToastContentProps) => {
  const styles = useStyles();
  // Below the header, clear of its buttons.
  const marginTop = useSafeAreaInsets().top + sizes.header;
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { marginTop }]}>
      <Icon
        name={tone === 'success' ? 'check-circle' : 'alert-circle'}
        size={22}
        color={tone}
      />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <LinkButton
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  // The host renders the default type, off screen, before the first toast.
  success: () => null,
  app: ({ props, isVisible }) => (
    <ToastContent {...props} isVisible={isVisible} />
  ),
};

/** Mounted once, above the navigator. */
export const ToastHost = () => <Toast config={TOAST_CONFIG} topOffset={0} />;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    minHeight: sizes.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
