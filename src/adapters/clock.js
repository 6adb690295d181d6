import { MINUTE_MS } from '../domain/time/calendar';
import { onForegroundChange } from './appState';

// Native timers can fire a few milliseconds early.
const TIMER_MARGIN_MS = 50;

/** Calls `handler` just after each minute boundary. */
function onMinuteChange(handler) {
  let timer;

  function scheduleNextCall() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS) + TIMER_MARGIN_MS;
    clearTimeout(timer);
    timer = setTimeout(() => {
      scheduleNextCall();
      handler();
    }, delayMs);
  }

  scheduleNextCall();
  // Timers pause while the phone sleeps, which shifts them off the boundary.
  const unsubscribe = onForegroundChange(scheduleNextCall);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function createClock() {
  return { getNowMs: () => Date.now(), onMinuteChange };
}
