import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Config } from 'react-native-config';
import type { Device } from '../types/device';
import { audio } from './audio';
import { openDatabase } from './database';
import { externalApps } from './externalApps';
import { fileSystem } from './fileSystem';
import { listener } from './listener';
import { createNetworkState } from './network';
import { createPermissions } from './permissions';
import { security } from './security';
import NativeClock from './specs/NativeClock';
import NativeDisplay from './specs/NativeDisplay';
import NativeEventQueue from './specs/NativeEventQueue';
import NativeSmsInbox from './specs/NativeSmsInbox';
import { createSpeechEngine } from './speech/speechEngine';
import { tokenStorage } from './tokenStorage';
import { visibility } from './visibility';

export const androidDevice: Device = {
  openDatabase,
  keyValueStorage: createAsyncStorage('khanak'),
  tokenStorage,
  fileSystem,
  eventQueue: NativeEventQueue,
  smsInbox: NativeSmsInbox,
  listener,
  audio,
  speech: createSpeechEngine(),
  clock: {
    getTime: Date.now,
    getElapsedTime: () => NativeClock.getElapsedTime(),
  },
  permissions: createPermissions(),
  display: NativeDisplay,
  // Getters keep these two adapters' libraries out of a background cold start:
  // Metro evaluates a default import together with the importing module.
  get security() {
    return security;
  },
  get externalApps() {
    return externalApps;
  },
  network: createNetworkState(),
  visibility,
  serverUrl: Config.SERVER_URL || null,
  encodeGzipBody: (json) => json,
  appVersion: String(Config.VERSION_NAME),
  logError: (operation, error) => console.error(`${operation} failed`, error),
};
