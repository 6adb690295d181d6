import { useTranslation } from 'react-i18next';

import { LAST_DAY_FIELDS } from '../../../domain/editor/recurrenceEditing';
import { DayCell, DayGrid } from './DayGrid';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export function MonthDayCard({ schedule, error, onChange }) {
  const { t } = useTranslation();
  const { monthDay, lastDayOfMonth } = schedule.recurrence;

  return (
    <DayGrid
      role="radiogroup"
      title={t('editor.repeat.monthDay')}
      error={error}
    >
      {MONTH_DAYS.map(day => (
        <DayCell
          key={day}
          role="radio"
          text={day}
          label={t('editor.repeat.day', { day })}
          selected={day === monthDay}
          onPress={() => onChange({ monthDay: day, lastDayOfMonth: false })}
        />
      ))}
      <DayCell
        role="radio"
        columnSpan={4}
        text={t('editor.repeat.lastDay')}
        label={t('editor.repeat.lastDay')}
        selected={lastDayOfMonth}
        onPress={() => onChange(LAST_DAY_FIELDS)}
      />
    </DayGrid>
  );
}
