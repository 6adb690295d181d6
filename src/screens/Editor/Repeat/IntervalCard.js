import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { isValidInterval } from '../../../domain/editor/recurrenceEditing';
import { spacing } from '../../../theme/tokens';

/** Reads full-width digits too. An empty field is the invalid interval 0. */
function parseInterval(text) {
  return Number(text.normalize('NFKC').replace(/\D/g, ''));
}

export function IntervalCard({ schedule, error, onChange }) {
  const { t } = useTranslation();
  const { freq, interval } = schedule.recurrence;
  // Not a plural: languages without plural forms also word 1 differently.
  const textKey = interval > 1 ? 'everyInterval' : 'every';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text style={styles.text}>
          {t(`editor.repeat.${textKey}.${freq}`, { interval })}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('editor.repeat.decreaseInterval')}
            disabled={!isValidInterval(interval - 1)}
            onPress={() => onChange({ interval: interval - 1 })}
          />
          <TextField
            selectTextOnFocus
            label={t('editor.repeat.interval')}
            placeholder=""
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={2}
            value={interval === 0 ? '' : String(interval)}
            style={styles.field}
            inputStyle={styles.input}
            onChangeText={text => onChange({ interval: parseInterval(text) })}
          />
          <IconButton
            icon="plus"
            label={t('editor.repeat.increaseInterval')}
            disabled={!isValidInterval(interval + 1)}
            onPress={() => onChange({ interval: interval + 1 })}
          />
        </View>
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  field: { width: 66 },
  input: { textAlign: 'center' },
});
