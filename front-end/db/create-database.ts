import type { Database, SqlConnection, SqlOperation } from '@/types/database';

import { MIGRATIONS } from './migrations';

/** Ten years of `days` exceed the default of 2,000, so each search would read them from disk. */
const CACHE_SIZE_KIB = 8192;

/**
 * Returns a database on one connection, which is opened and migrated on first use.
 * If that fails, the operation rejects and the next one tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let readyConnection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  // Reads are queued too: on a shared connection they would see uncommitted writes.
  function enqueueOperation<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      readyConnection ??= await prepareConnection(await openConnection());
      return operation(readyConnection);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueOperation,
    transact: (operation) =>
      enqueueOperation((connection) => runTransaction(connection, operation)),
  };
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, got ${storedVersion}`);
  }

  await connection.execAsync(`
    PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
    PRAGMA cache_size = -${CACHE_SIZE_KIB};`);
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
