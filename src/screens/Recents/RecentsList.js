import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef } from 'react';
import { SectionList } from 'react-native';

import { RowGroupItem } from '../../components/RowGroup';
import { SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { groupEntriesByDate } from '../../domain/recents/entries';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { RecentRow } from './RecentRow';

// In viewport heights. Entering selection mode renders every mounted row.
const WINDOW_SIZE = 7;

const DayHeading = memo(function DayHeading({ date }) {
  const { formatDayHeading } = useFormatters();
  const today = useToday();

  return <SectionLabel inList>{formatDayHeading(date, today)}</SectionLabel>;
});

/** `selectedIds` is null outside selection mode. */
export function RecentsList({
  entries,
  filter,
  selectedIds,
  emptyState,
  onToggle,
}) {
  const listRef = useRef(null);
  const sections = useMemo(() => groupEntriesByDate(entries), [entries]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={entry => entry.record.id}
      renderSectionHeader={({ section }) => <DayHeading date={section.key} />}
      renderItem={({ item: { record }, index, section }) => (
        <RowGroupItem index={index} count={section.data.length}>
          <RecentRow
            record={record}
            isSelecting={selectedIds !== null}
            isSelected={selectedIds?.has(record.id) ?? false}
            onToggle={onToggle}
          />
        </RowGroupItem>
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={16}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}
