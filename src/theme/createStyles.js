import { StyleSheet } from 'react-native';

import { useTheme } from './useTheme';

/**
 * Returns a hook that gives the style sheet `buildStyles(theme)` for the
 * current theme. Each sheet is built once per theme.
 */
export function createStyles(buildStyles) {
  const sheetsByThemeId = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!sheetsByThemeId.has(theme.id)) {
      sheetsByThemeId.set(theme.id, StyleSheet.create(buildStyles(theme)));
    }
    return sheetsByThemeId.get(theme.id);
  };
}
