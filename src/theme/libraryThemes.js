import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { fontFamilies } from './tokens';

function selectFont(weight) {
  return { fontFamily: fontFamilies[weight], fontWeight: 'normal' };
}

const PAPER_FONTS = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      ...selectFont(font.fontWeight === '400' ? 'regular' : 'semiBold'),
      letterSpacing: 0,
    },
  ]),
);

/** Sets every Material color role, so that no Paper default shows. */
export function buildPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      onError: colors.errorContainer,
      onErrorContainer: colors.error,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surfaceVariant,
        level5: colors.surfaceVariant,
      },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.warning,
    },
    fonts: {
      regular: selectFont('regular'),
      medium: selectFont('medium'),
      bold: selectFont('semiBold'),
      heavy: selectFont('bold'),
    },
  };
}
