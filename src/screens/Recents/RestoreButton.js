import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { restoreOccurrence } from '../../application/occurrenceThunks';
import { Chip } from '../../components/Chip';
import { getTarget } from '../../domain/occurrences/occurrences';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';
import { spacing } from '../../theme/tokens';

export function RestoreButton({ occurrence }) {
  const { t } = useTranslation();
  const dispatchUndoable = useUndoableDispatch();

  return (
    <Chip
      role="button"
      icon="restore"
      label={t('common.restore')}
      accessibilityLabel={t('recents.restoreTitle', {
        title: occurrence.title,
      })}
      style={styles.button}
      onPress={() =>
        dispatchUndoable(
          restoreOccurrence(getTarget(occurrence)),
          t('recents.restored'),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
  },
});
