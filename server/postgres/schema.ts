import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { RECORD_KINDS } from '../store';

const defineBigint = (name: string) => bigint(name, { mode: 'number' });

export const accounts = pgTable('accounts', {
  userId: uuid('user_id').primaryKey(),
  epoch: defineBigint('epoch').notNull(),
  wipeEpoch: defineBigint('wipe_epoch').notNull(),
  lastStamp: defineBigint('last_stamp').notNull(),
  purgedThrough: defineBigint('purged_through').notNull(),
});

// Separate from `accounts`, so that every unique key there and in `records` starts with the shard key.
export const contacts = pgTable('contacts', {
  contact: text('contact').primaryKey(),
  userId: uuid('user_id').notNull(),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').primaryKey(),
  userId: uuid('user_id').notNull(),
  deviceId: text('device_id').notNull(),
  lastUsedAt: defineBigint('last_used_at').notNull(),
  pagingPurgedThrough: defineBigint('paging_purged_through'),
});

export const signInCodes = pgTable('sign_in_codes', {
  contact: text('contact').primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: defineBigint('expires_at').notNull(),
  remainingAttempts: integer('remaining_attempts').notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: defineBigint('expires_at').notNull(),
});

export const recordKind = pgEnum('record_kind', RECORD_KINDS);

/** A purged record keeps only its key: `stamp` and `json` are null. */
export const records = pgTable(
  'records',
  {
    userId: uuid('user_id').notNull(),
    id: uuid('id').notNull(),
    stamp: defineBigint('stamp'),
    kind: recordKind('kind').notNull(),
    isDeleted: boolean('is_deleted').notNull().default(false),
    json: text('body'),
    clampedFrom: jsonb('clamped_from').$type<number[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    index('records_by_stamp')
      .on(table.userId, table.stamp)
      .where(sql`stamp is not null`),
    index('deletions_by_stamp')
      .on(table.userId, table.stamp)
      .where(sql`is_deleted`),
  ]
);
