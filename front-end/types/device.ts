import type { Entitlement } from './billing';
import type { Area, DateString, Mood, Timestamp } from './journal';

/** Settings that belong to this phone and never sync. */
export interface DeviceSettings {
  isOnboarded: boolean;
  remindersEnabled: boolean;
  appLockEnabled: boolean;
  healthPermissionRequested: boolean;
  /** The latest lapsed date whose link on Today was followed. */
  viewedLapseDate: DateString | null;
  /** The `periodStart` of the latest weekly recap that was opened. */
  viewedRecapStart: DateString | null;
  cachedEntitlement: { entitlement: Entitlement; checkedAt: Timestamp } | null;
}

export interface SyncMetadata {
  /** The account that this journal last belonged to. It outlives a sign-out. */
  accountId: string | null;
  sessionState: 'signed_out' | 'signed_in' | 'expired';
  since: number;
  clockOffsetMs: number;
  lastSyncedAt: Timestamp | null;
}

/** An unsent morning. It has no date, so it carries over to the next morning. */
export interface MorningDraft {
  mood: Mood | null;
  moodNote: string;
  planInput: string;
  /** Null until the user overrides the profile's areas. */
  areasToday: Area[] | null;
  step: 'moodNote' | 'planInput';
  safetyFlag: boolean;
}

export interface EveningDraft {
  date: DateString;
  eveningHappened: string;
  eveningCarry: string;
  step: 'eveningHappened' | 'eveningCarry' | 'review';
}
