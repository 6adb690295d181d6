import { useTranslation } from 'react-i18next';

import { Hero } from '../../components/Hero';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function RestoreScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader />}>
      <Hero
        icon="backup-restore"
        title={t('backup.restore.title')}
        message={t('backup.restore.message')}
      />
      <RowGroup>
        <ListRow
          strong
          icon="file-document-outline"
          title={t('backup.restore.file')}
          subtitle={t('backup.restore.fileHint')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          strong
          icon="key-outline"
          title={t('backup.restore.syncKey')}
          subtitle={t('backup.restore.syncKeyHint')}
          onPress={() => navigation.navigate('Sync', { isEnteringKey: true })}
        />
      </RowGroup>
    </Screen>
  );
}
