const STORAGE_KEY = 'zonebell-simulator';

function readInitialState(query) {
  const parameters = Object.fromEntries(new URLSearchParams(query));
  const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;
  return {
    query,
    frozenAtMs: parameters.time ? Date.parse(parameters.time) : null,
    advancedMs: 0,
    zone: parameters.zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: parameters.locale ?? navigator.language,
    colorScheme: parameters.colorScheme ?? (prefersDark ? 'dark' : 'light'),
    uses24HourClock: parameters.clock !== '12',
    platform: parameters.platform ?? 'android',
    apiUrl: parameters.api ?? null,
    isConnected: parameters.offline !== 'true',
    permission: parameters.permission ?? 'granted',
    areExactAlarmsAllowed: parameters.exactAlarms !== 'false',
    needsSampleData: parameters.sample === 'true',
  };
}

function loadState(query) {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY));
  if (storedState?.query === query) {
    return storedState;
  }
  return {
    scheduled: [],
    displayed: [],
    badgeCount: 0,
    ...storedState,
    ...readInitialState(query),
  };
}

/**
 * Holds the state of the simulated phone. The URL's `query` sets its initial
 * values, and it survives a reload with the same `query`.
 */
export function createSimulator(query) {
  const listeners = new Set();
  let state = { ...loadState(query), isInForeground: true };

  function getState() {
    return state;
  }

  function setState(changes) {
    state = { ...state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    listeners.forEach(listener => listener(changes));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Calls `handler` with each new value of `field`. Returns the unsubscribe function. */
  function watchField(field, handler) {
    return subscribe(changes => field in changes && handler(changes[field]));
  }

  /** Applies `changes` as if the user had left the app and come back. */
  function changeInBackground(changes) {
    setState({ isInForeground: false });
    setState(changes);
    setState({ isInForeground: true });
  }

  function getNowMs() {
    return (state.frozenAtMs ?? Date.now()) + state.advancedMs;
  }

  function advanceClock(durationMs) {
    changeInBackground({ advancedMs: state.advancedMs + durationMs });
  }

  return {
    getState,
    setState,
    subscribe,
    watchField,
    changeInBackground,
    getNowMs,
    advanceClock,
  };
}
