import { PALETTES, STATUS_COLORS } from './palettes';

const BLACK = '#000000';

function addAlpha(hexColor, alpha) {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

function buildTheme(id) {
  const { mode, ...palette } = PALETTES[id];
  const isDark = mode === 'dark';
  const colors = {
    ...palette,
    ...STATUS_COLORS[mode],
    backdrop: addAlpha(BLACK, isDark ? 0.64 : 0.4),
    shadow: addAlpha(BLACK, isDark ? 0.4 : 0.2),
    ripple: addAlpha(palette.outline, 0.28),
    selection: addAlpha(palette.primary, 0.4),
  };
  return { id, isDark, colors };
}

/** The six dark themes, then the six light ones. */
export const THEME_IDS = Object.keys(PALETTES);

export const THEMES = Object.fromEntries(
  THEME_IDS.map(id => [id, buildTheme(id)]),
);

export function getDefaultThemeId(colorScheme) {
  return colorScheme === 'dark' ? 'midnight' : 'daylight';
}
