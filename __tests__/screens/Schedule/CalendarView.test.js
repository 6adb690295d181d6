import { screen } from '@testing-library/react-native';

import { buildRecurrence } from '../../../test/builders';
import { pressControl, runInAct } from '../../../test/renderApp';
import {
  listHeadings,
  listRows,
  openReminder,
  renderReminder,
} from '../../../test/schedule';

const WEDNESDAYS_AND_FRIDAYS = buildRecurrence({
  freq: 'weekly',
  weekdays: [3, 5],
});

async function renderView(viewName, options) {
  const phone = await renderReminder(
    { recurrence: WEDNESDAYS_AND_FRIDAYS },
    options,
  );
  await pressControl(viewName, 'tab');
  return phone;
}

describe('Day', () => {
  it('says when a day is empty', async () => {
    await renderView('Day');

    expect(screen.getByText('Nothing on this day')).toBeVisible();
  });

  it('lists only the pressed date', async () => {
    await renderView('Day');

    await pressControl('Friday 12 March, 1 reminder');

    expect(listHeadings()).toEqual(['Schedule', '8 – 14 March', 'Fri 12 Mar']);
  });

  it('moves to the new day at midnight', async () => {
    const phone = await renderView('Day');

    await runInAct(() => phone.advanceTo('2027-03-09T23:00:00Z'));

    expect(screen.getByLabelText(/^Wednesday 10 March/)).toBeSelected();
  });

  it('starts a new reminder on the selected date', async () => {
    await renderView('Day');
    await pressControl(/^Saturday 13 March/);

    await pressControl('New reminder');

    expect(screen.getByLabelText('Date, Sat 13 Mar')).toBeVisible();
  });
});

describe('Week', () => {
  it('lists every occurrence of the week', async () => {
    await renderView('Week');

    expect(listHeadings()).toEqual([
      'Schedule',
      '8 – 14 March',
      'Tomorrow · Wed 10 Mar',
      'Fri 12 Mar',
    ]);
  });

  it("starts on the device's first weekday", async () => {
    await renderView('Week', { firstWeekday: 7 });

    expect(listHeadings()).toContain('7 – 13 March');
  });

  it('returns to the current week on Today', async () => {
    await renderView('Week');
    await pressControl('Next week');
    expect(listHeadings()).toContain('15 – 21 March');

    await pressControl('Today');

    expect(listHeadings()).toContain('8 – 14 March');
  });

  it('points to Recents in a past week', async () => {
    await renderView('Week');

    await pressControl('Previous week');

    expect(screen.getByRole('button', { name: 'Open Recents' })).toBeVisible();
  });

  it('opens Detail for the pressed occurrence', async () => {
    await renderView('Week');
    await pressControl('Next week');

    await openReminder('Vitamins');

    expect(screen.getByText('Mark Wed 17 Mar done')).toBeVisible();
  });
});

describe('Month', () => {
  it('marks every date that has an occurrence', async () => {
    await renderView('Month');

    await pressControl('Next month');

    expect(listHeadings()).toEqual(['Schedule', 'April 2027', 'Next up']);
    expect(screen.getAllByLabelText(/April, 1 reminder$/)).toHaveLength(9);
  });

  it('opens the Day view for a pressed date', async () => {
    await renderView('Month');

    await pressControl(/^Friday 26 March/);

    expect(screen.getByRole('tab', { name: 'Day' })).toBeSelected();
    expect(listRows('Vitamins')[0]).toHaveAccessibleName(/Friday 26 March/);
  });
});
