import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { buildPaperTheme } from '../../src/theme/libraryThemes';
import { THEME_IDS, THEMES } from '../../src/theme/themes';
import { tones } from '../../src/theme/tokens';

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'success',
  'warning',
  'error',
];
const SURFACE_COLORS = ['background', 'surface', 'surfaceVariant'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(foreground =>
    SURFACE_COLORS.map(background => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onBadge', background: 'badge' },
  { foreground: 'onSurface', background: 'primaryContainer' },
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('has six dark and six light themes', () => {
  const darkIds = THEME_IDS.filter(id => THEMES[id].isDark);

  expect([darkIds.length, THEME_IDS.length]).toEqual([6, 12]);
});

describe.each(THEME_IDS)('%s', id => {
  const { colors, isDark } = THEMES[id];

  it('has a contrast of at least 4.5:1 for every text pair', () => {
    const lowContrastPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });

  it('has a contrast of at least 3:1 for the day icon on a card', () => {
    expect(
      getContrastRatio(colors.dayIcon, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });

  it('replaces every default Paper color', () => {
    const defaults = (isDark ? MD3DarkTheme : MD3LightTheme).colors;
    const paperColors = buildPaperTheme(THEMES[id]).colors;

    const unsetRoles = Object.keys(defaults).filter(role =>
      [undefined, defaults[role]].includes(paperColors[role]),
    );

    expect(unsetRoles).toEqual([]);
  });
});
