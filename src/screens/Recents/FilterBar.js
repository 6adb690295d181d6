import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import {
  FILTER_STATUSES,
  isSameDateRange,
  OPEN_DATE_RANGE,
} from '../../domain/recents/filter';
import { spacing } from '../../theme/tokens';
import { DateRangeChip } from './DateRangeChip';
import { DateRangeSheet } from './DateRangeSheet';

export function FilterBar({ filter, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setDateRange = dateRange => onChange({ ...filter, dateRange });

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t('recents.search')}
          value={filter.query}
          trailing={
            <IconButton
              icon="calendar-range"
              label={t('recents.dates.title')}
              size={22}
              onPress={openSheet}
            />
          }
          onChangeText={query => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('recents.status')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...FILTER_STATUSES].map(status => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={t(status ? `common.status.${status}` : 'recents.all')}
            selected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ScrollView>
      {isSameDateRange(filter.dateRange, OPEN_DATE_RANGE) ? null : (
        <View style={styles.chips}>
          <DateRangeChip
            dateRange={filter.dateRange}
            onClear={() => setDateRange(OPEN_DATE_RANGE)}
          />
        </View>
      )}
      {isSheetOpen ? (
        <DateRangeSheet
          dateRange={filter.dateRange}
          onChange={setDateRange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  chips: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
