export function createTimeFormatters(t, language, uses24HourClock) {
  /** Returns `hour` (0 to 23) as the device's clock numbers it. */
  function formatHour(hour) {
    if (uses24HourClock) {
      return String(hour);
    }
    // The Japanese 12-hour clock counts from 0: 午後0:30 is half past noon.
    return String(language === 'ja' ? hour % 12 : hour % 12 || 12);
  }

  /** Returns `{ digits, dayPeriod, isDayPeriodFirst }`; `dayPeriod` is null on a 24-hour clock. */
  function splitTime(time) {
    if (uses24HourClock) {
      return { digits: time, dayPeriod: null, isDayPeriodFirst: false };
    }
    const [hourText, minuteText] = time.split(':');
    const hour = Number(hourText);
    const digits = `${formatHour(hour)}:${minuteText}`;
    const dayPeriod = t(hour < 12 ? 'format.time.am' : 'format.time.pm');
    const text = t('format.time.withDayPeriod', { digits, dayPeriod });
    return { digits, dayPeriod, isDayPeriodFirst: text.startsWith(dayPeriod) };
  }

  /** '17:00' or '5:00 PM' */
  function formatTime(time) {
    return uses24HourClock
      ? time
      : t('format.time.withDayPeriod', splitTime(time));
  }

  return { formatHour, splitTime, formatTime };
}
