import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  dismissOccurrences,
  markOccurrenceDone,
  restoreOccurrence,
} from '../../application/occurrenceThunks';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { canRestore, getTarget } from '../../domain/occurrences/occurrences';
import { useDueTimeText } from '../../hooks/useDueTimeText';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';

/** Offers Mark done and Dismiss for `occurrence`, or shows how it was resolved. */
export function ResolveButtons({ occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchUndoable = useUndoableDispatch();
  const { formatLocalDate } = useDueTimeText();
  const isRestorable = canRestore(occurrence, useTimeContext());
  const { title, status } = occurrence;
  const target = getTarget(occurrence);
  const date = formatLocalDate(occurrence.dueMs);

  function resolveOccurrence(userAction, message) {
    // Fixing the route to the target keeps a second press off the next occurrence.
    navigation.setParams(target);
    dispatchUndoable(userAction, message);
  }

  if (status === 'done' || isRestorable) {
    return (
      <Banner
        tone={status === 'done' ? 'success' : 'primary'}
        message={[date, t(`common.status.${status}`)].join(' · ')}
        actionLabel={isRestorable ? t('common.restore') : null}
        style={styles.outcome}
        onAction={() => dispatch(restoreOccurrence(target))}
      />
    );
  }
  return (
    <ButtonRow>
      {status === 'pending' ? (
        <Button
          variant="tonal"
          label={t('common.dismiss')}
          onPress={() =>
            resolveOccurrence(
              dismissOccurrences([target]),
              t('detail.toast.dismissed', { title }),
            )
          }
        />
      ) : null}
      <Button
        icon="check"
        label={
          status === 'upcoming'
            ? t('detail.markDateDone', { date })
            : t('detail.markDone')
        }
        onPress={() =>
          resolveOccurrence(
            markOccurrenceDone(target),
            t('detail.toast.done', { title }),
          )
        }
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  outcome: { minHeight: 48 },
});
