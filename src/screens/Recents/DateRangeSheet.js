import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import {
  getRecentDateRange,
  isSameDateRange,
  OPEN_DATE_RANGE,
  setDateBound,
} from '../../domain/recents/filter';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

const PRESET_DAY_COUNTS = [7, 30];
const BOUNDS = ['fromDate', 'toDate'];

export function DateRangeSheet({ dateRange, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { DateTimeDialog } = useServices();
  const today = useToday();
  const [editedBound, setEditedBound] = useState(null);

  const presets = [
    { title: t('recents.dates.any'), range: OPEN_DATE_RANGE },
    { title: t('common.today'), range: getRecentDateRange(today, 1) },
    ...PRESET_DAY_COUNTS.map(dayCount => ({
      title: t('recents.dates.lastDays', { dayCount }),
      range: getRecentDateRange(today, dayCount),
    })),
  ];

  function applyPreset(range) {
    onChange(range);
    onClose();
  }

  function applyBound(date) {
    onChange(setDateBound(dateRange, editedBound, date));
    setEditedBound(null);
  }

  return (
    <>
      <BottomSheet title={t('recents.dates.title')} onClose={onClose}>
        <RowGroup>
          {presets.map(({ title, range }) => (
            <RadioRow
              key={title}
              title={title}
              selected={isSameDateRange(range, dateRange)}
              onPress={() => applyPreset(range)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          {BOUNDS.map(bound => (
            <ListRow
              key={bound}
              icon={bound === 'fromDate' ? 'calendar-start' : 'calendar-end'}
              title={t(`recents.dates.${bound}`)}
              value={
                dateRange[bound]
                  ? formatShortDate(dateRange[bound], today)
                  : t('recents.dates.notSet')
              }
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </RowGroup>
        <Button label={t('common.done')} onPress={onClose} />
      </BottomSheet>
      {editedBound ? (
        <DateTimeDialog
          mode="date"
          title={t(`recents.dates.${editedBound}`)}
          value={dateRange[editedBound] ?? today}
          onConfirm={applyBound}
          onCancel={() => setEditedBound(null)}
        />
      ) : null}
    </>
  );
}
