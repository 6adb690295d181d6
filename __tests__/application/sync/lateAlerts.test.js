import { selectAlertStatus } from '../../../src/application/notifications/alertStatusSlice';
import {
  markOccurrenceDone,
  restoreOccurrence,
} from '../../../src/application/occurrenceThunks';
import {
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import { undoUserAction } from '../../../src/application/userAction';
import { buildDraft, buildReminder, buildTarget } from '../../../test/builders';
import {
  launchLinkedPhone,
  launchSyncedPhone,
  setConnected,
  syncPhones,
} from '../../../test/syncedPhones';

const FIRST_TARGET = buildTarget(buildReminder(), '2027-03-10');

let phone;
let tablet;

function listDeliveredTimes(device) {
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

    expect(listDeliveredTimes(phone)).toEqual(['05:00']);
    expect(phone.services.notifier.getDisplayed()).toHaveLength(1);
  });

  it('reports a notification that fails to display', async () => {
    // In the background, no live update starts an additional refill.
    await phone.services.device.setForeground(false);
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockImplementation(async notifications =>
        notifications
          .filter(({ fireAtMs }) => fireAtMs <= phone.services.clock.getNowMs())
          .map(({ id }) => id),
      );

    await reconnectPhoneAt('2027-03-10T05:02Z');

    expect(phone.select(selectAlertStatus).hasSchedulingFailed).toBe(true);
  });

  it('does not ring when it is pulled over an hour late', async () => {
    await reconnectPhoneAt('2027-03-10T06:01Z');

    expect(listDeliveredTimes(phone)).toEqual([]);
  });

  it('does not ring when it is already done', async () => {
    await tablet.advanceTo('2027-03-10T05:00Z');
    await tablet.services.notifier.press('done');

    await reconnectPhoneAt('2027-03-10T05:02Z');

    expect(listDeliveredTimes(phone)).toEqual([]);
  });

  it('does not ring on a device that links afterwards', async () => {
    await syncPhones(tablet);

    const newPhone = await launchLinkedPhone(tablet, {
      now: '2027-03-10T05:02Z',
    });

    expect(listDeliveredTimes(newPhone)).toEqual([]);
  });
});

it('does not ring again for a reminder that was only renamed', async () => {
  await tablet.dispatch(saveReminder(buildDraft({ title: 'Renamed' })));

  await reconnectPhoneAt('2027-03-10T07:02Z');

  expect(listDeliveredTimes(phone)).toEqual(['07:00']);
});

it('does not ring for a time that passed before a resume', async () => {
  await tablet.dispatch(pauseReminder(buildDraft().id));
  await reconnectPhoneAt('2027-03-09T12:00Z');
  await tablet.advanceTo('2027-03-10T07:01Z');
  await phone.advanceTo('2027-03-10T07:01Z');

  await tablet.dispatch(resumeReminder(buildDraft().id));
  await syncPhones(tablet);

  expect(listDeliveredTimes(phone)).toEqual([]);
});

it('rings for an occurrence that another device restored before its due time', async () => {
  await tablet.dispatch(markOccurrenceDone(FIRST_TARGET));
  await reconnectPhoneAt('2027-03-09T12:00Z');
  await setConnected(phone, false);
  await tablet.dispatch(restoreOccurrence(FIRST_TARGET));

  await reconnectPhoneAt('2027-03-10T07:02Z');

  expect(listDeliveredTimes(phone)).toEqual(['07:00']);
});

it('does not ring again when another device undoes Done after the alert', async () => {
  await tablet.advanceTo('2027-03-10T07:01Z');
  const snapshot = await tablet.dispatch(markOccurrenceDone(FIRST_TARGET));
  await reconnectPhoneAt('2027-03-10T07:01Z');

  await tablet.dispatch(undoUserAction(snapshot));
  await syncPhones(tablet);

  expect(listDeliveredTimes(phone)).toEqual(['07:00']);
});
