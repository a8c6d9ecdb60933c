import type { ConflictAnswer, StoredDay } from '@/types/journal';

import { setAnswer, type AnswerEdit } from './answers';
import { updateDay, type JournalServices } from './update-day';

function removeConflictAnswer(day: StoredDay, { field, text }: ConflictAnswer): StoredDay {
  const conflictAnswers = day.conflictAnswers.filter(
    (answer) => answer.field !== field || answer.text !== text,
  );
  return conflictAnswers.length === day.conflictAnswers.length ? day : { ...day, conflictAnswers };
}

/** Sets an answer and keeps the replaced text as a conflict answer, unless `text` starts with it. */
function exchangeAnswer(day: StoredDay, { field, text }: ConflictAnswer): StoredDay {
  const updatedDay = setAnswer(removeConflictAnswer(day, { field, text }), field, text);
  if (updatedDay[field].startsWith(day[field])) return updatedDay;

  const replacedAnswer = { field, text: day[field] };
  const { conflictAnswers } = removeConflictAnswer(updatedDay, replacedAnswer);
  return { ...updatedDay, conflictAnswers: [...conflictAnswers, replacedAnswer] };
}

export function applyConflictAnswer(
  services: JournalServices,
  { date, ...answer }: AnswerEdit,
): Promise<StoredDay | null> {
  return updateDay(services, date, (day) => exchangeAnswer(day, answer));
}

/**
 * Saves an edit that started from `initialText`. If sync has changed the answer since, the user
 * has not seen that text, so it is kept. Resolves to null if the day no longer exists.
 */
export function saveAnswerEdit(
  services: JournalServices,
  { date, field, text, initialText }: AnswerEdit & { initialText: string },
): Promise<StoredDay | null> {
  return updateDay(services, date, (day) =>
    day[field] === initialText ? setAnswer(day, field, text) : exchangeAnswer(day, { field, text }),
  );
}

export function dismissConflictAnswer(
  services: JournalServices,
  { date, ...answer }: AnswerEdit,
): Promise<StoredDay | null> {
  return updateDay(services, date, (day) => removeConflictAnswer(day, answer));
}
