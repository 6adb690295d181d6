import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { THEMES } from '../../theme/themes';
import { COMPACT_FONT_SCALE, radii } from '../../theme/tokens';

/** A miniature screen in the colors of `themeId`, above the theme's name. */
export function ThemeOption({ themeId, selected, style, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background, outlineVariant, primary } = THEMES[themeId].colors;
  const name = t(`settings.themes.${themeId}`);

  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={selected}
      style={[styles.option, style]}
      onPress={onPress}
    >
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <View
          style={[
            styles.swatch,
            { backgroundColor: background, borderColor: outlineVariant },
          ]}
        >
          <View style={[styles.card, { backgroundColor: outlineVariant }]} />
          <View style={[styles.button, { backgroundColor: primary }]} />
        </View>
      </View>
      <Text
        variant="footnote"
        color={selected ? 'primary' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { gap: 2, borderRadius: radii.input },
  ring: { marginHorizontal: 1, padding: 2, borderRadius: radii.card + 2 },
  selectedRing: { backgroundColor: colors.primary },
  swatch: {
    justifyContent: 'space-between',
    height: 48,
    padding: 7,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  card: { height: 13, borderRadius: 4 },
  button: { alignSelf: 'flex-end', width: 14, height: 14, borderRadius: 5 },
  name: { fontSize: 11 },
}));
