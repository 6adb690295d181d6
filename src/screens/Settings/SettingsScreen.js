import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { AlertCheckRow } from './AlertCheckRow';
import { ExportRow, ImportRow } from './BackupRows';
import { EarlyAlertsRow } from './EarlyAlertsRow';
import { LanguageRow } from './LanguageRow';
import { NavigationAppRow } from './NavigationAppRow';
import { PremiumRow } from './PremiumRow';
import { SnoozeLengthRow } from './SnoozeLengthRow';
import { CloudBackupsRow, SyncDevicesRow, SyncRow } from './SyncRows';
import { ThemeGrid } from './ThemeGrid';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen hasTabBar header={<TabHeader title={t('navigation.settings')} />}>
      <ThemeGrid />
      <RowGroup>
        <LanguageRow />
      </RowGroup>

      <SectionLabel>{t('settings.sections.reminders')}</SectionLabel>
      <RowGroup>
        <EarlyAlertsRow />
        <SnoozeLengthRow />
        <NavigationAppRow />
        <AlertCheckRow />
      </RowGroup>

      <SectionLabel>{t('settings.sections.data')}</SectionLabel>
      <RowGroup>
        <SyncRow />
        <SyncDevicesRow />
        <CloudBackupsRow />
        <ExportRow />
        <ImportRow />
      </RowGroup>

      <SectionLabel>{t('settings.sections.app')}</SectionLabel>
      <RowGroup>
        <PremiumRow />
        <ListRow
          icon="book-open-variant-outline"
          title={t('guide.title')}
          onPress={() => navigation.navigate('Guide')}
        />
        <ListRow
          icon="message-text-outline"
          title={t('feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
