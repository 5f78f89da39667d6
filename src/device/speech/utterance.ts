import { DeviceEventEmitter } from 'react-native';
import Tts, { type TtsEvents } from 'react-native-tts';
import { SECOND_MS } from '../../utils/durations';

const PLAYBACK_TIMEOUT_MS = 15 * SECOND_MS;

/** A failure after playback began. Repeating the utterance would sound like a second payment. */
export class PlaybackError extends Error {}

/**
 * Speaks `text` and resolves at its end. Utterances must not overlap: the library
 * derives their ids from the text, so events cannot be told apart by id.
 */
export async function playUtterance(
  text: string,
  startTimeoutMs: number
): Promise<void> {
  const cleanups: (() => void)[] = [];

  // Tts.removeEventListener calls a method that React Native no longer has.
  function addListener(eventName: TtsEvents, listener: () => void): void {
    const subscription = DeviceEventEmitter.addListener(eventName, listener);
    cleanups.push(() => subscription.remove());
  }

  function addTimer(delayMs: number, callback: () => void): void {
    const timer = setTimeout(callback, delayMs);
    cleanups.push(() => clearTimeout(timer));
  }

  try {
    await new Promise<void>((resolve, reject) => {
      let hasStarted = false;
      const fail = (message: string) =>
        reject(hasStarted ? new PlaybackError(message) : new Error(message));

      addListener('tts-start', () => {
        hasStarted = true;
        addTimer(PLAYBACK_TIMEOUT_MS, () =>
          fail(`Speech did not end within ${PLAYBACK_TIMEOUT_MS} ms`)
        );
      });
      addListener('tts-finish', () => resolve());
      addListener('tts-cancel', () => {
        // A cancellation that precedes the start belongs to the previous utterance.
        if (hasStarted) {
          resolve();
        }
      });
      addListener('tts-error', () => fail('The speech engine failed'));
      addTimer(startTimeoutMs, () => {
        if (!hasStarted) {
          fail(`Speech did not start within startTimeoutMs=${startTimeoutMs}`);
        }
      });
      // Tts.speak returns a promise, although its declared type is the utterance id.
      Promise.resolve(Tts.speak(text)).catch(reject);
    });
  } finally {
    cleanups.forEach((cleanup) => cleanup());
  }
}
