import { flushPromises } from '../phone';
import { createNativeModules } from './createNativeModules';
import { emitNativeEvent } from './eventEmitter';

export const PLATFORMS = ['ios', 'android'];

const NOTIFICATION_EVENT = 'app.notifee.notification-event';

/**
 * Starts a new JavaScript process on `platform`. Modules required afterwards
 * run each library's real JavaScript on top of `nativeModules`. Passing the
 * `nativeModules` of an earlier process simulates a relaunch.
 */
export function startProcess(
  platform,
  { nativeModules = createNativeModules(), appState = 'active' } = {},
) {
  jest.resetModules();
  const {
    AppRegistry,
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');

  Platform.OS = platform;
  Platform.select = values =>
    values[platform] ?? values.native ?? values.default;
  Object.assign(NativeModules, nativeModules);

  AppState.currentState = appState;
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener);

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  function runHeadlessTask(name, data) {
    const task = headlessTasks.get(name)();
    return task(data);
  }

  return {
    nativeModules,
    runHeadlessTask,

    setAppState(state) {
      AppState.currentState = state;
      emitNativeEvent('appState:change', state);
    },

    /** Routes `event` as notify-kit's native code does in the current state. */
    async sendNotificationEvent(event) {
      const isActive = AppState.currentState === 'active';
      if (platform === 'android' && !isActive) {
        await runHeadlessTask(NOTIFICATION_EVENT, event);
        return;
      }
      emitNativeEvent(
        isActive ? NOTIFICATION_EVENT : `${NOTIFICATION_EVENT}-background`,
        event,
      );
      await flushPromises();
    },
  };
}
