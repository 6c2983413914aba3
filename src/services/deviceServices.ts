import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
}

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret in the platform keychain. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code. */
  country: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}

export interface LeaveAlert {
  jobId: string;
  /** Milliseconds since the Unix epoch. Must be in the future. */
  fireAt: number;
  title: string;
  body: string;
}

export interface AlertPermissions {
  notifications: PermissionStatus;
  /** False when Android may deliver alerts late. Always true on iOS. */
  areExactAlarmsAllowed: boolean;
}

export interface Alerts {
  getPermissions(): Promise<AlertPermissions>;
  requestPermission(): Promise<AlertPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listScheduledJobIds(): Promise<string[]>;
  /** Replaces any pending alert of the same job. */
  schedule(
    alert: LeaveAlert,
    options: { isExact: boolean; channelName: string },
  ): Promise<void>;
  cancel(jobIds: string[]): Promise<void>;
  /** Reports each tapped alert, including the one that launched the app. */
  subscribeToTaps(listener: (jobId: string) => void): Unsubscribe;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location {
  /** Never prompts. */
  isPermitted(): Promise<boolean>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with null without permission or a fix. Never prompts. */
  getPosition(): Promise<Coordinates | null>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

export interface Files {
  /** Each picker resolves with null when the user cancels. */
  pickImage(): Promise<LocalFile | null>;
  pickDocument(): Promise<LocalFile | null>;
  /** Posts a multipart form. Rejects only when no response arrives. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Lets the user save or share `text` as a UTF-8 file. */
  exportFile(file: {
    name: string;
    mimeType: string;
    text: string;
  }): Promise<void>;
}

/** Hands over to other apps. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** While active, the screen neither dims nor locks. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** Values are wall-clock strings, so that the phone's time zone cannot shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface WebContentProps {
  /** A self-contained page. Changing it reloads the page. */
  html: string;
  baseUrl: string;
  /** Delivered to the page as a `message` event on `window`, after loading and on each change. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** What only a phone provides. Each entry point passes its own implementation to App. */
export interface DeviceServices {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  getLocale(): DeviceLocale;
  alerts: Alerts;
  location: Location;
  files: Files;
  externalApps: ExternalApps;
  keepAwake: KeepAwake;
  /** Open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebContent: ComponentType<WebContentProps>;
  initialSafeAreaMetrics: Metrics | null;
}
