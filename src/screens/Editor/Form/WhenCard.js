import { Text } from '../../../components/Text';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { HourBands } from '../../../components/HourBands';
import { moveRecurrence } from '../../../domain/editor/recurrenceEditing';
import { findNextOrStartDueDate } from '../../../domain/recurrence';
import { getZoneCity } from '../../../domain/time/zoneCatalog';
import { convertUtcToWallTime } from '../../../domain/time/zones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { spacing } from '../../../theme/tokens';
import { DateTimeField } from '../DateTimeField';
import { useFormSchedule, useSetFields } from '../formHooks';
import { ClockChangeNotice } from './ClockChangeNotice';
import { PreviewLine } from './PreviewLine';
import { ZoneField } from './ZoneField';

/** A hint while the user is still choosing, and an error after Save. */
function PastTimeMessage({ tz, isError }) {
  const { t, i18n } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const now = convertUtcToWallTime(useTimeContext().nowMs, tz);
  const message = t('editor.errors.past', {
    city: getZoneCity(tz, i18n.language),
    date: formatShortDate(now.date),
    time: formatTime(now.time),
  });

  return isError ? (
    <FieldError message={message} />
  ) : (
    <Text variant="captionMedium" color="warning">
      {message}
    </Text>
  );
}

export function WhenCard({ onLayout }) {
  const { t } = useTranslation();
  const { nowMs, deviceZone } = useTimeContext();
  const { dirtyFields, errors } = useFormState();
  const setFields = useSetFields();
  const schedule = useFormSchedule();
  const { tz, floating } = schedule;
  const dueDate = findNextOrStartDueDate(schedule, nowMs);
  const preview = { dueMs: dueDate.dueMs, tz, deviceZone, floating };
  const isTimeChanged =
    dirtyFields.tz || dirtyFields.wallDate || dirtyFields.wallTime;
  const isMovedToPast =
    isTimeChanged && !schedule.recurrence && dueDate.dueMs <= nowMs;

  function changeDate(wallDate) {
    setFields({ wallDate, recurrence: moveRecurrence(schedule, wallDate) });
  }

  return (
    <Card title={t('editor.when')} onLayout={onLayout}>
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          label={t('editor.date')}
          value={schedule.wallDate}
          style={styles.date}
          onChange={changeDate}
        />
        <DateTimeField
          mode="time"
          label={t('editor.time')}
          value={schedule.wallTime}
          style={styles.time}
          onChange={wallTime => setFields({ wallTime })}
        />
      </View>
      {errors.wallTime || isMovedToPast ? (
        <PastTimeMessage tz={tz} isError={Boolean(errors.wallTime)} />
      ) : null}
      <ZoneField {...preview} />
      <View style={styles.bands}>
        <HourBands {...preview} />
      </View>
      <PreviewLine
        {...preview}
        showsDates={dueDate.wallDate !== schedule.wallDate}
      />
      <ClockChangeNotice schedule={schedule} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The date takes half of the row, or more if its text needs it.
  date: { flexGrow: 1, minWidth: '49%', maxWidth: '100%' },
  time: { flexGrow: 100 },
  bands: { marginTop: spacing.xs },
});
