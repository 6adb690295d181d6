import { screen, within } from '@testing-library/react-native';

import {
  buildId,
  buildOccurrence,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { listHeadings, listRows, renderReminder } from '../../../test/schedule';

const CLIENT_CALL = {
  title: 'Client call',
  tz: 'Asia/Tokyo',
  wallTime: '09:00',
  recurrence: null,
};
const MONDAYS = buildRecurrence({ freq: 'weekly', weekdays: [1] });

describe('without reminders', () => {
  it('opens the Editor from the empty state', async () => {
    await renderApp();
    expect(screen.getByText('No reminders yet')).toBeVisible();

    await pressControl('Create a reminder');

    expect(screen.getByLabelText('Title')).toBeVisible();
  });

  it('links to the Guide', async () => {
    await renderApp();

    await pressControl('See how it works');

    expect(listHeadings()).toContain('Guide');
  });
});

describe('a row', () => {
  it('shows the target time beside the local time', async () => {
    await renderReminder(CLIENT_CALL);

    expect(listRows('Client call')[0]).toHaveTextContent(
      /09:00JST01:00local.*Tokyo.*in 15 h 19 min/,
    );
  });

  it('is announced as one sentence', async () => {
    await renderReminder(CLIENT_CALL);

    expect(listRows('Client call')[0]).toHaveAccessibleName(
      'Client call, 01:00 your time on Wednesday 10 March, 09:00 JST in Tokyo',
    );
  });

  it("follows the device's 12-hour clock", async () => {
    await renderReminder(CLIENT_CALL, { uses24HourClock: false });

    expect(listRows('Client call')[0]).toHaveTextContent(
      /9:00AMJST1:00AMlocal/,
    );
  });

  it('shows one time for a floating reminder', async () => {
    await renderReminder({ floating: true, tz: 'Asia/Tokyo' });

    expect(
      within(listRows('Vitamins')[0]).getByText(/\d\d:\d\d/),
    ).toHaveTextContent('08:00');
  });

  it('is listed under its local date and names the target weekday', async () => {
    await renderReminder(
      { tz: 'Asia/Tokyo', wallDate: '2027-03-22', recurrence: MONDAYS },
      { zone: 'America/Los_Angeles' },
    );

    expect(listHeadings()).toEqual(['Schedule', 'Sun 21 Mar']);
    expect(listRows('Vitamins')[0]).toHaveTextContent(
      /16:00local.*Tokyo · Mon/,
    );
  });

  it('marks the occurrence that a clock change moves', async () => {
    const phone = await renderReminder({
      tz: 'America/Los_Angeles',
      wallDate: '2027-03-22',
      wallTime: '09:00',
      recurrence: MONDAYS,
      autoDismiss: true,
    });
    expect(listRows('Vitamins')[0]).toHaveTextContent(/09:00PDT17:00local/);
    expect(screen.queryByText('1 h later')).toBeNull();

    await runInAct(() => phone.advanceTo('2027-03-23T12:00:00Z'));

    expect(listRows('Vitamins')[0]).toHaveTextContent(
      /1 h later.*09:00PDT18:00local/,
    );
  });
});

describe('sections', () => {
  it('lists pending first, then dates, then paused', async () => {
    await renderApp({
      records: {
        reminders: [
          buildReminder({ wallDate: '2027-03-09' }),
          buildReminder({ id: buildId(2), title: 'Gym', paused: true }),
        ],
      },
    });

    expect(listHeadings()).toEqual([
      'Schedule',
      'Pending',
      'Tomorrow · Wed 10 Mar',
      'Paused',
    ]);
  });

  it('points to Recents when every reminder has ended', async () => {
    await renderReminder({
      ...CLIENT_CALL,
      wallDate: '2027-03-08',
      autoDismiss: true,
    });

    expect(listHeadings()).toEqual(['Schedule', 'Nothing coming up']);
  });

  it('mounts only the first rows of a long list', async () => {
    const reminders = Array.from({ length: 200 }, (_, index) =>
      buildReminder({ id: buildId(index) }),
    );

    await renderApp({ records: { reminders } });

    expect(listRows('Vitamins').length).toBeLessThan(20);
  });
});

describe('pending occurrences', () => {
  async function renderIgnoredFor90Days() {
    const phone = await renderReminder();
    await runInAct(() => phone.advanceTo('2027-06-07T12:00:00Z'));
    return phone;
  }

  it('marks one done in place', async () => {
    const phone = await renderReminder({ wallDate: '2027-03-09' });

    await pressControl('Mark done: Vitamins');

    expect(listHeadings()).not.toContain('Pending');
    expect(phone.listOccurrences()).toMatchObject([{ status: 'done' }]);
  });

  it('returns one to pending on Undo', async () => {
    await renderReminder({ wallDate: '2027-03-09' });
    await pressControl('Mark done: Vitamins');

    await pressControl('Undo');

    expect(listHeadings()).toContain('Pending');
  });

  it('shows one row and a badge of 90 after 90 ignored days', async () => {
    const phone = await renderIgnoredFor90Days();

    expect(listRows('Vitamins, Pending')).toHaveLength(1);
    expect(screen.getByText('90 pending')).toBeVisible();
    expect(phone.services.notifier.state.badgeCount).toBe(90);
  });

  it('keeps only the latest on Dismiss earlier', async () => {
    const phone = await renderIgnoredFor90Days();

    await pressControl('Dismiss earlier');

    expect(
      phone.listOccurrences().filter(({ status }) => status === 'pending'),
    ).toMatchObject([{ wallDate: '2027-06-07' }]);
  });

  it('shows a floating occurrence that came due elsewhere as upcoming until it is due here', async () => {
    const reminder = buildReminder({ floating: true });
    const phone = await renderApp({
      now: '2027-03-10T17:59:00Z',
      zone: 'Pacific/Honolulu',
      records: {
        reminders: [reminder],
        occurrences: [buildOccurrence(reminder, '2027-03-10')],
      },
    });
    expect(listHeadings()).toEqual(['Schedule', 'Today']);
    expect(phone.services.notifier.state.badgeCount).toBe(0);

    await runInAct(() => phone.advanceTo('2027-03-10T18:00:00Z'));

    expect(listHeadings()).toContain('Pending');
    expect(phone.services.notifier.state.badgeCount).toBe(1);
  });

  it('keeps an occurrence pending after Snooze on its notification', async () => {
    const phone = await renderReminder(CLIENT_CALL);
    const { notifier } = phone.services;
    await runInAct(() => phone.advanceTo('2027-03-10T00:00:00Z'));

    await runInAct(() => notifier.press('snooze'));

    expect(listRows('Client call, Pending')[0]).toHaveTextContent(
      /Snoozed until 01:10/,
    );
    expect(phone.listAlertTimes()).toEqual(['2027-03-10T00:10Z']);
    expect(notifier.state.badgeCount).toBe(1);
  });
});
