import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../../test/builders';
import {
  chooseZone,
  saveAndReadReminder,
  searchZones,
  startEditing,
  startNewReminder,
} from '../../../test/editor';
import { pressControl } from '../../../test/renderApp';

it('lists the zone of the last saved reminder first', async () => {
  await startNewReminder();
  await chooseZone('New York');
  await pressControl('Save');
  await pressControl('New reminder');

  await pressControl(/^Time zone, /);

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(
    'New York, United States · EST, 03:41, 6 h behind',
  );
});

it('names a result by the city that matched', async () => {
  await startNewReminder();

  await searchZones('san francisco');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(
    /^San Francisco, .*Los Angeles time/,
  );
});

it('suggests other queries when nothing matches', async () => {
  await startNewReminder();

  await searchZones('qqqqqq');

  expect(screen.getByText('No time zone found')).toBeOnTheScreen();
});

it('mounts only the first rows of all zones', async () => {
  await startNewReminder();

  await pressControl(/^Time zone, /);

  expect(screen.getAllByRole('radio').length).toBeLessThan(20);
});

it('makes the reminder floating for "Wherever I am"', async () => {
  const phone = await startNewReminder();
  await pressControl(/^Time zone, /);

  await pressControl(/^Wherever I am, /, 'radio');

  expect(await saveAndReadReminder(phone)).toMatchObject({
    floating: true,
    tz: 'Europe/Berlin',
  });
});

it('fixes a floating reminder to the chosen zone', async () => {
  const phone = await startEditing(buildReminder({ floating: true }));

  await chooseZone('Berlin');

  expect(await saveAndReadReminder(phone)).toMatchObject({
    floating: false,
    tz: 'Europe/Berlin',
  });
});

it('keeps a stored alias when its zone is chosen again', async () => {
  const phone = await startEditing(buildReminder({ tz: 'Asia/Calcutta' }));

  await chooseZone('Kolkata');

  expect(await saveAndReadReminder(phone)).toMatchObject({
    tz: 'Asia/Calcutta',
  });
});
