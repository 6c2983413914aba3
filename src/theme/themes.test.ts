import { darkTokens, lightTokens, tones, type ColorName } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance that WCAG 2 defines. */
const calculateLuminance = (hexColor: string) => {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  ...Object.values(tones).flatMap(({ foreground }) => [
    { foreground, background: 'background' as const },
    { foreground, background: 'surface' as const },
  ]),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'surface', background: 'error' },
  { foreground: 'onGradientSecondary', background: 'gradientStart' },
  { foreground: 'onBrandAccent', background: 'brandAccent' },
];

test.each([
  ['light', lightTokens],
  ['dark', darkTokens],
])(
  'each text color of the %s theme is readable on its ground',
  (_, { colors }) => {
    const weakPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) =>
        calculateContrast(colors[foreground], colors[background]) <
        MIN_TEXT_CONTRAST,
    );

    expect(weakPairs).toEqual([]);
  },
);
