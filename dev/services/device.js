import { version } from '../../package.json';
import { createClock } from '../../src/adapters/clock';
import { getRegionFirstWeekday } from '../../src/adapters/firstWeekday';

function parseLocale(languageTag) {
  const { language, script, region } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    languageCode: language,
    scriptCode: script,
    countryCode: region,
  };
}

/** Returns the services that report the state of `simulator`. */
export function createDeviceServices({ getState, getNowMs, watchField }) {
  return {
    clock: { ...createClock(), getNowMs },
    device: {
      getTimeZone: () => getState().zone,
      getLocales: () => [parseLocale(getState().locale)],
      getColorScheme: () => getState().colorScheme,
      setColorScheme: colorScheme => {
        document.documentElement.style.colorScheme = colorScheme;
      },
      uses24HourClock: () => getState().uses24HourClock,
      getFirstWeekday: () =>
        getRegionFirstWeekday(parseLocale(getState().locale).countryCode),
      getPlatform: () => getState().platform,
      getAppVersion: () => version,
      getModel: () => 'Preview',
      isInForeground: () => getState().isInForeground,
      onForegroundChange: handler => watchField('isInForeground', handler),
    },
    backgroundRefresh: {
      start() {},
      isAvailable: async () => (getState().platform === 'ios' ? true : null),
    },
    network: {
      isConnected: async () => getState().isConnected,
      onConnectionChange: handler => watchField('isConnected', handler),
    },
  };
}
