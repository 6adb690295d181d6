import { useState, useSyncExternalStore } from 'react';

import { DATABASE_NAME } from '../../src/adapters/keyValueStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { listZoneIds } from '../../src/domain/time/zoneCatalog';

const CLOCK_STEPS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

function resetPreview() {
  localStorage.clear();
  indexedDB.deleteDatabase(DATABASE_NAME);
  location.reload();
}

function Checkbox({ label, checked, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function Controls({ simulator }) {
  const { advanceClock, changeInBackground, setState } = simulator;
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const [nextNotification] = state.scheduled;
  const zones = [...new Set([state.zone, ...listZoneIds()])].sort();

  return (
    <aside>
      <h2>Zonebell preview</h2>
      <p>
        The app on a simulated phone. Move its clock forward to make reminders
        ring, or change its time zone to travel.
      </p>
      <button
        className="primary"
        onClick={() => setState({ needsSampleData: true })}
      >
        Load sample data
      </button>
      <fieldset>
        <legend>Clock</legend>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button
          disabled={!nextNotification}
          onClick={() =>
            advanceClock(nextNotification.fireAtMs - simulator.getNowMs())
          }
        >
          To the next notification
        </button>
        <output>
          {state.scheduled.length} scheduled · app badge {state.badgeCount}
        </output>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <select
          aria-label="Time zone"
          value={state.zone}
          onChange={event => changeInBackground({ zone: event.target.value })}
        >
          {zones.map(zone => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
        <Checkbox
          label="Offline"
          checked={!state.isConnected}
          onChange={isOffline => setState({ isConnected: !isOffline })}
        />
        <Checkbox
          label="Deny notifications"
          checked={state.permission === 'denied'}
          onChange={isDenied =>
            changeInBackground({ permission: isDenied ? 'denied' : 'granted' })
          }
        />
        <Checkbox
          label="Deny exact alarms"
          checked={!state.areExactAlarmsAllowed}
          onChange={isDenied =>
            changeInBackground({ areExactAlarmsAllowed: !isDenied })
          }
        />
      </fieldset>
      <button onClick={resetPreview}>Erase all data and restart</button>
    </aside>
  );
}

/** Shows this page again in a phone-sized frame, beside the simulator's controls. */
export function Desktop() {
  const [simulator, setSimulator] = useState(null);

  return (
    <main className="desktop">
      <iframe
        title="Phone"
        src={`/dev/${location.search}`}
        onLoad={event => setSimulator(event.target.contentWindow.simulator)}
      />
      {simulator && <Controls simulator={simulator} />}
    </main>
  );
}
