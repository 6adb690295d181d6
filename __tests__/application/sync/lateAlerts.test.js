import {
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import { buildDraft, buildReminder } from '../../../test/builders';
import {
  launchLinkedPhone,
  launchSyncedPhone,
  setConnected,
  syncPhones,
} from '../../../test/syncedPhones';

let phone;
let tablet;

function listRungTimes(device) {
  return device.services.notifier.state.delivered.map(({ fireAtMs }) =>
    new Date(fireAtMs).toISOString().slice(11, 16),
  );
}

async function reconnectPhoneAt(isoTime) {
  await syncPhones(tablet);
  await phone.advanceTo(isoTime);
  await setConnected(phone, true);
}

// The reminder is due at 07:00Z.
beforeEach(async () => {
  tablet = await launchSyncedPhone({
    records: { reminders: [buildReminder()] },
  });
  phone = await launchLinkedPhone(tablet);
  await setConnected(phone, false);
});

afterEach(() => jest.clearAllTimers());

describe('a reminder that another device moved to 05:00Z', () => {
  beforeEach(() =>
    tablet.dispatch(saveReminder(buildDraft({ wallTime: '06:00' }))),
  );

  it('rings once when it is pulled shortly after that time', async () => {
    await reconnectPhoneAt('2027-03-10T05:02Z');
    await syncPhones(phone);

    expect(listRungTimes(phone)).toEqual(['05:00']);
    expect(phone.services.notifier.getDisplayed()).toHaveLength(1);
  });

  it('does not ring when it is pulled over an hour late', async () => {
    await reconnectPhoneAt('2027-03-10T06:01Z');

    expect(listRungTimes(phone)).toEqual([]);
  });

  it('does not ring when it is already done', async () => {
    await tablet.advanceTo('2027-03-10T05:00Z');
    await tablet.services.notifier.press('done');

    await reconnectPhoneAt('2027-03-10T05:02Z');

    expect(listRungTimes(phone)).toEqual([]);
  });

  it('does not ring on a device that links afterwards', async () => {
    await syncPhones(tablet);

    const newPhone = await launchLinkedPhone(tablet, {
      now: '2027-03-10T05:02Z',
    });

    expect(listRungTimes(newPhone)).toEqual([]);
  });
});

it('does not ring again for a reminder that was only renamed', async () => {
  await tablet.dispatch(saveReminder(buildDraft({ title: 'Renamed' })));

  await reconnectPhoneAt('2027-03-10T07:02Z');

  expect(listRungTimes(phone)).toEqual(['07:00']);
});

it('does not ring for a time that passed before a resume', async () => {
  await tablet.dispatch(pauseReminder(buildDraft().id));
  await reconnectPhoneAt('2027-03-09T12:00Z');
  await tablet.advanceTo('2027-03-10T07:01Z');
  await phone.advanceTo('2027-03-10T07:01Z');

  await tablet.dispatch(resumeReminder(buildDraft().id));
  await syncPhones(tablet);

  expect(listRungTimes(phone)).toEqual([]);
});
