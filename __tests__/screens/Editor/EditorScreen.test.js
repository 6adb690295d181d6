import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { selectReminders } from '../../../src/application/selectors';
import { updateSettings } from '../../../src/application/settingsThunks';
import { buildReminder } from '../../../test/builders';
import {
  chooseZone,
  saveAndReadReminder,
  setDate,
  setTime,
  startEditing,
  startNewReminder,
  typeText,
} from '../../../test/editor';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { openReminder } from '../../../test/schedule';

const PAST_TIME_ERROR = /^Choose a time in the future/;

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('a new reminder', () => {
  it('shows 09:00 in Tokyo beside 01:00 local on the Schedule in Berlin', async () => {
    await startNewReminder({ now: '2027-01-10T12:00Z' });
    await setDate('2027-01-11');
    await setTime('09:00');
    await chooseZone('Tokyo');

    await pressControl('Save');

    const row = within(screen.getByRole('button', { name: /^Client call, / }));
    const texts = row.getAllByText(/^(\d\d:\d\d|JST|local)$/);
    expect(texts.map(text => text.props.children)).toEqual([
      '09:00',
      'JST',
      '01:00',
      'local',
    ]);
  });

  it('starts with the default early alerts', async () => {
    const phone = await renderApp();
    await runInAct(() =>
      phone.dispatch(updateSettings({ defaultOffsetsMin: [10] })),
    );

    await pressControl('Create a reminder');

    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('10 minutes before');
  });

  it('is saved once after a double tap on Save', async () => {
    const phone = await startNewReminder();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runInAct(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });

    expect(phone.select(selectReminders)).toHaveLength(1);
  });

  it('auto-dismisses when "Keep pending until done" is off', async () => {
    const phone = await startNewReminder();

    await pressControl('Keep pending until done', 'switch');

    expect(await saveAndReadReminder(phone)).toMatchObject({
      autoDismiss: true,
    });
  });
});

describe('the preview', () => {
  it('states the chosen time in both zones', async () => {
    await startNewReminder();

    await setDate('2027-03-16');
    await setTime('07:00');
    await chooseZone('Tokyo');

    expect(
      screen.getByText(
        'Tue 07:00 Asia/Tokyo = Mon 23:00 your time (Europe/Berlin)',
      ),
    ).toBeOnTheScreen();
  });

  it("states a time in the device's zone once", async () => {
    await startNewReminder();

    expect(
      screen.getByText(
        'Tue 10:00 your time. It stays on Berlin time when you travel.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      'a gap',
      '2027-03-28',
      'Clocks in Berlin skip 02:30 on 28 March, so this rings at 03:30 that day.',
    ],
    [
      'an overlap',
      '2027-10-31',
      'Clocks in Berlin show 02:30 twice on 31 October. This rings the first time (CEST).',
    ],
  ])('explains a wall time in %s', async (_kind, date, expected) => {
    await startNewReminder();

    await setDate(date);
    await setTime('02:30');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('early alerts', () => {
  it('ring at 08:00 and 08:55 before 09:00 in Tokyo', async () => {
    const phone = await startEditing(
      buildReminder({ tz: 'Asia/Tokyo', wallTime: '09:00', recurrence: null }),
    );
    await pressControl('1 hour before', 'checkbox');
    await pressControl('5 minutes before', 'checkbox');

    await pressControl('Save');

    const alerts = phone.services.notifier.getScheduled();
    expect(alerts.map(alert => alert.fireAtMs)).toEqual([
      Date.parse('2027-03-10T08:00+09:00'),
      Date.parse('2027-03-10T08:55+09:00'),
      Date.parse('2027-03-10T09:00+09:00'),
    ]);
  });

  it('are limited to six, with an explanation', async () => {
    await startEditing(buildReminder({ earlyOffsetsMin: [5, 10, 15, 30, 60] }));

    await pressControl('2 hours before', 'checkbox');

    expect(
      screen.getByRole('checkbox', { name: '1 day before' }),
    ).toBeDisabled();
    expect(
      screen.getByText(/^You can have up to 6 early alerts/),
    ).toBeOnTheScreen();
  });

  it('keep an imported offset that is not a standard choice', async () => {
    const phone = await startEditing(buildReminder({ earlyOffsetsMin: [45] }));

    await pressControl('5 minutes before', 'checkbox');

    expect(await saveAndReadReminder(phone)).toMatchObject({
      earlyOffsetsMin: [5, 45],
    });
  });

  it('still offer an imported offset after it is deselected', async () => {
    await startEditing(buildReminder({ earlyOffsetsMin: [45] }));

    await pressControl('45 minutes before', 'checkbox');

    expect(
      screen.getByRole('checkbox', { name: '45 minutes before' }),
    ).not.toBeChecked();
  });
});

describe('validation', () => {
  it('refuses a blank title', async () => {
    const phone = await startNewReminder();
    await typeText('Title', '   ');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
    expect(phone.select(selectReminders)).toEqual([]);
  });

  it('reports a long title while it is typed', async () => {
    await startNewReminder();

    await typeText('Title', 'a'.repeat(121));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 120 characters or fewer.',
    );
  });

  it('warns before Save that another zone puts the time in the past', async () => {
    await startNewReminder();

    await chooseZone('Tokyo');

    expect(screen.getByText(PAST_TIME_ERROR)).toBeOnTheScreen();
  });

  it('does not warn about the unchanged time of a past reminder', async () => {
    await startEditing(
      buildReminder({ wallDate: '2027-03-09', recurrence: null }),
    );

    expect(screen.queryByText(PAST_TIME_ERROR)).not.toBeOnTheScreen();
  });

  it('refuses a past time and states the current time in its zone', async () => {
    await startNewReminder();
    await chooseZone('Tokyo');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a time in the future. In Tokyo it’s already Tue 9 Mar, 17:41.',
    );
  });

  it('refuses a time that passed while the Editor was open', async () => {
    const phone = await startNewReminder();
    await runInAct(() => phone.advanceTo('2027-03-09T09:00Z'));

    await pressControl('Save');

    expect(screen.getByText(PAST_TIME_ERROR)).toBeOnTheScreen();
  });

  it('clears the error of a past time when the date is corrected', async () => {
    await startNewReminder();
    await setTime('06:00');
    await pressControl('Save');

    await setDate('2027-03-10');

    expect(screen.queryByText(PAST_TIME_ERROR)).not.toBeOnTheScreen();
  });

  it('scrolls to the card of the first error', async () => {
    await startNewReminder();
    await fireEvent(getHeading('When').parent, 'layout', {
      nativeEvent: { layout: { y: 130 } },
    });
    await setTime('06:00');

    await pressControl('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 130 });
  });
});

describe('a pending one-off', () => {
  const reminder = buildReminder({ recurrence: null });

  it('accepts new notes although its time has passed', async () => {
    const phone = await startEditing(reminder, { now: '2027-03-10T09:00Z' });

    await typeText('Notes', 'With water');

    expect(await saveAndReadReminder(phone)).toMatchObject({
      notes: 'With water',
    });
  });

  it('drops its snooze when it gets another time', async () => {
    const phone = await renderApp({ records: { reminders: [reminder] } });
    await runInAct(async () => {
      await phone.dispatch(updateSettings({ snoozeMin: 60 }));
      await phone.advanceTo('2027-03-10T07:00Z');
      await phone.services.notifier.press('snooze');
      await phone.advanceTo('2027-03-10T07:05Z');
    });
    expect(phone.listAlertTimes()).toEqual(['2027-03-10T08:00Z']);
    await openReminder('Vitamins');
    await pressControl('Edit');

    await setTime('08:30');
    await pressControl('Save');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:30Z']);
  });
});

describe('leaving', () => {
  it('returns from Save to Schedule, not to Detail', async () => {
    await startEditing(buildReminder());
    await typeText('Title', 'Minerals');

    await pressControl('Save');

    expect(getHeading('Schedule')).toBeOnTheScreen();
  });

  it('does not ask when every change was reverted', async () => {
    await startEditing(buildReminder());
    await setTime('09:00');
    await setTime('08:00');

    await pressControl('Cancel');

    expect(getHeading('Vitamins')).toBeOnTheScreen();
  });

  it('asks after a change in a picker', async () => {
    await startEditing(buildReminder());
    await chooseZone('Tokyo');

    await pressControl('Cancel');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the typed text after "Keep editing"', async () => {
    await startNewReminder();
    await pressControl('Cancel');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Client call');
  });

  it('saves nothing after "Discard"', async () => {
    await startNewReminder();
    await pressControl('Cancel');

    await pressControl('Discard');

    expect(getHeading('No reminders yet')).toBeOnTheScreen();
  });

  it('keeps an unsaved reminder while another is edited from a notification', async () => {
    const phone = await renderApp({
      records: { reminders: [buildReminder()] },
    });
    await pressControl('New reminder');
    await typeText('Title', 'Client call');
    await runInAct(() => phone.advanceTo('2027-03-10T07:00Z'));
    await runInAct(() => phone.services.notifier.press('open'));
    await pressControl('Edit');

    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Client call');
  });
});

describe('Delete', () => {
  it('waits for confirmation', async () => {
    const phone = await startEditing(buildReminder());

    await pressControl('Delete reminder');

    expect(getHeading('Delete this reminder?')).toBeOnTheScreen();
    expect(phone.select(selectReminders)).toHaveLength(1);
  });

  it('returns to Schedule without asking about unsaved changes', async () => {
    await startEditing(buildReminder());
    await typeText('Title', 'Minerals');
    await pressControl('Delete reminder');

    await pressControl('Delete');

    expect(getHeading('No reminders yet')).toBeOnTheScreen();
  });

  it('restores the alert after Undo', async () => {
    const phone = await startEditing(buildReminder({ recurrence: null }));
    await pressControl('Delete reminder');
    await pressControl('Delete');
    expect(phone.listAlertTimes()).toEqual([]);

    await pressControl('Undo');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });
});
