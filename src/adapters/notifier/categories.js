import notifee from 'react-native-notify-kit';

const ACTION_SETS = [
  ['snooze', 'dismiss'],
  ['snooze', 'dismiss', 'done'],
];

export function getCategoryId(actions) {
  return [...actions].sort().join('-');
}

/** Registers one iOS category per set of buttons. Does nothing on Android. */
export function registerCategories(labels) {
  return notifee.setNotificationCategories(
    ACTION_SETS.map(actions => ({
      id: getCategoryId(actions),
      actions: actions.map(action => ({ id: action, title: labels[action] })),
    })),
  );
}
