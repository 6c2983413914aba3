import { createThemedStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets scrolled content clear the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingAddButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export const FloatingAddButton = ({
  label,
  onPress,
}: FloatingAddButtonProps) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    style={useStyles().button}
  >
    <Icon name="plus" size={28} color="onPrimary" />
  </Touchable>
);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
