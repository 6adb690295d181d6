import { getTarget } from '../../domain/occurrences/occurrences';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { skipOccurrence } from '../../application/occurrenceThunks';
import {
  pauseReminder,
  resumeReminder,
} from '../../application/reminderThunks';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';
import { spacing } from '../../theme/tokens';

const FOUR_COLUMN_MIN_WIDTH = 350;

function Tile({ icon, label, ...cardProps }) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < FOUR_COLUMN_MIN_WIDTH;

  return (
    <Card
      padded={false}
      label={label}
      style={[styles.tile, hasTwoColumns && styles.wideTile]}
      {...cardProps}
    >
      <Icon name={icon} size={22} color="primary" />
      {/* A single word shrinks to fit instead of breaking. */}
      <Text
        variant="footnoteStrong"
        align="center"
        adjustsFontSizeToFit
        numberOfLines={label.includes(' ') ? 2 : 1}
      >
        {label}
      </Text>
    </Card>
  );
}

export function ActionTiles({ detail, onSnooze, onDirections }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchUndoable = useUndoableDispatch();
  const { formatLocalDate } = useDueTimeText();
  const { reminder, place, skippableOccurrence, canSnooze, canPause } = detail;

  function skipNext() {
    const date = formatLocalDate(skippableOccurrence.dueMs);
    if (detail.occurrence?.id === skippableOccurrence.id) {
      // Without an occurrence in its route, Detail shows the next one.
      navigation.replaceParams({ reminderId: reminder.id });
    }
    dispatchUndoable(
      skipOccurrence(getTarget(skippableOccurrence)),
      t('detail.toast.skipped', { date }),
    );
  }

  return (
    <View style={styles.tiles}>
      <Tile
        icon="alarm-snooze"
        label={t('common.snooze')}
        disabled={!canSnooze}
        onPress={onSnooze}
      />
      <Tile
        icon="skip-next-outline"
        label={t('detail.skipNext')}
        disabled={!skippableOccurrence}
        onPress={skipNext}
      />
      {reminder.paused ? (
        <Tile
          icon="play"
          label={t('detail.resume')}
          onPress={() => dispatch(resumeReminder(reminder.id))}
        />
      ) : (
        <Tile
          icon="pause"
          label={t('detail.pause')}
          disabled={!canPause}
          onPress={() => dispatch(pauseReminder(reminder.id))}
        />
      )}
      <Tile
        icon="directions"
        label={t('detail.directions')}
        disabled={!place}
        onPress={onDirections}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 1,
    paddingVertical: 10,
  },
  wideTile: { flexBasis: '40%', paddingVertical: 6 },
});
