import { refreshSchedule } from '../../../src/application/refreshSchedule';
import { saveReminder } from '../../../src/application/reminderThunks';
import { selectSettings } from '../../../src/application/settingsSlice';
import { disableSync } from '../../../src/application/sync/accountThunks';
import {
  selectSyncStatus,
  selectWaitingCount,
} from '../../../src/application/sync/syncSelectors';
import {
  EDIT_DEBOUNCE_MS,
  runSync,
} from '../../../src/application/sync/syncThunks';
import { buildDraft } from '../../../test/builders';
import { createApiError } from '../../../test/fakes/apiError';
import { flushPromises } from '../../../test/phone';
import {
  delayNextResponse,
  launchSyncedPhone,
  setConnected,
  syncPhones,
} from '../../../test/syncedPhones';

let phone;
let api;
let device;
let pullRecords;

function saveTitle(title) {
  return phone.dispatch(saveReminder(buildDraft({ title })));
}

beforeEach(async () => {
  phone = await launchSyncedPhone();
  ({ api, device } = phone.services);
  pullRecords = jest.spyOn(api, 'pullRecords');
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('starting a sync', () => {
  it('pushes once for a burst of edits', async () => {
    const pushRecords = jest.spyOn(api, 'pushRecords');

    await saveTitle('First');
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
    await saveTitle('Second');
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

    expect(pushRecords.mock.calls).toMatchObject([
      [expect.any(String), { reminders: [{ title: 'Second' }] }],
    ]);
  });

  it('pushes a debounced edit when the app leaves the foreground', async () => {
    await saveTitle('First');

    await device.setForeground(false);

    expect(phone.select(selectWaitingCount)).toBe(0);
  });

  it.each([
    ['at launch', () => phone.launch()],
    ['on foreground', () => device.setForeground(true)],
    ['on background refresh', () => phone.services.backgroundRefresh.runTask()],
  ])('pulls %s', async (description, trigger) => {
    await trigger();

    expect(pullRecords).toHaveBeenCalled();
  });

  it('ignores a network event that leaves the device connected', async () => {
    await setConnected(phone, true);

    expect(pullRecords).not.toHaveBeenCalled();
  });

  it('makes no request while sync is off', async () => {
    await phone.dispatch(disableSync());

    await saveTitle('First');
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
    await phone.launch();

    expect(pullRecords).not.toHaveBeenCalled();
    expect(api.countOpenStreams()).toBe(0);
  });
});

describe('once unreadable storage becomes readable', () => {
  let getEntitlement;

  beforeEach(async () => {
    const { billing, keyValueStore } = phone.services;
    getEntitlement = jest.spyOn(billing, 'getEntitlement');
    jest
      .spyOn(keyValueStore, 'getMany')
      .mockRejectedValueOnce(new Error('database is locked'));
    await phone.launch();
    await phone.dispatch(refreshSchedule());
    await flushPromises();
  });

  it('pulls', () => {
    expect(pullRecords).toHaveBeenCalled();
  });

  it('checks the entitlement', () => {
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });
});

describe('during a sync', () => {
  let sendResponse;

  beforeEach(async () => {
    sendResponse = delayNextResponse(api, 'pullRecords');
    phone.dispatch(runSync());
    await flushPromises();
  });

  it('combines further requests into one later sync', async () => {
    const requests = [1, 2, 3].map(() => phone.dispatch(runSync()));
    await flushPromises();
    expect(pullRecords).toHaveBeenCalledTimes(1);

    await sendResponse();
    await Promise.all(requests);

    expect(pullRecords).toHaveBeenCalledTimes(2);
  });

  it('saves a reminder without waiting for the server', async () => {
    await saveTitle('First');

    expect(phone.select(selectSyncStatus)).toBe('syncing');
    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it('uploads nothing once sync is turned off', async () => {
    const pushRecords = jest.spyOn(api, 'pushRecords');
    await saveTitle('Private');

    await phone.dispatch(disableSync());
    await sendResponse();

    expect(pushRecords).not.toHaveBeenCalled();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await setConnected(phone, false);
    await phone.advanceTo('2027-03-09T12:00Z');
    await saveTitle('First');
  });

  it('keeps the waiting change and the last sync time across a relaunch', async () => {
    await phone.launch();

    expect(phone.select(selectSyncStatus)).toBe('offline');
    expect(phone.select(selectWaitingCount)).toBe(1);
    expect(phone.select(selectSettings).lastSyncAt).toBe(
      '2027-03-09T08:41:00.000Z',
    );
  });

  it('pushes on reconnect', async () => {
    await setConnected(phone, true);

    expect(phone.select(selectWaitingCount)).toBe(0);
  });
});

describe('after a failure', () => {
  it('resolves false and reports the failure', async () => {
    pullRecords.mockRejectedValue(createApiError(500, 'internal_error'));

    expect(await phone.dispatch(runSync())).toBe(false);
    expect(phone.select(selectSyncStatus)).toBe('failed');
  });

  it('reports a response that is not from the API as a failure', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    pullRecords.mockResolvedValue('<html>Hotel Wi-Fi</html>');

    await syncPhones(phone);

    expect(phone.select(selectSyncStatus)).toBe('failed');
  });

  it.each([
    [0, [0, 1000, 3000, 7000, 15000]],
    [1, [0, 2000, 6000, 14000]],
  ])('backs off with a jitter value of %d', async (jitter, expectedTimes) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const error = createApiError(503, 'unavailable');
    const startMs = Date.now();
    const attemptTimes = [];
    pullRecords.mockImplementation(async () => {
      attemptTimes.push(Date.now() - startMs);
      throw error;
    });

    await syncPhones(phone);
    await jest.advanceTimersByTimeAsync(15000);

    expect(attemptTimes).toEqual(expectedTimes);
  });

  it('sends no request before Retry-After has elapsed', async () => {
    pullRecords.mockRejectedValueOnce(
      createApiError(429, 'rate_limited', 30000),
    );
    await syncPhones(phone);

    await saveTitle('First');
    await device.setForeground(true);
    await jest.advanceTimersByTimeAsync(30000);
    expect(pullRecords).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.select(selectWaitingCount)).toBe(0);
  });
});

describe('the token', () => {
  it('is refreshed when it has expired', async () => {
    api.server.expireTokens();

    expect(await phone.dispatch(runSync())).toBe(true);
  });

  it('is refreshed only once for a request', async () => {
    const createAccount = jest.spyOn(api, 'createAccount');
    pullRecords.mockRejectedValue(createApiError(401, 'unauthorized'));

    await syncPhones(phone);

    expect(createAccount).toHaveBeenCalledTimes(1);
    expect(phone.select(selectSyncStatus)).toBe('failed');
  });
});

describe('the event stream', () => {
  it('is open only in the foreground', async () => {
    await device.setForeground(false);
    await phone.services.backgroundRefresh.runTask();
    expect(api.countOpenStreams()).toBe(0);

    await device.setForeground(true);
    expect(api.countOpenStreams()).toBe(1);
  });

  it('opens again after the server closes it', async () => {
    api.server.closeEventStreams();
    expect(api.countOpenStreams()).toBe(0);

    await jest.advanceTimersByTimeAsync(2000);

    expect(api.countOpenStreams()).toBe(1);
  });
});
