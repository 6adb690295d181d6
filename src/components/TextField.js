import { useState } from 'react';
import { Platform, TextInput } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Field } from './Field';

/** `label` is the accessible name and the default placeholder. Other props go to the TextInput. */
export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      icon={icon}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // iOS derives a translucent highlight; Android uses the color as given.
        selectionColor={
          Platform.OS === 'android' ? colors.selection : colors.primary
        }
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -1,
    paddingHorizontal: 0,
    paddingVertical: 12,
    // The Field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.onSurface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { maxHeight: 180, textAlignVertical: 'top' },
}));
