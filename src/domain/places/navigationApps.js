/** URLs that open directions in other apps. Coordinates are WGS-84. */
import { hasCoordinates } from './places';

const SYSTEM_APP_ID = 'system';

/** Amap, Baidu and Naver require the caller's identifier. */
const CALLER_ID = 'app.zonebell';

const DETECTION_PLACE = { name: '', address: '', lat: 0, lon: 0 };

function buildSystemUrl({ coordinates, text }, platform) {
  return platform === 'ios'
    ? `maps://?daddr=${coordinates ?? text}`
    : `geo:0,0?q=${coordinates ?? text}`;
}

function buildGoogleUrl({ coordinates, text }) {
  return `https://www.google.com/maps/dir/?api=1&destination=${coordinates ?? text}`;
}

function buildWazeUrl({ coordinates, text }) {
  const destination = coordinates ? `ll=${coordinates}` : `q=${text}`;
  return `waze://?${destination}&navigate=yes`;
}

// `dev=1` declares WGS-84 input, and `t=0` selects driving.
function buildAmapUrl({ coordinates, lat, lon, name, text }, platform) {
  const baseUrl =
    platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/';
  const destination = coordinates
    ? `dlat=${lat}&dlon=${lon}&dname=${name}`
    : `dname=${text}`;
  return `${baseUrl}?sourceApplication=${CALLER_ID}&${destination}&dev=1&t=0`;
}

function buildBaiduUrl({ coordinates, text }) {
  return `baidumap://map/direction?destination=${coordinates ?? text}&coord_type=wgs84&src=${CALLER_ID}`;
}

function buildNaverUrl({ coordinates, lat, lon, name, text }) {
  return coordinates
    ? `nmap://route/car?dlat=${lat}&dlng=${lon}&dname=${name}&appname=${CALLER_ID}`
    : `nmap://search?query=${text}&appname=${CALLER_ID}`;
}

function buildKakaoUrl({ coordinates, text }) {
  return coordinates
    ? `kakaomap://route?ep=${coordinates}&by=CAR`
    : `kakaomap://search?q=${text}`;
}

const URL_BUILDERS = {
  [SYSTEM_APP_ID]: buildSystemUrl,
  google: buildGoogleUrl,
  waze: buildWazeUrl,
  amap: buildAmapUrl,
  baidu: buildBaiduUrl,
  naver: buildNaverUrl,
  kakao: buildKakaoUrl,
};

export const INSTALLABLE_APP_IDS = Object.keys(URL_BUILDERS).filter(
  appId => appId !== SYSTEM_APP_ID,
);

/** Passes the coordinates of `place`, else its address, else its name. */
export function buildDirectionsUrl(appId, place, platform) {
  const { lat, lon, name, address } = place;
  const destination = {
    lat,
    lon,
    coordinates: hasCoordinates(place) ? `${lat},${lon}` : null,
    name: encodeURIComponent(name),
    text: encodeURIComponent(address || name),
  };
  return URL_BUILDERS[appId](destination, platform);
}

/**
 * A URL that the device can open only if `appId` is installed. It is complete,
 * since an Android intent filter may also match the host. Info.plist and
 * AndroidManifest.xml must declare its scheme.
 */
export function buildDetectionUrl(appId, platform) {
  if (appId === 'google') {
    // A browser could open Google's directions URL.
    return platform === 'ios' ? 'comgooglemaps://' : 'google.navigation:q=0,0';
  }
  return buildDirectionsUrl(appId, DETECTION_PLACE, platform);
}

/** The system app is the default while `preferredAppId` is not installed. */
export function getNavigationChoices(installedAppIds, preferredAppId) {
  const appIds = [SYSTEM_APP_ID, ...installedAppIds];
  const defaultAppId = appIds.includes(preferredAppId)
    ? preferredAppId
    : SYSTEM_APP_ID;
  return { appIds, defaultAppId };
}
