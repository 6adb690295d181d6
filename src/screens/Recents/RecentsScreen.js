import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { Screen } from '../../components/Screen';
import { EMPTY_FILTER, isFilterActive } from '../../domain/recents/filter';
import { useBackButton } from '../../hooks/useBackButton';
import { FilterBar } from './FilterBar';
import { RecentsEmptyState } from './RecentsEmptyState';
import { RecentsHeader } from './RecentsHeader';
import { RecentsList } from './RecentsList';
import { SelectionActions } from './SelectionActions';
import { useRecentEntries } from './useRecentEntries';
import { useSelection } from './useSelection';

export function RecentsScreen({ navigation }) {
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = useRecentEntries(filter);
  const selection = useSelection(entries);
  const { isSelecting, selectedEntries, endSelection } = selection;
  const isFiltered = isFilterActive(filter);

  useBackButton(endSelection, isSelecting && isFocused);
  useLayoutEffect(() => {
    navigation.setParams({ isTabBarHidden: isSelecting });
  }, [isSelecting, navigation]);

  return (
    <Screen
      scrollable={false}
      hasTabBar={!isSelecting}
      header={
        <RecentsHeader entryCount={entries.length} selection={selection} />
      }
      footer={
        isSelecting && (
          <SelectionActions entries={selectedEntries} onDone={endSelection} />
        )
      }
    >
      {entries.length > 0 || isFiltered ? (
        <FilterBar filter={filter} onChange={setFilter} />
      ) : null}
      <RecentsList
        entries={entries}
        filter={filter}
        selectedIds={selection.selectedIds}
        emptyState={
          <RecentsEmptyState
            isFiltered={isFiltered}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
        onToggle={selection.toggleEntry}
      />
    </Screen>
  );
}
