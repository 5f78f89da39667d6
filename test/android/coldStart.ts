import { createMemoryStorage } from '../../dev/standIns/storageStandIns';
import { openNodeDatabase } from '../../dev/node/nodePhone';
import type { IncomingEvent } from '../../src/types/detection';
import type { SqlValue } from '../../src/types/device';
import { startBundle } from './bundleRuntime';
import { findCaptures, KOTLIN_DIRECTORY, readText } from './projectFiles';

type Callback = (...results: unknown[]) => void;

export interface ColdStartResult {
  /** The chime, the haptic tap and the spoken text, in order. */
  outputs: string[];
  logLines: string[];
  queuedEventCount: number;
  evaluatedFiles: string[];
}

const EVENT_SOURCE = { addListener() {}, removeListeners() {} };

function createConstantsModule(constants: object) {
  return { ...EVENT_SOURCE, getConstants: () => constants };
}

const PASSIVE_MODULES = {
  AppState: {
    ...createConstantsModule({ initialAppState: 'background' }),
    getCurrentAppState() {},
  },
  DeviceInfo: createConstantsModule({ Dimensions: { window: {} } }),
  PlatformConstants: createConstantsModule({ Version: 36 }),
  OPSQLite: createConstantsModule({}),
  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCNetInfo: {
    ...EVENT_SOURCE,
    getCurrentState: async () => ({ isConnected: true }),
  },
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => false }),
  KhanakAudio: { getStatus: async () => ({ ringerMode: 'normal', volume: 1 }) },
  KhanakSmsInbox: {},
  KhanakDisplay: {},
  NativeMicrotasksCxx: { queueMicrotask },
  KhanakClock: { getElapsedTime: () => performance.now() },
  KhanakListener: { getStatus: async () => ({ isConnected: true }) },
};

function createStorageModule() {
  const storage = createMemoryStorage();
  return {
    getValues: (_name: string, keys: string[]) =>
      Promise.all(keys.map(async (key) => ({ key, value: await storage.getItem(key) }))),
    setValues: (_name: string, entries: { key: string; value: string }[]) =>
      Promise.all(entries.map(({ key, value }) => storage.setItem(key, value))),
  };
}

/**
 * Starts the release bundle with `event` queued and no Activity, and runs the task that the
 * Kotlin names. Only native modules are replaced: using one that is not listed here fails.
 */
export async function runColdStart(event: IncomingEvent): Promise<ColdStartResult> {
  const [taskKey] = findCaptures(
    readText(`${KOTLIN_DIRECTORY}/com/khanak/queue/BackgroundTaskRunner.kt`),
    /TASK_KEY = "(\w+)"/g
  );
  const connection = await openNodeDatabase(':memory:');
  const queuedEvents = [{ id: '1', payload: JSON.stringify(event) }];
  const outputs: string[] = [];
  const logLines: string[] = [];

  return new Promise((resolve) => {
    const runtime = startBundle({
      nativeLoggingHook: (line: string) => logLines.push(line),
      __OPSQLiteProxy: {
        open: () => ({
          executeRaw: async (sql: string, params: SqlValue[]) => ({
            rawRows: await connection.queryRows(sql, params),
          }),
          async execute(sql: string, params?: SqlValue[]) {
            await connection.runStatement(sql, params);
            return { rows: [] };
          },
          prepareStatement(sql: string) {
            let boundParams: SqlValue[] = [];
            return {
              async bind(params: SqlValue[]) {
                boundParams = params;
              },
              async execute() {
                if (sql.startsWith('SELECT')) {
                  return { rows: [{ value: await connection.queryValue(sql, boundParams) }] };
                }
                await connection.runStatement(sql, boundParams);
                return { rows: [] };
              },
            };
          },
        }),
      },
      nativeModuleProxy: {
        ...PASSIVE_MODULES,
        RNAsyncStorage: createStorageModule(),
        KhanakEventQueue: {
          readEvents: async () => [...queuedEvents],
          removeEvent: async () => queuedEvents.shift(),
        },
        RNSound: {
          ...EVENT_SOURCE,
          prepare(name: string, _key: number, _options: object, onLoaded: Callback) {
            outputs.push(name);
            setTimeout(onLoaded, 0, null, {});
          },
          play: (_key: number, onEnded: Callback) => setTimeout(onEnded, 0, true),
          release() {},
        },
        RNHapticFeedback: { trigger: () => outputs.push('haptic') },
        TextToSpeech: {
          ...EVENT_SOURCE,
          getInitStatus: async () => 'success',
          voices: async () => [{ id: 'english', language: 'en-IN' }],
          setDefaultVoice: async () => 'success',
          async speak(text: string) {
            outputs.push(text);
            setTimeout(() => runtime.callModule('RCTDeviceEventEmitter', 'emit', 'tts-finish'));
          },
        },
        ExceptionsManager: {
          reportException: ({ message }: Error) => logLines.push(message),
        },
        HeadlessJsTaskSupport: {
          notifyTaskFinished: () =>
            resolve({ outputs, logLines, queuedEventCount: queuedEvents.length, evaluatedFiles: runtime.evaluatedFiles }),
        },
      },
    });
    runtime.callModule('AppRegistry', 'startHeadlessTask', 1, taskKey, {});
  });
}
