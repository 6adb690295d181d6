import {
  deleteOccurrences,
  dismissOccurrences,
  markOccurrenceDone,
  restoreOccurrence,
  skipOccurrence,
  snoozeOccurrence,
} from '../../src/application/occurrenceThunks';
import {
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../src/application/reminderThunks';
import { selectReminder } from '../../src/application/selectors';
import { undoUserAction } from '../../src/application/userAction';
import { buildDraft, buildTarget } from '../../test/builders';
import { launchPhoneWithReminder } from '../../test/phone';

const { id: reminderId } = buildDraft();
const firstTarget = buildTarget(buildDraft(), '2027-03-10');

async function launchAtDueTime(draftFields) {
  const phone = await launchPhoneWithReminder(draftFields);
  await phone.advanceTo('2027-03-10T07:00Z');
  return phone;
}

describe('markOccurrenceDone', () => {
  it('ends a snooze, also after a relaunch', async () => {
    const phone = await launchAtDueTime();
    await phone.dispatch(snoozeOccurrence(firstTarget, 30));
    await phone.advanceTo('2027-03-10T07:10Z');

    await phone.dispatch(markOccurrenceDone(firstTarget));
    await phone.advanceTo('2027-03-10T07:20Z');
    await phone.launch();

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('applies to an auto-dismissed occurrence', async () => {
    const phone = await launchAtDueTime({ autoDismiss: true });

    await phone.dispatch(markOccurrenceDone(firstTarget));

    expect(phone.listHistory()).toEqual(['2027-03-10 done']);
  });

  it('removes the displayed notifications of that occurrence only', async () => {
    const phone = await launchAtDueTime();
    await phone.advanceTo('2027-03-11T07:00Z');

    await phone.dispatch(markOccurrenceDone(firstTarget));

    expect(phone.services.notifier.getDisplayed()).toMatchObject([
      { target: { wallDate: '2027-03-11' } },
    ]);
  });

  it('is undone by a newer version of the previous record', async () => {
    const phone = await launchAtDueTime();
    const [pendingRecord] = phone.listOccurrences();
    const snapshot = await phone.dispatch(markOccurrenceDone(firstTarget));

    await phone.dispatch(undoUserAction(snapshot));

    expect(phone.listOccurrences()).toEqual([
      { ...pendingRecord, updatedAt: '2027-03-10T07:00:00.001Z' },
    ]);
  });
});

describe('dismissOccurrences', () => {
  it('lowers the badge', async () => {
    const phone = await launchAtDueTime();

    await phone.dispatch(dismissOccurrences([firstTarget]));

    expect(phone.services.notifier.state.badgeCount).toBe(0);
  });

  it('leaves a done occurrence done', async () => {
    const phone = await launchAtDueTime();
    await phone.dispatch(markOccurrenceDone(firstTarget));

    await phone.dispatch(dismissOccurrences([firstTarget]));

    expect(phone.listHistory()).toEqual(['2027-03-10 done']);
  });
});

describe('skipOccurrence', () => {
  it('skips only its target when repeated', async () => {
    const phone = await launchPhoneWithReminder();

    await phone.dispatch(skipOccurrence(firstTarget));
    await phone.dispatch(skipOccurrence(firstTarget));

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('leaves the reminder unchanged', async () => {
    const phone = await launchPhoneWithReminder();
    const expectedReminder = phone.select(selectReminder, reminderId);

    await phone.dispatch(skipOccurrence(firstTarget));

    expect(phone.select(selectReminder, reminderId)).toBe(expectedReminder);
  });

  it('does not skip a one-off', async () => {
    const phone = await launchPhoneWithReminder({ recurrence: null });

    await phone.dispatch(skipOccurrence(firstTarget));

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });

  it('schedules the alert again after Undo', async () => {
    const phone = await launchPhoneWithReminder();
    const snapshot = await phone.dispatch(skipOccurrence(firstTarget));

    await phone.dispatch(undoUserAction(snapshot));

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  describe('followed by Undo, Pause and Resume', () => {
    let phone;

    beforeEach(async () => {
      phone = await launchPhoneWithReminder();
      const snapshot = await phone.dispatch(skipOccurrence(firstTarget));
      await phone.dispatch(undoUserAction(snapshot));
      await phone.dispatch(pauseReminder(reminderId));
      await phone.dispatch(resumeReminder(reminderId));
      await phone.advanceTo('2027-03-10T07:00Z');
    });

    it('alerts at the due time', () => {
      expect(phone.services.notifier.state.delivered).toMatchObject([
        { kind: 'due', target: firstTarget },
      ]);
    });

    it('makes the occurrence pending', () => {
      expect(phone.listHistory()).toEqual(['2027-03-10 pending']);
    });
  });
});

describe('restoreOccurrence', () => {
  it('schedules the alert of a skipped occurrence again', async () => {
    const phone = await launchPhoneWithReminder();
    await phone.dispatch(skipOccurrence(firstTarget));

    await phone.dispatch(restoreOccurrence(firstTarget));

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it('leaves a skipped occurrence whose time has passed', async () => {
    const phone = await launchPhoneWithReminder();
    await phone.dispatch(skipOccurrence(firstTarget));
    await phone.advanceTo('2027-03-10T07:00Z');

    await phone.dispatch(restoreOccurrence(firstTarget));

    expect(phone.listHistory()).toEqual(['2027-03-10 skipped']);
  });
});

describe('deleteOccurrences', () => {
  it('deletes a one-off with its occurrence', async () => {
    const phone = await launchAtDueTime({ recurrence: null });

    await phone.dispatch(deleteOccurrences([firstTarget]));

    expect(phone.select(selectReminder, reminderId)).toBeUndefined();
  });

  it('brings the one-off back after Undo', async () => {
    const phone = await launchAtDueTime({ recurrence: null });
    const snapshot = await phone.dispatch(deleteOccurrences([firstTarget]));

    await phone.dispatch(undoUserAction(snapshot));

    expect(phone.select(selectReminder, reminderId).title).toBe('Vitamins');
  });

  it('keeps a one-off that has a new time', async () => {
    const phone = await launchAtDueTime({ recurrence: null });
    await phone.dispatch(
      saveReminder(buildDraft({ recurrence: null, wallTime: '12:00' })),
    );

    await phone.dispatch(deleteOccurrences([firstTarget]));

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T11:00Z']);
  });

  it('cancels the snooze', async () => {
    const phone = await launchAtDueTime();
    await phone.dispatch(snoozeOccurrence(firstTarget, 30));

    await phone.dispatch(deleteOccurrences([firstTarget]));

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('removes the displayed notification', async () => {
    const phone = await launchAtDueTime();

    await phone.dispatch(deleteOccurrences([firstTarget]));

    expect(phone.services.notifier.getDisplayed()).toEqual([]);
  });
});
