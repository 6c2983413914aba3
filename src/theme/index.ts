export * from './createThemedStyles';
export * from './themes';
export * from './tokens';
export * from './useThemeTokens';
