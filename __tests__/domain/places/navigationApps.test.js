import {
  buildDetectionUrl,
  buildDirectionsUrl,
  getNavigationChoices,
  INSTALLABLE_APP_IDS,
} from '../../../src/domain/places/navigationApps';
import { buildPlace } from '../../../test/builders';
import { readProjectFile } from '../../../test/projectFiles';

describe('buildDirectionsUrl', () => {
  const text = 'A&B #1 東京';
  const encoded = 'A%26B%20%231%20%E6%9D%B1%E4%BA%AC';

  it.each([
    ['system', 'ios', 'maps://?daddr=-33.9,151.2'],
    ['system', 'android', 'geo:0,0?q=-33.9,151.2'],
    [
      'google',
      'ios',
      'https://www.google.com/maps/dir/?api=1&destination=-33.9,151.2',
    ],
    ['waze', 'ios', 'waze://?ll=-33.9,151.2&navigate=yes'],
    [
      'amap',
      'ios',
      `iosamap://path?sourceApplication=app.zonebell&dlat=-33.9&dlon=151.2&dname=${encoded}&dev=1&t=0`,
    ],
    [
      'amap',
      'android',
      `amapuri://route/plan/?sourceApplication=app.zonebell&dlat=-33.9&dlon=151.2&dname=${encoded}&dev=1&t=0`,
    ],
    [
      'baidu',
      'ios',
      'baidumap://map/direction?destination=-33.9,151.2&coord_type=wgs84&src=app.zonebell',
    ],
    [
      'naver',
      'ios',
      `nmap://route/car?dlat=-33.9&dlng=151.2&dname=${encoded}&appname=app.zonebell`,
    ],
    ['kakao', 'ios', 'kakaomap://route?ep=-33.9,151.2&by=CAR'],
  ])('passes coordinates to %s on %s', (appId, platform, expected) => {
    const place = buildPlace({ name: text, lat: -33.9, lon: 151.2 });

    expect(buildDirectionsUrl(appId, place, platform)).toBe(expected);
  });

  it.each([
    ['system', 'ios', `maps://?daddr=${encoded}`],
    ['system', 'android', `geo:0,0?q=${encoded}`],
    [
      'google',
      'android',
      `https://www.google.com/maps/dir/?api=1&destination=${encoded}`,
    ],
    ['waze', 'android', `waze://?q=${encoded}&navigate=yes`],
    [
      'amap',
      'android',
      `amapuri://route/plan/?sourceApplication=app.zonebell&dname=${encoded}&dev=1&t=0`,
    ],
    [
      'baidu',
      'android',
      `baidumap://map/direction?destination=${encoded}&coord_type=wgs84&src=app.zonebell`,
    ],
    ['naver', 'android', `nmap://search?query=${encoded}&appname=app.zonebell`],
    ['kakao', 'android', `kakaomap://search?q=${encoded}`],
  ])('passes an encoded address to %s on %s', (appId, platform, expected) => {
    const place = buildPlace({ address: text, lat: null, lon: null });

    expect(buildDirectionsUrl(appId, place, platform)).toBe(expected);
  });

  it('passes the name of a place without coordinates or address', () => {
    const place = buildPlace({ address: '', lat: null, lon: null });

    expect(buildDirectionsUrl('system', place, 'ios')).toBe(
      'maps://?daddr=Tokyo%20Station',
    );
  });

  it('treats longitude 0 as a coordinate', () => {
    const place = buildPlace({ lat: 51.4779, lon: 0 });

    expect(buildDirectionsUrl('system', place, 'ios')).toBe(
      'maps://?daddr=51.4779,0',
    );
  });
});

describe.each(INSTALLABLE_APP_IDS)('the detection scheme of %s', appId => {
  function getScheme(platform) {
    return buildDetectionUrl(appId, platform).split(':')[0];
  }

  it('is declared on iOS', () => {
    expect(readProjectFile('ios/Zonebell/Info.plist')).toContain(
      `<string>${getScheme('ios')}</string>`,
    );
  });

  it('is declared on Android', () => {
    expect(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ).toContain(`android:scheme="${getScheme('android')}"`);
  });
});

describe('getNavigationChoices', () => {
  it.each([
    ['waze', 'waze'],
    ['google', 'system'],
    ['other', 'system'],
  ])(
    'resolves the preference %s to %s with only Waze installed',
    (preferredAppId, expected) => {
      expect(getNavigationChoices(['waze'], preferredAppId)).toEqual({
        appIds: ['system', 'waze'],
        defaultAppId: expected,
      });
    },
  );
});
