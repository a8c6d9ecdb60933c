export type SqlValue = string | number | null;

/** The subset of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs operations one at a time. An operation must not await another `Database` call. */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  transact<Result>(operation: SqlOperation<Result>): Promise<Result>;
}
