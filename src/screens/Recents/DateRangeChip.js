import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

/** Names a date range that has at least one bound. */
export function DateRangeChip({ dateRange: { fromDate, toDate }, onClear }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDayMonth } = useFormatters();
  const today = useToday();
  const range =
    fromDate && toDate
      ? formatDateRange(fromDate, toDate, today)
      : t(fromDate ? 'recents.dates.since' : 'recents.dates.until', {
          date: formatDayMonth(fromDate ?? toDate, today),
        });

  return (
    <Chip
      selected
      role="button"
      icon="calendar-range"
      trailingIcon="close"
      label={range}
      accessibilityLabel={t('recents.dates.clear', { range })}
      onPress={onClear}
    />
  );
}
