// Babel transforms the screens here, outside the timeout of the first test.
import '../src/App';

import { name as appName } from '../app.json';
import { buildDraft } from '../test/builders';
import {
  buildButtonEvent,
  buildTapEvent,
} from '../test/nativeModules/notificationEvents';
import { PLATFORMS, startProcess } from '../test/nativeModules/startProcess';
import { flushPromises } from '../test/phone';

const DUE_MS = Date.parse('2027-03-10T00:00:00Z');
const SNOOZE_END = '2027-03-10T00:10:00.000Z';
const DRAFT = buildDraft({
  title: 'Client call',
  tz: 'Asia/Tokyo',
  wallDate: '2027-03-10',
  wallTime: '09:00',
  recurrence: null,
});

/** Loads index.js in a new process, without waiting for its stored state. */
function loadEntryPoint(platform, options) {
  const appProcess = startProcess(platform, options);
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const startApplication = jest.spyOn(
    require('../src/application/startApplication'),
    'startApplication',
  );

  require('../index');

  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  );
  return {
    ...appProcess,
    Root: getRoot(),
    store: startApplication.mock.results[0].value,
  };
}

/** Saves `draft` in a process of its own; resolves to the native state that remains. */
async function saveAndTerminate(platform, draft) {
  const { nativeModules, store } = loadEntryPoint(platform);
  const { saveReminder } = require('../src/application/reminderThunks');
  await flushPromises();
  await store.dispatch(saveReminder(draft));
  jest.clearAllTimers();
  return nativeModules;
}

/** Resolves to the Testing Library instance of the current process. */
async function renderRoot(Root) {
  // Loading Testing Library resets the fake clock.
  const nowMs = Date.now();
  const testingLibrary = require('@testing-library/react-native/pure');
  jest.setSystemTime(nowMs);

  await testingLibrary.render(<Root />);
  await testingLibrary.act(flushPromises);
  return testingLibrary;
}

function deliverDueAlert({ NotifeeApiModule }) {
  const [dueId] = NotifeeApiModule.triggers.keys();
  jest.setSystemTime(DUE_MS);
  return NotifeeApiModule.fireTrigger(dueId);
}

function listTriggers({ NotifeeApiModule }) {
  return [...NotifeeApiModule.triggers.values()].map(
    ({ notification, trigger }) => ({
      title: notification.title,
      kind: notification.data.kind,
      time: new Date(trigger.timestamp).toISOString(),
    }),
  );
}

function readStoredText({ RNAsyncStorage }) {
  return [...RNAsyncStorage.entries.values()].join();
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(Date.parse('2027-03-09T08:41:00Z'));
});

describe.each(PLATFORMS)('on %s', platform => {
  it('creates the trigger of a reminder saved in the Editor', async () => {
    const { nativeModules, Root } = loadEntryPoint(platform);
    const { act, fireEvent, screen } = await renderRoot(Root);

    await fireEvent.press(
      screen.getByRole('button', { name: 'Create a reminder' }),
    );
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Client call');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(flushPromises);

    // The Editor proposes the next whole hour.
    expect(listTriggers(nativeModules)).toEqual([
      { title: 'Client call', kind: 'due', time: '2027-03-09T09:00:00.000Z' },
    ]);
  });

  it('opens Detail for the notification that launched the app', async () => {
    const nativeModules = await saveAndTerminate(platform, DRAFT);
    const { detail } = buildTapEvent(deliverDueAlert(nativeModules));
    nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValue(
      detail,
    );

    const { Root } = loadEntryPoint(platform, { nativeModules });
    const { screen } = await renderRoot(Root);

    expect(
      screen.queryByRole('heading', { name: 'Client call' }),
    ).not.toBeNull();
  });

  describe('Snooze, pressed while the app is not running', () => {
    let storedText;
    let triggers;

    beforeEach(async () => {
      const nativeModules = await saveAndTerminate(platform, DRAFT);
      const event = buildButtonEvent(deliverDueAlert(nativeModules), 'snooze');

      const app = loadEntryPoint(platform, {
        nativeModules,
        appState: 'background',
      });
      await app.sendNotificationEvent(event);

      // Read at once: the system may end the process when the handler returns.
      storedText = readStoredText(nativeModules);
      triggers = listTriggers(nativeModules);
    });

    it('is stored', () => {
      expect(storedText).toContain(`"snoozedUntil":"${SNOOZE_END}"`);
    });

    it('is scheduled', () => {
      expect(triggers).toEqual([
        { title: 'Client call', kind: 'snooze', time: SNOOZE_END },
      ]);
    });
  });
});

it('moves a floating trigger when Android changes zone while the app is not running', async () => {
  const nativeModules = await saveAndTerminate('android', {
    ...DRAFT,
    tz: 'Europe/Berlin',
    floating: true,
  });
  nativeModules.RNLocalize.getTimeZone.mockReturnValue('America/New_York');

  const app = loadEntryPoint('android', {
    nativeModules,
    appState: 'background',
  });
  await app.runHeadlessTask('TimeZoneChange');

  expect(listTriggers(nativeModules)).toEqual([
    { title: 'Client call', kind: 'due', time: '2027-03-10T14:00:00.000Z' },
  ]);
});
