import { Mutex } from 'async-mutex';
import type { AlertChannel, BeforeSpeech } from '../../types/alerts';
import type { Language } from '../../types/settings';
import { waitWithTimeout } from '../../utils/async';
import { SECOND_MS } from '../../utils/durations';
import type { AlertServices } from '../coreServices';
import type { VoiceSelector } from './voiceSelector';

const STEP_TIMEOUT_MS = 2 * SECOND_MS;
// Covers a cold speech engine, which has been reported to take 30 s.
const SPEECH_TIMEOUT_MS = 35 * SECOND_MS;

/** Plays the chime, the haptic tap and the voice line, one alert at a time. */
export function createLocalAlertChannel(
  { device, settings }: AlertServices,
  voices: VoiceSelector
): AlertChannel {
  const { audio, speech } = device;
  const mutex = new Mutex();
  const announcedHashes = new Set<string>();

  /** Returns null when the step fails or hangs, so that the remaining steps still run. */
  async function runStep<Result>(
    name: string,
    step: () => Promise<Result>,
    timeoutMs = STEP_TIMEOUT_MS
  ): Promise<Result | null> {
    try {
      return await waitWithTimeout(step(), timeoutMs);
    } catch (error) {
      device.logError(`alert.${name}`, error);
      return null;
    }
  }

  async function playAlert(
    text: string,
    language: Language,
    beforeSpeech?: BeforeSpeech
  ): Promise<void> {
    const { soundOn, voiceOn } = settings.getState();
    const ringerMode =
      (await runStep('getStatus', () => audio.getStatus()))?.ringerMode ??
      'normal';
    const isAudible = ringerMode === 'normal';
    if (isAudible && soundOn) {
      await runStep('playChime', () => audio.playChime());
    }
    if (ringerMode !== 'silent') {
      await runStep('triggerHaptic', async () => audio.triggerHaptic());
    }
    const isSpoken = isAudible && voiceOn;
    if (isSpoken) {
      await runStep(
        'waitUntilReady',
        () => speech.waitUntilReady(),
        SPEECH_TIMEOUT_MS
      );
    }
    if (beforeSpeech) {
      await runStep('beforeSpeech', beforeSpeech);
    }
    if (isSpoken) {
      const result = await runStep(
        'speakText',
        () => speech.speakText(text, language),
        SPEECH_TIMEOUT_MS
      );
      if (result === null) {
        await runStep('stopSpeaking', () => speech.stopSpeaking());
      }
    }
  }

  return {
    async announce(hash, text, beforeSpeech) {
      if (!announcedHashes.has(hash)) {
        announcedHashes.add(hash);
        // `text` is in the language of this moment, which may change while the alert waits.
        const language = voices.getVoiceLanguage();
        await mutex.runExclusive(() => playAlert(text, language, beforeSpeech));
      }
    },
  };
}
