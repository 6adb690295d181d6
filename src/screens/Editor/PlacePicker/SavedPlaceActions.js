import { DeleteRow } from '../../../components/DeleteRow';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectPlaceReminderCount } from '../../../application/places/placeSelectors';
import {
  deletePlace,
  editPlace,
} from '../../../application/places/placeThunks';
import { BottomSheet } from '../../../components/BottomSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useUndoableDispatch } from '../../../hooks/useUndoableDispatch';
import { PlaceDialog } from './PlaceDialog';

function RenameDialog({ place, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function saveFields(fields) {
    onClose();
    dispatch(editPlace(place.id, fields));
  }

  return (
    <PlaceDialog
      title={t('places.editTitle')}
      confirmLabel={t('common.save')}
      place={place}
      onSubmit={saveFields}
      onCancel={onClose}
    />
  );
}

function DeleteDialog({ place, onClose }) {
  const { t } = useTranslation();
  const dispatchUndoable = useUndoableDispatch();
  const count = useSelector(state => selectPlaceReminderCount(state, place.id));

  function confirmDeletion() {
    onClose();
    dispatchUndoable(deletePlace(place.id), t('places.delete.done'));
  }

  return (
    <ConfirmDialog
      destructive
      title={t('places.delete.title', { name: place.name })}
      message={
        count > 0
          ? t('places.delete.used', { count })
          : t('places.delete.unused')
      }
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

/** A menu that leads to renaming or deleting `place`. Mount it only while it is open. */
export function SavedPlaceActions({ place, onClose }) {
  const { t } = useTranslation();
  const [action, setAction] = useState(null);

  // The search field's keyboard would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (action === 'rename') {
    return <RenameDialog place={place} onClose={onClose} />;
  }
  if (action === 'delete') {
    return <DeleteDialog place={place} onClose={onClose} />;
  }
  return (
    <BottomSheet title={place.name} subtitle={place.address} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('places.rename')}
          chevron={false}
          onPress={() => setAction('rename')}
        />
        <DeleteRow
          title={t('common.delete')}
          onPress={() => setAction('delete')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
