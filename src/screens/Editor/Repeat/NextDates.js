import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { listDueTimes } from '../../../domain/recurrence';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../../../domain/time/zones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useToday } from '../../../hooks/useToday';

const DATE_COUNT = 3;

function NextDateRow({ dueMs, schedule: { tz, floating } }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  const { date, time } = convertUtcToWallTime(dueMs, tz);
  const zoneLabel = floating
    ? t('common.local')
    : getZoneAbbreviation(tz, dueMs);

  return (
    <ListRow
      title={formatShortDate(date, today)}
      value={`${formatTime(time)} ${zoneLabel}`}
    />
  );
}

/** Lists the first dates of `schedule`, so that the user can check the rule. */
export function NextDates({ schedule }) {
  const { t } = useTranslation();
  const { nowMs } = useTimeContext();
  const dueTimes = listDueTimes(schedule, {
    afterMs: nowMs,
    limit: DATE_COUNT,
  });

  if (dueTimes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('editor.repeat.next')}</SectionLabel>
      <RowGroup>
        {dueTimes.map(dueMs => (
          <NextDateRow key={dueMs} dueMs={dueMs} schedule={schedule} />
        ))}
      </RowGroup>
    </>
  );
}
