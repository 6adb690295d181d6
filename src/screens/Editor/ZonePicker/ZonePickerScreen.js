import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSettings } from '../../../application/settingsSlice';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/StackHeader';
import {
  isZoneChoiceSelected,
  listZoneSections,
} from '../../../domain/time/zoneChoices';
import { preloadZoneSearch } from '../../../domain/time/zoneSearch';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useFormSchedule, useSetFields } from '../formHooks';
import { PickerScreen } from '../PickerScreen';
import { FloatingRow, ZoneRow } from './ZoneRow';

export function ZonePickerScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { nowMs, deviceZone } = useTimeContext();
  const recentZones = useSelector(state => selectSettings(state).recentZones);
  const schedule = useFormSchedule();
  const setFields = useSetFields();
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => listZoneSections(query, { recentZones, deviceZone, language, nowMs }),
    [query, recentZones, deviceZone, language, nowMs],
  );

  function selectChoice(choice) {
    // Replacing an alias with its canonical id would count as rescheduling.
    if (!isZoneChoiceSelected(choice, schedule)) {
      setFields({ tz: choice.tz, floating: Boolean(choice.floating) });
    }
    navigation.popTo('ReminderForm');
  }

  function renderRow(choice) {
    const rowProps = {
      selected: isZoneChoiceSelected(choice, schedule),
      onPress: () => selectChoice(choice),
    };
    return choice.floating ? (
      <FloatingRow {...rowProps} />
    ) : (
      <ZoneRow tz={choice.tz} matchedName={choice.matchedName} {...rowProps} />
    );
  }

  return (
    <PickerScreen
      header={<StackHeader title={t('zonePicker.title')} />}
      search={{
        label: t('zonePicker.search'),
        value: query,
        onFocus: preloadZoneSearch,
        onChangeText: setQuery,
      }}
      sections={sections}
      keyExtractor={choice => (choice.floating ? 'floating' : choice.tz)}
      getSectionTitle={section => t(`zonePicker.sections.${section.key}`)}
      renderRow={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon="earth-remove"
          tone="neutral"
          title={t('zonePicker.noResults.title')}
          message={t('zonePicker.noResults.message')}
        />
      }
    />
  );
}
