import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Phone } from './phone';

const FIXTURE_PATH = path.join(__dirname, '../../front-end/test/fixtures/export-v1.json');

/** An export with three days and one recap. */
export const FIXTURE_TEXT = readFileSync(FIXTURE_PATH, 'utf8');

/** Exports from Settings and resolves to the text of the file. */
export async function exportBackup(phone: Phone): Promise<string> {
  await phone.press('Export JSON');
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.press('Save or share');
  const download = await downloadEvent;
  return readFileSync(await download.path(), 'utf8');
}

/** Presses a button that opens the document picker, and picks a file that holds `text`. */
export async function pickBackup(phone: Phone, text: string, buttonName = 'Import a backup') {
  const fileChooserEvent = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
