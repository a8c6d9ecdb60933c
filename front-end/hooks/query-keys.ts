/** The prefix of each query that reads the device database. A write invalidates it. */
export const DATABASE_QUERY_KEY = ['database'] as const;

/** The key of each mutation that writes to the device database. Sync listens for it. */
export const DATABASE_MUTATION_KEY = ['database-write'] as const;

type QueryParameter = string | number | boolean | null;

export function buildDatabaseKey(name: string, ...parameters: QueryParameter[]) {
  return [...DATABASE_QUERY_KEY, name, ...parameters] as const;
}
