/** URLs that open directions in other apps. Coordinates are WGS-84. */
import { hasCoordinates } from './places';

const SYSTEM_APP_ID = 'system';

/** Amap, Baidu and Naver require the caller's identifier. */
const CALLER_ID = 'app.zonebell';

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

// Info.plist and AndroidManifest.xml must declare each of these schemes.
const DETECTION_SCHEMES = {
  google: { ios: 'comgooglemaps', android: 'google.navigation' },
  waze: { ios: 'waze', android: 'waze' },
  amap: { ios: 'iosamap', android: 'amapuri' },
  baidu: { ios: 'baidumap', android: 'baidumap' },
  naver: { ios: 'nmap', android: 'nmap' },
  kakao: { ios: 'kakaomap', android: 'kakaomap' },
};

export const INSTALLABLE_APP_IDS = Object.keys(DETECTION_SCHEMES);

/** A URL that the device can open only if `appId` is installed. */
export function buildDetectionUrl(appId, platform) {
  return `${DETECTION_SCHEMES[appId][platform]}://`;
}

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

/** The system app is the default while `preferredAppId` is not installed. */
export function getNavigationChoices(installedAppIds, preferredAppId) {
  const appIds = [SYSTEM_APP_ID, ...installedAppIds];
  const defaultAppId = appIds.includes(preferredAppId)
    ? preferredAppId
    : SYSTEM_APP_ID;
  return { appIds, defaultAppId };
}
