import { addDays } from '@/lib/day/dates';
import { deleteDay } from '@/lib/day/delete-day';
import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { FIRST_PAGE_CURSOR, getNextPageCursor, listJournalEntries } from '../journal-entries';
import { parseSearchTerms } from '../search-terms';

function readPage({ services }, query = '', cursor = FIRST_PAGE_CURSOR) {
  return services.database.read((connection) =>
    listJournalEntries(connection, parseSearchTerms(query), cursor),
  );
}

async function searchDay(overrides, query: string) {
  return readPage(await createTestDevice({ days: [buildClosedDay(overrides)] }), query);
}

it('pages through every day once, newest first', async () => {
  const dates = Array.from({ length: 45 }, (_, index) => addDays('2027-01-19', -index));
  const device = await createTestDevice({ days: dates.map((date) => buildClosedDay({ date })) });

  const pages = [];
  for (let cursor = FIRST_PAGE_CURSOR; cursor; cursor = getNextPageCursor(pages.at(-1))) {
    pages.push(await readPage(device, '', cursor));
  }

  expect(pages.map((page) => page.map((entry) => entry.date))).toEqual([
    dates.slice(0, 20),
    dates.slice(20, 40),
    dates.slice(40),
  ]);
});

it('omits a deleted day', async () => {
  const device = await createTestDevice({ days: [buildClosedDay()] });
  await deleteDay(device.services, '2027-01-19');

  expect(await readPage(device)).toEqual([]);
});

it('gives a flagged day no preview', async () => {
  const [entry] = await searchDay({ safetyFlag: true }, '');

  expect(entry.preview).toBeNull();
});

it.each(['moodNote', 'planInput', 'eveningHappened', 'eveningCarry', 'reflection'])(
  'returns a match in %s as the snippet',
  async (field) => {
    const [entry] = await searchDay({ [field]: 'Saw a heron.' }, 'HERON');

    expect(entry.snippets).toEqual(['Saw a heron.']);
  },
);

it('returns a match in a task as the snippet', async () => {
  const [entry] = await searchDay({}, 'sister');

  expect(entry.snippets).toEqual(['Send your sister one line']);
});

it('matches words from different answers in any order', async () => {
  const day = { moodNote: 'Saw a heron.', eveningCarry: 'Back to the café.' };

  const [entry] = await searchDay(day, '  cafe   heron ');

  expect(entry.snippets).toEqual(['Back to the café.', 'Saw a heron.']);
});

it('returns one snippet for words that are close together', async () => {
  const [entry] = await searchDay({ moodNote: 'Saw a grey heron.' }, 'heron grey');

  expect(entry.snippets).toEqual(['Saw a grey heron.']);
});

it('requires every word', async () => {
  expect(await searchDay({ moodNote: 'Saw a heron.' }, 'heron otter')).toEqual([]);
});

describe.each(['%', '_', '"', "'", '\\', '*', '🥐'])('the query %s', (query) => {
  it('matches a day that contains it', async () => {
    expect(await searchDay({ moodNote: `a${query}b` }, query)).toHaveLength(1);
  });

  it('does not match a day that lacks it', async () => {
    expect(await searchDay({}, query)).toEqual([]);
  });
});
