import { createContext, useContext } from 'react';

import { lightTokens, type Theme } from './themes';

export const ThemeTokensContext = createContext<Theme>(lightTokens);

export const useThemeTokens = (): Theme => useContext(ThemeTokensContext);
