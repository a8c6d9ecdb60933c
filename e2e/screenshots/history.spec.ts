import { buildClosedDay, buildDay } from '@/test/setup/build-day';
import { TextLimits } from '@/constants/limits';

import { buildLongText, captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import { delayDatabase } from '../support/delay-database';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const FOUR_AREAS = ['Body', 'Work', 'People', 'Creativity'] as const;

function buildMaximumLengthDay(date: string) {
  const day = buildClosedDay({
    date,
    areasToday: [...FOUR_AREAS],
    dayLine: buildLongText(TextLimits.dayLine),
    moodNote: buildLongText(TextLimits.moodNote),
    planInput: buildLongText(TextLimits.planInput),
    eveningHappened: buildLongText(TextLimits.eveningHappened),
    eveningCarry: buildLongText(TextLimits.eveningCarry),
    reflection: buildLongText(TextLimits.reflection),
    conflictAnswers: [{ field: 'eveningCarry', text: buildLongText(80) }],
  });
  const text = buildLongText(TextLimits.taskText);
  const reason = buildLongText(TextLimits.taskReason);
  return { ...day, tasks: day.tasks.map((task) => ({ ...task, text, reason })) };
}

/** Deletes the row as sync would. The next write makes the open screens read again. */
async function deleteStoredDay(phone: Phone, date: string) {
  await phone.runControl('selectRows', 'DELETE FROM days WHERE date = ?', [date]);
}

test('calendar', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  const days = [buildDay({ areasToday: [...FOUR_AREAS] }), buildClosedDay({ date: '2024-05-14' })];
  await phone.launchApp({ demoDayCount: 42, days });
  await phone.press('Calendar');
  await captureState(phone, 'calendar-month');
  await phone.press(/choose a month$/);
  await captureState(phone, 'calendar-picker');
  await phone.press('October 2026');
  await captureState(phone, 'calendar-empty-month');
});

test('calendar with six rows', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ now: '2026-11-30T08:00:00Z', demoDayCount: 42 });
  await phone.press('Calendar');
  await captureState(phone, 'calendar-six-rows');
  await phone.press('Monday 30 November');
  await captureState(phone, 'day-no-check-in-today');
});

test('day detail', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  const conflictAnswers = [
    { field: 'moodNote' as const, text: 'Tired, but better than yesterday.' },
  ];
  const days = [
    buildDay({ outcomes: ['done', 'open', 'open'] }),
    buildClosedDay({ date: '2027-01-18', mood: 4 }),
    buildDay({ date: '2027-01-16', mood: 2, outcomes: ['done', 'open', 'open'] }),
    buildClosedDay({ date: '2027-01-15', conflictAnswers }),
  ];
  await phone.launchApp({
    days,
    profile: { healthEnabled: true },
    device: { healthPermissionRequested: true },
  });
  await phone.press('Calendar');
  await phone.press('Sunday 24 January');
  await captureState(phone, 'day-future');
  await phone.press('Back');
  await phone.press('Sunday 17 January');
  await captureState(phone, 'day-no-check-in');
  await phone.press(/^Next day/);
  await captureState(phone, 'day-closed');
  await scrollToEnd(phone);
  await captureState(phone, 'day-closed-end');
  await phone.press(/^Next day/);
  await expect(phone.getText('Okay · Under way')).toBeVisible();
  await scrollToEnd(phone);
  await captureState(phone, 'day-under-way');

  await phone.press('Back');
  await phone.press(/^Saturday 16 January/);
  await captureState(phone, 'day-lapsed');
  await scrollToEnd(phone);
  await captureState(phone, 'day-lapsed-end');
  await phone.press(/^Previous day/);
  await captureState(phone, 'day-conflict-answer');
  await phone.press('Dismiss');
  await captureState(phone, 'day-conflict-dismissal');
  await phone.press('Keep it');
  await phone.press('Delete this day');
  await captureState(phone, 'day-delete-confirmation');
  await phone.press('Keep it');
  await deleteStoredDay(phone, '2027-01-15');
  await phone.press(/^Send your sister/, 'checkbox');
  await captureState(phone, 'day-deleted-elsewhere');
});

test('answer editing', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ days: [buildClosedDay()] });
  await phone.press('Calendar');
  await phone.press(/^Tuesday 19 January/);
  await phone.press(/^What actually happened/);
  await phone.typeText(
    /^What actually/,
    'Got the notes done. The walk helped more than I expected.',
  );
  await captureState(phone, 'day-editing');
  await phone.press('Close');
  await captureState(phone, 'day-editing-discard');
  await phone.press('Keep editing');
  await deleteStoredDay(phone, '2027-01-19');
  await phone.press('Save');
  await captureState(phone, 'day-editing-deleted-elsewhere');
});

test('empty journal', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp();
  await phone.press('Journal', 'tab');
  await captureState(phone, 'journal-empty');
});

test('journal', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  const eveningHappened = 'First day at the new desk. Nervous, then fine.';
  const days = [buildClosedDay(), buildClosedDay({ date: '2026-01-19', eveningHappened })];
  await phone.launchApp({ demoDayCount: 90, days });
  await phone.press('Journal', 'tab');
  await captureState(phone, 'journal-list');
  await phone.typeText('Search your days', 'walk');
  await captureState(phone, 'journal-results');
  await phone.typeText('Search your days', 'zeppelin');
  await captureState(phone, 'journal-no-results');

  await phone.press('Clear search');
  await expect(phone.getText('One year ago today')).toBeVisible();
  await delayDatabase(phone, 60_000);
  // The list renders its rows in batches, so one scroll does not reach the end.
  await expect(async () => {
    await scrollToEnd(phone);
    await expect(phone.page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await captureState(phone, 'journal-paging');
});

test('history on a small phone with maximum-length text', async ({ phone }) => {
  await emulateDevice(phone, 'small');
  await phone.launchApp({
    demoDayCount: 42,
    days: ['2027-01-19', '2021-09-29'].map(buildMaximumLengthDay),
  });
  await phone.press('Journal', 'tab');
  await captureState(phone, 'journal-list');
  await phone.typeText('Search your days', 'heres');
  await captureState(phone, 'journal-results');
  await phone.press('Calendar');
  await captureState(phone, 'calendar-month');
  await phone.press(/choose a month$/);
  await captureState(phone, 'calendar-picker');
  await phone.press('September 2021');
  await expect(phone.getText('Bright')).toBeVisible();
  await scrollToEnd(phone);
  await captureState(phone, 'calendar-legend');
  await phone.press(/^Wednesday 29 September/);
  await captureState(phone, 'day-closed');
  await scrollToEnd(phone);
  await captureState(phone, 'day-closed-end');
  await phone.press(/^What do you want to carry/);
  await captureState(phone, 'day-editing');
  await phone.press('Close');
  await phone.press('Delete this day');
  await captureState(phone, 'day-delete-confirmation');
});
