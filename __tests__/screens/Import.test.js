import { screen } from '@testing-library/react-native';

import { deleteReminder } from '../../src/application/reminderThunks';
import {
  selectRecords,
  selectReminders,
} from '../../src/application/selectors';
import { settingsChanged } from '../../src/application/settingsSlice';
import {
  listLiveRecords,
  mapRecordKinds,
} from '../../src/domain/records/records';
import { buildBackupText } from '../../test/backups';
import {
  buildOccurrence,
  buildPlace,
  buildReminder,
} from '../../test/builders';
import { createFakeFile } from '../../test/fakes/files';
import { pressControl, renderApp, runInAct } from '../../test/renderApp';

const PLACE = buildPlace();
const REMINDER = buildReminder({ placeId: PLACE.id });
const RECORDS = {
  reminders: [REMINDER],
  occurrences: [buildOccurrence(REMINDER, '2027-03-08')],
  places: [PLACE],
};

async function openSettings() {
  const phone = await renderApp({ records: RECORDS });
  await pressControl('Settings');
  return phone;
}

async function exportFile(phone) {
  await pressControl('Export JSON');
  return phone.services.files.state.sharedFiles.at(-1);
}

async function pickText(phone, text) {
  phone.services.files.state.pickedText = text;
  await pressControl('Import JSON');
}

function listLiveIds(phone) {
  const records = phone.select(selectRecords);
  return mapRecordKinds(kind =>
    listLiveRecords(records[kind]).map(({ id }) => id),
  );
}

describe('export', () => {
  it('shares a file named after the date', async () => {
    const phone = await openSettings();

    const { fileName } = await exportFile(phone);

    expect(fileName).toBe('zonebell-backup-2027-03-09.json');
    expect(screen.getByText('Backup exported')).toBeOnTheScreen();
  });

  it('shows no message when the share sheet is cancelled', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.services.files, 'shareJson').mockResolvedValue(false);

    await pressControl('Export JSON');

    expect(screen.queryByText(/exported|Couldn’t export/)).toBeNull();
  });

  it('reports a file that cannot be written', async () => {
    const phone = await openSettings();
    jest
      .spyOn(phone.services.files, 'shareJson')
      .mockRejectedValue(new Error('disk is full'));

    await pressControl('Export JSON');

    expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('restores deleted reminders, their places and history with Replace', async () => {
    const phone = await openSettings();
    const ids = listLiveIds(phone);
    const alertTimes = phone.listAlertTimes();
    const { text } = await exportFile(phone);
    await runInAct(() => phone.dispatch(deleteReminder(REMINDER.id)));

    await pickText(phone, text);
    await pressControl('Replace');
    await pressControl('Replace all');

    expect(listLiveIds(phone)).toEqual(ids);
    expect(phone.listAlertTimes()).toEqual(alertTimes);
    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it('points to Replace for a reminder deleted after the backup', async () => {
    const phone = await openSettings();
    const { text } = await exportFile(phone);
    await runInAct(() => phone.dispatch(deleteReminder(REMINDER.id)));

    await pickText(phone, text);

    expect(screen.getByText('1 stays deleted')).toBeOnTheScreen();
    expect(screen.getByText(/Use Replace to bring it back/)).toBeOnTheScreen();
  });

  it('keeps a deleted reminder deleted on Merge', async () => {
    const phone = await openSettings();
    const { text } = await exportFile(phone);
    await runInAct(() => phone.dispatch(deleteReminder(REMINDER.id)));
    await pickText(phone, text);

    await pressControl('Merge');

    expect(phone.select(selectReminders)).toEqual([]);
  });

  it.each([
    {
      text: 'Packing list: passport, charger',
      cause: 'This isn’t a JSON file.',
    },
    {
      text: buildBackupText({
        reminders: [buildReminder({ tz: 'Mars/Olympus' })],
      }),
      cause: 'In reminder 1, “tz” is missing or invalid.',
    },
    {
      text: buildBackupText({ places: [PLACE, 7] }),
      cause: 'Place 2 is damaged.',
    },
    {
      text: buildBackupText({ places: Array(100001).fill(0) }),
      cause: 'The file holds more than 100,000 items.',
    },
  ])('refuses a file and changes nothing: $cause', async ({ text, cause }) => {
    const phone = await openSettings();
    const storedValues = { ...phone.services.keyValueStore.values };

    await pickText(phone, text);

    expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(phone.services.keyValueStore.values).toEqual(storedValues);
  });

  it('previews another file after an invalid one', async () => {
    const phone = await openSettings();
    await pickText(phone, 'Packing list');
    phone.services.files.state.pickedText = buildBackupText({
      places: [PLACE],
    });

    await pressControl('Choose another file');

    expect(screen.getByText('1 unchanged')).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.services.files, 'pickFile').mockResolvedValue({
      ...createFakeFile(''),
      readText: () => Promise.reject(new Error('provider is offline')),
    });

    await pressControl('Import JSON');

    expect(screen.getByText('Couldn’t read the backup')).toBeOnTheScreen();
  });

  it('returns to Settings when the picker is cancelled', async () => {
    const phone = await openSettings();

    await pickText(phone, null);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('shows progress until the file is checked', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.services.files, 'pickFile').mockResolvedValue({
      ...createFakeFile(''),
      readText: () => new Promise(() => {}),
    });

    await pressControl('Import JSON');

    expect(
      screen.getByRole('progressbar', { name: 'Checking the backup' }),
    ).toBeOnTheScreen();
  });

  it('names what Replace deletes', async () => {
    await pickText(await openSettings(), buildBackupText());

    await pressControl('Replace');

    expect(
      screen.getByText('This deletes 1 reminder, 1 history item and 1 place.'),
    ).toBeOnTheScreen();
  });

  it('changes nothing when Replace is cancelled', async () => {
    const phone = await openSettings();
    const records = phone.select(selectRecords);
    await pickText(phone, buildBackupText());
    await pressControl('Replace');

    await pressControl('Cancel');

    expect(phone.select(selectRecords)).toBe(records);
  });

  it('warns that Replace affects every device while sync is on', async () => {
    const phone = await openSettings();
    await pickText(phone, buildBackupText());
    await runInAct(() =>
      phone.dispatch(settingsChanged({ syncEnabled: true })),
    );

    await pressControl('Replace');

    expect(screen.getByText(/affects every linked device/)).toBeOnTheScreen();
  });
});
