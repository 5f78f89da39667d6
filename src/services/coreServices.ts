import type { i18n as I18n } from 'i18next';
import type { Device } from '../types/device';
import { createId } from '../utils/ids';
import { loadSettings, type SettingsStore } from './settings/settingsStore';
import { createTranslations } from './settings/translations';
import { readMetadata, writeMetadata } from './store/metadataTable';
import { openStore, type Store } from './store/store';

/** What every feature's services are built from. */
export interface CoreServices {
  device: Device;
  deviceId: string;
  store: Store;
  settings: SettingsStore;
  i18n: I18n;
}

/** What alerts need. They also work when the store cannot be opened. */
export type AlertServices = Pick<CoreServices, 'device' | 'settings' | 'i18n'>;

export const DEVICE_ID_KEY = 'deviceId';

/** The id is kept beside the sightings that carry it, so the two cannot diverge. */
async function loadDeviceId(store: Store): Promise<string> {
  const storedId = await store.read((database) =>
    readMetadata(database, DEVICE_ID_KEY)
  );
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = createId();
  await store.write((database) =>
    writeMetadata(database, DEVICE_ID_KEY, deviceId)
  );
  return deviceId;
}

export async function createCoreServices(
  device: Device
): Promise<CoreServices> {
  const settings = await loadSettings(device.keyValueStorage);
  const [i18n, store] = await Promise.all([
    createTranslations(settings),
    openStore(device.openDatabase),
  ]);
  return { device, deviceId: await loadDeviceId(store), store, settings, i18n };
}
