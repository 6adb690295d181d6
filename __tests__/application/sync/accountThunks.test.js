import { selectReminders } from '../../../src/application/selectors';
import {
  acceptChangedKey,
  deleteCloudData,
  disableSync,
  enableSync,
  linkWithKey,
  startWithNewKey,
} from '../../../src/application/sync/accountThunks';
import {
  selectIsKeyUnsaved,
  selectSyncStatus,
} from '../../../src/application/sync/syncSelectors';
import { selectSync } from '../../../src/application/sync/syncSlice';
import { runSync } from '../../../src/application/sync/syncThunks';
import { buildId, buildReminder } from '../../../test/builders';
import { flushPromises, launchPhone } from '../../../test/phone';
import {
  createSyncKey,
  delayNextResponse,
  launchLinkedPhone,
  launchSyncedPhone,
  setConnected,
  syncPhones,
  turnSyncOn,
} from '../../../test/syncedPhones';

let phone;

function getSyncKey(device) {
  return device.services.keychain.getSyncKey();
}

function listTitles(device) {
  return device
    .select(selectReminders)
    .map(({ title }) => title)
    .sort();
}

/** A phone with another account on the same server. */
function launchUnlinkedPhone() {
  return launchSyncedPhone({
    server: phone.services.api.server,
    records: { reminders: [buildReminder({ id: buildId(2), title: 'Other' })] },
  });
}

beforeEach(async () => {
  phone = await launchSyncedPhone({
    records: { reminders: [buildReminder({ title: 'Mine' })] },
  });
});

afterEach(() => jest.clearAllTimers());

describe('turning sync on', () => {
  it('generates a key', async () => {
    expect(await getSyncKey(phone)).toMatch(/^[0-9A-HJKMNP-TV-Z]{26}$/);
  });

  it('asks to save a generated key', () => {
    expect(phone.select(selectIsKeyUnsaved)).toBe(true);
  });

  it('keeps the key out of the device storage', async () => {
    const storedText = JSON.stringify(phone.services.keyValueStore.values);

    expect(storedText).not.toContain(await getSyncKey(phone));
  });

  it('uses a key that is already in the keychain', async () => {
    const tablet = await launchLinkedPhone(phone);

    expect(listTitles(tablet)).toEqual(['Mine']);
    expect(tablet.select(selectIsKeyUnsaved)).toBe(false);
  });

  it('works without a connection', async () => {
    const newPhone = await launchPhone();
    await setConnected(newPhone, false);

    await turnSyncOn(newPhone);

    expect(newPhone.select(selectSyncStatus)).toBe('offline');
  });

  it('generates no key when the keychain cannot be read', async () => {
    const newPhone = await launchPhone();
    jest
      .spyOn(newPhone.services.keychain, 'getSyncKey')
      .mockRejectedValueOnce(new Error('keychain is locked'));

    await expect(newPhone.dispatch(enableSync())).rejects.toThrow('locked');

    expect(await getSyncKey(newPhone)).toBeNull();
    expect(newPhone.select(selectSyncStatus)).toBe('off');
  });
});

describe('entering a key', () => {
  it('merges the records of both devices', async () => {
    const otherPhone = await launchUnlinkedPhone();

    await phone.dispatch(linkWithKey(await getSyncKey(otherPhone)));
    await flushPromises();

    expect(listTitles(phone)).toEqual(['Mine', 'Other']);
    expect(listTitles(otherPhone)).toEqual(['Mine', 'Other']);
  });

  it('merges also while a pull from the previous account is in flight', async () => {
    const otherPhone = await launchUnlinkedPhone();
    const sendResponse = delayNextResponse(phone.services.api, 'pullRecords');
    phone.dispatch(runSync());
    await flushPromises();

    await phone.dispatch(linkWithKey(await getSyncKey(otherPhone)));
    await sendResponse();

    expect(listTitles(otherPhone)).toEqual(['Mine', 'Other']);
  });

  it('keeps the current key when the server does not know the typed one', async () => {
    const currentKey = await getSyncKey(phone);

    await expect(
      phone.dispatch(linkWithKey(createSyncKey())),
    ).rejects.toMatchObject({ status: 401 });

    expect(await getSyncKey(phone)).toBe(currentKey);
  });

  it('keeps the current key when the user cancels before the response', async () => {
    const currentKey = await getSyncKey(phone);
    const otherKey = await getSyncKey(await launchUnlinkedPhone());

    await phone.dispatch(linkWithKey(otherKey, AbortSignal.abort()));

    expect(await getSyncKey(phone)).toBe(currentKey);
  });
});

describe('when the keychain’s key changes by itself', () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await launchUnlinkedPhone();
    await phone.services.keychain.setSyncKey(await getSyncKey(otherPhone));
    await phone.services.device.setForeground(true);
  });

  it('exchanges nothing with the new account', () => {
    expect(phone.select(selectSyncStatus)).toBe('keyChanged');
    expect(listTitles(phone)).toEqual(['Mine']);
    expect(listTitles(otherPhone)).toEqual(['Other']);
  });

  it('still asks after sync is turned off and on', async () => {
    await phone.dispatch(disableSync());

    await turnSyncOn(phone);

    expect(phone.select(selectSyncStatus)).toBe('keyChanged');
  });

  it('merges once the user accepts', async () => {
    await phone.dispatch(acceptChangedKey());
    await flushPromises();

    expect(listTitles(otherPhone)).toEqual(['Mine', 'Other']);
  });
});

describe('when sync is on and the keychain has no key', () => {
  beforeEach(async () => {
    await phone.services.keychain.setSyncKey(null);
    await phone.launch();
  });

  it('waits without generating one', async () => {
    expect(phone.select(selectSyncStatus)).toBe('keyMissing');
    expect(await getSyncKey(phone)).toBeNull();
  });

  it('uploads every record after the user starts with a new key', async () => {
    await phone.dispatch(startWithNewKey());
    await flushPromises();

    expect(listTitles(await launchLinkedPhone(phone))).toEqual(['Mine']);
  });
});

describe('deleting the cloud data', () => {
  let tablet;
  let revokedKey;

  beforeEach(async () => {
    tablet = await launchLinkedPhone(phone);
    revokedKey = await getSyncKey(phone);
    await phone.dispatch(deleteCloudData());
    await syncPhones(tablet);
  });

  it('turns sync off on every device', () => {
    expect(phone.select(selectSyncStatus)).toBe('off');
    expect(tablet.select(selectSyncStatus)).toBe('off');
  });

  it('keeps the records of every device', () => {
    expect(listTitles(phone)).toEqual(['Mine']);
    expect(listTitles(tablet)).toEqual(['Mine']);
  });

  it('shows a notice only on the other devices', () => {
    expect(phone.select(selectSync).isDeletionNoticeVisible).toBe(false);
    expect(tablet.select(selectSync).isDeletionNoticeVisible).toBe(true);
  });

  it('replaces the revoked key at the next activation', async () => {
    await turnSyncOn(phone);

    expect(await getSyncKey(phone)).not.toBe(revokedKey);
    expect(listTitles(await launchLinkedPhone(phone))).toEqual(['Mine']);
  });

  it('keeps a key that another device has since put in the keychain', async () => {
    await turnSyncOn(phone);
    await tablet.services.keychain.setSyncKey(await getSyncKey(phone));

    await turnSyncOn(tablet);

    expect(await getSyncKey(tablet)).toBe(await getSyncKey(phone));
    expect(tablet.select(selectSyncStatus)).toBe('synced');
  });
});

it('completes a deletion that is repeated after a lost response', async () => {
  phone.services.api.state.lostResponses = ['deleteAccount'];
  await expect(phone.dispatch(deleteCloudData())).rejects.toThrow('timeout');

  await phone.dispatch(deleteCloudData());

  expect(phone.select(selectSyncStatus)).toBe('off');
});
