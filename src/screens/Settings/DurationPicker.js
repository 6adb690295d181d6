import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { fontFamilies, radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The platform's picker, a wheel on iOS and a menu on Android, for minutes. */
export function DurationPicker({ label, choicesMin, valueMin, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatLongDuration } = useFormatters();

  return (
    <View style={styles.field}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={valueMin}
        dropdownIconColor={colors.onSurfaceVariant}
        style={styles.picker}
        itemStyle={styles.wheelItem}
        onValueChange={(value, index) => onChange(choicesMin[index])}
      >
        {choicesMin.map(choiceMin => (
          <Picker.Item
            key={choiceMin}
            label={formatLongDuration(choiceMin)}
            value={choiceMin}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    overflow: 'hidden',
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
  wheelItem: {
    fontFamily: fontFamilies.regular,
    fontSize: 20,
    color: colors.onSurface,
  },
}));
