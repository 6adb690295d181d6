import {
  createBackup,
  mergeBackup,
  readBackup,
  replaceWithBackup,
} from '../src/application/backupThunks';
import { createFakeFile } from './fakes/files';

export function buildBackupText(fields) {
  return JSON.stringify({
    format: 'reminders-export',
    version: 1,
    exportedAt: '2027-03-09T08:30:00.000Z',
    reminders: [],
    occurrences: [],
    places: [],
    ...fields,
  });
}

export async function exportText(phone) {
  const { text } = await phone.dispatch(createBackup());
  return text;
}

/** Resolves `{ backup, summary }`. */
export function previewText(phone, text) {
  return phone.dispatch(readBackup(createFakeFile(text)));
}

export async function mergeText(phone, text) {
  const { backup } = await previewText(phone, text);
  await phone.dispatch(mergeBackup(backup));
}

export async function replaceWithText(phone, text) {
  const { backup } = await previewText(phone, text);
  await phone.dispatch(replaceWithBackup(backup));
}
