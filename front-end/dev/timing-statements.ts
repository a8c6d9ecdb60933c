import type { SqlConnection } from '@/types/database';

export interface StatementTiming {
  source: string;
  durationMs: number;
}

/** Both are on the clock of `performance.now`. */
export interface Interval {
  startTime: number;
  endTime: number;
}

interface RecordedStatement extends StatementTiming {
  startTime: number;
  runStatement(): Promise<unknown>;
}

/** Null until a recording starts, so that ordinary use retains no statement. */
let recordedStatements: RecordedStatement[] | null = null;

/** Discards the previous recording. */
export function startStatementRecording(): void {
  recordedStatements = [];
}

function listRecordedStatements({ startTime, endTime }: Interval): RecordedStatement[] {
  return (recordedStatements ?? []).filter(
    (statement) => statement.startTime >= startTime && statement.startTime < endTime,
  );
}

export function listStatementTimings(interval: Interval): StatementTiming[] {
  return listRecordedStatements(interval).map(({ source, durationMs }) => ({ source, durationMs }));
}

/**
 * Runs the statements of `interval` again. Their first timings include any rendering that
 * delayed a reply. `interval` must hold whole transactions whose writes can be repeated.
 */
export async function replayStatements(interval: Interval): Promise<StatementTiming[]> {
  const timings: StatementTiming[] = [];
  for (const { source, runStatement } of listRecordedStatements(interval)) {
    const startTime = performance.now();
    await runStatement();
    timings.push({ source, durationMs: performance.now() - startTime });
  }
  return timings;
}

async function timeStatement<Result>(source: string, runStatement: () => Promise<Result>) {
  const startTime = performance.now();
  const result = await runStatement();
  const durationMs = performance.now() - startTime;
  recordedStatements?.push({ source, startTime, durationMs, runStatement });
  return result;
}

/** Times each statement of `connection`, including the round trip to the database thread. */
export function addStatementTiming(connection: SqlConnection): SqlConnection {
  return {
    execAsync: (source) => timeStatement(source, () => connection.execAsync(source)),
    runAsync: (source, parameters) =>
      timeStatement(source, () => connection.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      timeStatement(source, () => connection.getAllAsync(source, parameters)),
  };
}
