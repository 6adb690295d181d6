import { AppState } from 'react-native';

export function isInForeground() {
  return AppState.currentState === 'active';
}

/**
 * Calls `handler(isInForeground)` once per change, although iOS passes through
 * the `inactive` state on its way to the background.
 */
export function onForegroundChange(handler) {
  let wasActive = isInForeground();
  const subscription = AppState.addEventListener('change', state => {
    const isActive = state === 'active';
    if (isActive !== wasActive) {
      wasActive = isActive;
      handler(isActive);
    }
  });
  return () => subscription.remove();
}
