import { findDay } from '@/db/day-reads';
import { saveDayRecords, type DayTombstone } from '@/db/day-writes';
import { deleteRecapsCovering } from '@/db/recap-repository';
import type { SqlConnection } from '@/types/database';
import type { DateString, StoredDay } from '@/types/journal';
import type { Clock, Services } from '@/types/services';

export type JournalServices = Pick<Services, 'database' | 'clock'>;

/** Returns the changed day, or the same object to leave it unchanged. */
export type DayTransform = (day: StoredDay) => StoredDay;

/** Saves a local change and deletes the recaps that cover it, so that no removed word survives. */
export async function saveDayChange(
  connection: SqlConnection,
  record: StoredDay | DayTombstone,
): Promise<void> {
  await saveDayRecords(connection, [record]);
  await deleteRecapsCovering(connection, [record.date], record.updatedAt);
}

/** Applies `transform` within the caller's transaction. Resolves to null if no day exists. */
export async function transformDay(
  connection: SqlConnection,
  clock: Clock,
  date: DateString,
  transform: DayTransform,
): Promise<StoredDay | null> {
  const storedDay = await findDay(connection, date);
  if (!storedDay) return null;

  const transformedDay = transform(storedDay);
  if (transformedDay === storedDay) return storedDay;

  const updatedDay = { ...transformedDay, updatedAt: clock.getNow().toISOString() };
  await saveDayChange(connection, updatedDay);
  return updatedDay;
}

/** Applies `transform` in one transaction. Resolves to null if no day exists. */
export function updateDay(
  { database, clock }: JournalServices,
  date: DateString,
  transform: DayTransform,
): Promise<StoredDay | null> {
  return database.transact((connection) => transformDay(connection, clock, date, transform));
}
