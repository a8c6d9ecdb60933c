import type { SqlConnection } from '@/types/database';
import type { Profile } from '@/types/journal';

import { LOCAL_WRITE_ASSIGNMENTS, selectJson, toJsonBoolean } from './sql';

/** An SQL expression that builds a `Profile` from the `profile` row. */
export const PROFILE_JSON = `json_object(
  'id', id, 'areas', json(areas), 'morningTime', morning_time, 'eveningTime', evening_time,
  'healthEnabled', ${toJsonBoolean('health_enabled')},
  'modelConsent', ${toJsonBoolean('model_consent')},
  'timezone', timezone, 'createdAt', created_at, 'updatedAt', updated_at
)`;

const UPSERT_PROFILE = `
  INSERT INTO profile (singleton, id, areas, morning_time, evening_time, health_enabled,
    model_consent, timezone, created_at, updated_at)
  SELECT 1, value ->> 'id', value ->> 'areas', value ->> 'morningTime', value ->> 'eveningTime',
    value ->> 'healthEnabled', value ->> 'modelConsent', value ->> 'timezone',
    value ->> 'createdAt', value ->> 'updatedAt'
  FROM (SELECT ? AS value) WHERE true
  ON CONFLICT (singleton) DO UPDATE SET
    id = excluded.id, areas = excluded.areas, morning_time = excluded.morning_time,
    evening_time = excluded.evening_time, health_enabled = excluded.health_enabled,
    model_consent = excluded.model_consent, timezone = excluded.timezone,
    created_at = excluded.created_at, updated_at = excluded.updated_at`;

export async function findProfile(connection: SqlConnection): Promise<Profile | null> {
  const source = `SELECT ${PROFILE_JSON} AS json FROM profile`;
  const [profile] = await selectJson<Profile>(connection, source);
  return profile ?? null;
}

/** Replaces the content of the profile, and leaves the sync columns unchanged. */
export async function writeProfile(connection: SqlConnection, profile: Profile): Promise<void> {
  await connection.runAsync(UPSERT_PROFILE, [JSON.stringify(profile)]);
}

/** Writes the profile as a change made on this device. */
export async function saveProfile(connection: SqlConnection, profile: Profile): Promise<void> {
  await writeProfile(connection, profile);
  await connection.runAsync(`UPDATE profile SET ${LOCAL_WRITE_ASSIGNMENTS}`, []);
}
