/** The number of days that export and import process between two progress reports. */
export const BATCH_DAY_COUNT = 250;

/** `fraction` is the completed share of the days, 0..1. */
export type ProgressListener = (fraction: number) => void;
