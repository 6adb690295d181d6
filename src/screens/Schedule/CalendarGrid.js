import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isInRange, listWeeks } from '../../domain/agenda/calendarPage';
import { getMonthDay, getWeekday } from '../../domain/time/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { createStyles } from '../../theme/createStyles';
import {
  COMPACT_FONT_SCALE,
  fontFamilies,
  radii,
  spacing,
} from '../../theme/tokens';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

function DayCell({ date, label, entryCount, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const unselectedColor = isToday ? 'primary' : 'onSurface';

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[
        styles.column,
        styles.cell,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <Text
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={isSelected ? styles.selectedNumber : styles.number}
      >
        {getMonthDay(date)}
      </Text>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(entryCount, MAX_DOT_COUNT) },
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, isSelected && styles.selectedDot]}
            />
          ),
        )}
      </View>
    </Touchable>
  );
}

/** The dates of `range` in week rows, with a dot for each entry of `sections`. */
export function CalendarGrid({
  range,
  firstWeekday,
  sections,
  selectedDate,
  onDatePress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate, formatWeekdayName } = useFormatters();
  const today = useToday();
  const weeks = listWeeks(range, firstWeekday);
  const countsByDate = new Map(
    sections.map(({ date, entries }) => [date, entries.length]),
  );

  function renderDate(date) {
    if (!isInRange(date, range)) {
      return <View key={date} style={styles.column} />;
    }
    const count = countsByDate.get(date) ?? 0;
    return (
      <DayCell
        key={date}
        date={date}
        label={t('schedule.calendar.day', {
          date: formatLongDate(date),
          count,
        })}
        entryCount={count}
        isSelected={date === selectedDate}
        isToday={date === today}
        onPress={() => onDatePress(date)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(getWeekday).map(weekday => (
          <Text
            key={weekday}
            variant="captionStrong"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekdayName(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDate)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: 50,
    paddingBottom: 2,
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  number: { fontFamily: fontFamilies.medium },
  selectedNumber: { fontFamily: fontFamilies.bold },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
