/** The methods that `NativeEventEmitter` requires of a native module. */
export const EVENT_EMITTER_METHODS = {
  addListener() {},
  removeListeners() {},
};

export function emitNativeEvent(eventName, payload) {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}
