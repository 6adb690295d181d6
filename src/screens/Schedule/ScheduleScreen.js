import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasReminders } from '../../application/scheduleSelectors';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { AdBanner } from './AdBanner';
import { AddButton } from './AddButton';
import { CalendarView } from './CalendarView';
import { DeviceZonePill } from './DeviceZonePill';
import { Overview } from './Overview';

const VIEWS = ['all', 'day', 'week', 'month'];

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const hasReminders = useSelector(selectHasReminders);
  const [view, setView] = useState('all');
  // Null follows today across midnight and travel.
  const [chosenDate, setChosenDate] = useState(null);
  const [adHeight, setAdHeight] = useState(0);
  const date = chosenDate ?? today;

  function openEditor() {
    const isFutureDay = view === 'day' && date > today;
    navigation.navigate('Editor', {
      prefill: isFutureDay ? { wallDate: date } : undefined,
    });
  }

  return (
    <Screen
      hasTabBar
      scrollable={false}
      header={
        <TabHeader
          title={t('navigation.schedule')}
          subtitle={formatLongDate(today)}
        >
          <DeviceZonePill />
        </TabHeader>
      }
    >
      <SegmentedControl
        options={VIEWS.map(value => ({
          value,
          label: t(`schedule.view.${value}`),
        }))}
        value={view}
        style={styles.views}
        onChange={setView}
      />
      <View style={styles.content}>
        {view === 'all' ? (
          <Overview onCreate={openEditor} />
        ) : (
          <CalendarView
            key={view}
            view={view}
            date={date}
            onDateChange={nextDate =>
              setChosenDate(nextDate === today ? null : nextDate)
            }
            onViewChange={setView}
            onCreate={openEditor}
          />
        )}
        {hasReminders ? (
          <AddButton tabBarDistance={adHeight} onPress={openEditor} />
        ) : null}
      </View>
      <View onLayout={event => setAdHeight(event.nativeEvent.layout.height)}>
        <AdBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
  },
  content: { flex: 1 },
});
