import type { Page } from '@playwright/test';

/** The names that the scenarios give to people, businesses and services. */
const SAMPLE_NAMES = [
  'Ana Silva',
  'Bruno Costa',
  'Dana Cole',
  'Elena Ruiz',
  'Express wash',
  'Full detail',
  'Interior clean',
  'Ken Ito',
  'Léa Bouchard',
  'Marcus Okafor',
  'Pet hair',
  'Priya Nair',
  'Quick wash',
  'Sam Rivera',
  'Shine On Detailing',
  'Tom Becker',
  'Wei Chen',
];
/** Brings a sample name to about 60 characters. */
const LONG_NAME_SUFFIX = ' Etchegaray-Villanueva de Santa Cruz y Montevideo';

/** Appends the suffix to every sample name on the page, or removes it. */
export const setLongNames = (page: Page, isEnabled: boolean) =>
  page.evaluate(
    ({ pattern, suffix, replacement }) => {
      const walker = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
      );
      while (walker.nextNode()) {
        const node = walker.currentNode as Text;
        node.data = node.data
          .replaceAll(suffix, '')
          .replace(new RegExp(pattern, 'g'), replacement);
      }
    },
    {
      pattern: SAMPLE_NAMES.join('|'),
      suffix: LONG_NAME_SUFFIX,
      replacement: isEnabled ? `$&${LONG_NAME_SUFFIX}` : '$&',
    },
  );

/** The part of a React element's tree node that holds its props and its parent. */
interface ReactFiber {
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  };
  return: ReactFiber | null;
}

/**
 * Applies each text's `maxFontSizeMultiplier` and `allowFontScaling`, as a phone does.
 * react-native-web leaves no trace of them in the DOM, so they are read from React's tree.
 */
export const applyFontScaleLimits = (page: Page) =>
  page.evaluate(() => {
    const findLimit = (fiber: ReactFiber | null): number | undefined => {
      if (!fiber) {
        return undefined;
      }
      const props = fiber.memoizedProps;
      return props?.allowFontScaling === false
        ? 1
        : (props?.maxFontSizeMultiplier ?? findLimit(fiber.return));
    };

    const texts = document.querySelectorAll<HTMLElement>('#root [dir]');
    for (const text of texts) {
      const [, fiber = null] =
        Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ??
        [];
      const limit = findLimit(fiber);
      if (limit) {
        text.style.setProperty('--max-text-size', `${limit * 100}%`);
      }
    }
  });
