import { screen } from '@testing-library/react-native';

import { recordsStored } from '../../../src/application/recordsReducer';
import { selectReminders } from '../../../src/application/selectors';
import { buildReminder } from '../../../test/builders';
import {
  saveAndReadReminder,
  setTime,
  startEditing,
  typeText,
} from '../../../test/editor';
import { pressControl, runInAct } from '../../../test/renderApp';

function storePulledFields(phone, fields) {
  const [reminder] = phone.select(selectReminders);
  return runInAct(() =>
    phone.dispatch(recordsStored({ reminders: [{ ...reminder, ...fields }] })),
  );
}

it('saves pulled changes to fields that the user has not edited', async () => {
  const phone = await startEditing(buildReminder());
  await typeText('Notes', 'Bring slides');

  await storePulledFields(phone, { title: 'Review', wallTime: '10:30' });

  expect(await saveAndReadReminder(phone)).toMatchObject({
    title: 'Review',
    wallTime: '10:30',
    notes: 'Bring slides',
  });
});

it('keeps an edited field when a pull changes it too', async () => {
  const phone = await startEditing(buildReminder());
  await typeText('Title', 'Typed title');

  await storePulledFields(phone, { title: 'Pulled title' });

  expect((await saveAndReadReminder(phone)).title).toBe('Typed title');
});

it('does not combine an edited time with a pulled zone', async () => {
  const phone = await startEditing(buildReminder());
  await setTime('11:00');

  await storePulledFields(phone, { tz: 'Asia/Tokyo' });

  expect(await saveAndReadReminder(phone)).toMatchObject({
    wallTime: '11:00',
    tz: 'Europe/Berlin',
  });
});

it('shows the latest of two pulled titles', async () => {
  const phone = await startEditing(buildReminder());

  await storePulledFields(phone, { title: 'First' });
  await storePulledFields(phone, { title: 'Second' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second');
});

it('closes without asking when only a pull has changed the form', async () => {
  const phone = await startEditing(buildReminder());
  await storePulledFields(phone, { title: 'Review', wallTime: '10:30' });

  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
