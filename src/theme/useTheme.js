import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ id, isDark, colors, navigationTheme }` of the current theme. */
export function useTheme() {
  return useContext(ThemeContext);
}
