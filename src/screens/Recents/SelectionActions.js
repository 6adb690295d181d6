import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import {
  deleteOccurrences,
  dismissOccurrences,
} from '../../application/occurrenceThunks';
import { selectDismissibleEntries } from '../../application/recentsSelectors';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { showToast } from '../../components/Toast';
import { getTarget } from '../../domain/occurrences';
import { useUndoableDispatch } from '../../hooks/useUndoableDispatch';

export function SelectionActions({ entries, onDone }) {
  const { t } = useTranslation();
  const store = useStore();
  const dispatchUndoable = useUndoableDispatch();

  function runAction(createThunk, affectedEntries, messageKey) {
    const targets = affectedEntries.map(entry => getTarget(entry.record));
    const message = t(messageKey, { count: targets.length });
    dispatchUndoable(createThunk(targets), message);
    onDone();
  }

  function dismissEntries() {
    const dismissible = selectDismissibleEntries(store.getState(), entries);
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
