import { emitNativeEvent } from '../../test/nativeModules/eventEmitter';
import { PLATFORMS, startProcess } from '../../test/nativeModules/startProcess';
import { flushPromises } from '../../test/phone';

function loadBackgroundRefresh(platform, options) {
  const appProcess = startProcess(platform, options);
  const {
    createBackgroundRefresh,
  } = require('../../src/adapters/backgroundRefresh');
  return {
    ...appProcess,
    backgroundRefresh: createBackgroundRefresh(),
    fetchModule: appProcess.nativeModules.RNBackgroundFetch,
  };
}

async function sendFetchEvent({ timeout }) {
  emitNativeEvent('fetch', { taskId: 'task-1', timeout });
  await flushPromises();
}

describe.each(PLATFORMS)('a periodic fetch on %s', platform => {
  let fetchModule;
  let task;

  beforeEach(async () => {
    const phone = loadBackgroundRefresh(platform);
    fetchModule = phone.fetchModule;
    task = jest.fn();
    await phone.backgroundRefresh.start(task);
  });

  it('survives termination and reboot', () => {
    expect(fetchModule.configure).toHaveBeenCalledWith({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('runs the task and finishes', async () => {
    await sendFetchEvent({ timeout: false });

    expect(task).toHaveBeenCalledTimes(1);
    expect(fetchModule.finish).toHaveBeenCalledWith('task-1');
  });

  it('does not finish while the task is running', async () => {
    task.mockReturnValue(new Promise(() => {}));

    await sendFetchEvent({ timeout: false });

    expect(fetchModule.finish).not.toHaveBeenCalled();
  });

  it('finishes when the task fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    task.mockRejectedValue(new Error('disk full'));

    await sendFetchEvent({ timeout: false });

    expect(fetchModule.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes on a timeout without running the task', async () => {
    await sendFetchEvent({ timeout: true });

    expect(task).not.toHaveBeenCalled();
    expect(fetchModule.finish).toHaveBeenCalledWith('task-1');
  });
});

describe('a headless Android process', () => {
  let phone;
  let task;

  beforeEach(async () => {
    phone = loadBackgroundRefresh('android', { appState: 'background' });
    task = jest.fn();
    await phone.backgroundRefresh.start(task);
  });

  it.each(['BackgroundFetch', 'TimeZoneChange'])(
    'runs the task for %s',
    async taskName => {
      await phone.runHeadlessTask(taskName, { taskId: 'task-1' });

      expect(task).toHaveBeenCalledTimes(1);
    },
  );

  it('does not reconfigure the job that started it', () => {
    expect(phone.fetchModule.configure).not.toHaveBeenCalled();
  });

  it('configures the job on its first foreground only', () => {
    phone.setAppState('active');
    phone.setAppState('background');
    phone.setAppState('active');

    expect(phone.fetchModule.configure).toHaveBeenCalledTimes(1);
  });
});

it('attaches the fetch listener in an iOS background launch', async () => {
  const phone = loadBackgroundRefresh('ios', { appState: 'background' });

  await phone.backgroundRefresh.start(jest.fn());

  expect(phone.fetchModule.configure).toHaveBeenCalledTimes(1);
});

it('starts although Background App Refresh is off', async () => {
  const { backgroundRefresh, fetchModule } = loadBackgroundRefresh('ios');
  fetchModule.configure.mockRejectedValue(new Error('1'));

  await expect(backgroundRefresh.start(jest.fn())).resolves.toBeUndefined();
});

it.each([
  ['ios', 2, true],
  ['ios', 1, false],
  ['android', 2, null],
])(
  'reports availability on %s for status %i as %s',
  async (platform, status, expected) => {
    const { backgroundRefresh, fetchModule } = loadBackgroundRefresh(platform);
    fetchModule.status.mockResolvedValue(status);

    expect(await backgroundRefresh.isAvailable()).toBe(expected);
  },
);
