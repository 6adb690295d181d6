const NAMED_WEEKDAY_SETS = {
  12345: 'format.repeat.workdays',
  1234567: 'format.repeat.daily',
};

export function createRecurrenceFormatter(
  t,
  { formatDayMonth, formatWeekdayName, formatList },
) {
  // Not a plural: languages without plural forms also word an interval of 1
  // differently (毎週, 2週間ごと).
  function formatRule(ruleName, interval, values) {
    const suffix = interval === 1 ? '' : 'Interval';
    return t(`format.repeat.${ruleName}${suffix}`, { interval, ...values });
  }

  function formatWeeklyRule({ interval, weekdays }) {
    const sortedWeekdays = [...weekdays].sort((a, b) => a - b);
    const namedSetKey = NAMED_WEEKDAY_SETS[sortedWeekdays.join('')];
    if (interval === 1 && namedSetKey) {
      return t(namedSetKey);
    }
    const width = weekdays.length === 1 ? 'long' : 'short';
    const names = sortedWeekdays.map(weekday =>
      formatWeekdayName(weekday, width),
    );
    return formatRule('weekly', interval, { weekdays: formatList(names) });
  }

  function formatFrequency(recurrence, wallDate) {
    const { freq, interval, monthDay, lastDayOfMonth } = recurrence;
    switch (freq) {
      case 'weekly':
        return formatWeeklyRule(recurrence);
      case 'monthly':
        return lastDayOfMonth
          ? formatRule('lastDay', interval)
          : formatRule('monthly', interval, { day: monthDay });
      case 'yearly':
        return formatRule('yearly', interval, {
          date: formatDayMonth(wallDate),
        });
      default:
        return formatRule('daily', interval);
    }
  }

  /** 'Once', 'Every Tuesday', 'Monthly on the last day until 3 May' */
  return function formatRecurrence({ recurrence, wallDate }, today) {
    if (!recurrence) {
      return t('format.repeat.once');
    }
    const rule = formatFrequency(recurrence, wallDate);
    return recurrence.endDate
      ? t('format.repeat.until', {
          rule,
          date: formatDayMonth(recurrence.endDate, today),
        })
      : rule;
  };
}
