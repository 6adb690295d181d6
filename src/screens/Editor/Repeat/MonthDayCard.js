import { useTranslation } from 'react-i18next';

import { LAST_DAY_FIELDS } from '../../../domain/editor/recurrenceEditing';
import { DayGrid } from './DayGrid';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export function MonthDayCard({ schedule, error, onChange }) {
  const { t } = useTranslation();
  const { monthDay, lastDayOfMonth } = schedule.recurrence;
  const dayCells = MONTH_DAYS.map(day => ({
    role: 'radio',
    text: day,
    label: t('editor.repeat.day', { day }),
    selected: day === monthDay,
    onPress: () => onChange({ monthDay: day, lastDayOfMonth: false }),
  }));
  const lastDayCell = {
    role: 'radio',
    text: t('editor.repeat.lastDay'),
    label: t('editor.repeat.lastDay'),
    selected: lastDayOfMonth,
    fillsRow: true,
    onPress: () => onChange(LAST_DAY_FIELDS),
  };

  return (
    <DayGrid
      role="radiogroup"
      title={t('editor.repeat.monthDay')}
      narrowColumnCount={6}
      error={error}
      cells={[...dayCells, lastDayCell]}
    />
  );
}
