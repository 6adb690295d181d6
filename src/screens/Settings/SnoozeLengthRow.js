import { useTranslation } from 'react-i18next';

import { SNOOZE_CHOICES_MIN } from '../../domain/records/fieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { DialogRow } from './DialogRow';
import { DurationPicker } from './DurationPicker';
import { useSetting } from './useSetting';

// It reads the setting itself. Props reach a dialog's portal one render late,
// and the iOS wheel would spin back to the previous value in between.
function SnoozeLengthPicker() {
  const { t } = useTranslation();
  const { formatLongDuration } = useFormatters();
  const [snoozeMin, setSnoozeMin] = useSetting('snoozeMin');

  return (
    <DurationPicker
      label={t('settings.snooze.title')}
      choicesMin={SNOOZE_CHOICES_MIN}
      valueMin={snoozeMin}
      formatChoice={formatLongDuration}
      onChange={setSnoozeMin}
    />
  );
}

export function SnoozeLengthRow() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [snoozeMin] = useSetting('snoozeMin');

  return (
    <DialogRow
      icon="alarm-snooze"
      title={t('settings.snooze.title')}
      value={formatDuration(snoozeMin)}
      message={t('settings.snooze.message')}
    >
      <SnoozeLengthPicker />
    </DialogRow>
  );
}
