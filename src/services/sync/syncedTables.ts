import type {
  WireParty,
  WireRecord,
  WireTransaction,
} from '../../../protocol/messages';
import { fromWireParty } from '../../../protocol/wire';
import type { SyncState } from '../../types/records';
import {
  findPartiesByIds,
  removeParties,
  saveParties,
} from '../store/partyTable';
import { replaceTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import {
  findTransactionsByIds,
  type StoredTransaction,
} from '../store/transactionTable';
import { removePurgedTransactions } from './tombstones';

/** What sync needs from a table, so that transactions and parties share one implementation. */
export interface SyncedTable<Wire extends WireRecord, Stored = unknown> {
  name: 'transactions' | 'parties';
  findRecords(
    database: Database,
    ids: readonly string[]
  ): Promise<(Wire & Stored & { syncState: SyncState })[]>;
  /** `stored` is what `findRecords` returned for the ids of `records`, or for more. */
  saveServerVersions(
    database: Database,
    records: readonly Wire[],
    stored: readonly Stored[]
  ): Promise<unknown>;
  removePurged(
    database: Database,
    ids: readonly string[],
    now: number
  ): Promise<void>;
}

export const TRANSACTIONS_TABLE: SyncedTable<
  WireTransaction,
  StoredTransaction
> = {
  name: 'transactions',
  findRecords: findTransactionsByIds,
  saveServerVersions: replaceTransactions,
  removePurged: removePurgedTransactions,
};

export const PARTIES_TABLE: SyncedTable<WireParty> = {
  name: 'parties',
  findRecords: findPartiesByIds,
  saveServerVersions: (database, records) =>
    saveParties(
      database,
      records.map((wire) => ({ ...fromWireParty(wire), syncState: 'synced' }))
    ),
  removePurged: removeParties,
};
