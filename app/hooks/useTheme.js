import { createContext, useContext } from 'react';

import { lightTheme } from 'config/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}
