import type { SqlConnection } from '@/types/database';
import type { EveningDraft, MorningDraft } from '@/types/device';
import type { DateString } from '@/types/journal';

import { selectJson } from './sql';

export async function findMorningDraft(connection: SqlConnection): Promise<MorningDraft | null> {
  const source = 'SELECT content AS json FROM morning_draft';
  const [draft] = await selectJson<MorningDraft>(connection, source);
  return draft ?? null;
}

export async function saveMorningDraft(
  connection: SqlConnection,
  draft: MorningDraft,
): Promise<void> {
  await connection.runAsync('REPLACE INTO morning_draft (singleton, content) VALUES (1, ?)', [
    JSON.stringify(draft),
  ]);
}

export async function deleteMorningDraft(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM morning_draft', []);
}

export async function findEveningDraft(
  connection: SqlConnection,
  date: DateString,
): Promise<EveningDraft | null> {
  const source = 'SELECT content AS json FROM evening_drafts WHERE date = ?';
  const [draft] = await selectJson<EveningDraft>(connection, source, [date]);
  return draft ?? null;
}

export function listEveningDraftsBefore(
  connection: SqlConnection,
  date: DateString,
): Promise<EveningDraft[]> {
  const source = 'SELECT content AS json FROM evening_drafts WHERE date < ?';
  return selectJson(connection, source, [date]);
}

export async function saveEveningDraft(
  connection: SqlConnection,
  draft: EveningDraft,
): Promise<void> {
  await connection.runAsync('REPLACE INTO evening_drafts (date, content) VALUES (?, ?)', [
    draft.date,
    JSON.stringify(draft),
  ]);
}

export async function deleteEveningDraft(
  connection: SqlConnection,
  date: DateString,
): Promise<void> {
  await connection.runAsync('DELETE FROM evening_drafts WHERE date = ?', [date]);
}
