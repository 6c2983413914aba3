import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

/** The scale of body text: the phone's setting, up to MAX_FONT_SCALE. */
export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
