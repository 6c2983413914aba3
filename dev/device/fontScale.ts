import { Dimensions, type ScaledSize } from 'react-native';

/** Equals `text-size-adjust` in preview.css. */
const LARGE_FONT_SCALE = 2;

/** Reports the `large-text` class as `fontScale`, which react-native-web always sets to 1. */
export const installFontScale = (): void => {
  const root = document.documentElement;
  // This listener is the first, so components receive the changed value.
  Dimensions.addEventListener('change', (sizes: { window: ScaledSize }) => {
    const isTextLarge = root.classList.contains('large-text');
    sizes.window.fontScale = isTextLarge ? LARGE_FONT_SCALE : 1;
  });
  new MutationObserver(() =>
    window.visualViewport?.dispatchEvent(new Event('resize')),
  ).observe(root, { attributeFilter: ['class'] });
};
