export const DIRECTIONS = ['received', 'given'] as const;
export const UPI_APPS = [
  'phonepe',
  'gpay',
  'paytm',
  'bhim',
  'amazonpay',
  'bank',
  'other',
  'none',
] as const;
export const SOURCES = ['notification', 'sms', 'manual'] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type UpiApp = (typeof UPI_APPS)[number];
export type Source = (typeof SOURCES)[number];

/** ₹1 crore. Opening balances and payments added from Review may exceed the UPI limit. */
export const MAX_RECORD_PAISE = 1_000_000_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHONE_LENGTH = 40;
export const MAX_REFERENCE_LENGTH = 64;
export const MAX_NOTIFICATION_KEY_LENGTH = 256;
export const MAX_REMEMBERED_NAMES = 50;

/** One sighting of a payment, or one manual entry. Times are epoch milliseconds. */
export interface TransactionRecord {
  id: string;
  amountPaise: number;
  direction: Direction;
  /** Empty when the payer is unknown. */
  partyName: string;
  partyId: string | null;
  upiApp: UpiApp;
  upiRef: string | null;
  occurredAt: number;
  source: Source;
  note: string | null;
  rawHash: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  deviceId: string | null;
  /** The payer as detected, saved when the owner first edits the record. */
  detectedName: string | null;
  /** True when `partyId` came from a name match and not from the owner. */
  isAutoLinked: boolean;
  /** The payment app's own transaction id, which is not a UPI reference. */
  appTransactionId: string | null;
  notificationKey: string | null;
  notificationWhen: number | null;
  /** True when this key and `when` had already carried another amount or payer. */
  isKeyReused: boolean;
  offlineSince: number | null;
  /** The operator's time of an SMS. Otherwise the server's time of a sighting whose phone had a wrong clock. */
  sentAt: number | null;
  /** The row's other sightings at the owner's last action; null before any action. */
  memberIds: string[] | null;
  /** Sightings that the owner split from this row. */
  separatedIds: string[] | null;
}

export interface PartyRecord {
  id: string;
  name: string;
  phone: string | null;
  /** Other payer names that link to this party. */
  rememberedNames: string[];
  /** Carried over from the paper book; positive when the party owes. Not part of any day's totals. */
  openingBalancePaise: number;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}
