import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { THEME_IDS } from '../../theme/themes';
import { ThemeOption } from './ThemeOption';
import { useSetting } from './useSetting';

/** The window width that six theme names need at font scale 1. */
const SIX_COLUMN_MIN_WIDTH = 350;
const FOUR_COLUMN_MIN_WIDTH = 280;

function getColumnCount({ width, fontScale }) {
  const scaledWidth = width / Math.max(fontScale, 1);
  if (scaledWidth >= SIX_COLUMN_MIN_WIDTH) {
    return 6;
  }
  return scaledWidth >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3;
}

export function ThemeGrid() {
  const { t } = useTranslation();
  const [selectedId, setThemeId] = useSetting('themeId');
  const columnCount = getColumnCount(useWindowDimensions());

  return (
    <Card title={t('settings.theme')}>
      <View
        role="radiogroup"
        aria-label={t('settings.theme')}
        style={styles.grid}
      >
        {THEME_IDS.map(themeId => (
          <ThemeOption
            key={themeId}
            themeId={themeId}
            selected={themeId === selectedId}
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
            onPress={() => setThemeId(themeId)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
    marginHorizontal: -3,
  },
});
