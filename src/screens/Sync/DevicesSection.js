import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';

export function DevicesSection({ canShowKey, onShowKey, onEnterKey }) {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <>
      <SectionLabel>{t('sync.devices.title')}</SectionLabel>
      <RowGroup>
        {canShowKey ? (
          <ListRow
            icon="cellphone-link"
            title={t('sync.link.title')}
            subtitle={t('sync.link.subtitle')}
            onPress={onShowKey}
          />
        ) : null}
        <ListRow
          icon="key-outline"
          title={t('sync.enter.title')}
          subtitle={t('sync.enter.subtitle')}
          onPress={onEnterKey}
        />
      </RowGroup>
      {device.getPlatform() === 'ios' ? (
        <Text variant="caption" color="onSurfaceVariant">
          {t('sync.devices.iosHint')}
        </Text>
      ) : null}
    </>
  );
}
