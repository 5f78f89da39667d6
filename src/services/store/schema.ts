import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { DoubtfulPayment } from '../../types/detection';
import type { ParserRule } from '../../types/parserRule';
import type {
  Direction,
  Pairing,
  Source,
  SyncState,
  UpiApp,
} from '../../types/records';

const createPaymentColumns = () => ({
  amountPaise: integer().notNull(),
  direction: text().$type<Direction>().notNull(),
  partyName: text().notNull(),
  partyId: text(),
  isAutoLinked: integer({ mode: 'boolean' }).notNull(),
  upiApp: text().$type<UpiApp>().notNull(),
  upiRef: text(),
  occurredAt: integer().notNull(),
  source: text().$type<Source>().notNull(),
  note: text(),
});

const createSyncColumns = () => ({
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
  syncState: text().$type<SyncState>().notNull(),
});

/** True of the few sightings that can join a group by anything but a nearby time or an identifier. */
export const IS_FAR_REACHING = `(memberIds is not null or offlineSince is not null or sentAt - occurredAt not between -3600000 and 3600000)`;

/** Sightings and manual entries. Written only by `saveTransactions`, `syncState` aside. */
export const transactions = sqliteTable(
  'transactions',
  {
    localId: integer().primaryKey(),
    /** Cached grouping: the `localId` of the group's earliest sighting. Never synced. */
    groupId: integer().notNull(),
    id: text().notNull().unique(),
    ...createPaymentColumns(),
    ...createSyncColumns(),
    rawHash: text().notNull(),
    deviceId: text(),
    detectedName: text(),
    appTransactionId: text(),
    notificationKey: text(),
    notificationWhen: integer(),
    isKeyReused: integer({ mode: 'boolean' }).notNull(),
    offlineSince: integer(),
    sentAt: integer(),
    memberIds: text({ mode: 'json' }).$type<string[]>(),
    separatedIds: text({ mode: 'json' }).$type<string[]>(),
    /** Cached grouping: the time of the last sighting that took a member from this group or moved one into it. Never synced. */
    rearrangedAt: integer(),
  },
  (table) => [
    index('transactions_by_amount').on(table.amountPaise, table.occurredAt),
    index('transactions_far_reaching')
      .on(table.amountPaise, table.occurredAt)
      .where(sql.raw(IS_FAR_REACHING)),
    // Ignores case for the sake of the search.
    index('transactions_by_reference')
      .on(sql`upiRef collate nocase`)
      .where(sql`upiRef is not null`),
    index('transactions_by_app_id')
      .on(table.appTransactionId)
      .where(sql`appTransactionId is not null`),
    index('transactions_by_group').on(table.groupId),
    index('transactions_by_notification')
      .on(table.notificationWhen)
      .where(sql`notificationWhen is not null`),
    index('transactions_unsynced')
      .on(table.occurredAt)
      .where(sql`syncState <> 'synced'`),
    index('transactions_deleted')
      .on(table.deletedAt)
      .where(sql`deletedAt is not null`),
  ]
);

/**
 * One row per group that is not deleted. Derived from `transactions`. Its triggers and search
 * summaries, which drizzle cannot express, are only in the migrations.
 *
 * Its indexes and triggers call no SQL function, and the sums have no NOT NULL: either would
 * make SQLite copy every page that an insert touches to a statement journal, which takes 50% longer.
 */
export const transactionRows = sqliteTable(
  'transaction_rows',
  {
    groupId: integer().primaryKey(),
    id: text().notNull(),
    ...createPaymentColumns(),
    pairing: text().$type<Pairing>().notNull(),
    nameKey: text().notNull(),
    /** The last four characters of `upiRef`, in lower case. */
    referenceSuffix: text(),
  },
  (table) => [
    index('rows_by_time').on(table.occurredAt),
    index('rows_by_reference_suffix')
      .on(table.referenceSuffix)
      .where(sql`referenceSuffix is not null`),
    // These three cover the sums and searches that use them, which then never read the table.
    index('rows_by_name').on(
      table.nameKey,
      table.partyId,
      table.occurredAt,
      table.direction,
      table.upiApp,
      table.amountPaise
    ),
    index('rows_by_party')
      .on(
        table.partyId,
        table.occurredAt,
        table.groupId,
        table.direction,
        table.upiApp,
        table.amountPaise
      )
      .where(sql`partyId is not null`),
    index('rows_by_app').on(
      table.upiApp,
      table.direction,
      table.occurredAt,
      table.groupId,
      table.nameKey,
      table.partyId,
      table.amountPaise
    ),
  ]
);

/** Sums of `transaction_rows` per UTC day, so they hold in any time zone. Maintained by triggers. */
export const dayTotals = sqliteTable(
  'day_totals',
  {
    utcDay: integer().notNull(),
    direction: text().$type<Direction>().notNull(),
    upiApp: text().$type<UpiApp>().notNull(),
    amountPaise: integer(),
    rowCount: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.utcDay, table.direction, table.upiApp] }),
  ]
);

/** Given minus received per party. Maintained by triggers. */
export const partyBalances = sqliteTable('party_balances', {
  partyId: text().primaryKey(),
  balancePaise: integer(),
  rowCount: integer(),
});

export const parties = sqliteTable('parties', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text(),
  rememberedNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  openingBalancePaise: integer().notNull(),
  ...createSyncColumns(),
});

/** The name and remembered names of each party that is not deleted. Derived from `parties`. */
export const partyNames = sqliteTable(
  'party_names',
  { nameKey: text().notNull(), partyId: text().notNull() },
  (table) => [primaryKey({ columns: [table.nameKey, table.partyId] })]
);

export const parserRules = sqliteTable('parser_rules', {
  position: integer().primaryKey(),
  version: integer().notNull(),
  rule: text({ mode: 'json' }).$type<ParserRule>().notNull(),
});

export const reviewItems = sqliteTable('review_items', {
  /** Derived from the event, so a redelivered event maps to the same item. */
  id: text().primaryKey(),
  occurredAt: integer().notNull(),
  rulesVersion: integer().notNull(),
  /** Null once the item is dismissed, added or cleared. */
  doubtfulPayment: text({ mode: 'json' }).$type<DoubtfulPayment>(),
});

/** Small values that must commit together with records, such as the sync cursor. */
export const metadata = sqliteTable('metadata', {
  key: text().primaryKey(),
  value: text().notNull(),
});
