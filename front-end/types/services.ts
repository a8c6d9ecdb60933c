import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { Entitlement, PurchasePlan, PurchaseResult } from './billing';
import type { Database } from './database';
import type { HealthSnapshot } from './health';
import type { DateRange, DateString, TimeString } from './journal';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
  /** Calls `listener` whenever the minute or the time zone may have changed. */
  addTickListener(listener: () => void): Unsubscribe;
}

export interface IdGenerator {
  generateUuid(): string;
}

export type TokenStoreKey = 'sessionToken' | 'deviceId';

/** Secure storage that never leaves this device. */
export interface TokenStore {
  getItem(key: TokenStoreKey): Promise<string | null>;
  setItem(key: TokenStoreKey, value: string): Promise<void>;
  deleteItem(key: TokenStoreKey): Promise<void>;
}

export interface NetworkMonitor {
  /** Returns false only when the device is known to be offline. */
  isOnline(): boolean;
  addChangeListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type ReminderKind = 'morning' | 'evening';
/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type ReminderPermission = 'granted' | 'denied' | 'blocked';

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces all scheduled reminders with one for each instant. */
  schedule(morning: Date[], evening: Date[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  addTapListener(listener: (kind: ReminderKind) => void): Unsubscribe;
}

/** Each method rejects when the store is unreachable or the request fails. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: PurchasePlan): Promise<PurchaseResult>;
  /** Resolves to a non-premium entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
}

/** Read-only access to health data. No method rejects: an unreadable value is null. */
export interface HealthReader {
  requestPermission(): Promise<void>;
  read(date: DateString): Promise<HealthSnapshot>;
  /** Returns one snapshot for each date of `range`, in ascending order. */
  readRange(range: DateRange): Promise<HealthSnapshot[]>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileStorage {
  /** Writes `text` to a temporary file and opens the share sheet for it. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Opens the document picker; resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes each copy that sharing or picking left in the app's storage. */
  deleteTemporaryFiles(): Promise<void>;
}

/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

export interface DeviceAuthenticator {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Sets whether the system may show the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

/** The picker is open while it is mounted. It calls exactly one of the two callbacks. */
export interface TimePickerProps {
  title: string;
  initialTime: TimeString;
  uses24HourClock: boolean;
  onConfirm(time: TimeString): void;
  onCancel(): void;
}

/** Everything that the app needs from the device and the network. An entry point builds it. */
export interface Services {
  database: Database;
  clock: Clock;
  idGenerator: IdGenerator;
  tokenStore: TokenStore;
  httpClient: AxiosInstance;
  /** Opens a WebSocket to `path` on the server of `httpClient`. */
  openWebSocket(path: string): WebSocket;
  networkMonitor: NetworkMonitor;
  reminders: Reminders;
  billing: Billing;
  healthReader: HealthReader;
  fileStorage: FileStorage;
  deviceAuthenticator: DeviceAuthenticator;
  timePicker: ComponentType<TimePickerProps>;
}
