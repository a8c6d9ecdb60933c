import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Three days (closed, lapsed, under way) from 12 to 18 January 2027, and one weekly recap. */
export const EXPORT_FIXTURE_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/export-v1.json'),
  'utf8',
);

/** Returns the text of the fixture after `edit` has changed its parsed JSON in place. */
export function editExportFixture(edit: (file: any) => unknown): string {
  const file = JSON.parse(EXPORT_FIXTURE_TEXT);
  edit(file);
  return JSON.stringify(file);
}

export function buildPickedFile(text: string, byteCount = Buffer.byteLength(text)) {
  return { byteCount, readText: jest.fn(async () => text) };
}
