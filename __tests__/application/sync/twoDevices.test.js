import {
  markOccurrenceDone,
  snoozeOccurrence,
} from '../../../src/application/occurrenceThunks';
import {
  deleteReminder,
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import {
  selectBadgeCount,
  selectReminder,
} from '../../../src/application/selectors';
import {
  disableSync,
  linkWithKey,
} from '../../../src/application/sync/accountThunks';
import { exportText, replaceWithText } from '../../../test/backups';
import { buildDraft, buildReminder, buildTarget } from '../../../test/builders';
import { flushPromises } from '../../../test/phone';
import { skipNextOccurrence } from '../../../test/skipNextOccurrence';
import {
  launchLinkedPhone,
  launchSecondPhone,
  launchSyncedPhone,
  setConnected,
  syncPhones,
  turnSyncOn,
} from '../../../test/syncedPhones';

const REMINDER = buildReminder();
const FIRST_TARGET = buildTarget(REMINDER, '2027-03-10');
const TWO_PENDING_DAYS = ['2027-03-10 pending', '2027-03-11 pending'];

let phone;
let tablet;

function getTitle(device) {
  return device.select(selectReminder, REMINDER.id)?.title;
}

function renameReminder(device, title) {
  return device.dispatch(saveReminder(buildDraft({ title })));
}

async function advanceBothTo(isoTime) {
  await phone.advanceTo(isoTime);
  await tablet.advanceTo(isoTime);
}

beforeEach(async () => {
  phone = await launchSyncedPhone({ records: { reminders: [REMINDER] } });
  tablet = await launchLinkedPhone(phone);
});

afterEach(() => jest.clearAllTimers());

describe('a pulled change', () => {
  it('reschedules the alerts', async () => {
    await phone.dispatch(saveReminder(buildDraft({ wallTime: '09:30' })));

    await syncPhones(phone);

    expect(tablet.listAlertTimes()[0]).toBe('2027-03-10T08:30Z');
  });

  it('clears the badge and the displayed notification', async () => {
    await advanceBothTo('2027-03-10T07:00Z');
    const setBadge = jest.spyOn(tablet.services.notifier, 'setBadge');

    await phone.services.notifier.press('done');
    await flushPromises();

    expect(setBadge).toHaveBeenLastCalledWith(0);
    expect(await tablet.services.notifier.listDisplayed()).toEqual([]);
  });
});

describe('after a device was offline', () => {
  beforeEach(() => setConnected(tablet, false));

  it('keeps Done over the same occurrence generated later', async () => {
    await setConnected(phone, false);
    await phone.advanceTo('2027-03-10T07:00Z');
    await phone.dispatch(markOccurrenceDone(FIRST_TARGET));
    await tablet.advanceTo('2027-03-10T09:00Z');

    await setConnected(tablet, true);
    await setConnected(phone, true);

    for (const device of [phone, tablet]) {
      expect(device.listHistory()).toEqual(['2027-03-10 done']);
      expect(device.select(selectBadgeCount)).toBe(0);
    }
  });

  it('keeps a deletion over a later skip', async () => {
    await phone.advanceTo('2027-03-10T06:00Z');
    await phone.dispatch(deleteReminder(REMINDER.id));
    await syncPhones(phone);
    await advanceBothTo('2027-03-10T07:30Z');
    await tablet.dispatch(skipNextOccurrence(REMINDER.id));

    await setConnected(tablet, true);

    for (const device of [phone, tablet]) {
      expect(getTitle(device)).toBeUndefined();
      expect(device.listAlertTimes()).toEqual([]);
      expect(device.select(selectBadgeCount)).toBe(0);
    }
  });

  it('delivers an edit that predates the other device’s last pull', async () => {
    await advanceBothTo('2027-03-09T10:00Z');
    await renameReminder(tablet, 'Edited offline');
    await advanceBothTo('2027-03-09T12:00Z');
    await syncPhones(phone);
    await advanceBothTo('2027-03-09T20:00Z');

    await setConnected(tablet, true);

    expect(getTitle(phone)).toBe('Edited offline');
  });

  it('keeps the later of two edits, whichever is pushed first', async () => {
    await phone.advanceTo('2027-03-09T10:00Z');
    await renameReminder(phone, 'Earlier');
    await syncPhones(phone);
    await tablet.advanceTo('2027-03-09T11:00Z');
    await renameReminder(tablet, 'Later');

    await setConnected(tablet, true);

    expect([getTitle(phone), getTitle(tablet)]).toEqual(['Later', 'Later']);
  });

  it('keeps the first pushed of two simultaneous edits', async () => {
    await renameReminder(phone, 'First');
    await renameReminder(tablet, 'Second');
    await syncPhones(phone);

    await setConnected(tablet, true);

    expect([getTitle(phone), getTitle(tablet)]).toEqual(['First', 'First']);
  });

  it('adds no occurrence for the days of a pause', async () => {
    await phone.dispatch(pauseReminder(REMINDER.id));
    await advanceBothTo('2027-03-12T12:00Z');
    await phone.dispatch(resumeReminder(REMINDER.id));
    await syncPhones(phone);

    await setConnected(tablet, true);

    expect([phone.listHistory(), tablet.listHistory()]).toEqual([[], []]);
  });

  it('keeps the occurrences of a reminder that was only renamed', async () => {
    await renameReminder(phone, 'Renamed');
    await syncPhones(phone);
    await tablet.advanceTo('2027-03-11T12:00Z');

    await setConnected(tablet, true);

    expect(tablet.listHistory()).toEqual(TWO_PENDING_DAYS);
  });

  it('keeps an occurrence that was marked done during a pause', async () => {
    await phone.dispatch(pauseReminder(REMINDER.id));
    await syncPhones(phone);
    await advanceBothTo('2027-03-11T12:00Z');
    await tablet.dispatch(markOccurrenceDone(FIRST_TARGET));

    await setConnected(tablet, true);

    expect(phone.listHistory()).toEqual(['2027-03-10 done']);
  });

  it('keeps Done over a later pause that clears a snooze', async () => {
    await advanceBothTo('2027-03-10T07:00Z');
    await tablet.dispatch(snoozeOccurrence(FIRST_TARGET, 60));
    await advanceBothTo('2027-03-10T07:10Z');
    await phone.dispatch(markOccurrenceDone(FIRST_TARGET));
    await syncPhones(phone);
    await advanceBothTo('2027-03-10T07:20Z');
    await tablet.dispatch(pauseReminder(REMINDER.id));

    await setConnected(tablet, true);

    expect(phone.listHistory()).toEqual(['2027-03-10 done']);
    expect(tablet.listHistory()).toEqual(['2027-03-10 done']);
  });
});

describe('linking to an account with a newer version of a reminder', () => {
  beforeEach(async () => {
    await tablet.dispatch(disableSync());
    await phone.dispatch(pauseReminder(REMINDER.id));
    await syncPhones(phone);
  });

  it('keeps the history of a device that never synced', async () => {
    const records = { reminders: [REMINDER] };
    const newPhone = await launchSecondPhone(phone, { records });
    await newPhone.advanceTo('2027-03-11T12:00Z');

    await turnSyncOn(newPhone);

    expect(newPhone.listHistory()).toEqual(TWO_PENDING_DAYS);
    expect(phone.listHistory()).toEqual(TWO_PENDING_DAYS);
  });

  it('keeps the history from the time that sync was off', async () => {
    await tablet.advanceTo('2027-03-11T12:00Z');

    await turnSyncOn(tablet);

    expect(tablet.listHistory()).toEqual(TWO_PENDING_DAYS);
  });
});

it('adds no backlog from a pause while the key was missing', async () => {
  const syncKey = await tablet.services.keychain.getSyncKey();
  await tablet.services.keychain.setSyncKey(null);
  await phone.dispatch(pauseReminder(REMINDER.id));
  await syncPhones(phone);
  await advanceBothTo('2027-03-16T12:00Z');

  await tablet.dispatch(linkWithKey(syncKey));
  await flushPromises();

  expect([phone.listHistory(), tablet.listHistory()]).toEqual([[], []]);
});

it('brings no done occurrence back after a kill between two pages', async () => {
  await phone.advanceTo('2027-03-10T07:00Z');
  await phone.dispatch(markOccurrenceDone(FIRST_TARGET));
  await syncPhones(phone);
  const newPhone = await launchSecondPhone(phone, { now: '2027-03-10T09:00Z' });
  const { api } = newPhone.services;
  api.server.state.pageSize = 1;
  const { pullRecords } = api;
  jest
    .spyOn(api, 'pullRecords')
    .mockImplementationOnce(pullRecords)
    .mockImplementationOnce(() => new Promise(() => {}));
  await turnSyncOn(newPhone);
  const setBadge = jest.spyOn(newPhone.services.notifier, 'setBadge');

  await newPhone.launch();

  expect(newPhone.listHistory()).toEqual(['2027-03-10 done']);
  expect(setBadge).not.toHaveBeenCalledWith(1);
});

describe('after the server’s database is restored', () => {
  let restoreDatabase;

  beforeEach(() => {
    restoreDatabase = phone.services.api.server.backUpDatabase();
  });

  it('keeps a later deletion on old and new devices', async () => {
    await phone.dispatch(deleteReminder(REMINDER.id));
    await syncPhones(phone);
    restoreDatabase();
    const newPhone = await launchLinkedPhone(phone);

    await syncPhones(phone, tablet, newPhone);

    for (const device of [phone, tablet, newPhone]) {
      expect(getTitle(device)).toBeUndefined();
    }
  });

  it('keeps synced history when the reminder is newer on the server', async () => {
    await setConnected(phone, false);
    await tablet.advanceTo('2027-03-11T12:00Z');
    await syncPhones(tablet);
    await setConnected(tablet, false);
    restoreDatabase();
    await phone.dispatch(pauseReminder(REMINDER.id));
    await setConnected(phone, true);

    await setConnected(tablet, true);

    expect(tablet.listHistory()).toEqual(TWO_PENDING_DAYS);
    expect(phone.listHistory()).toEqual(TWO_PENDING_DAYS);
  });
});

it('restores a synced deletion on both devices through Replace', async () => {
  const text = await exportText(phone);
  await phone.dispatch(deleteReminder(REMINDER.id));
  await syncPhones(phone);

  await replaceWithText(phone, text);
  await syncPhones(phone);

  expect([getTitle(phone), getTitle(tablet)]).toEqual(['Vitamins', 'Vitamins']);
});
