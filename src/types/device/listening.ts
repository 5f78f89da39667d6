import type { SmsEvent } from '../detection';
import type { Unsubscribe } from '../observable';
import type { TimeRange } from '../records';
import type { Language } from '../settings';

export interface QueuedEvent {
  id: string;
  /** JSON of a notification or SMS event; unvalidated. */
  payload: string;
}

/** The on-disk queue that the native listener and SMS receiver append to. */
export interface EventQueue {
  /** Returns up to `limit` events after `afterId`, oldest first, without removing them. */
  readEvents(afterId: string | null, limit: number): Promise<QueuedEvent[]>;
  removeEvent(id: string): Promise<void>;
  clearEvents(): Promise<void>;
}

export interface SmsCursor {
  receivedAt: number;
  messageId: number;
}

export interface SmsPage {
  /** Oldest first, personal senders already dropped. */
  messages: SmsEvent[];
  /** Inbox rows read for this page, dropped ones included. */
  scannedCount: number;
  /** Null on the last page. */
  nextCursor: SmsCursor | null;
}

export interface SmsInbox {
  countMessages(range: TimeRange): Promise<number>;
  readPage(
    range: TimeRange,
    cursor: SmsCursor | null,
    limit: number
  ): Promise<SmsPage>;
}

export interface ListenerStatus {
  hasAccess: boolean;
  isConnected: boolean;
  /** When the listener last connected; a new value means there was a gap. */
  connectedAt: number | null;
  isForegroundServiceRunning: boolean;
  isBatteryOptimized: boolean;
  /** True on Android 13+ for an app that was not installed from a store. */
  mayNeedRestrictedSettings: boolean;
  /** `Build.MANUFACTURER`, lowercased. */
  manufacturer: string;
}

/** Translated text for the notifications that Android shows while JavaScript is not running. */
export interface ServiceLabels {
  channelName: string;
  listeningTitle: string;
  listeningText: string;
  stoppedTitle: string;
  stoppedText: string;
}

export interface ListenerControl {
  getStatus(): Promise<ListenerStatus>;
  /** Fires when the listener connects or disconnects, or the ringer or volume changes. */
  subscribe(listener: () => void): Unsubscribe;
  requestRebind(): Promise<void>;
  /** Saves `labels` and starts or refreshes the foreground service. */
  startForegroundService(labels: ServiceLabels): Promise<void>;
}

export type RingerMode = 'normal' | 'vibrate' | 'silent';

export interface AudioStatus {
  ringerMode: RingerMode;
  /** Media volume, from 0 to 1. */
  volume: number;
}

export interface AudioOutput {
  getStatus(): Promise<AudioStatus>;
  raiseVolume(): Promise<void>;
  /** Resolves when the chime has ended. */
  playChime(): Promise<void>;
  triggerHaptic(): void;
}

export interface SpeechEngine {
  /** Starts the engine if needed. Lists offline voices only; empty with no engine. */
  listInstalledLanguages(): Promise<Language[]>;
  /** Resolves when the engine is no longer starting or listing its voices. */
  waitUntilReady(): Promise<void>;
  /** Resolves when the utterance has ended. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): Promise<void>;
  openVoiceInstaller(): Promise<void>;
}
