import { EventEmitter } from 'node:events';
import Tts, { type TtsEvents, type Voice } from 'react-native-tts';
import { createSpeechEngine } from '../../../src/device/speech/speechEngine';

const mockEvents = new EventEmitter();

jest.mock('react-native', () => ({
  DeviceEventEmitter: {
    addListener(eventName: string, listener: () => void) {
      mockEvents.on(eventName, listener);
      return { remove: () => mockEvents.off(eventName, listener) };
    },
  },
}));
jest.mock('react-native-tts', () => ({
  engines: jest.fn(),
  getInitStatus: jest.fn(),
  requestInstallData: jest.fn(),
  requestInstallEngine: jest.fn(),
  setDefaultEngine: jest.fn(),
  setDefaultVoice: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  voices: jest.fn(),
}));

const tts = jest.mocked(Tts);

function createVoice(language: string, fields: Partial<Voice> = {}): Voice {
  return {
    id: language,
    name: language,
    language,
    quality: 400,
    latency: 200,
    networkConnectionRequired: false,
    notInstalled: false,
    ...fields,
  };
}

/** Returns an implementation of `Tts.speak` that emits `eventNames`, one per second. */
function emitEvents(...eventNames: TtsEvents[]) {
  return () => {
    eventNames.forEach((eventName, index) =>
      setTimeout(() => mockEvents.emit(eventName), (index + 1) * 1000)
    );
    return 'utteranceId';
  };
}

async function runUntilSettled<Result>(
  promise: Promise<Result>
): Promise<Result> {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

function speakInHindi(engine = createSpeechEngine()): Promise<void> {
  return runUntilSettled(engine.speakText('250 रुपये मिले', 'hi'));
}

beforeEach(() => {
  jest.resetAllMocks().useFakeTimers();
  tts.voices.mockResolvedValue([createVoice('en-IN'), createVoice('hi-IN')]);
  tts.engines.mockResolvedValue([
    { name: 'other', label: '', default: false, icon: 0 },
    { name: 'preferred', label: '', default: true, icon: 0 },
  ]);
  tts.speak.mockImplementation(emitEvents('tts-start', 'tts-finish'));
});

describe('listInstalledLanguages', () => {
  test('omits network voices and voices that are not downloaded', async () => {
    tts.voices.mockResolvedValue([
      createVoice('en-US'),
      createVoice('hi-IN', { notInstalled: true }),
      createVoice('ta-IN', { networkConnectionRequired: true }),
    ]);
    expect(await createSpeechEngine().listInstalledLanguages()).toEqual(['en']);
  });

  test('is empty without an engine', async () => {
    tts.getInitStatus.mockRejectedValue(new Error('no_engine'));
    tts.engines.mockResolvedValue([]);
    expect(await createSpeechEngine().listInstalledLanguages()).toEqual([]);
  });

  test('recovers from a failed initialisation', async () => {
    tts.getInitStatus.mockRejectedValueOnce(new Error('no_engine'));
    expect(await createSpeechEngine().listInstalledLanguages()).toEqual([
      'en',
      'hi',
    ]);
  });
});

describe('speakText', () => {
  test("resolves at the utterance's end, not at a stale cancellation", async () => {
    tts.speak.mockImplementation(
      emitEvents('tts-cancel', 'tts-start', 'tts-finish')
    );
    const startTime = Date.now();
    const endTime = createSpeechEngine()
      .speakText('text', 'en')
      .then(() => Date.now());
    expect(await runUntilSettled(endTime)).toBe(startTime + 3000);
  });

  test('prefers an Indian accent to a higher quality', async () => {
    tts.voices.mockResolvedValue([
      createVoice('en-GB', { quality: 500 }),
      createVoice('en-IN'),
    ]);
    await runUntilSettled(createSpeechEngine().speakText('text', 'en'));
    expect(tts.setDefaultVoice.mock.calls).toEqual([['en-IN']]);
  });

  test.each([
    [
      'refuses the utterance',
      () => {
        throw new Error('Unknown error code: -1');
      },
    ],
    ['reports an error', emitEvents('tts-error')],
    ['never starts', emitEvents()],
  ])('restarts an engine that %s and speaks again', async (_case, speak) => {
    tts.speak.mockImplementationOnce(speak);
    await speakInHindi();
    expect(tts.setDefaultEngine.mock.calls).toEqual([['preferred']]);
    expect(tts.setDefaultVoice.mock.calls).toEqual([['hi-IN'], ['hi-IN']]);
    expect(tts.speak).toHaveBeenCalledTimes(2);
  });

  test('uses the English voice when the chosen one was uninstalled', async () => {
    const engine = createSpeechEngine();
    await engine.listInstalledLanguages();
    tts.voices.mockResolvedValue([createVoice('de-DE'), createVoice('en-IN')]);
    tts.setDefaultVoice.mockRejectedValueOnce(new Error('not_found'));
    await speakInHindi(engine);
    expect(tts.setDefaultVoice).toHaveBeenLastCalledWith('en-IN');
    expect(tts.speak).toHaveBeenCalledTimes(1);
  });

  test('rejects when the restarted engine stays silent too', async () => {
    tts.speak.mockImplementation(emitEvents());
    await expect(speakInHindi()).rejects.toThrow('did not start');
  });

  test('does not repeat an utterance whose engine died during playback', async () => {
    tts.speak.mockImplementation(emitEvents('tts-start'));
    await expect(speakInHindi()).rejects.toThrow('did not end');
    expect(tts.speak).toHaveBeenCalledTimes(1);
  });

  test('does not retry after stopSpeaking', async () => {
    tts.speak.mockImplementation(emitEvents());
    const engine = createSpeechEngine();
    setTimeout(() => engine.stopSpeaking(), 1000);
    await speakInHindi(engine);
    expect(tts.speak).toHaveBeenCalledTimes(1);
  });

  test('removes its event listeners', async () => {
    await speakInHindi();
    expect(mockEvents.eventNames()).toEqual([]);
  });
});

test('openVoiceInstaller offers an engine when there is none', async () => {
  tts.engines.mockResolvedValue([]);
  await createSpeechEngine().openVoiceInstaller();
  expect(tts.requestInstallEngine).toHaveBeenCalled();
});
