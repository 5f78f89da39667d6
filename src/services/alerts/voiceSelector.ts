import type { Language } from '../../types/settings';
import type { AlertServices } from '../coreServices';

export interface VoiceSelector {
  /** Returns `voiceLang`, or English when that voice is not installed. Never waits for the engine. */
  getVoiceLanguage(): Language;
  /** Starts the speech engine and returns the languages that it has voices for. */
  refreshVoices(): Promise<Language[]>;
}

const STORAGE_KEY = 'installedVoices';

/** The last known voices are persisted: a cold engine can take seconds to list them. */
export async function loadVoiceSelector({
  device,
  settings,
}: AlertServices): Promise<VoiceSelector> {
  let installedLanguages: Language[] | null = JSON.parse(
    (await device.keyValueStorage.getItem(STORAGE_KEY)) ?? 'null'
  );
  return {
    getVoiceLanguage() {
      const { voiceLang } = settings.getState();
      return installedLanguages === null ||
        installedLanguages.includes(voiceLang)
        ? voiceLang
        : 'en';
    },
    async refreshVoices() {
      const languages = await device.speech.listInstalledLanguages();
      const hasChanged =
        JSON.stringify(languages) !== JSON.stringify(installedLanguages);
      // An unresponsive engine lists no voices, which says nothing about those installed.
      if (hasChanged && languages.length > 0) {
        installedLanguages = languages;
        await device.keyValueStorage.setItem(
          STORAGE_KEY,
          JSON.stringify(languages)
        );
      }
      return languages;
    },
  };
}
