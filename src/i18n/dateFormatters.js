import moment from 'moment';
// On Hermes, moment raises a fatal error for a locale that was not imported.
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';
import 'moment/locale/zh-tw';

import { countDaysBetween } from '../domain/time/calendar';

// Importing a locale also makes it the global one.
moment.locale('en');

const MOMENT_LOCALES = {
  en: 'en',
  de: 'de',
  es: 'es',
  ja: 'ja',
  ko: 'ko',
  'zh-Hans': 'zh-cn',
  'zh-Hant': 'zh-tw',
};

const NEARBY_DAY_KEYS = {
  '-1': 'format.heading.yesterday',
  0: 'format.heading.today',
  1: 'format.heading.tomorrow',
};

function isSameYear(date, otherDate) {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

function isSameMonth(date, otherDate) {
  return date.slice(0, 7) === otherDate.slice(0, 7);
}

/** Where a function takes `today`, it adds the year to a date of another year. */
export function createDateFormatters(t, language) {
  const locale = MOMENT_LOCALES[language];

  function formatDate(date, patternName) {
    return moment
      .utc(Date.parse(date))
      .locale(locale)
      .format(t(`format.pattern.${patternName}`));
  }

  function formatWithOptionalYear(date, patternName, today = date) {
    return formatDate(
      date,
      isSameYear(date, today) ? patternName : `${patternName}WithYear`,
    );
  }

  /** 'Tue 9 Mar' */
  function formatShortDate(date, today) {
    return formatWithOptionalYear(date, 'shortDate', today);
  }

  /** 'Tuesday 9 March' */
  function formatLongDate(date, today) {
    return formatWithOptionalYear(date, 'longDate', today);
  }

  /** '9 March' */
  function formatDayMonth(date, today) {
    return formatWithOptionalYear(date, 'dayMonth', today);
  }

  /** '9 March 2027' */
  function formatFullDate(date) {
    return formatDate(date, 'dayMonthWithYear');
  }

  /** 'March 2027' */
  function formatMonthTitle(date) {
    return formatDate(date, 'month');
  }

  /** 'Tue' */
  function formatWeekday(date) {
    return formatDate(date, 'weekday');
  }

  /** Names `weekday` (1 is Monday) at `width` 'long', 'short' or 'narrow'. */
  function formatWeekdayName(weekday, width = 'long') {
    if (width === 'narrow') {
      return t('format.weekdayInitials')[weekday - 1];
    }
    const pattern = width === 'long' ? 'dddd' : t('format.pattern.weekday');
    return moment.utc(0).isoWeekday(weekday).locale(locale).format(pattern);
  }

  /** Formats ascending `dates`, naming a shared month once: ['16', '23 March']. */
  function formatDateSeries(dates, today) {
    const lastIndex = dates.length - 1;
    if (lastIndex === 0 || !isSameMonth(dates[0], dates[lastIndex])) {
      return dates.map(date => formatDayMonth(date, today));
    }
    return [
      formatWithOptionalYear(dates[0], 'seriesStart', today),
      ...dates.slice(1, lastIndex).map(date => formatDate(date, 'day')),
      formatWithOptionalYear(dates[lastIndex], 'seriesEnd', today),
    ];
  }

  /** '8 – 14 March', '29 Mar – 4 Apr' */
  function formatDateRange(fromDate, toDate, today) {
    if (fromDate === toDate) {
      return formatDayMonth(fromDate, today);
    }
    const dates = [fromDate, toDate];
    const [from, to] = isSameMonth(fromDate, toDate)
      ? formatDateSeries(dates, today)
      : dates.map(date => formatWithOptionalYear(date, 'dayShortMonth', today));
    return t('format.range', { from, to });
  }

  /** 'Yesterday', 'Today', 'Tomorrow · Wed 10 Mar', 'Thu 11 Mar' */
  function formatDayHeading(date, today) {
    const key = NEARBY_DAY_KEYS[countDaysBetween(today, date)];
    const shortDate = formatShortDate(date, today);
    return key ? t(key, { date: shortDate }) : shortDate;
  }

  return {
    formatShortDate,
    formatLongDate,
    formatDayMonth,
    formatFullDate,
    formatMonthTitle,
    formatWeekday,
    formatWeekdayName,
    formatDateSeries,
    formatDateRange,
    formatDayHeading,
  };
}
