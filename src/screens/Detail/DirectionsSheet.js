import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { openDirections } from '../../application/places/directionsThunks';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useNavigationApps } from '../../hooks/useNavigationApps';

/** Lists the navigation apps, the default first. Mount it only while it is open. */
export function DirectionsSheet({ place, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const apps = useNavigationApps();
  const orderedApps = [
    ...apps.filter(app => app.isDefault),
    ...apps.filter(app => !app.isDefault),
  ];

  async function openApp(app) {
    onClose();
    try {
      await dispatch(openDirections(app.id, place));
    } catch {
      showToast({
        tone: 'error',
        message: t('directions.failed', { app: app.name }),
      });
    }
  }

  if (apps.length === 0) {
    return null;
  }
  return (
    <BottomSheet
      title={t('directions.title')}
      subtitle={place.name}
      onClose={onClose}
    >
      <RowGroup>
        {orderedApps.map(app => (
          <ListRow
            key={app.id}
            icon={
              app.isDefault
                ? 'navigation-variant'
                : 'navigation-variant-outline'
            }
            title={app.name}
            strong={app.isDefault}
            value={app.isDefault ? t('directions.default') : undefined}
            chevron={false}
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={() => openApp(app)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="onSurfaceVariant">
        {t(apps.length > 1 ? 'directions.remembered' : 'directions.moreApps')}
      </Text>
    </BottomSheet>
  );
}
