import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDevice } from '../../../application/device/deviceSlice';
import { toggleNumber } from '../../../domain/numberSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { DayGrid } from './DayGrid';

function listWeekdays(firstWeekday) {
  return Array.from(
    { length: 7 },
    (_, index) => ((firstWeekday - 1 + index) % 7) + 1,
  );
}

export function WeekdayCard({ schedule, error, onChange }) {
  const { t } = useTranslation();
  const { formatWeekdayName } = useFormatters();
  const firstWeekday = useSelector(state => selectDevice(state).firstWeekday);
  const { weekdays } = schedule.recurrence;

  return (
    <DayGrid
      role="group"
      title={t('editor.repeat.weekdays')}
      narrowColumnCount={4}
      error={error}
      cells={listWeekdays(firstWeekday).map(weekday => ({
        role: 'checkbox',
        text: formatWeekdayName(weekday, 'short'),
        label: formatWeekdayName(weekday, 'long'),
        selected: weekdays.includes(weekday),
        onPress: () => onChange({ weekdays: toggleNumber(weekdays, weekday) }),
      }))}
    />
  );
}
