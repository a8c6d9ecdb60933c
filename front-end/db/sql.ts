import type { SqlConnection, SqlValue } from '@/types/database';

/** The `SET` clause that marks a profile, day or recap row as changed on this device. */
export const LOCAL_WRITE_ASSIGNMENTS = `
  local_version = local_version + 1,
  sync_state = (SELECT iif(session_state = 'signed_in', 'pending', 'local') FROM sync_metadata)`;

/** Returns an SQL expression that converts an integer column to a JSON boolean or null. */
export function toJsonBoolean(columnName: string): string {
  return `json(CASE ${columnName} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
}

/** Runs a query whose only column, `json`, holds one JSON value for each row. */
export async function selectJson<Value>(
  connection: SqlConnection,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ json: string }>(source, parameters);
  return rows.map((row) => JSON.parse(row.json) as Value);
}
