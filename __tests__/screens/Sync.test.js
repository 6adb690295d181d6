import { fireEvent, screen } from '@testing-library/react-native';

import { saveReminder } from '../../src/application/reminderThunks';
import { selectReminders } from '../../src/application/selectors';
import { deleteCloudData } from '../../src/application/sync/accountThunks';
import { recordsQuarantined } from '../../src/application/sync/syncReducers';
import { selectSyncStatus } from '../../src/application/sync/syncSelectors';
import { keySaved } from '../../src/application/sync/syncSlice';
import { formatSyncKey } from '../../src/domain/sync/syncKey';
import { buildDraft, buildId, buildReminder } from '../../test/builders';
import { launchPhone } from '../../test/phone';
import {
  pressControl,
  renderApp,
  renderPhone,
  runInAct,
} from '../../test/renderApp';
import { openSettings } from '../../test/settings';
import {
  createSyncKey,
  launchLinkedPhone,
  launchSyncedPhone,
  setConnected,
  syncPhones,
} from '../../test/syncedPhones';

const NEW_DRAFT = buildDraft({ id: buildId(2), title: 'Call home' });

let phone;
let services;

async function submitKey(text) {
  await fireEvent.changeText(screen.getByLabelText('Sync key'), text);
  await pressControl('Link');
}

async function openSyncScreen() {
  await openSettings();
  await pressControl('Devices and sync key');
}

async function replaceKeychainKey(syncKey) {
  await services.keychain.setSyncKey(syncKey);
  await syncPhones(phone);
}

beforeEach(async () => {
  phone = await launchSyncedPhone({
    records: { reminders: [buildReminder()] },
  });
  phone.dispatch(keySaved());
  services = phone.services;
});

afterEach(() => jest.clearAllTimers());

describe('turning sync on in Settings', () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await renderApp();
    await openSettings();
  });

  it('asks to save the new key until the user confirms', async () => {
    await pressControl('Sync, Off', 'switch');
    await pressControl('Close');
    await pressControl('Show key');
    await pressControl('I’ve saved it');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.queryByText('Show key')).toBeNull();
  });

  it('stays off and says why when the keychain fails', async () => {
    jest
      .spyOn(newPhone.services.keychain, 'setSyncKey')
      .mockRejectedValue(new Error('keychain is locked'));

    await pressControl('Sync, Off', 'switch');

    expect(screen.getByText(/Couldn’t access the sync key/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('the status in Settings', () => {
  async function renderSettings() {
    await renderPhone(phone);
    await openSettings();
  }

  it('shows the last sync time and the waiting changes while offline', async () => {
    await setConnected(phone, false);
    await phone.advanceTo('2027-03-09T08:43Z');
    await phone.dispatch(saveReminder(NEW_DRAFT));

    await renderSettings();

    expect(screen.getByText('Last synced 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Offline, 1 change waiting')).toBeOnTheScreen();
  });

  it('offers Retry after a failure', async () => {
    services.api.state.lostResponses = ['pullRecords'];
    await syncPhones(phone);
    services.api.state.lostResponses = [];
    await renderSettings();

    await pressControl('Retry');

    expect(screen.queryByText('Couldn’t sync')).toBeNull();
  });

  it('leads to the rejected records', async () => {
    services.api.server.state.recordQuota = 1;
    await phone.dispatch(saveReminder(NEW_DRAFT));
    await syncPhones(phone);
    await renderSettings();

    await pressControl('Review');

    expect(
      screen.getByLabelText(/^Call home, Cloud storage is full/),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['Copy', 'copiedText'],
  ['Share', 'sharedText'],
])('passes the key to another device through %s', async (label, field) => {
  await renderPhone(phone);
  await openSyncScreen();
  await pressControl(/^Link another device/);

  await pressControl(label);

  expect(services.sharing.state[field]).toBe(
    formatSyncKey(await services.keychain.getSyncKey()),
  );
});

describe('restoring a new phone with a key', () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await launchPhone({ server: services.api.server });
    await renderPhone(newPhone);
    await pressControl('Restore my reminders');
    await pressControl(/sync key/);
  });

  it('shows the reminders of a key typed in lower case', async () => {
    const syncKey = await services.keychain.getSyncKey();

    await submitKey(formatSyncKey(syncKey).toLowerCase());

    expect(screen.getAllByText('Vitamins')[0]).toBeOnTheScreen();
  });

  it.each([
    ['a malformed key', 'ABC', /^A sync key has 26 letters and digits/],
    ['an unknown key', createSyncKey(), /^Nothing is synced under this key/],
  ])('explains %s and stays off', async (description, text, expectedText) => {
    await submitKey(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(newPhone.select(selectSyncStatus)).toBe('off');
  });

  it('keeps the typed key when the server is unreachable', async () => {
    const syncKey = createSyncKey();
    newPhone.services.network.state.isConnected = false;

    await submitKey(syncKey);

    expect(screen.getByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(syncKey)).toBeOnTheScreen();
  });
});

describe('Delete cloud data', () => {
  beforeEach(async () => {
    await renderPhone(phone);
    await openSyncScreen();
    await pressControl('Delete cloud data');
  });

  it('turns sync off and keeps the reminders', async () => {
    await pressControl('Delete');

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(phone.select(selectReminders)).toHaveLength(1);
  });

  it('reports a failure and leaves sync on', async () => {
    services.network.state.isConnected = false;

    await pressControl('Delete');

    expect(screen.getByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
    expect(phone.select(selectSyncStatus)).toBe('synced');
  });
});

describe('the banners on the Schedule', () => {
  it('lead from a missing key to entering it', async () => {
    const syncKey = await services.keychain.getSyncKey();
    await replaceKeychainKey(null);
    await renderPhone(phone);

    await pressControl('Review');
    await pressControl('Enter a sync key');
    await submitKey(syncKey);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('lead from a missing key to a new one', async () => {
    await replaceKeychainKey(null);
    await renderPhone(phone);

    await pressControl('Review');
    await pressControl('Start with a new key');
    await pressControl('Create key');

    expect(screen.getByText('I’ve saved it')).toBeOnTheScreen();
  });

  it('lead from a changed key to merging', async () => {
    await replaceKeychainKey(createSyncKey());
    await renderPhone(phone);

    await pressControl('Review');
    await pressControl('Merge and sync');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('ask for an update while a reminder is quarantined', async () => {
    const reminders = [buildReminder({ id: buildId(2) })];
    phone.dispatch(recordsQuarantined({ reminders }));

    await renderPhone(phone);

    expect(screen.getByText(/^Update Zonebell/)).toBeOnTheScreen();
  });

  it('tell, until closed, that another device deleted the cloud data', async () => {
    const tablet = await launchLinkedPhone(phone);
    await renderPhone(phone);

    await runInAct(() => tablet.dispatch(deleteCloudData()));
    expect(screen.getByText(/^Sync is off because/)).toBeOnTheScreen();

    await pressControl('Close');
    expect(screen.queryByText(/^Sync is off because/)).toBeNull();
  });
});
