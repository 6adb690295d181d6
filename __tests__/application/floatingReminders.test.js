import { selectBadgeCount } from '../../src/application/selectors';
import { buildOccurrence, buildReminder } from '../../test/builders';
import { launchPhone, launchPhoneWithReminder } from '../../test/phone';

function listDeliveredDates(phone) {
  return phone.services.notifier.state.delivered.map(
    ({ target }) => target.wallDate,
  );
}

describe('eastward travel past the wall time', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder({
      floating: true,
      wallTime: '09:00',
      earlyOffsetsMin: [],
    });
    await phone.advanceTo('2027-03-10T05:00+01:00');
    await phone.travelTo('Asia/Tokyo');
  });

  it('makes the occurrence pending at once', () => {
    expect(phone.listHistory()).toEqual(['2027-03-10 pending']);
  });

  it('alerts at once', () => {
    expect(listDeliveredDates(phone)).toEqual(['2027-03-10']);
  });

  it('does not alert again at the time of the previous zone', async () => {
    await phone.advanceTo('2027-03-10T09:00+01:00');

    expect(listDeliveredDates(phone)).toEqual(['2027-03-10']);
  });
});

describe('westward travel across the date line after the alert', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder(
      { floating: true, wallDate: '2027-03-20', wallTime: '12:00' },
      { zone: 'Asia/Tokyo' },
    );
  });

  it('schedules no second alert for that date', async () => {
    await phone.advanceTo('2027-03-20T09:00-07:00');

    await phone.travelTo('America/Los_Angeles');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-21T19:00Z');
  });

  it('keeps the occurrence pending', async () => {
    await phone.advanceTo('2027-03-20T09:00-07:00');

    await phone.travelTo('America/Los_Angeles');

    expect(phone.select(selectBadgeCount)).toBe(1);
  });

  it('schedules no second alert when the app was closed for the first', async () => {
    phone.terminate();
    await phone.advanceTo('2027-03-20T09:00-07:00');
    await phone.travelTo('America/Los_Angeles');

    await phone.launch();

    expect(phone.listAlertTimes()[0]).toBe('2027-03-21T19:00Z');
  });
});

it('keeps an alert that the system postponed during westward travel', async () => {
  const phone = await launchPhoneWithReminder({ floating: true });
  phone.terminate();
  await phone.travelTo('America/New_York');
  phone.services.clock.setNowMs(Date.parse('2027-03-10T06:00-05:00'));

  await phone.launch();

  expect(phone.listAlertTimes()[0]).toBe('2027-03-10T13:00Z');
});

it('keeps an alert after westward travel with an exhausted alert window', async () => {
  const phone = await launchPhoneWithReminder({
    floating: true,
    earlyOffsetsMin: [5, 10, 15, 30, 60],
  });
  phone.terminate();
  await phone.travelTo('America/New_York');
  await phone.advanceTo('2027-03-22T06:00-04:00');

  await phone.launch();

  expect(phone.listAlertTimes()).toContain('2027-03-22T12:00Z');
});

it('makes a date pending that had passed where the reminder was saved', async () => {
  const phone = await launchPhoneWithReminder(
    { floating: true, wallDate: '2027-03-20', wallTime: '12:00' },
    { zone: 'Asia/Tokyo', now: '2027-03-20T15:00+09:00' },
  );
  await phone.advanceTo('2027-03-20T09:00-07:00');
  await phone.travelTo('America/Los_Angeles');

  await phone.advanceTo('2027-03-20T12:00-07:00');

  expect(phone.listHistory()).toEqual(['2027-03-20 pending']);
});

describe('an occurrence deleted on another device before it is due here', () => {
  let phone;

  beforeEach(async () => {
    const reminder = buildReminder({ floating: true, tz: 'Asia/Tokyo' });
    const now = '2027-03-10T00:00:00.000Z';
    const tombstone = buildOccurrence(reminder, '2027-03-10', {
      deleted: true,
      titleSnapshot: '',
      updatedAt: now,
    });
    phone = await launchPhone({
      now,
      records: { reminders: [reminder], occurrences: [tombstone] },
    });
    await phone.advanceTo('2027-03-10T07:00Z');
  });

  it('keeps its notification displayed', () => {
    expect(phone.services.notifier.getDisplayed()).toHaveLength(1);
  });

  it('can be snoozed', async () => {
    await phone.services.notifier.press('snooze');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:10Z');
  });
});

describe('an occurrence that came due only on another device', () => {
  function launchWithSyncedOccurrence({ zone, otherZone, status }) {
    const reminder = buildReminder({
      floating: true,
      tz: otherZone,
      autoDismiss: status === 'dismissed',
      nextWallDate: '2027-03-11',
    });
    const occurrence = buildOccurrence(reminder, '2027-03-10', { status });
    const records = { reminders: [reminder], occurrences: [occurrence] };
    return launchPhone({ zone, now: occurrence.dueUtc, records });
  }

  const pendingInBerlin = {
    zone: 'Pacific/Honolulu',
    otherZone: 'Europe/Berlin',
    status: 'pending',
  };

  it('alerts at the wall time of this device despite an auto-dismissal', async () => {
    const phone = await launchWithSyncedOccurrence({
      zone: 'Europe/Berlin',
      otherZone: 'Asia/Tokyo',
      status: 'dismissed',
    });

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it.each([
    ['2027-03-10T17:59Z', 0],
    ['2027-03-10T18:00Z', 1],
  ])('at %s counts %i toward the badge', async (isoTime, expectedCount) => {
    const phone = await launchWithSyncedOccurrence(pendingInBerlin);

    await phone.advanceTo(isoTime);

    expect(phone.select(selectBadgeCount)).toBe(expectedCount);
  });
});
