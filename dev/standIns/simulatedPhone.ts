import { gzipSync, strToU8 } from 'fflate';
import packageJson from '../../package.json';
import { runBackgroundTask } from '../../src/services/lifecycleTasks';
import { createRuntime, type Runtime } from '../../src/services/runtime';
import type { NotificationEvent, SmsEvent } from '../../src/types/detection';
import type { Device, FileSystem } from '../../src/types/device';
import {
  createAudioOutput,
  createEventQueue,
  createListenerControl,
  createSmsInbox,
  createSpeechEngine,
  isListenerConnected,
  type Speaker,
} from './listeningStandIns';
import { createPhoneModel, selectState, type PhoneModel } from './phoneModel';
import type { PhoneState } from './phoneState';
import {
  createMemoryFileSystem,
  createMemoryStorage,
  createTokenStorage,
  injectStorageFaults,
  type MemoryFileSystem,
} from './storageStandIns';
import {
  createDeviceSecurity,
  createExternalApps,
  createPermissions,
} from './systemStandIns';

export interface SimulatedPhoneOptions {
  openDatabase: Device['openDatabase'];
  readFont: FileSystem['readFont'];
  state?: Partial<PhoneState>;
  speaker?: Speaker;
  /** Replaces individual stand-ins, for example `serverUrl` or `keyValueStorage`. */
  overrides?: Partial<Device>;
}

/** The real services on stand-ins for the phone. Runs in Node and in the browser. */
export interface SimulatedPhone extends PhoneModel {
  runtime: Runtime;
  fileSystem: MemoryFileSystem;
  /** Queues a raw payload as the native side would, and runs the background task. */
  postPayload(payload: string): Promise<void>;
  /** Delivers at once, or from the tray when the listener next connects. */
  postNotification(event: NotificationEvent): Promise<void>;
  /** Files the SMS in the inbox, and delivers it live when SMS is allowed. */
  receiveSms(event: SmsEvent): Promise<void>;
  addToInbox(messages: readonly SmsEvent[]): void;
  /** Moves the wall clock and the monotonic clock forward. */
  advanceTime(durationMs: number): void;
  listSpokenTexts(): string[];
}

function createDevice(
  model: PhoneModel,
  fileSystem: FileSystem,
  options: SimulatedPhoneOptions
): Device {
  const keyValueStorage =
    options.overrides?.keyValueStorage ?? createMemoryStorage();
  return {
    openDatabase: injectStorageFaults(model, options.openDatabase),
    keyValueStorage,
    tokenStorage: createTokenStorage(keyValueStorage),
    fileSystem,
    eventQueue: createEventQueue(model),
    smsInbox: createSmsInbox(model),
    listener: createListenerControl(model),
    audio: createAudioOutput(model, options.speaker),
    speech: createSpeechEngine(model, options.speaker),
    clock: {
      getTime: model.getTime,
      getElapsedTime: () =>
        performance.now() + model.getState().elapsedOffsetMs,
    },
    permissions: createPermissions(model),
    security: createDeviceSecurity(model),
    display: {
      setKeptAwake: async (isKeptAwake) => model.updateState({ isKeptAwake }),
    },
    externalApps: createExternalApps(model),
    network: selectState(model, (state) =>
      state.isAirplaneMode ? 'offline' : 'online'
    ),
    visibility: selectState(model, (state) =>
      state.isInForeground ? 'foreground' : 'background'
    ),
    serverUrl: null,
    encodeGzipBody: (json) => gzipSync(strToU8(json), { level: 1 }).buffer,
    appVersion: packageJson.version,
    logError: (operation, error) =>
      model.recordOutput({
        kind: 'error',
        text: `${operation}: ${String(error)}`,
      }),
    ...options.overrides,
  };
}

export function createSimulatedPhone(
  options: SimulatedPhoneOptions
): SimulatedPhone {
  const model = createPhoneModel(options.state ?? {});
  const { getState, updateState } = model;
  const fileSystem = createMemoryFileSystem(model, options.readFont);
  const runtime = createRuntime(createDevice(model, fileSystem, options));
  const connection = selectState(model, isListenerConnected);
  const tray: NotificationEvent[] = [];
  let lastEventId = Number(getState().queuedEvents.at(-1)?.id ?? 0);

  function postPayloads(payloads: readonly string[]): Promise<void> {
    const events = payloads.map((payload) => ({
      id: String(++lastEventId),
      payload,
    }));
    updateState({ queuedEvents: [...getState().queuedEvents, ...events] });
    return runBackgroundTask(runtime);
  }

  function addToInbox(messages: readonly SmsEvent[]): void {
    updateState({
      inbox: [...getState().inbox, ...messages].sort(
        (left, right) => left.receivedAt - right.receivedAt
      ),
    });
  }

  connection.subscribe(() => {
    if (connection.getState()) {
      updateState({ listenerConnectedAt: model.getTime() });
      void postPayloads(tray.splice(0).map((event) => JSON.stringify(event)));
    }
  });

  return {
    ...model,
    runtime,
    fileSystem,
    addToInbox,
    postPayload: (payload) => postPayloads([payload]),
    async postNotification(event) {
      if (connection.getState()) {
        await postPayloads([JSON.stringify(event)]);
      } else {
        tray.push(event);
      }
    },
    async receiveSms(event) {
      addToInbox([event]);
      if (getState().smsPermission === 'granted') {
        await postPayloads([JSON.stringify(event)]);
      }
    },
    advanceTime(durationMs) {
      const { clockOffsetMs, elapsedOffsetMs } = getState();
      updateState({
        clockOffsetMs: clockOffsetMs + durationMs,
        elapsedOffsetMs: elapsedOffsetMs + durationMs,
      });
    },
    listSpokenTexts: () =>
      model.outputs.flatMap((output) =>
        output.kind === 'speech' ? output.text : []
      ),
  };
}
