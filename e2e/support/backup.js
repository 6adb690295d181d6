import { readFile } from 'node:fs/promises';

/** Presses the button that opens the file picker, and picks a file with `text`. */
export async function pickFile(page, buttonName, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = await chooserEvent;
  await fileChooser.setFiles({
    name: 'zonebell-backup-2027-03-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Presses the button that shares a backup, and returns that file. */
export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Opens the Import screen for `text` from the empty Schedule. */
export async function restoreFromFile({ page, t }, text) {
  await page.getByRole('button', { name: t('schedule.empty.restore') }).click();
  await pickFile(page, t('backup.restore.file'), text);
}
