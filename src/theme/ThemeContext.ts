import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from './tokens';

/** Provide `darkTheme` or `lightTheme` again to fix the look of one screen. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
