import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import { cleanText } from '@/lib/text/clean-text';
import { ANSWER_FIELDS, type AnswerField, type DateString, type StoredDay } from '@/types/journal';

export interface AnswerEdit {
  date: DateString;
  field: AnswerField;
  text: string;
}

/** Sets one answer and runs the safety check on it. A flag that is set stays set. */
export function setAnswer(day: StoredDay, field: AnswerField, text: string): StoredDay {
  const answer = cleanText(text);
  if (answer === day[field]) return day;
  return { ...day, [field]: answer, safetyFlag: day.safetyFlag || detectSelfHarm(answer) };
}

export function setSafetyFlag(day: StoredDay): StoredDay {
  return day.safetyFlag ? day : { ...day, safetyFlag: true };
}

/** Adds answers without overwriting any: text that differs is kept as a conflict answer. */
export function mergeAnswers(
  day: StoredDay,
  answers: Partial<Record<AnswerField, string>>,
): StoredDay {
  return ANSWER_FIELDS.reduce(
    (mergedDay, field) => mergeAnswer(mergedDay, field, cleanText(answers[field] ?? '')),
    day,
  );
}

function mergeAnswer(day: StoredDay, field: AnswerField, text: string): StoredDay {
  if (text.startsWith(day[field])) return setAnswer(day, field, text);

  const isAlreadyKept =
    day[field].startsWith(text) ||
    day.conflictAnswers.some((answer) => answer.field === field && answer.text === text);
  if (isAlreadyKept) return day;

  return {
    ...day,
    conflictAnswers: [...day.conflictAnswers, { field, text }],
    safetyFlag: day.safetyFlag || detectSelfHarm(text),
  };
}
