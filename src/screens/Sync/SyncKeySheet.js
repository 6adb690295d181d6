import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { readSyncKey } from '../../application/sync/accountThunks';
import { selectIsKeyUnsaved } from '../../application/sync/syncSelectors';
import { keySaved } from '../../application/sync/syncSlice';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SyncKeyCard } from './SyncKeyCard';

/** Shows the key, to save a new one or to link another device. */
export function SyncKeySheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isKeyUnsaved = useSelector(selectIsKeyUnsaved);
  const purpose = isKeyUnsaved ? 'save' : 'link';
  const [reading, setReading] = useState(null);

  useEffect(() => {
    dispatch(readSyncKey()).then(
      syncKey => setReading({ syncKey }),
      error => setReading({ error }),
    );
  }, [dispatch]);

  function confirmSaved() {
    dispatch(keySaved());
    onClose();
  }

  if (!reading) {
    return null;
  }
  return (
    <BottomSheet title={t(`sync.${purpose}.title`)} onClose={onClose}>
      {reading.error ? (
        <Banner tone="error" message={t('sync.keychainFailed')} />
      ) : (
        <>
          <Text variant="paragraph" color="onSurfaceVariant">
            {t(`sync.${purpose}.message`)}
          </Text>
          <SyncKeyCard syncKey={reading.syncKey} />
          {isKeyUnsaved ? (
            <Button label={t('sync.save.confirm')} onPress={confirmSaved} />
          ) : null}
        </>
      )}
    </BottomSheet>
  );
}
