import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectPlace } from '../../application/places/placeSelectors';
import { Card } from '../../components/Card';
import { FlexibleText } from '../../components/FlexibleText';
import { Icon } from '../../components/Icon';
import { IconCaption } from '../../components/IconCaption';
import { StatusPill } from '../../components/StatusPill';
import { TimePair } from '../../components/TimePair';
import { Touchable } from '../../components/Touchable';
import { getEntryTarget } from '../../domain/agenda/agenda';
import { listOffsetChanges } from '../../domain/reminders/reminderOffsetChange';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';
import { spacing } from '../../theme/tokens';
import { PendingControls } from './PendingControls';

/** '1 h later' when a clock change moves the entry's local time, else null. */
function useShiftText({ status, reminder, dueMs }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { deviceZone } = useTimeContext();
  const [change] =
    status === 'upcoming'
      ? listOffsetChanges(reminder, [dueMs], deviceZone)
      : [];
  if (!change) {
    return null;
  }
  return t(
    change.shiftMin > 0 ? 'schedule.row.later' : 'schedule.row.earlier',
    {
      duration: formatDuration(Math.abs(change.shiftMin)),
    },
  );
}

/** Takes the fields of an AgendaEntry as props, so that an equal entry skips rendering. */
export const AgendaRow = memo(function AgendaRowContent(entry) {
  const { status, reminder, dueMs, tz, floating, pendingOccurrences } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecurrence, formatRelativeTime } = useFormatters();
  const { describeDueTime, describeSnooze } = useDueTimeText();
  const { nowMs, deviceZone } = useTimeContext();
  const hasPlace = useSelector(state =>
    Boolean(selectPlace(state, reminder.placeId)),
  );
  const shiftText = useShiftText(entry);
  const snoozeText =
    pendingOccurrences && describeSnooze(pendingOccurrences[0]);
  const labelParts = [
    reminder.title,
    status !== 'upcoming' && t(`common.status.${status}`),
    describeDueTime(entry),
    shiftText,
    snoozeText,
    reminder.recurrence && formatRecurrence(reminder),
    hasPlace && t('schedule.row.hasLocation'),
  ];

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        style={styles.content}
        onPress={() => navigation.navigate('Detail', getEntryTarget(entry))}
      >
        <View
          style={[
            styles.titleLine,
            pendingOccurrences && styles.besideDoneButton,
          ]}
        >
          <FlexibleText variant="rowTitle" numberOfLines={2}>
            {reminder.title}
          </FlexibleText>
          <View style={styles.marks}>
            {shiftText ? (
              <StatusPill label={shiftText} tone="warning" uppercase={false} />
            ) : null}
            {reminder.recurrence ? <Icon name="repeat" size={18} /> : null}
            {hasPlace ? <Icon name="map-marker-outline" size={18} /> : null}
            {status === 'upcoming' ? null : <StatusPill status={status} />}
          </View>
        </View>
        <TimePair
          dueMs={dueMs}
          tz={tz}
          floating={floating}
          deviceZone={deviceZone}
          localCaption={
            status === 'paused' ? undefined : formatRelativeTime(dueMs, nowMs)
          }
        />
        {snoozeText ? (
          <IconCaption icon="alarm-snooze" color="primary">
            {snoozeText}
          </IconCaption>
        ) : null}
      </Touchable>
      {pendingOccurrences ? (
        <PendingControls occurrences={pendingOccurrences} />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 13,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  besideDoneButton: { paddingRight: spacing.xxl },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 22,
  },
});
