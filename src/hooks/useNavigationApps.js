import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { detectNavigationApps } from '../application/places/directionsThunks';
import { selectSettings } from '../application/settingsSlice';
import { getNavigationChoices } from '../domain/places/navigationApps';
import { useServices } from './useServices';

/**
 * The device's navigation apps, as `{ id, name, isDefault }`. The list is empty
 * until they are detected.
 */
export function useNavigationApps() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { device } = useServices();
  const preferredAppId = useSelector(state => selectSettings(state).navApp);
  const [installedAppIds, setInstalledAppIds] = useState(null);

  useEffect(() => {
    async function refreshInstalledApps() {
      setInstalledAppIds(await dispatch(detectNavigationApps()));
    }
    refreshInstalledApps();
    return device.onForegroundChange(refreshInstalledApps);
  }, [device, dispatch]);

  if (installedAppIds === null) {
    return [];
  }
  const { appIds, defaultAppId } = getNavigationChoices(
    installedAppIds,
    preferredAppId,
  );
  return appIds.map(id => ({
    id,
    name: t(`directions.apps.${id}`, { context: device.getPlatform() }),
    isDefault: id === defaultAppId,
  }));
}
