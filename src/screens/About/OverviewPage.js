import { useTranslation } from 'react-i18next';

import { Hero } from '../../components/Hero';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../hooks/useServices';

const PAGES = [
  {
    route: 'Privacy',
    icon: 'shield-lock-outline',
    titleKey: 'about.privacy.title',
  },
  {
    route: 'Terms',
    icon: 'file-document-outline',
    titleKey: 'about.terms.title',
  },
  { route: 'LicenseList', icon: 'code-tags', titleKey: 'about.licenses.title' },
  { route: 'Credits', icon: 'earth', titleKey: 'about.credits.title' },
];

export function OverviewPage({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <Hero
        icon="bell-ring-outline"
        title="Zonebell"
        message={t('about.tagline')}
      />
      <RowGroup>
        <ListRow
          icon="tag-outline"
          title={t('about.version')}
          value={device.getAppVersion()}
        />
      </RowGroup>
      <RowGroup>
        {PAGES.map(({ route, icon, titleKey }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
