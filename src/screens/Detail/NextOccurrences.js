import { useTimeContext } from '../../hooks/useTimeContext';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../../domain/time/zones';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';

/** When the dates differ, the target time names its weekday on a second line. */
function OccurrenceTimes({ occurrence: { dueMs, tz, floating, status } }) {
  const { formatTime, formatWeekday } = useFormatters();
  const { deviceZone } = useTimeContext();
  const target = convertUtcToWallTime(dueMs, tz);
  const local = convertUtcToWallTime(dueMs, deviceZone);
  const isOtherDate = target.date !== local.date;
  const targetParts = [
    isOtherDate && formatWeekday(target.date),
    formatTime(target.time),
    getZoneAbbreviation(tz, dueMs),
  ];

  return (
    <View style={isOtherDate ? styles.stackedTimes : styles.group}>
      {floating ? null : (
        <Text variant="caption" color="onSurfaceVariant">
          {targetParts.filter(Boolean).join(' ')}
        </Text>
      )}
      <Text
        variant="timeSmall"
        color={status === 'upcoming' ? 'primary' : 'onSurfaceVariant'}
      >
        {formatTime(local.time)}
      </Text>
    </View>
  );
}

function OccurrenceRow({ occurrence, shiftMin = 0 }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { describeDueTime, formatLocalDate } = useDueTimeText();
  const { dueMs, status } = occurrence;
  const isUpcoming = status === 'upcoming';

  return (
    <View
      accessible
      aria-label={`${describeDueTime(occurrence)}, ${t(`common.status.${status}`)}`}
      style={styles.row}
    >
      <View style={[styles.group, styles.dateGroup]}>
        <Text
          color={isUpcoming ? 'onSurface' : 'onSurfaceVariant'}
          style={!isUpcoming && styles.resolved}
        >
          {formatLocalDate(dueMs)}
        </Text>
        {isUpcoming ? null : <StatusPill status={status} />}
        {isUpcoming && shiftMin !== 0 ? (
          <StatusPill
            tone="warning"
            uppercase={false}
            label={`${shiftMin > 0 ? '+' : '−'}${formatDuration(Math.abs(shiftMin))}`}
          />
        ) : null}
      </View>
      <OccurrenceTimes occurrence={occurrence} />
    </View>
  );
}

export function NextOccurrences({ detail }) {
  const { t } = useTranslation();
  const { reminder, occurrence, nextOccurrences, offsetChanges } = detail;
  const total = nextOccurrences.length;
  const repeatsTimeCard =
    !reminder.recurrence && nextOccurrences[0]?.id === occurrence?.id;

  if (total === 0 || repeatsTimeCard) {
    return null;
  }
  return (
    <>
      <SectionLabel style={styles.label}>
        {total === 1 ? t('schedule.nextUp') : t('detail.next', { total })}
      </SectionLabel>
      <RowGroup>
        {nextOccurrences.map(next => (
          <OccurrenceRow
            key={next.id}
            occurrence={next}
            shiftMin={
              offsetChanges.find(change =>
                change.affectedDueTimes.includes(next.dueMs),
              )?.shiftMin
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 22,
    maxWidth: '100%',
  },
  dateGroup: {
    flexGrow: 1,
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  stackedTimes: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  resolved: { textDecorationLine: 'line-through' },
});
