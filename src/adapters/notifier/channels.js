import notifee, { AndroidImportance } from 'react-native-notify-kit';

export const DUE_CHANNEL_ID = 'due';
const EARLY_CHANNEL_ID = 'early';

/** Without `sound`, notify-kit creates a silent channel or notification. */
export const ANDROID_ALERT_OPTIONS = {
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export function getChannelId(kind) {
  return kind === 'early' ? EARLY_CHANNEL_ID : DUE_CHANNEL_ID;
}

/** Creates or renames the Android channels. Does nothing on iOS. */
export function registerChannels({ dueChannel, earlyChannel }) {
  return notifee.createChannels([
    { id: DUE_CHANNEL_ID, name: dueChannel, ...ANDROID_ALERT_OPTIONS },
    { id: EARLY_CHANNEL_ID, name: earlyChannel, ...ANDROID_ALERT_OPTIONS },
  ]);
}
