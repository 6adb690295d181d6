import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { snoozeOccurrence } from '../../application/occurrenceThunks';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getTarget } from '../../domain/occurrences/occurrences';
import { SNOOZE_CHOICES_MIN } from '../../domain/records/fieldSchemas';
import { MINUTE_MS } from '../../domain/time/calendar';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';

export function SnoozeSheet({ occurrence, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatLongDuration } = useFormatters();
  const { formatZonedTime } = useDueTimeText();
  const { nowMs } = useTimeContext();

  function applySnooze(snoozeMin) {
    dispatch(snoozeOccurrence(getTarget(occurrence), snoozeMin));
    onClose();
  }

  return (
    <BottomSheet title={t('common.snooze')} onClose={onClose}>
      <RowGroup>
        {SNOOZE_CHOICES_MIN.map(snoozeMin => (
          <ListRow
            key={snoozeMin}
            title={formatLongDuration(snoozeMin)}
            value={t('detail.snoozeUntil', {
              time: formatZonedTime(nowMs + snoozeMin * MINUTE_MS),
            })}
            chevron={false}
            onPress={() => applySnooze(snoozeMin)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
