import type {
  AudioOutput,
  EventQueue,
  ListenerControl,
  SmsInbox,
  SpeechEngine,
} from './listening';
import type {
  FileSystem,
  KeyValueStorage,
  SqlConnection,
  TokenStorage,
} from './storage';
import type {
  AppVisibility,
  Clock,
  DeviceSecurity,
  Display,
  ExternalApps,
  NetworkState,
  Permissions,
} from './system';

export type * from './listening';
export type * from './storage';
export type * from './system';
export type * from './views';

/** Everything that the services need from the phone. An entry point supplies it. */
export interface Device {
  openDatabase(): Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileSystem: FileSystem;
  eventQueue: EventQueue;
  smsInbox: SmsInbox;
  listener: ListenerControl;
  audio: AudioOutput;
  speech: SpeechEngine;
  clock: Clock;
  permissions: Permissions;
  security: DeviceSecurity;
  display: Display;
  externalApps: ExternalApps;
  network: NetworkState;
  visibility: AppVisibility;
  /** Base URL of the sync server; null in a build without one. */
  serverUrl: string | null;
  /**
   * Returns the body for a request sent with `Content-Encoding: gzip`. React Native
   * compresses a string body itself and strips that header from any other.
   */
  encodeGzipBody(json: string): string | ArrayBuffer;
  appVersion: string;
  /** Writes a handled error to the local log. */
  logError(operation: string, error: unknown): void;
}
