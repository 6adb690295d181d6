import { useEffect, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { RowGroupItem } from '../../components/RowGroup';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme/tokens';

/**
 * A search field above virtualized sections of rows. `search` holds the props
 * of the SearchField. Other props go to the SectionList.
 */
export function PickerScreen({
  header,
  search,
  getSectionTitle,
  renderRow,
  ...listProps
}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [search.value]);

  return (
    <Screen scrollable={false} header={header}>
      <SearchField style={styles.search} {...search} />
      <SectionList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponentStyle={styles.listHeader}
        renderSectionHeader={({ section }) => (
          <SectionLabel inList>{getSectionTitle(section)}</SectionLabel>
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} count={section.data.length}>
            {renderRow(item, section)}
          </RowGroupItem>
        )}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  listHeader: { gap: spacing.xs, paddingTop: spacing.xs },
});
