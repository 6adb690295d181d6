import { useCallback, useMemo, useState } from 'react';

/**
 * Selection among `entries`. An entry that a filter hides stays marked, but is
 * not in `selectedEntries`, so no action reaches it.
 */
export function useSelection(entries) {
  const [selectedIds, setSelectedIds] = useState(null);

  const selectedEntries = useMemo(
    () =>
      selectedIds
        ? entries.filter(entry => selectedIds.has(entry.record.id))
        : [],
    [entries, selectedIds],
  );

  const toggleEntry = useCallback(id => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  const endSelection = useCallback(() => setSelectedIds(null), []);

  return {
    isSelecting: selectedIds !== null,
    selectedIds,
    selectedEntries,
    toggleEntry,
    selectNone: () => setSelectedIds(new Set()),
    selectAll: () =>
      setSelectedIds(new Set(entries.map(entry => entry.record.id))),
    endSelection,
  };
}
