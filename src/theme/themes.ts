/** Colors that are the same in both themes. */
const fixedColors = {
  brand: '#1667D9',
  brandAccent: '#FFA94D',
  onBrandAccent: '#3A2000',
  gradientStart: '#1667D9',
  gradientEnd: '#0E449B',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#EAF2FF',
  onGradientTint: 'rgba(255, 255, 255, 0.16)',
  /** Scanners need dark modules on a light ground. */
  qrForeground: '#17202C',
  qrBackground: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: '#0B1018',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F6F8FB',
  surface: '#FFFFFF',
  border: '#E1E5E9',
  fieldBorder: '#C3CAD4',
  borderStrong: '#8792A2',
  selectedSegment: '#FFFFFF',
  text: '#17202C',
  textSecondary: '#586474',
  primary: '#1667D9',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8F0FE',
  primaryMuted: '#C2D7F6',
  travel: '#F58A1F',
  travelText: '#9A4A00',
  travelTint: '#FFF1E0',
  success: '#16753C',
  successTint: '#E4F5EA',
  error: '#C2283A',
  errorTint: '#FDECEE',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#111418',
  surface: '#1C2027',
  border: '#303641',
  fieldBorder: '#48505E',
  borderStrong: '#6B7686',
  selectedSegment: '#535D6D',
  text: '#F2F4F7',
  textSecondary: '#A4AEBC',
  primary: '#6AABFF',
  onPrimary: '#06213F',
  primaryTint: '#182C47',
  primaryMuted: '#2C4A73',
  travel: '#FFA94D',
  travelText: '#FFBE78',
  travelTint: '#3A2913',
  success: '#5FD08A',
  successTint: '#15301F',
  error: '#FF8591',
  errorTint: '#3A1A1E',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

export const lightTokens: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 8px rgba(23, 32, 44, 0.07)',
    floating: '0 6px 18px rgba(14, 68, 155, 0.28)',
  },
};

export const darkTokens: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
  },
};

/** Each tone pairs a text color with the tint that it is readable on. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  travel: { foreground: 'travelText', background: 'travelTint' },
  success: { foreground: 'success', background: 'successTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'textSecondary', background: 'border' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
