import { editExportFixture, EXPORT_FIXTURE_TEXT } from '@/test/setup/export-fixture';

import { describeImportError } from '../describe-import-error';
import { ExportFileError } from '../export-file-error';
import { parseExportFile } from '../parse-export-file';

const FIXTURE = JSON.parse(EXPORT_FIXTURE_TEXT);

function getError(text: string): ExportFileError {
  try {
    parseExportFile(text);
  } catch (error) {
    if (error instanceof ExportFileError) return error;
    throw error;
  }
  throw new Error('parseExportFile must throw, but it returned');
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['no change', EXPORT_FIXTURE_TEXT],
  ['a byte order mark', `\ufeff${EXPORT_FIXTURE_TEXT}`],
  ['CRLF line endings', EXPORT_FIXTURE_TEXT.replace(/\n/g, '\r\n')],
  ['another key order', JSON.stringify(FIXTURE, reverseKeys)],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['unknown fields', editExportFixture((file) => (file.days[0].weather = 'rain'))],
  ['a UTC offset', EXPORT_FIXTURE_TEXT.replace('T09:00:00.000Z', 'T10:00:00+01:00')],
  ['an SQL-style timestamp', EXPORT_FIXTURE_TEXT.replace('T09:00:00.000Z', ' 09:00:00+0000')],
])('reads the same journal from a file with %s', (_name, text) => {
  expect(parseExportFile(text)).toEqual(FIXTURE);
});

it.each([
  ['an empty file', '', 'empty', /is empty/],
  ['only white space', '\ufeff \r\n', 'empty', /is empty/],
  ['a truncated file', EXPORT_FIXTURE_TEXT.slice(0, 2000), 'truncated', /cut short/],
  ['a CSV file', 'date,mood\n2027-01-12,3', 'not_json', /isn't a JSON file/],
  ["another app's JSON", '{"version": 9, "entries": []}', 'other_format', /wasn't made by Morrow/],
  ['a JSON array', '[]', 'other_format', /wasn't made by Morrow/],
  ['JSON null', 'null', 'other_format', /wasn't made by Morrow/],
  ['a newer version', '{"format": "morrow-journal", "version": 2}', 'newer_version', /Update/],
  ['undecodable bytes', EXPORT_FIXTURE_TEXT.replace('é', '\ufffd'), 'wrong_encoding', /UTF-8/],
  ['no days field', editExportFixture((file) => delete file.days), 'invalid_field', /“days”/],
  [
    'an invalid recap',
    editExportFixture((file) => (file.recaps[0].moodAvg = 6)),
    'invalid_field',
    /“recaps.0.moodAvg”/,
  ],
  [
    'a duplicate date',
    editExportFixture((file) => (file.days[2].date = '2027-01-12')),
    'duplicate_date',
    /2027-01-12 is in this file more than once/,
  ],
])('names the cause for %s', (_name, text, expectedCode, expectedDescription) => {
  const error = getError(text);

  expect(error.problem.code).toBe(expectedCode);
  expect(describeImportError(error)).toMatch(expectedDescription);
});

it.each(['2027-02-30', '14/01/2027', '1899-12-31', '9000-01-01', null])(
  'names the index of a day whose date is %s',
  (date) => {
    const error = getError(editExportFixture((file) => (file.days[1].date = date)));

    expect(error.problem).toEqual({ code: 'invalid_date', dayIndex: 1 });
  },
);

it.each<[string, string, (day: any) => unknown]>([
  ['id', 'is not a UUID', (day) => (day.id = 'day-1')],
  ['mood', 'is out of range', (day) => (day.mood = 6)],
  ['state', 'is unknown', (day) => (day.state = 'empty')],
  ['moodNote', 'is too long', (day) => (day.moodNote = '🙂'.repeat(501))],
  ['reflection', 'is missing', (day) => delete day.reflection],
  ['areasToday', 'is empty', (day) => (day.areasToday = [])],
  ['areasToday', 'has a duplicate', (day) => (day.areasToday = ['Body', 'Body'])],
  ['tasks', 'has two tasks', (day) => day.tasks.pop()],
  ['tasks', 'repeats a slot', (day) => (day.tasks[2].slot = 2)],
  ['tasks.0.durationMinutes', 'exceeds 15', (day) => (day.tasks[0].durationMinutes = 16)],
  ['tasks.1.swapOptions', 'has three', (day) => day.tasks[1].swapOptions.push(day.tasks[0])],
  [
    'conflictAnswers.0',
    'exceeds the limit of its field',
    (day) => day.conflictAnswers.push({ field: 'moodNote', text: 'a'.repeat(501) }),
  ],
])('names the date when %s %s', (fieldPath, _name, editDay) => {
  const error = getError(editExportFixture((file) => editDay(file.days[1])));

  expect(error.problem).toEqual({ code: 'invalid_day', date: '2027-01-14', fieldPath });
  expect(describeImportError(error)).toContain('2027-01-14');
});

it('measures text in code points', () => {
  const moodNote = '🙂'.repeat(500);

  const file = parseExportFile(editExportFixture(({ days }) => (days[0].moodNote = moodNote)));

  expect(file.days[0].moodNote).toBe(moodNote);
});

it('removes characters that the database cannot store', () => {
  const text = editExportFixture(({ days }) => (days[0].moodNote = 'a\0b\ud83dc'));

  expect(parseExportFile(text).days[0].moodNote).toBe('abc');
});

it('keeps the latest 200 conflict answers of a day', () => {
  const answers = Array.from({ length: 201 }, (_, index) => ({
    field: 'moodNote',
    text: `Answer ${index}.`,
  }));

  const file = parseExportFile(
    editExportFixture(({ days }) => (days[0].conflictAnswers = answers)),
  );

  expect(file.days[0].conflictAnswers).toEqual(answers.slice(1));
});

it('quotes no journal text in an error', () => {
  expect(getError('{"moodNote": a private thought}').message).not.toContain('private');
});
