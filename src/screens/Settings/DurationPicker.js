import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { fontFamilies, radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The platform's picker, a wheel on iOS and a menu on Android, for minutes. */
export function DurationPicker({
  label,
  choicesMin,
  valueMin,
  formatChoice,
  onChange,
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={String(valueMin)}
        dropdownIconColor={colors.onSurfaceVariant}
        style={styles.picker}
        itemStyle={styles.wheelItem}
        onValueChange={(value, index) => onChange(choicesMin[index])}
      >
        {choicesMin.map(choiceMin => (
          <Picker.Item
            key={String(choiceMin)}
            label={formatChoice(choiceMin)}
            value={String(choiceMin)}
            style={styles.menuItem}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    overflow: 'hidden',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  picker: {
    minHeight: 46,
    borderWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colors.onSurface,
    backgroundColor: colors.background,
  },
  menuItem: { color: colors.onSurface, backgroundColor: colors.background },
  wheelItem: {
    fontFamily: fontFamilies.regular,
    fontSize: 20,
    color: colors.onSurface,
  },
}));
