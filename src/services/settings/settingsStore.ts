import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../../types/device';
import type { Observable } from '../../types/observable';
import type { Settings } from '../../types/settings';
import { createObservable } from '../../utils/observable';

export interface SettingsStore extends Observable<Settings> {
  /** Persists `changes`, then publishes them. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  soundOn: true,
  voiceOn: true,
  voiceLang: 'en',
  lockOn: false,
  syncOn: false,
  lastSyncAt: null,
  smsImportedUntil: null,
  shopName: '',
  shopUpiId: '',
  isOnboarded: false,
  dataDeletedAt: null,
};

export async function loadSettings(
  storage: KeyValueStorage
): Promise<SettingsStore> {
  const stored: Partial<Settings> = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}'
  );
  const { getState, setState, subscribe } = createObservable({
    ...DEFAULT_SETTINGS,
    ...stored,
  });
  const mutex = new Mutex();
  return {
    getState,
    subscribe,
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...getState(), ...changes };
        await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
        setState(settings);
      }),
  };
}
