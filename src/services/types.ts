import type { AxiosAdapter } from 'axios';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Weekday } from '@/domain/dates';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | undefined>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface Connectivity {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  /** The id of the planned event. Scheduling an id again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** `channelName` is the translated name that Android shows in its notification settings. */
  scheduleNotification(notification: ScheduledNotification, channelName: string): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: (id: string) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  shareJson(fileName: string, json: string): Promise<boolean>;
  /** Opens the share sheet with a PNG of the view. Resolves to false when the user dismisses it. */
  shareViewImage(fileName: string, view: RefObject<View | null>): Promise<boolean>;
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing and picking left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface HttpSettings {
  apiBaseUrl: string;
  /** The transport of every request. Defaults to the platform's own. */
  httpAdapter?: AxiosAdapter;
}

/** Device capabilities. Each entry point passes its own implementations to `App`. */
export interface Services extends HttpSettings {
  appVersion: string;
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  notifications: Notifications;
  files: Files;
  getDeviceLocale(): DeviceLocale;
  /** Makes system controls, such as the keyboard and the share sheet, follow the app's theme. */
  setSystemColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
}
