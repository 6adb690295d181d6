import { AlarmType, TriggerType } from 'react-native-notify-kit';

import { isTimeSensitive } from './payload';

const SECOND_MS = 1000;

/**
 * iOS truncates a timestamp to whole seconds and drops a trigger whose second
 * has passed. The timestamp is therefore rounded up, and is at least one second
 * after `nowMs`.
 */
export function buildTrigger({ kind, fireAtMs }, nowMs) {
  const earliestMs = Math.max(fireAtMs, nowMs + SECOND_MS);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.ceil(earliestMs / SECOND_MS) * SECOND_MS,
    alarmManager: {
      // Doze never defers an alarm clock.
      type: isTimeSensitive(kind)
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    },
  };
}
