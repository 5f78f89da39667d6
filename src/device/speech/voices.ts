import Tts, { type Voice } from 'react-native-tts';
import type { Language } from '../../types/settings';
import { waitWithTimeout } from '../../utils/async';
import { SECOND_MS } from '../../utils/durations';

const ENGINE_TIMEOUT_MS = 10 * SECOND_MS;

async function queryOfflineVoices(): Promise<Voice[]> {
  await Tts.getInitStatus();
  // A network voice would send payers' names to the engine's server, and fail offline.
  return (await Tts.voices()).filter(
    (voice) => !voice.notInstalled && !voice.networkConnectionRequired
  );
}

/** Returns no voices when the engine is missing, disconnected or unresponsive. */
export function listOfflineVoices(): Promise<Voice[]> {
  return waitWithTimeout(queryOfflineVoices(), ENGINE_TIMEOUT_MS).catch(
    () => []
  );
}

/** Replaces the connection to the engine, which Android does not restore after the engine dies. */
export async function restartEngine(): Promise<void> {
  const engines = await Tts.engines();
  const engine = engines.find((candidate) => candidate.default) ?? engines[0];
  if (engine) {
    await waitWithTimeout(Tts.setDefaultEngine(engine.name), ENGINE_TIMEOUT_MS);
  }
}

/** Prefers an Indian accent, then quality. The id makes the choice stable between runs. */
export function findBestVoice(
  voices: readonly Voice[],
  language: Language
): Voice | undefined {
  const rankRegion = (voice: Voice) => Number(voice.language.endsWith('-IN'));
  return voices
    .filter((voice) => voice.language.split('-')[0] === language)
    .sort(
      (left, right) =>
        rankRegion(right) - rankRegion(left) ||
        right.quality - left.quality ||
        (left.id < right.id ? -1 : 1)
    )[0];
}
