import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import {
  useFormPlace,
  useFormSchedule,
  useRecurrenceErrors,
  useSetFields,
} from '../formHooks';
import { RecurrenceNotice } from '../RecurrenceNotice';
import { useOpenScreen } from './useOpenScreen';
import { ZoneSuggestion } from './ZoneSuggestion';

function RepeatRow() {
  const { t } = useTranslation();
  const { formatRecurrence } = useFormatters();
  const today = useToday();
  const openScreen = useOpenScreen();
  const schedule = useFormSchedule();
  const error = Object.values(useRecurrenceErrors()).find(Boolean);

  return (
    <View>
      <ListRow
        icon="repeat"
        title={t('editor.repeat.title')}
        value={error ? undefined : formatRecurrence(schedule, today)}
        onPress={() => openScreen('Repeat')}
      />
      {error ? (
        <Banner tone="error" message={error} style={styles.notice} />
      ) : (
        <RecurrenceNotice schedule={schedule} style={styles.notice} />
      )}
    </View>
  );
}

function LocationRow({ onZoneSuggested }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const place = useFormPlace();

  return (
    <View>
      <ListRow
        icon="map-marker-outline"
        title={t('places.title')}
        value={place?.name ?? t('places.none')}
        onPress={() => openScreen('PlacePicker')}
      />
      {place ? (
        <ZoneSuggestion
          key={place.id}
          place={place}
          style={styles.notice}
          onShow={onZoneSuggested}
        />
      ) : null}
    </View>
  );
}

export function OptionsCard({ onLayout, onZoneSuggested }) {
  const { t } = useTranslation();
  const setFields = useSetFields();
  const autoDismiss = useWatch({ name: 'autoDismiss' });

  return (
    <RowGroup onLayout={onLayout}>
      <RepeatRow />
      <LocationRow onZoneSuggested={onZoneSuggested} />
      <SwitchRow
        icon="pin-outline"
        title={t('editor.keepPending')}
        subtitle={autoDismiss ? t('editor.autoDismiss') : undefined}
        value={!autoDismiss}
        onValueChange={keepsPending =>
          setFields({ autoDismiss: !keepsPending })
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
