import { createApi } from '../../src/adapters/api';
import { saveReminder } from '../../src/application/reminderThunks';
import { selectReminders } from '../../src/application/selectors';
import {
  disableSync,
  enableSync,
} from '../../src/application/sync/accountThunks';
import { selectSyncStatus } from '../../src/application/sync/syncSelectors';
import { buildDraft, buildId, buildPlace } from '../../test/builders';
import {
  SERVER_BUILD_TIMEOUT_MS,
  startDevServer,
  startSecondInstance,
} from '../../test/devServer';
import { createPhone } from '../../test/phone';
import { enableRealNetwork, waitUntil } from '../../test/realNetwork';
import { createSyncKey, listStoredRecords } from '../../test/syncedPhones';

// Three push batches.
const PLACES = Array.from({ length: 1200 }, (_, index) =>
  buildPlace({ id: buildId(index) }),
);

let databaseOwner;
let server;
let phone;
let tablet;

function waitForStatus(device, expectedStatus) {
  return waitUntil(() =>
    expect(device.select(selectSyncStatus)).toBe(expectedStatus),
  );
}

async function launchDevice(syncKey) {
  const device = createPhone();
  device.services.api = createApi(server.url);
  await device.services.keychain.setSyncKey(syncKey);
  await device.launch();
  await device.dispatch(enableSync());
  await waitForStatus(device, 'synced');
  return device;
}

async function restartServer() {
  server = await startSecondInstance(databaseOwner, new URL(server.url).host);
}

enableRealNetwork();

beforeAll(async () => {
  databaseOwner = await startDevServer();
}, SERVER_BUILD_TIMEOUT_MS);

afterAll(() => databaseOwner?.stop());

beforeEach(async () => {
  server = await startSecondInstance(databaseOwner);
  const syncKey = createSyncKey();
  phone = await launchDevice(syncKey);
  tablet = await launchDevice(syncKey);
});

afterEach(async () => {
  await phone.dispatch(disableSync());
  await tablet.dispatch(disableSync());
  await server.stop();
});

it('converges after the server is killed during a push', async () => {
  const { pushRecords } = phone.services.api;
  jest
    .spyOn(phone.services.api, 'pushRecords')
    .mockImplementationOnce(pushRecords)
    .mockImplementationOnce((token, changes) => {
      setTimeout(() => server.stop('SIGKILL'), 5);
      return pushRecords(token, changes);
    });
  await phone.writeRecords({ places: PLACES });
  await waitForStatus(phone, 'failed');
  await tablet.dispatch(saveReminder(buildDraft()));

  await restartServer();

  await waitUntil(() => {
    expect(listStoredRecords(tablet).places.length).toBe(PLACES.length);
    expect(phone.select(selectReminders)).toHaveLength(1);
  });
  expect(listStoredRecords(tablet)).toEqual(listStoredRecords(phone));
});

it('resumes live updates after the server is killed and restarted', async () => {
  const openEventStream = jest.spyOn(tablet.services.api, 'openEventStream');
  await server.stop('SIGKILL');
  await restartServer();
  await waitUntil(() => expect(openEventStream).toHaveBeenCalled());

  await phone.dispatch(saveReminder(buildDraft()));

  await waitUntil(() => expect(tablet.select(selectReminders)).toHaveLength(1));
});
