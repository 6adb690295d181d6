import { screen } from '@testing-library/react-native';

import { selectReminders } from '../../../src/application/selectors';
import { buildRecurrence, buildReminder } from '../../../test/builders';
import {
  chooseFrequency,
  saveAndReadReminder,
  setDate,
  startEditing,
  startNewReminder,
  typeText,
} from '../../../test/editor';
import { pressControl } from '../../../test/renderApp';
import { openReminder } from '../../../test/schedule';

async function saveAndReadRule(phone) {
  await pressControl('Done');
  return (await saveAndReadReminder(phone)).recurrence;
}

it('repeats on the last day of January, February and March', async () => {
  await startNewReminder({ now: '2027-01-10T08:00Z' });
  await chooseFrequency('Monthly');
  await pressControl('Last day', 'radio');
  await pressControl('Done');
  await pressControl('Save');

  await openReminder('Client call');

  const dates = screen.getAllByText(/^\w{3} \d+ (Jan|Feb|Mar)$/);
  expect(dates.map(date => date.props.children)).toEqual([
    'Sun 31 Jan',
    'Sun 28 Feb',
    'Wed 31 Mar',
  ]);
});

it('saves the weekdays, interval and end date of a weekly rule', async () => {
  const phone = await startNewReminder();

  await chooseFrequency('Weekly');
  await pressControl('Monday', 'checkbox');
  await pressControl('Longer interval');
  await pressControl('End date', 'switch');
  await setDate('2027-05-01', 'End date');

  expect(await saveAndReadRule(phone)).toEqual(
    buildRecurrence({
      freq: 'weekly',
      interval: 2,
      weekdays: [1, 2],
      endDate: '2027-05-01',
    }),
  );
});

it.each(['28', '２８'])('reads the typed interval %s', async text => {
  const phone = await startNewReminder();
  await chooseFrequency('Daily');

  await typeText('Interval', text);

  expect(await saveAndReadRule(phone)).toEqual(
    buildRecurrence({ interval: 28 }),
  );
});

it('turns a series into a one-off', async () => {
  const phone = await startEditing(buildReminder());

  await chooseFrequency('Once');

  expect(await saveAndReadRule(phone)).toBeNull();
});

it("starts the weekdays on the device's first weekday", async () => {
  await startNewReminder({ firstWeekday: 7 });

  await chooseFrequency('Weekly');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

it('moves the weekday with the date', async () => {
  await startNewReminder();
  await chooseFrequency('Weekly');
  await pressControl('Done');

  await setDate('2027-03-12');

  expect(screen.getByText('Every Friday')).toBeOnTheScreen();
});

it('offers the last day for a day that some months lack', async () => {
  const phone = await startNewReminder();
  await chooseFrequency('Monthly');
  await pressControl('Day 31', 'radio');
  expect(
    screen.getByText('Months without a day 31 are skipped.'),
  ).toBeOnTheScreen();

  await pressControl(/^Use last day/);

  expect(await saveAndReadRule(phone)).toEqual(
    buildRecurrence({ freq: 'monthly', lastDayOfMonth: true }),
  );
});

it('explains a yearly rule on 29 February', async () => {
  await startNewReminder();
  await setDate('2028-02-29');

  await chooseFrequency('Yearly');

  expect(screen.getByText(/this rings on 28 February/)).toBeOnTheScreen();
});

describe('errors', () => {
  it('reports an empty interval at once', async () => {
    await startNewReminder();
    await chooseFrequency('Daily');

    await typeText('Interval', '');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an interval from 1 to 99.',
    );
  });

  it('replaces a corrected error with the next one', async () => {
    await startNewReminder();
    await setDate('2028-02-01');
    await chooseFrequency('Monthly');
    await pressControl('Day 30', 'radio');
    await typeText('Interval', '');

    await typeText('Interval', '12');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^None of these months has that day/,
    );
  });

  it('reports a start after the end date in the form', async () => {
    await startEditing(
      buildReminder({ recurrence: buildRecurrence({ endDate: '2027-03-20' }) }),
    );

    await setDate('2027-03-21');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose an end date on or after the start date.',
    );
  });

  it('does not save a weekly rule without a weekday', async () => {
    const phone = await startNewReminder();
    await chooseFrequency('Weekly');
    await pressControl('Tuesday', 'checkbox');
    await pressControl('Back');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose at least one day of the week.',
    );
    expect(phone.select(selectReminders)).toEqual([]);
  });
});
