import { useFontScale } from './useFontScale';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True for the accessibility text sizes, at which a row's parts no longer fit side by side. */
export const useIsTextLarge = (): boolean =>
  useFontScale() > MAX_REGULAR_FONT_SCALE;
