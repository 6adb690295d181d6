import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { HourBands } from '../../components/HourBands';
import { IconCaption } from '../../components/IconCaption';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { TimePair } from '../../components/TimePair';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';
import { spacing, WRAPPING_ROW_STYLE } from '../../theme/tokens';

function OccurrenceStatus({ occurrence }) {
  const { formatRelativeTime } = useFormatters();
  const { formatLocalDate } = useDueTimeText();
  const { nowMs } = useTimeContext();
  const { dueMs, status } = occurrence;

  return (
    <View style={styles.statusLine}>
      <Text variant="bodyStrong" style={styles.date}>
        {formatLocalDate(dueMs)}
        <Text color="onSurfaceVariant">{` · ${formatRelativeTime(dueMs, nowMs)}`}</Text>
      </Text>
      {status === 'upcoming' ? null : <StatusPill status={status} />}
    </View>
  );
}

export function TimeCard({ detail }) {
  const { deviceZone } = useTimeContext();
  const { describeDueTime, describeSnooze } = useDueTimeText();
  const { reminder, occurrence, displayedTime, nextOccurrences } = detail;
  const { dueMs, tz, floating } = displayedTime;
  const timeProps = { dueMs, tz, floating, deviceZone };
  const snoozeText = occurrence && describeSnooze(occurrence);
  // The list below already gives the date and status of a series' first row.
  const isFirstListed =
    reminder.recurrence && occurrence?.id === nextOccurrences[0]?.id;

  return (
    <Card style={styles.card}>
      {occurrence && !isFirstListed ? (
        <OccurrenceStatus occurrence={occurrence} />
      ) : null}
      <View accessible aria-label={describeDueTime(displayedTime)}>
        <TimePair large {...timeProps} />
      </View>
      <HourBands {...timeProps} />
      {snoozeText ? (
        <IconCaption icon="alarm-snooze" color="primary">
          {snoozeText}
        </IconCaption>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: spacing.lg, paddingBottom: 14 },
  statusLine: {
    ...WRAPPING_ROW_STYLE,
    gap: spacing.xs,
    minHeight: 22,
  },
  date: { maxWidth: '100%' },
});
