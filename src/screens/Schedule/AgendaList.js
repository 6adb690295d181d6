import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasReminders } from '../../application/scheduleSelectors';
import { SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { AgendaRow } from './AgendaRow';
import { ScheduleBanners } from './ScheduleBanners';

function getEntryKey({ reminder, wallDate, pendingOccurrences }) {
  return pendingOccurrences?.[0].id ?? `${reminder.id}:${wallDate}`;
}

function renderEntry({ item: entry }) {
  return <AgendaRow {...entry} />;
}

/**
 * Lists the banners, `header` and agenda `sections`, or `emptyState` without
 * any. A section's `title` replaces its default heading.
 */
export function AgendaList({ sections, header, emptyState }) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const today = useToday();
  const hasReminders = useSelector(selectHasReminders);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderSectionLabel({ section: { title, date, status } }) {
    return (
      <SectionLabel style={styles.sectionLabel}>
        {title ??
          (date ? formatDayHeading(date, today) : t(`common.status.${status}`))}
      </SectionLabel>
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections.map(section => ({
        ...section,
        key: section.date ?? section.status,
        data: section.entries,
      }))}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      renderSectionHeader={renderSectionLabel}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScheduleBanners />
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={[
        SCREEN_CONTENT_STYLE,
        hasReminders && styles.clearance,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  sectionLabel: { paddingBottom: spacing.sm },
  clearance: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
