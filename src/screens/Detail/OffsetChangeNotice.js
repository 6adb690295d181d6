import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getZoneCity } from '../../domain/time/zoneCatalog';
import { convertUtcToWallTime } from '../../domain/time/zones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToday } from '../../hooks/useToday';

const NO_BREAK_SPACE = '\u00a0';

/**
 * Takes one result of `listOffsetChanges` as props. With `isCumulative`,
 * `shiftMin` includes earlier changes.
 */
export function OffsetChangeNotice({
  zone,
  transitionMs,
  shiftMin,
  affectedDueTimes,
  isLasting,
  isCumulative,
}) {
  const { t, i18n } = useTranslation();
  const { formatDateSeries, formatDayMonth, formatList, formatLongDuration } =
    useFormatters();
  const { nowMs, deviceZone } = useTimeContext();
  const today = useToday();
  const dates = affectedDueTimes.map(
    dueMs => convertUtcToWallTime(dueMs, deviceZone).date,
  );
  const tense = transitionMs > nowMs ? 'future' : 'past';
  const direction = shiftMin > 0 ? 'later' : 'earlier';

  const cause = t(`detail.offsetChange.${tense}`, {
    city: getZoneCity(zone, i18n.language),
    date: formatDayMonth(convertUtcToWallTime(transitionMs, zone).date, today),
  });
  const effect = t(
    `detail.offsetChange.${direction}${isLasting ? 'From' : 'On'}`,
    {
      context: isCumulative ? 'total' : undefined,
      duration: formatLongDuration(Math.abs(shiftMin)).replace(
        ' ',
        NO_BREAK_SPACE,
      ),
      dates: formatList(
        formatDateSeries(isLasting ? [dates[0]] : dates, today),
      ),
    },
  );

  return (
    <Banner
      icon="clock-alert-outline"
      message={t('detail.offsetChange.notice', { cause, effect })}
    />
  );
}
