import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { AudioOutput } from '../types/device';
import NativeAudio from './specs/NativeAudio';

/** Each chime gets a new player: a retained one stays silent after the media server restarts. */
function playChime(): Promise<void> {
  return new Promise((resolve, reject) => {
    const chime = new Sound('chime.wav', Sound.MAIN_BUNDLE, (error) => {
      if (error) {
        reject(new Error(`Cannot load chime.wav: ${JSON.stringify(error)}`));
        return;
      }
      chime.play((hasPlayed) => {
        chime.release();
        if (hasPlayed) {
          resolve();
        } else {
          reject(new Error('Cannot play chime.wav'));
        }
      });
    });
  });
}

export const audio: AudioOutput = {
  getStatus: () => NativeAudio.getStatus(),
  raiseVolume: () => NativeAudio.raiseVolume(),
  playChime,
  // This effect uses the vibrator. The view-based ones need a visible Activity.
  triggerHaptic: () => trigger('notificationSuccess'),
};
