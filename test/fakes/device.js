import { createEventSource } from './eventSource';

/** Tests change the device through its `state`. */
export function createFakeDevice(overrides) {
  const foregroundChanges = createEventSource();
  const state = {
    zone: 'Europe/Berlin',
    locales: [{ languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB' }],
    colorScheme: 'dark',
    uses24HourClock: true,
    firstWeekday: 1,
    platform: 'ios',
    isInForeground: true,
    ...overrides,
  };
  return {
    getTimeZone: () => state.zone,
    getLocales: () => state.locales,
    getColorScheme: () => state.colorScheme,
    setColorScheme(colorScheme) {
      state.appColorScheme = colorScheme;
    },
    uses24HourClock: () => state.uses24HourClock,
    getFirstWeekday: () => state.firstWeekday,
    getPlatform: () => state.platform,
    getAppVersion: () => '1.0.0',
    getModel: () => 'Test phone',
    isInForeground: () => state.isInForeground,
    onForegroundChange: foregroundChanges.subscribe,

    state,
    setForeground(isInForeground) {
      state.isInForeground = isInForeground;
      return foregroundChanges.emit(isInForeground);
    },
    removeHandlers: foregroundChanges.removeHandlers,
  };
}
