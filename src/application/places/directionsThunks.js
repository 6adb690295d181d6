import {
  buildDetectionUrl,
  buildDirectionsUrl,
  INSTALLABLE_APP_IDS,
} from '../../domain/places/navigationApps';
import { updateSettings } from '../settingsThunks';

/** Resolves with the ids of the installed third-party navigation apps. */
export function detectNavigationApps() {
  return async (dispatch, getState, { device, links }) => {
    const detections = await Promise.all(
      INSTALLABLE_APP_IDS.map(appId =>
        links.canOpenUrl(buildDetectionUrl(appId, device.getPlatform())),
      ),
    );
    return INSTALLABLE_APP_IDS.filter((appId, index) => detections[index]);
  };
}

/**
 * Opens `appId` and makes it the default. Rejects, and keeps the default, when
 * the app cannot be opened.
 */
export function openDirections(appId, place) {
  return async (dispatch, getState, { device, links }) => {
    await links.openUrl(buildDirectionsUrl(appId, place, device.getPlatform()));
    await dispatch(updateSettings({ navApp: appId }));
  };
}
