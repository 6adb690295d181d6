import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';

import { DUE_CHANNEL_ID } from './channels';

function getPermission({ authorizationStatus }) {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

function isChannelAudible({ soundURI, importance }) {
  return Boolean(soundURI) && importance >= AndroidImportance.DEFAULT;
}

async function getAndroidStatus(settings) {
  // Null on Android 7, which has no channels.
  const dueChannel = await notifee.getChannel(DUE_CHANNEL_ID);
  return {
    isSoundEnabled: dueChannel ? isChannelAudible(dueChannel) : null,
    // Blocking only early alerts is a preference, not a fault.
    isChannelBlocked: dueChannel ? dueChannel.blocked : null,
    areExactAlarmsAllowed:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isBatteryRestricted: await notifee.isBatteryOptimizationEnabled(),
  };
}

function getIosStatus(settings) {
  return {
    isSoundEnabled: settings.ios.sound === IOSNotificationSetting.ENABLED,
    isChannelBlocked: null,
    areExactAlarmsAllowed: null,
    isBatteryRestricted: null,
  };
}

/** A field is null where the platform has no such setting. */
export async function getStatus() {
  const settings = await notifee.getNotificationSettings();
  const platformStatus =
    Platform.OS === 'android'
      ? await getAndroidStatus(settings)
      : getIosStatus(settings);
  return { permission: getPermission(settings), ...platformStatus };
}

export async function requestPermission() {
  return getPermission(await notifee.requestPermission());
}

const ANDROID_SETTINGS_OPENERS = {
  notifications: () => notifee.openNotificationSettings(),
  channel: () => notifee.openNotificationSettings(DUE_CHANNEL_ID),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  backgroundRefresh: () => Linking.openSettings(),
};

export async function openSettings(destination) {
  if (Platform.OS === 'android') {
    await ANDROID_SETTINGS_OPENERS[destination]();
  } else {
    // iOS has one page per app, and notify-kit's openers do nothing there.
    await Linking.openSettings();
  }
}
