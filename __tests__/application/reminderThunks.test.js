import { snoozeOccurrence } from '../../src/application/occurrenceThunks';
import {
  deleteReminder,
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../src/application/reminderThunks';
import {
  selectBadgeCount,
  selectReminder,
} from '../../src/application/selectors';
import { selectSettings } from '../../src/application/settingsSlice';
import { undoUserAction } from '../../src/application/userAction';
import { buildDraft, buildTarget } from '../../test/builders';
import { launchPhoneWithReminder } from '../../test/phone';

const { id: reminderId } = buildDraft();
const firstTarget = buildTarget(buildDraft(), '2027-03-10');

async function launchWithSnoozedOccurrence(draftFields) {
  const phone = await launchPhoneWithReminder(draftFields);
  await phone.advanceTo('2027-03-10T07:00Z');
  await phone.dispatch(snoozeOccurrence(firstTarget, 60));
  await phone.advanceTo('2027-03-10T07:05Z');
  return phone;
}

describe('saveReminder', () => {
  it('creates no occurrences for dates before the save', async () => {
    const phone = await launchPhoneWithReminder({ wallDate: '2027-01-01' });

    expect(phone.listHistory()).toEqual([]);
  });

  it('omits an early alert that is already in the past', async () => {
    const phone = await launchPhoneWithReminder({
      recurrence: null,
      earlyOffsetsMin: [5, 1440],
    });

    expect(phone.listAlertTimes()).toEqual([
      '2027-03-10T06:55Z',
      '2027-03-10T07:00Z',
    ]);
  });

  it('replaces the snooze of a one-off with its new time', async () => {
    const phone = await launchWithSnoozedOccurrence({ recurrence: null });

    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '08:30' })),
    );

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:30Z']);
  });

  it('dismisses the pending occurrence of a rescheduled one-off', async () => {
    const phone = await launchWithSnoozedOccurrence({ recurrence: null });

    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '08:30' })),
    );

    expect(phone.listHistory()).toEqual(['2027-03-10 dismissed']);
  });

  it('removes the displayed notification of a rescheduled one-off', async () => {
    const phone = await launchWithSnoozedOccurrence({ recurrence: null });

    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '08:30' })),
    );

    expect(phone.services.notifier.getDisplayed()).toEqual([]);
  });

  it('keeps displaying a snooze that was set after rescheduling a one-off', async () => {
    const phone = await launchWithSnoozedOccurrence({ recurrence: null });
    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '08:30' })),
    );

    await phone.dispatch(snoozeOccurrence(firstTarget, 5));
    await phone.advanceTo('2027-03-10T07:10Z');

    expect(phone.services.notifier.getDisplayed()).toMatchObject([
      { kind: 'snooze' },
    ]);
  });

  it('keeps the snooze when only the notes change', async () => {
    const phone = await launchWithSnoozedOccurrence({ recurrence: null });

    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, notes: 'With water' })),
    );

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T08:00Z']);
  });

  it('leaves one occurrence on a day whose time changed after an early snooze', async () => {
    const phone = await launchPhoneWithReminder({ earlyOffsetsMin: [60] });
    await phone.advanceTo('2027-03-10T06:00Z');
    await phone.services.notifier.press('snooze');

    await phone.dispatch(saveReminder(buildDraft({ wallTime: '10:00' })));
    await phone.advanceTo('2027-03-10T12:00Z');

    expect(phone.listOccurrences()).toMatchObject([
      { dueUtc: '2027-03-10T09:00:00.000Z', status: 'pending' },
    ]);
  });

  it('alerts for a paused reminder that becomes a one-off', async () => {
    const phone = await launchPhoneWithReminder();
    await phone.dispatch(pauseReminder(reminderId));

    await phone.dispatch(saveReminder(buildDraft({ recurrence: null })));

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });

  it('advances updatedAt when the clock has moved backwards', async () => {
    const phone = await launchPhoneWithReminder();
    await phone.advanceTo('2027-03-08T00:00Z');

    await phone.dispatch(saveReminder(buildDraft({ title: 'Iron' })));

    expect(phone.select(selectReminder, reminderId).updatedAt).toBe(
      '2027-03-09T08:41:00.001Z',
    );
  });

  it('lists the saved zone first among the recent zones, once', async () => {
    const phone = await launchPhoneWithReminder({ tz: 'Asia/Tokyo' });

    await phone.dispatch(saveReminder(buildDraft({ tz: 'Europe/Lisbon' })));
    await phone.dispatch(saveReminder(buildDraft({ tz: 'Asia/Tokyo' })));

    expect(phone.select(selectSettings).recentZones).toEqual([
      'Asia/Tokyo',
      'Europe/Lisbon',
    ]);
  });
});

describe('pauseReminder', () => {
  it('cancels the alerts and the snooze', async () => {
    const phone = await launchWithSnoozedOccurrence();

    await phone.dispatch(pauseReminder(reminderId));

    expect(phone.listAlertTimes()).toEqual([]);
  });

  it('keeps an occurrence that came due just before the pause', async () => {
    const phone = await launchPhoneWithReminder();
    phone.services.clock.setNowMs(Date.parse('2027-03-10T07:00:01Z'));

    await phone.dispatch(pauseReminder(reminderId));

    expect(phone.listHistory()).toEqual(['2027-03-10 pending']);
  });
});

describe('resumeReminder', () => {
  it('creates no occurrences for the paused days', async () => {
    const phone = await launchPhoneWithReminder();
    await phone.dispatch(pauseReminder(reminderId));
    await phone.advanceTo('2027-03-12T12:00Z');

    await phone.dispatch(resumeReminder(reminderId));
    await phone.advanceTo('2027-03-13T12:00Z');

    expect(phone.listHistory()).toEqual(['2027-03-13 pending']);
  });
});

describe('deleteReminder', () => {
  it('cancels the alerts and the snooze', async () => {
    const phone = await launchWithSnoozedOccurrence();

    await phone.dispatch(deleteReminder(reminderId));

    expect(phone.listAlertTimes()).toEqual([]);
  });

  it('removes its pending occurrences from the badge', async () => {
    const phone = await launchWithSnoozedOccurrence();

    await phone.dispatch(deleteReminder(reminderId));

    expect(phone.select(selectBadgeCount)).toBe(0);
  });

  it('leaves the occurrence records unchanged', async () => {
    const phone = await launchWithSnoozedOccurrence();
    const expectedRecords = phone.listOccurrences();

    await phone.dispatch(deleteReminder(reminderId));

    expect(phone.listOccurrences()).toEqual(expectedRecords);
  });

  it('schedules the same alerts again after Undo', async () => {
    const phone = await launchWithSnoozedOccurrence();
    const expectedTimes = phone.listAlertTimes();
    const snapshot = await phone.dispatch(deleteReminder(reminderId));

    await phone.dispatch(undoUserAction(snapshot));

    expect(phone.listAlertTimes()).toEqual(expectedTimes);
  });
});
