import { selectOpenedTarget } from '../../../src/application/notifications/openedTargetSlice';
import { saveReminder } from '../../../src/application/reminderThunks';
import { buildDraft, buildTarget } from '../../../test/builders';
import { launchPhone, launchPhoneWithReminder } from '../../../test/phone';

describe('on a due alert', () => {
  let phone;
  let notifier;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder();
    notifier = phone.services.notifier;
    await phone.advanceTo('2027-03-10T07:00Z');
  });

  it.each([
    ['done', 'done'],
    ['dismiss', 'dismissed'],
    ['snooze', 'pending'],
  ])('%s leaves the occurrence %s', async (type, expectedStatus) => {
    await notifier.press(type);

    expect(phone.listHistory()).toEqual([`2027-03-10 ${expectedStatus}`]);
  });

  it('ignores a repeated done', async () => {
    await notifier.press('done');
    const expectedRecords = phone.listOccurrences();

    await notifier.press('done');

    expect(phone.listOccurrences()).toEqual(expectedRecords);
  });

  it('applies a stale notification to its own occurrence', async () => {
    const [staleNotification] = notifier.state.delivered;
    await phone.advanceTo('2027-03-11T07:00Z');

    await notifier.press('done', staleNotification);

    expect(phone.listHistory()).toEqual([
      '2027-03-10 done',
      '2027-03-11 pending',
    ]);
  });

  it('dismisses the occurrence from its snoozed alert', async () => {
    await notifier.press('snooze');
    await phone.advanceTo('2027-03-10T07:10Z');

    await notifier.press('dismiss');

    expect(phone.listHistory()).toEqual(['2027-03-10 dismissed']);
  });
});

describe('on an early alert', () => {
  let phone;
  let notifier;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder({
      recurrence: null,
      earlyOffsetsMin: [60],
    });
    notifier = phone.services.notifier;
    await phone.advanceTo('2027-03-10T06:00Z');
  });

  it.each([
    ['snooze', ['2027-03-10T06:10Z', '2027-03-10T07:00Z']],
    ['dismiss', ['2027-03-10T07:00Z']],
    ['done', []],
  ])('%s leaves alerts at %j', async (type, expectedTimes) => {
    await notifier.press(type);

    expect(phone.listAlertTimes()).toEqual(expectedTimes);
  });

  it('closes the notification on dismiss', async () => {
    await notifier.press('dismiss');

    expect(notifier.getDisplayed()).toEqual([]);
  });

  it('keeps the due alert when the snoozed alert is dismissed', async () => {
    await notifier.press('snooze');
    await phone.advanceTo('2027-03-10T06:10Z');

    await notifier.press('dismiss');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });

  it('ignores done once the reminder has another time', async () => {
    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '10:00' })),
    );

    await notifier.press('done');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T09:00Z']);
  });
});

describe('when the event starts the process', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder({}, { isInForeground: false });
    phone.terminate();
    await phone.advanceTo('2027-03-10T07:00Z');
  });

  function pressAtLaunch(type) {
    phone.startProcess();
    return phone.services.notifier.press(type);
  }

  it('schedules a snooze before the handler returns', async () => {
    await pressAtLaunch('snooze');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:10Z');
  });

  it('stores a snooze before the handler returns', async () => {
    await pressAtLaunch('snooze');

    const restartedPhone = await launchPhone({
      storedValues: phone.services.keyValueStore.values,
    });
    expect(restartedPhone.listOccurrences()).toMatchObject([
      { snoozedUntil: '2027-03-10T07:10:00.000Z' },
    ]);
  });

  it('holds the target of a tap for navigation', async () => {
    await pressAtLaunch('open');

    expect(phone.select(selectOpenedTarget)).toEqual(
      buildTarget(buildDraft(), '2027-03-10'),
    );
  });
});
