import { screen } from '@testing-library/react-native';

import { selectReminders } from '../../src/application/selectors';
import { buildBackupText } from '../../test/backups';
import { buildId, buildReminder } from '../../test/builders';
import { launchPhone } from '../../test/phone';
import { pressControl, relaunchApp, renderPhone } from '../../test/renderApp';

const STORED_REMINDER = buildReminder({ title: 'Stored' });
const BACKUP_REMINDER = buildReminder({ id: buildId(2), title: 'From backup' });

let phone;
let values;
let intactValues;
let corruptValues;

async function pickText(text) {
  phone.services.files.state.pickedText = text;
  await pressControl('Import a backup');
}

async function openConfirmation() {
  await pickText(buildBackupText({ reminders: [BACKUP_REMINDER] }));
  await pressControl('Use this backup');
}

beforeEach(async () => {
  phone = await launchPhone({ records: { reminders: [STORED_REMINDER] } });
  values = phone.services.keyValueStore.values;
  intactValues = { ...values };
  values.root = values.root.slice(0, 20);
  corruptValues = { ...values };
  await phone.launch();
  await renderPhone(phone);
});

it('says what to try next when Retry fails', async () => {
  await pressControl('Retry');

  expect(screen.getByText(/^Still can’t read it/)).toBeOnTheScreen();
});

it('overwrites nothing when Retry fails', async () => {
  await pressControl('Retry');

  expect(values).toEqual(corruptValues);
});

it('opens the stored reminders when Retry succeeds', async () => {
  Object.assign(values, intactValues);

  await pressControl('Retry');

  expect(screen.getByText('Stored')).toBeOnTheScreen();
});

it('stays when the picker is cancelled', async () => {
  await pickText(null);

  expect(screen.getByText('Can’t open your reminders')).toBeOnTheScreen();
});

it('overwrites nothing with an invalid file', async () => {
  await pickText('Packing list');

  expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
  expect(values).toEqual(corruptValues);
});

it('overwrites nothing before the confirmation', async () => {
  await openConfirmation();

  expect(screen.getByText('Replace the unreadable data?')).toBeOnTheScreen();
  expect(values).toEqual(corruptValues);
});

it('replaces the storage with the backup after the confirmation', async () => {
  await openConfirmation();

  await pressControl('Replace');
  await relaunchApp(phone);

  expect(phone.select(selectReminders)).toEqual([BACKUP_REMINDER]);
  expect(screen.getByText('From backup')).toBeOnTheScreen();
});

it('keeps storage that has become readable before the confirmation', async () => {
  await openConfirmation();
  Object.assign(values, intactValues);

  await pressControl('Replace');

  expect(phone.select(selectReminders)).toEqual([STORED_REMINDER]);
  expect(screen.getByText(/readable again/)).toBeOnTheScreen();
});
