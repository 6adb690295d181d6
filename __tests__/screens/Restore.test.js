import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../../test/backups';
import { buildReminder } from '../../test/builders';
import { pressControl, renderApp } from '../../test/renderApp';

it('restores an empty app from a backup file', async () => {
  const phone = await renderApp();
  phone.services.files.state.pickedText = buildBackupText({
    reminders: [buildReminder()],
  });

  await pressControl('Restore my reminders');
  await pressControl(/^From a backup file/);
  await pressControl('Merge');

  expect(screen.getByRole('button', { name: /^Vitamins, / })).toBeOnTheScreen();
});

it('asks for a sync key', async () => {
  await renderApp();

  await pressControl('Restore my reminders');
  await pressControl(/^With a sync key/);

  expect(screen.getByLabelText('Sync key')).toBeOnTheScreen();
});
