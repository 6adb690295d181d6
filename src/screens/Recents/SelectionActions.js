import { useTranslation } from 'react-i18next';

import {
  deleteOccurrences,
  dismissOccurrences,
} from '../../application/occurrenceThunks';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { showToast } from '../../components/Toast';
import { getTarget } from '../../domain/occurrences/occurrences';
import { canDismissEntry } from '../../domain/recents/entries';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';

export function SelectionActions({ entries, onDone }) {
  const { t } = useTranslation();
  const { nowMs } = useTimeContext();
  const dispatchUndoable = useUndoableDispatch();

  function runAction(createThunk, affectedEntries, messageKey) {
    const targets = affectedEntries.map(entry => getTarget(entry.record));
    const message = t(messageKey, { count: targets.length });
    dispatchUndoable(createThunk(targets), message);
    onDone();
  }

  function dismissEntries() {
    const dismissible = entries.filter(entry => canDismissEntry(entry, nowMs));
    if (dismissible.length > 0) {
      runAction(dismissOccurrences, dismissible, 'recents.dismissed');
    } else {
      showToast({ message: t('recents.nothingToDismiss') });
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('recents.dismissSelected')}
        disabled={entries.length === 0}
        onPress={dismissEntries}
      />
      <Button
        variant="danger"
        label={t('recents.deleteSelected')}
        disabled={entries.length === 0}
        onPress={() => runAction(deleteOccurrences, entries, 'recents.deleted')}
      />
    </ButtonRow>
  );
}
