import { Appearance, Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import { isInForeground, onForegroundChange } from './appState';
import { getRegionFirstWeekday } from './firstWeekday';

export function createDevice() {
  return {
    getTimeZone,
    getLocales,
    uses24HourClock,
    // react-native-localize reports the region but not its first weekday.
    getFirstWeekday: () => getRegionFirstWeekday(getCountry()),
    getColorScheme: () =>
      Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    // Applies to native views: pickers, the keyboard and system sheets.
    setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
    getPlatform: () => Platform.OS,
    getAppVersion: getVersion,
    getModel,
    isInForeground,
    onForegroundChange,
  };
}
