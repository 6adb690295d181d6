import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { suggestEndDate } from '../../../domain/editor/recurrenceEditing';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import { DateTimeField } from '../DateTimeField';

export function EndDateCard({ schedule, error, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { endDate } = schedule.recurrence;

  function toggleEndDate(hasEndDate) {
    onChange({ endDate: hasEndDate ? suggestEndDate(schedule, today) : null });
  }

  return (
    <Card padded={false}>
      <SwitchRow
        title={t('editor.repeat.endDate')}
        value={endDate !== null}
        onValueChange={toggleEndDate}
      />
      {endDate ? (
        <DateTimeField
          mode="date"
          label={t('editor.repeat.endDate')}
          value={endDate}
          minimumDate={schedule.wallDate}
          hint={t('editor.repeat.endDateHint')}
          error={error}
          style={styles.field}
          onChange={date => onChange({ endDate: date })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
