import { useTranslation } from 'react-i18next';

import { SNOOZE_CHOICES_MIN } from '../../domain/fieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { DialogRow } from './DialogRow';
import { DurationPicker } from './DurationPicker';
import { useSetting } from './useSetting';

export function SnoozeLengthRow() {
  const { t } = useTranslation();
  const { formatDuration, formatLongDuration } = useFormatters();
  const [snoozeMin, setSnoozeMin] = useSetting('snoozeMin');

  return (
    <DialogRow
      icon="alarm-snooze"
      title={t('settings.snooze.title')}
      value={formatDuration(snoozeMin)}
      message={t('settings.snooze.message')}
    >
      <DurationPicker
        label={t('settings.snooze.title')}
        choicesMin={SNOOZE_CHOICES_MIN}
        valueMin={snoozeMin}
        formatChoice={formatLongDuration}
        onChange={setSnoozeMin}
      />
    </DialogRow>
  );
}
