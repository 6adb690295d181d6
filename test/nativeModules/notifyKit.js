import { EVENT_EMITTER_METHODS } from './eventEmitter';

const AUTHORIZED = 1;
const ENABLED = 1;
const DISPLAYED_NOTIFICATION_TYPE = 1;

/** The native side of react-native-notify-kit, on both platforms. */
export function createNotifyKitModule() {
  const triggers = new Map();
  const displayed = new Map();
  const channels = new Map();
  const settings = {
    authorizationStatus: AUTHORIZED,
    ios: { sound: ENABLED },
    android: { alarm: ENABLED },
  };

  async function deleteEntries(entries, ids) {
    ids.forEach(id => entries.delete(id));
  }

  return {
    triggers,
    displayed,
    channels,
    settings,

    /** Displays a scheduled notification, as the system does, and returns it. */
    fireTrigger(id) {
      const entry = triggers.get(id);
      triggers.delete(id);
      displayed.set(id, entry);
      return entry.notification;
    },

    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    async displayNotification(notification) {
      displayed.set(notification.id, { notification });
    },
    getTriggerNotifications: async () => [...triggers.values()],
    getDisplayedNotifications: async () => [...displayed.values()],
    cancelTriggerNotificationsWithIds: ids => deleteEntries(triggers, ids),
    cancelDisplayedNotificationsWithIds: ids => deleteEntries(displayed, ids),
    cancelAllNotificationsWithIds: (ids, type) =>
      deleteEntries(
        type === DISPLAYED_NOTIFICATION_TYPE ? displayed : triggers,
        ids,
      ),
    async createChannels(newChannels) {
      for (const channel of newChannels) {
        const soundURI = channel.sound && 'content://settings/system/sound';
        channels.set(channel.id, { ...channel, soundURI, blocked: false });
      }
    },
    getChannel: async id => channels.get(id) ?? null,
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    getInitialNotification: jest.fn(async () => null),
    isBatteryOptimizationEnabled: jest.fn(async () => false),
    setNotificationCategories: jest.fn(async () => {}),
    setBadgeCount: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openBatteryOptimizationSettings: jest.fn(async () => {}),
  };
}
