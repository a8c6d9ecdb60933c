import { setAnswer, type AnswerEdit } from '@/lib/day/answers';
import { updateDay, type JournalServices } from '@/lib/day/update-day';

/** Replaces an answer, as the editor does when the answer has not changed since it opened. */
export function editAnswer(services: JournalServices, { date, field, text }: AnswerEdit) {
  return updateDay(services, date, (day) => setAnswer(day, field, text));
}
