import { createDateFormatters } from './dateFormatters';
import { createDurationFormatters } from './durationFormatters';
import { getTranslator } from './i18n';
import { createRecurrenceFormatter } from './recurrenceFormatter';
import { createTimeFormatters } from './timeFormatters';

/**
 * Returns the functions that turn wall dates, wall times, durations and
 * recurrence rules into text. They read neither the clock nor the device zone.
 */
export function createFormatters({ language, uses24HourClock }) {
  const t = getTranslator(language);
  const dateFormatters = createDateFormatters(t, language);

  /** 'a, b and c' */
  function formatList(items) {
    if (items.length < 2) {
      return items.join('');
    }
    return items.reduce((first, second, index) =>
      t(index === items.length - 1 ? 'format.listEnd' : 'format.listMiddle', {
        first,
        second,
      }),
    );
  }

  return {
    ...dateFormatters,
    ...createTimeFormatters(t, language, uses24HourClock),
    ...createDurationFormatters(t),
    formatList,
    formatRecurrence: createRecurrenceFormatter(t, {
      ...dateFormatters,
      formatList,
    }),
  };
}
