import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { buildNavigationTheme, buildPaperTheme } from './libraryThemes';
import { THEMES } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ themeId, children }) {
  const theme = THEMES[themeId];
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const contextValue = useMemo(
    () => ({ ...theme, navigationTheme: buildNavigationTheme(theme) }),
    [theme],
  );

  return (
    <ThemeContext value={contextValue}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
