import chimeUrl from '../../android/app/src/main/res/raw/chime.wav?url';
import type { Speaker } from '../standIns/listeningStandIns';

// A browser may block autoplay or have no voices. The panel lists each alert either way.
export const browserSpeaker: Speaker = {
  playChime: () =>
    new Promise((resolve) => {
      const chime = new Audio(chimeUrl);
      chime.onended = () => resolve();
      chime.play().catch(() => resolve());
    }),
  speakText: (text, language) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = `${language}-IN`;
      utterance.onend = () => resolve();
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: async () => speechSynthesis.cancel(),
};
