import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectReminderDetail } from '../../application/scheduleSelectors';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconCaption } from '../../components/IconCaption';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { ActionTiles } from './ActionTiles';
import { DetailTitle } from './DetailTitle';
import { DirectionsSheet } from './DirectionsSheet';
import { NextOccurrences } from './NextOccurrences';
import { OffsetChangeNotice } from './OffsetChangeNotice';
import { PlaceCard } from './PlaceCard';
import { ResolveButtons } from './ResolveButtons';
import { SnoozeSheet } from './SnoozeSheet';
import { TimeCard } from './TimeCard';

function DeletedReminder({ onBack }) {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="bell-remove-outline"
        tone="neutral"
        title={t('detail.deleted.title')}
        message={t('detail.deleted.message')}
        actionLabel={t('detail.deleted.back')}
        onAction={onBack}
      />
    </Screen>
  );
}

/** `route.params` is a Target, or `{ reminderId }`. */
export function DetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const detail = useSelector(state =>
    selectReminderDetail(state, route.params),
  );
  const [openSheet, setOpenSheet] = useState(null);

  if (!detail) {
    return <DeletedReminder onBack={() => navigation.goBack()} />;
  }
  const { reminder, occurrence, offsetChanges, place } = detail;

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <Screen
      header={
        <StackHeader
          actionLabel={t('common.edit')}
          onAction={() =>
            navigation.navigate('Editor', { reminderId: reminder.id })
          }
        />
      }
      footer={occurrence && <ResolveButtons occurrence={occurrence} />}
    >
      <DetailTitle reminder={reminder} />
      <TimeCard detail={detail} />
      <ActionTiles
        detail={detail}
        onSnooze={() => setOpenSheet('snooze')}
        onDirections={() => setOpenSheet('directions')}
      />
      {reminder.paused ? (
        <Banner
          tone="neutral"
          icon="pause-circle-outline"
          message={t('detail.state.paused')}
        />
      ) : null}
      {detail.hasEnded ? (
        <Banner
          tone="neutral"
          icon="calendar-check-outline"
          message={t('detail.state.ended')}
        />
      ) : null}
      {offsetChanges.map((change, index) => (
        <OffsetChangeNotice
          key={change.affectedDueTimes[0]}
          isCumulative={index > 0}
          {...change}
        />
      ))}
      <NextOccurrences detail={detail} />
      {place ? (
        <PlaceCard place={place} onPress={() => setOpenSheet('directions')} />
      ) : null}
      {reminder.notes ? (
        <Card title={t('detail.notes')}>
          <Text selectable variant="paragraph">
            {reminder.notes}
          </Text>
        </Card>
      ) : null}
      <IconCaption
        icon={reminder.autoDismiss ? 'pin-off-outline' : 'pin-outline'}
        style={styles.dueHandling}
      >
        {t(reminder.autoDismiss ? 'detail.autoDismiss' : 'detail.keepPending')}
      </IconCaption>
      {openSheet === 'snooze' && occurrence ? (
        <SnoozeSheet occurrence={occurrence} onClose={closeSheet} />
      ) : null}
      {openSheet === 'directions' && place ? (
        <DirectionsSheet place={place} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dueHandling: { justifyContent: 'center', paddingTop: spacing.sm },
});
