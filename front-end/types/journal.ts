export const AREAS = [
  'Body',
  'Mind',
  'Work',
  'Home',
  'People',
  'Money',
  'Creativity',
  'Rest',
] as const;
export type Area = (typeof AREAS)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const ANSWER_FIELDS = ['moodNote', 'planInput', 'eveningHappened', 'eveningCarry'] as const;
export type AnswerField = (typeof ANSWER_FIELDS)[number];

/** A calendar date formatted as `YYYY-MM-DD`. It has no time zone. */
export type DateString = string;
/** A wall-clock time formatted as `HH:mm`. */
export type TimeString = string;
/** An instant formatted by `Date.prototype.toISOString`. */
export type Timestamp = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: DateString;
  endDate: DateString;
}

export type TaskSlot = 1 | 2 | 3;
export type TaskOutcome = 'open' | 'done' | 'not_happened';

export interface TaskContent {
  text: string;
  reason: string;
  area: Area;
  durationMinutes: number | null;
}

export interface SwapOption extends TaskContent {
  id: string;
}

export interface Task extends TaskContent {
  id: string;
  slot: TaskSlot;
  swappable: boolean;
  swapped: boolean;
  outcome: TaskOutcome;
  swapOptions: SwapOption[];
}

/** An answer that lost a sync conflict and is kept until the user applies or dismisses it. */
export interface ConflictAnswer {
  field: AnswerField;
  text: string;
}

/** A day as the database and the server hold it. A date in the `empty` state has no record. */
export interface StoredDay {
  id: string;
  date: DateString;
  state: 'morning_done' | 'closed';
  mood: Mood;
  moodNote: string;
  planInput: string;
  areasToday: Area[];
  dayLine: string;
  eveningHappened: string;
  eveningCarry: string;
  reflection: string;
  safetyFlag: boolean;
  conflictAnswers: ConflictAnswer[];
  tasks: Task[];
  updatedAt: Timestamp;
}

/** A day as the user sees it. `lapsed` is computed on read and never stored. */
export interface Day extends Omit<StoredDay, 'state'> {
  state: StoredDay['state'] | 'lapsed';
}

export interface Profile {
  id: string;
  areas: Area[];
  morningTime: TimeString;
  eveningTime: TimeString;
  healthEnabled: boolean;
  /** Whether answers may be sent to the model; null until the user has been asked. */
  modelConsent: boolean | null;
  timezone: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type RecapKind = 'week' | 'month';

export interface Recap {
  id: string;
  kind: RecapKind;
  periodStart: DateString;
  periodEnd: DateString;
  worked: string;
  suggestion: string;
  daysCheckedIn: number;
  tasksDone: number;
  moodAvg: number | null;
  generatedAt: Timestamp;
  updatedAt: Timestamp;
}

export interface MorningAnswers {
  mood: Mood;
  moodNote: string;
  planInput: string;
  areasToday: Area[];
}

export interface Plan {
  dayLine: string;
  /** The tasks of slots 1, 2 and 3. */
  tasks: TaskContent[];
  /** Two alternates for slot 2, then two for slot 3. */
  alternates: TaskContent[][];
}
