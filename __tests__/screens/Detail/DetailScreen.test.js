import { screen } from '@testing-library/react-native';

import { deleteReminder } from '../../../src/application/reminderThunks';
import { buildId, buildRecurrence } from '../../../test/builders';
import { pressControl, runInAct } from '../../../test/renderApp';
import {
  listHeadings,
  openReminder,
  renderReminder,
} from '../../../test/schedule';

const TUESDAYS = buildRecurrence({ freq: 'weekly', weekdays: [2] });
const PENDING_ONE_OFF = { wallDate: '2027-03-09', recurrence: null };

async function renderDetail(fields, options) {
  const phone = await renderReminder(fields, options);
  await openReminder('Vitamins');
  return phone;
}

function listNextRows() {
  return screen.getAllByLabelText(/, (Upcoming|Skipped|Done)$/);
}

describe('content', () => {
  it('summarizes the recurrence and the early alerts', async () => {
    await renderDetail({ recurrence: TUESDAYS, earlyOffsetsMin: [10, 60] });

    expect(
      screen.getByText('Every Tuesday · alerts 1 h and 10 min before'),
    ).toBeVisible();
  });

  it('shows the notes', async () => {
    await renderDetail({ notes: 'With <b>food</b>' });

    expect(screen.getByText('With <b>food</b>')).toBeVisible();
  });

  it('lists the next five occurrences with both times', async () => {
    await renderDetail({ tz: 'Asia/Tokyo', wallTime: '09:00' });

    expect(listNextRows()).toHaveLength(5);
    expect(listNextRows()[4]).toHaveTextContent('Sun 14 Mar09:00 JST01:00');
  });

  it('names the target weekday of an occurrence on another local date', async () => {
    await renderDetail({ tz: 'Asia/Tokyo', wallTime: '07:00' });

    expect(listNextRows()[0]).toHaveTextContent('Tue 9 MarWed 07:00 JST23:00');
  });

  it('explains a temporary offset change', async () => {
    await renderDetail({
      tz: 'America/New_York',
      wallDate: '2027-03-09',
      wallTime: '11:00',
      recurrence: TUESDAYS,
    });

    expect(
      screen.getByText(
        'New York changes its clocks on 14 March. This is 1 hour earlier for you on 16 and 23 March.',
      ),
    ).toBeVisible();
    expect(screen.getAllByText('−1 h')).toHaveLength(2);
  });

  it('explains an offset change since the previous occurrence', async () => {
    await renderDetail(
      {
        tz: 'Australia/Sydney',
        wallDate: '2027-03-02',
        wallTime: '18:00',
        recurrence: TUESDAYS,
        autoDismiss: true,
      },
      { zone: 'Europe/Lisbon', now: '2027-03-31T12:00:00Z' },
    );

    expect(listNextRows()[0]).toHaveTextContent('Tue 6 Apr+1 h18:00 AEST09:00');
    expect(
      screen.getByText(
        'Sydney changes its clocks on 4 April. This is 1 hour later for you from 6 April.',
      ),
    ).toBeVisible();
  });

  it('states the shift after a second offset change as a total', async () => {
    await renderDetail({
      tz: 'Australia/Sydney',
      wallTime: '18:00',
      recurrence: TUESDAYS,
    });

    expect(
      screen.getByText(
        'Sydney changes its clocks on 4 April. In total, this is 2 hours later for you from 6 April.',
      ),
    ).toBeVisible();
  });

  it('says that a finished reminder has ended', async () => {
    await renderDetail(PENDING_ONE_OFF);

    await pressControl('Mark done');

    expect(screen.getByText(/This reminder has ended/)).toBeVisible();
  });

  it('says so when the reminder is deleted while it is open', async () => {
    const phone = await renderDetail();

    await runInAct(() => phone.dispatch(deleteReminder(buildId(1))));

    expect(listHeadings()).toEqual(['Reminder deleted']);
  });

  it.each(['Snooze', 'Skip next', 'Pause', 'Directions'])(
    'disables %s for a future one-off without a place',
    async name => {
      await renderDetail({ recurrence: null });

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('Mark done', () => {
  it('names the date of a future occurrence and cancels its alert', async () => {
    const phone = await renderDetail();

    await pressControl('Mark Wed 10 Mar done');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('does not move on to the next occurrence', async () => {
    await renderDetail();

    await pressControl('Mark Wed 10 Mar done');

    expect(screen.queryByRole('button', { name: /^Mark/ })).toBeNull();
  });

  it('names the date in the outcome', async () => {
    await renderDetail();

    await pressControl('Mark Wed 10 Mar done');

    expect(screen.getByText('Wed 10 Mar · Done')).toBeVisible();
  });

  it('offers Restore for a future occurrence', async () => {
    const phone = await renderDetail();
    await pressControl('Mark Wed 10 Mar done');

    await pressControl('Restore');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it('applies to the auto-dismissed occurrence of a tapped notification', async () => {
    const phone = await renderReminder({ autoDismiss: true });
    await runInAct(() => phone.advanceTo('2027-03-10T07:00:00Z'));
    await runInAct(() => phone.services.notifier.press('open'));

    await pressControl('Mark done');

    expect(phone.listOccurrences()).toMatchObject([
      { wallDate: '2027-03-10', status: 'done' },
    ]);
    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });
});

describe('a pending occurrence', () => {
  it('can be dismissed', async () => {
    const phone = await renderDetail(PENDING_ONE_OFF);

    await pressControl('Dismiss');

    expect(phone.listOccurrences()).toMatchObject([{ status: 'dismissed' }]);
  });

  it('can be snoozed for a chosen length', async () => {
    const phone = await renderDetail(PENDING_ONE_OFF);
    await pressControl('Snooze');

    await pressControl('30 minutes, until 10:11');

    expect(screen.getByText('Snoozed until 10:11')).toBeVisible();
    expect(phone.listAlertTimes()).toEqual(['2027-03-09T09:11Z']);
  });
});

describe('Skip next', () => {
  const recurrence = buildRecurrence({ freq: 'weekly', weekdays: [1, 3] });

  it('marks the nearest occurrence skipped and alerts on the following weekday', async () => {
    const phone = await renderDetail({ recurrence });

    await pressControl('Skip next');

    expect(listNextRows()[0]).toHaveTextContent(/Wed 10 MarSkipped/);
    expect(phone.listAlertTimes()[0]).toBe('2027-03-15T07:00Z');
  });

  it('moves on to the following occurrence', async () => {
    await renderDetail({ recurrence });

    await pressControl('Skip next');

    expect(
      screen.getByRole('button', { name: 'Mark Mon 15 Mar done' }),
    ).toBeVisible();
  });

  it('schedules the alert again on Undo', async () => {
    const phone = await renderDetail({ recurrence });
    await pressControl('Skip next');

    await pressControl('Undo');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });
});

describe('Pause', () => {
  it('cancels every alert', async () => {
    const phone = await renderDetail();

    await pressControl('Pause');

    expect(screen.getByText(/^Paused\./)).toBeVisible();
    expect(phone.listAlertTimes()).toEqual([]);
  });

  it('resumes after three days with the next future day and no backlog', async () => {
    const phone = await renderDetail();
    await pressControl('Pause');
    await runInAct(() => phone.advanceTo('2027-03-12T08:41:00Z'));

    await pressControl('Resume');

    expect(phone.listOccurrences()).toEqual([]);
    expect(listNextRows()[0]).toHaveTextContent(/^Sat 13 Mar/);
    expect(phone.listAlertTimes()[0]).toBe('2027-03-13T07:00Z');
  });
});
