import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDevice } from '../../application/device/deviceSlice';
import { selectRangeAgenda } from '../../application/scheduleSelectors';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { findFirstUpcomingEntry } from '../../domain/agenda/agenda';
import {
  addPages,
  getPageRange,
  isInRange,
} from '../../domain/agenda/calendarPage';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { AgendaList } from './AgendaList';
import { CalendarGrid } from './CalendarGrid';
import { CalendarPager } from './CalendarPager';

function EmptyRange({ view, isPast, onCreate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.emptyRange}>
      <Text color="onSurfaceVariant" align="center">
        {t(
          isPast
            ? 'schedule.finished.message'
            : `schedule.calendar.empty.${view}`,
        )}
      </Text>
      {isPast ? (
        <TextButton
          label={t('schedule.finished.openRecents')}
          onPress={() => navigation.navigate('Recents')}
        />
      ) : (
        <TextButton label={t('schedule.empty.create')} onPress={onCreate} />
      )}
    </View>
  );
}

/** The Day, Week or Month `view` around `date`. */
export function CalendarView({
  view,
  date,
  onDateChange,
  onViewChange,
  onCreate,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useSelector(state => selectDevice(state).firstWeekday);
  const pageRange = useMemo(
    () => getPageRange(view, date, firstWeekday),
    [view, date, firstWeekday],
  );
  const sections = useSelector(state => selectRangeAgenda(state, pageRange));
  const listedRange =
    view === 'day' ? { fromDate: date, toDate: date } : pageRange;

  function getListedSections() {
    const nextEntry = view === 'month' && findFirstUpcomingEntry(sections);
    if (nextEntry) {
      return [
        {
          status: 'upcoming',
          title: t('schedule.nextUp'),
          entries: [nextEntry],
        },
      ];
    }
    return sections.filter(section => isInRange(section.date, listedRange));
  }

  function openDay(pressedDate) {
    onDateChange(pressedDate);
    onViewChange('day');
  }

  return (
    <AgendaList
      sections={getListedSections()}
      header={
        <CalendarPager
          view={view}
          range={pageRange}
          onPage={pageCount => onDateChange(addPages(view, date, pageCount))}
          onToday={
            isInRange(today, listedRange) ? null : () => onDateChange(today)
          }
        >
          <CalendarGrid
            range={pageRange}
            firstWeekday={firstWeekday}
            sections={sections}
            selectedDate={view === 'day' ? date : today}
            onDatePress={openDay}
          />
        </CalendarPager>
      }
      emptyState={
        <EmptyRange
          view={view}
          isPast={listedRange.toDate < today}
          onCreate={onCreate}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyRange: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xl,
  },
});
