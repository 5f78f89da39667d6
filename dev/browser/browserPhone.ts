import type { KeyValueStorage } from '../../src/types/device';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../standIns/simulatedPhone';
import { openBrowserDatabase } from './browserDatabase';
import { readFont } from './browserFonts';
import { browserSpeaker } from './browserSpeaker';

/** Everything is stored under `phoneName`, so it survives a reload and two phones stay apart. */
export function createBrowserPhone(
  phoneName: string,
  hasPanel: boolean
): SimulatedPhone {
  const getStorageKey = (key: string) => `${phoneName}:${key}`;
  const keyValueStorage: KeyValueStorage = {
    getItem: async (key) => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) =>
      localStorage.setItem(getStorageKey(key), value),
    removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
  };
  // Beside the panel the app starts on Home; a button there shows the first run.
  const settingsKey = getStorageKey('settings');
  if (hasPanel && localStorage.getItem(settingsKey) === null) {
    localStorage.setItem(settingsKey, JSON.stringify({ isOnboarded: true }));
  }
  const stateKey = getStorageKey('phoneState');
  const phone = createSimulatedPhone({
    openDatabase: () => openBrowserDatabase(phoneName),
    readFont,
    speaker: browserSpeaker,
    state: {
      authenticationResult: hasPanel ? 'prompt' : 'success',
      ...JSON.parse(localStorage.getItem(stateKey) ?? '{}'),
    },
    overrides: { keyValueStorage, serverUrl: `${location.origin}/api` },
  });
  // A photo can exceed the localStorage quota, so the camera image is not persisted.
  phone.subscribe(() =>
    localStorage.setItem(
      stateKey,
      JSON.stringify({ ...phone.getState(), cameraImage: null })
    )
  );
  return phone;
}
