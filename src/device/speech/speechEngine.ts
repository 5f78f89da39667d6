import { Mutex } from 'async-mutex';
import Tts, { type Voice } from 'react-native-tts';
import type { SpeechEngine } from '../../types/device';
import { LANGUAGES, type Language } from '../../types/settings';
import { SECOND_MS } from '../../utils/durations';
import { PlaybackError, playUtterance } from './utterance';
import { findBestVoice, listOfflineVoices, restartEngine } from './voices';

const START_TIMEOUT_MS = 8 * SECOND_MS;
// A restarted engine loads its voice again, which is slow on old phones.
const RETRY_START_TIMEOUT_MS = 20 * SECOND_MS;

export function createSpeechEngine(): SpeechEngine {
  // Serialises utterances, and keeps a restart from interrupting one.
  const mutex = new Mutex();
  let voices: Voice[] = [];
  let selectedVoiceId: string | null = null;
  let stopCount = 0;

  async function reconnectEngine(): Promise<void> {
    selectedVoiceId = null;
    await restartEngine();
    voices = await listOfflineVoices();
  }

  async function refreshVoices(): Promise<void> {
    voices = await listOfflineVoices();
    if (voices.length === 0) {
      await reconnectEngine();
    }
  }

  async function selectVoice(language: Language): Promise<void> {
    // Amounts are written in digits, which a voice of any language can read.
    const voice =
      findBestVoice(voices, language) ??
      findBestVoice(voices, 'en') ??
      voices[0];
    if (!voice) {
      throw new Error(`No offline voice can speak language=${language}`);
    }
    if (voice.id !== selectedVoiceId) {
      await Tts.setDefaultVoice(voice.id);
      selectedVoiceId = voice.id;
    }
  }

  function speakText(text: string, language: Language): Promise<void> {
    const initialStopCount = stopCount;

    async function attemptSpeech(startTimeoutMs: number): Promise<void> {
      await selectVoice(language);
      if (stopCount === initialStopCount) {
        await playUtterance(text, startTimeoutMs);
      }
    }

    return mutex.runExclusive(async () => {
      if (voices.length === 0) {
        voices = await listOfflineVoices();
      }
      try {
        await attemptSpeech(START_TIMEOUT_MS);
      } catch (error) {
        if (error instanceof PlaybackError) {
          throw error;
        }
        await reconnectEngine();
        await attemptSpeech(RETRY_START_TIMEOUT_MS);
      }
    });
  }

  return {
    speakText,
    waitUntilReady: () => mutex.waitForUnlock(),
    async listInstalledLanguages() {
      await mutex.runExclusive(refreshVoices);
      return LANGUAGES.filter((language) => findBestVoice(voices, language));
    },
    async stopSpeaking() {
      stopCount++;
      await Tts.stop();
    },
    async openVoiceInstaller() {
      const hasEngine = (await Tts.engines()).length > 0;
      await (hasEngine ? Tts.requestInstallData() : Tts.requestInstallEngine());
    },
  };
}
