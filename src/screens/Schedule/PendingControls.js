import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  dismissOccurrences,
  markOccurrenceDone,
} from '../../application/occurrenceThunks';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { getTarget } from '../../domain/occurrences/occurrences';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';
import { createStyles } from '../../theme/createStyles';
import { spacing, WRAPPING_ROW_STYLE } from '../../theme/tokens';

/** The buttons of a pending row. `occurrences` are ordered latest first. */
export function PendingControls({ occurrences }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatchUndoable = useUndoableDispatch();
  const [latest, ...earlier] = occurrences;
  const { title } = latest;

  function markLatestDone() {
    dispatchUndoable(
      markOccurrenceDone(getTarget(latest)),
      t('detail.toast.done', { title }),
    );
  }

  function dismissEarlier() {
    dispatchUndoable(
      dismissOccurrences(earlier.map(getTarget)),
      t('schedule.row.earlierDismissed', { count: earlier.length }),
    );
  }

  return (
    <>
      <IconButton
        icon="check-circle-outline"
        label={t('schedule.row.markDone', { title })}
        style={styles.doneButton}
        onPress={markLatestDone}
      />
      {earlier.length > 0 ? (
        <View style={styles.footer}>
          <Text variant="captionMedium" color="warning">
            {t('schedule.row.pendingCount', { total: occurrences.length })}
          </Text>
          <TextButton
            label={t('schedule.row.dismissEarlier')}
            textVariant="captionStrong"
            style={styles.dismissButton}
            onPress={dismissEarlier}
          />
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  doneButton: { position: 'absolute', top: 1, right: 6 },
  footer: {
    ...WRAPPING_ROW_STYLE,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  dismissButton: { marginHorizontal: -spacing.sm },
}));
