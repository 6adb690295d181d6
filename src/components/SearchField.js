import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A TextField with a clear button. `trailing` is an optional IconButton after it. */
export function SearchField({ value, onChangeText, trailing, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        <View style={styles.buttons}>
          {value ? (
            <IconButton
              icon="close-circle"
              label={t('common.clearSearch')}
              size={18}
              color="onSurfaceVariant"
              onPress={() => onChangeText('')}
            />
          ) : null}
          {trailing}
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    marginVertical: -1,
    marginRight: -spacing.md,
  },
});
