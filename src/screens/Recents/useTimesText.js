import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectTimeContext } from '../../application/selectors';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../../domain/time/zones';
import { useFormatters } from '../../hooks/useFormatters';

function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}

/** '17:00 JST · 09:00 local', with the target weekday when the dates differ. */
export function useTimesText({ record, floating, dueMs, tz }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const deviceZone = useSelector(state => selectTimeContext(state).deviceZone);

  if (floating) {
    return t('recents.times.floating', { local: formatTime(record.wallTime) });
  }
  const target = convertUtcToWallTime(dueMs, tz);
  const local = convertUtcToWallTime(dueMs, deviceZone);
  const key = target.date === local.date ? 'sameDate' : 'otherDate';
  return t(`recents.times.${key}`, {
    weekday: formatWeekday(target.date),
    target: preventLineBreaks(formatTime(target.time)),
    abbreviation: getZoneAbbreviation(tz, dueMs),
    local: preventLineBreaks(formatTime(local.time)),
  });
}
