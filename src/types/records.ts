import type { PartyRecord, TransactionRecord } from '../../protocol/records';

export type { Direction, Source, UpiApp } from '../../protocol/records';

/** `local`: never sent to the server. `dirty`: changed since it was last sent. */
export type SyncState = 'local' | 'synced' | 'dirty';

export interface Transaction extends TransactionRecord {
  syncState: SyncState;
}

export interface Party extends PartyRecord {
  syncState: SyncState;
}

/** How a row's notification and SMS relate; `none` for manual entries and named SMS. */
export type Pairing =
  'none' | 'notificationOnly' | 'namelessSmsOnly' | 'probable' | 'certain';

/** What the owner sees: one payment derived from its sightings, or one manual entry. */
export interface TransactionRow extends Pick<
  Transaction,
  | 'id'
  | 'amountPaise'
  | 'direction'
  | 'partyName'
  | 'partyId'
  | 'isAutoLinked'
  | 'upiApp'
  | 'upiRef'
  | 'occurredAt'
  | 'source'
  | 'note'
> {
  pairing: Pairing;
}

/** Epoch milliseconds; `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from: number;
  to: number;
}
