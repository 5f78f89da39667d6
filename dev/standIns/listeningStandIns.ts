import type {
  AudioOutput,
  EventQueue,
  ListenerControl,
  SmsInbox,
  SpeechEngine,
} from '../../src/types/device';
import { selectState, type PhoneModel } from './phoneModel';
import type { PhoneState } from './phoneState';

export function isListenerConnected(state: PhoneState): boolean {
  return state.hasNotificationAccess && state.isListenerAlive;
}

export function createEventQueue({
  getState,
  updateState,
}: PhoneModel): EventQueue {
  return {
    readEvents: async (afterId, limit) =>
      getState()
        .queuedEvents.filter((event) => Number(event.id) > Number(afterId))
        .slice(0, limit),
    removeEvent: async (id) =>
      updateState({
        queuedEvents: getState().queuedEvents.filter(
          (event) => event.id !== id
        ),
      }),
    clearEvents: async () => updateState({ queuedEvents: [] }),
  };
}

/** `inbox` must be sorted by `receivedAt`; a message's id is its index. */
export function createSmsInbox({
  getState,
  updateState,
}: PhoneModel): SmsInbox {
  function findIndexAtTime(time: number): number {
    const { inbox, smsPermission } = getState();
    if (smsPermission !== 'granted') {
      throw new Error('SecurityException: READ_SMS is not granted');
    }
    const index = inbox.findIndex((message) => message.receivedAt >= time);
    return index < 0 ? inbox.length : index;
  }

  return {
    countMessages: async (range) =>
      Math.max(findIndexAtTime(range.to) - findIndexAtTime(range.from), 0),
    async readPage(range, cursor, limit) {
      const { inbox, inboxPagesBeforeFailure } = getState();
      if (inboxPagesBeforeFailure === 0) {
        updateState({ inboxPagesBeforeFailure: null });
        throw new Error('The SMS provider closed the cursor');
      }
      if (inboxPagesBeforeFailure !== null) {
        updateState({ inboxPagesBeforeFailure: inboxPagesBeforeFailure - 1 });
      }
      const startIndex = cursor
        ? cursor.messageId + 1
        : findIndexAtTime(range.from);
      const messages = inbox
        .slice(startIndex, startIndex + limit)
        .filter((message) => message.receivedAt < range.to);
      const lastMessage = messages[limit - 1];
      return {
        messages,
        scannedCount: messages.length,
        nextCursor: lastMessage
          ? {
              receivedAt: lastMessage.receivedAt,
              messageId: startIndex + limit - 1,
            }
          : null,
      };
    },
  };
}

export function createListenerControl(model: PhoneModel): ListenerControl {
  const { getState, updateState, recordOutput } = model;
  const broadcasts = selectState(model, (state) =>
    [isListenerConnected(state), state.ringerMode, state.volume].join()
  );
  return {
    async getStatus() {
      const state = getState();
      return {
        hasAccess: state.hasNotificationAccess,
        isConnected: isListenerConnected(state),
        connectedAt: state.listenerConnectedAt,
        isForegroundServiceRunning: state.isForegroundServiceRunning,
        isBatteryOptimized: state.isBatteryOptimized,
        mayNeedRestrictedSettings: state.mayNeedRestrictedSettings,
        manufacturer: state.manufacturer,
      };
    },
    subscribe: broadcasts.subscribe,
    async requestRebind() {
      if (getState().canRebindListener) {
        updateState({ isListenerAlive: true });
      }
    },
    async startForegroundService(labels) {
      updateState({ isForegroundServiceRunning: true });
      recordOutput({
        kind: 'serviceNotification',
        text: labels.listeningTitle,
      });
    },
  };
}

/** Makes the simulated alerts audible. */
export interface Speaker extends Pick<
  SpeechEngine,
  'speakText' | 'stopSpeaking'
> {
  playChime(): Promise<void>;
}

export function createAudioOutput(
  { getState, updateState, recordOutput }: PhoneModel,
  speaker?: Speaker
): AudioOutput {
  return {
    getStatus: async () => ({
      ringerMode: getState().ringerMode,
      volume: getState().volume,
    }),
    raiseVolume: async () => updateState({ volume: 0.8 }),
    async playChime() {
      recordOutput({ kind: 'chime' });
      await speaker?.playChime();
    },
    triggerHaptic: () => recordOutput({ kind: 'haptic' }),
  };
}

export function createSpeechEngine(
  { getState, recordOutput }: PhoneModel,
  speaker?: Speaker
): SpeechEngine {
  return {
    listInstalledLanguages: async () => getState().installedVoices,
    waitUntilReady: () => Promise.resolve(),
    async speakText(text, language) {
      recordOutput({ kind: 'speech', text, language });
      await speaker?.speakText(text, language);
    },
    stopSpeaking: async () => speaker?.stopSpeaking(),
    openVoiceInstaller: async () =>
      recordOutput({ kind: 'systemSettings', page: 'voiceInstaller' }),
  };
}
