export const LANGUAGES = [
  'en',
  'hi',
  'mr',
  'gu',
  'ta',
  'te',
  'kn',
  'bn',
] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  language: Language;
  soundOn: boolean;
  voiceOn: boolean;
  voiceLang: Language;
  lockOn: boolean;
  syncOn: boolean;
  lastSyncAt: number | null;
  smsImportedUntil: number | null;
  shopName: string;
  shopUpiId: string;
  isOnboarded: boolean;
  /** Time of the last "Delete all data". Earlier events are never recorded automatically. */
  dataDeletedAt: number | null;
}
