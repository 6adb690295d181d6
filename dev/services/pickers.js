import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDevice } from '../../src/application/device/deviceSlice';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import {
  getPageRange,
  isInRange,
  listWeeks,
} from '../../src/domain/agenda/calendarPage';
import {
  addMonths,
  getMonthDay,
  getWeekday,
} from '../../src/domain/time/calendar';
import { useFormatters } from '../../src/hooks/useFormatters';
import { useTheme } from '../../src/theme/useTheme';

const HOURS = listPaddedMultiples(1, 24);
const MINUTES = listPaddedMultiples(5, 12);

function listPaddedMultiples(step, length) {
  return Array.from({ length }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );
}

function Cell({ selected, ...buttonProps }) {
  const { colors } = useTheme();
  const style = selected
    ? { color: colors.onPrimary, background: colors.primary }
    : { color: colors.onSurface };

  return <button aria-pressed={selected} style={style} {...buttonProps} />;
}

export function DatePicker({ value, onChange }) {
  const { t } = useTranslation();
  const { formatMonthTitle, formatWeekdayName } = useFormatters();
  const { firstWeekday } = useSelector(selectDevice);
  const range = getPageRange('month', value, firstWeekday);
  const weeks = listWeeks(range, firstWeekday);

  return (
    <>
      <div className="picker-header">
        <IconButton
          icon="chevron-left"
          label={t('schedule.calendar.previousMonth')}
          onPress={() => onChange(addMonths(value, -1))}
        />
        <Text variant="rowTitle">{formatMonthTitle(value)}</Text>
        <IconButton
          icon="chevron-right"
          label={t('schedule.calendar.nextMonth')}
          onPress={() => onChange(addMonths(value, 1))}
        />
      </div>
      <div className="picker-grid days">
        {weeks[0].map(getWeekday).map(weekday => (
          <Text
            key={weekday}
            variant="captionStrong"
            color="onSurfaceVariant"
            align="center"
          >
            {formatWeekdayName(weekday, 'narrow')}
          </Text>
        ))}
        {weeks.flat().map(date =>
          isInRange(date, range) ? (
            <Cell
              key={date}
              selected={date === value}
              onClick={() => onChange(date)}
            >
              {getMonthDay(date)}
            </Cell>
          ) : (
            <span key={date} />
          ),
        )}
      </div>
    </>
  );
}

export function TimePicker({ value, onChange }) {
  const [selectedHour, selectedMinute] = value.split(':');

  return (
    <>
      <div className="picker-grid">
        {HOURS.map(hour => (
          <Cell
            key={hour}
            selected={hour === selectedHour}
            onClick={() => onChange(`${hour}:${selectedMinute}`)}
          >
            {hour}
          </Cell>
        ))}
      </div>
      <div className="picker-grid">
        {MINUTES.map(minute => (
          <Cell
            key={minute}
            selected={minute === selectedMinute}
            onClick={() => onChange(`${selectedHour}:${minute}`)}
          >
            :{minute}
          </Cell>
        ))}
      </div>
    </>
  );
}
