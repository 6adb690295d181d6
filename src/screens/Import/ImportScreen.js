import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useFilePicker } from '../../hooks/useFilePicker';
import { BackupImport } from './BackupImport';

/** Opens the file picker at once, and closes if the user cancels it. */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { file, pickFile } = useFilePicker();
  const title = t('backup.importTitle');

  const pickFirstFile = useEffectEvent(async () => {
    const isPicked = await pickFile();
    if (!isPicked && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  useEffect(() => {
    pickFirstFile();
  }, []);

  if (!file) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <LoadingState message={t('backup.waitingForFile')} />
      </Screen>
    );
  }
  return <BackupImport title={title} file={file} onRetry={pickFile} />;
}
