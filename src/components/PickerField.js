import { StyleSheet, View } from 'react-native';

import { spacing, WRAPPING_ROW_STYLE } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** A field that shows `value` and opens a picker. `label` names it for screen readers. */
export function PickerField({
  label,
  value,
  detail,
  chevron = false,
  ...fieldProps
}) {
  return (
    <Field
      label={[label, value, detail].filter(Boolean).join(', ')}
      {...fieldProps}
    >
      <View style={styles.texts}>
        <Text style={styles.text}>{value}</Text>
        {detail ? (
          <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
            {detail}
          </Text>
        ) : null}
      </View>
      {chevron ? <Icon name="chevron-right" size={18} /> : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    ...WRAPPING_ROW_STYLE,
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
