import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { AuthStore } from '../store';
import { createSessionFinder } from './batchedLookups';
import { getOnlyRow, type Database } from './database';
import {
  accounts,
  contacts,
  rateCounters,
  sessions,
  signInCodes,
} from './schema';

export function createAuthStore(database: Database): AuthStore {
  return {
    async incrementCounter(key, now, windowMs) {
      const { count, expiresAt } = rateCounters;
      const isExpired = lte(expiresAt, now);
      return getOnlyRow(
        await database
          .insert(rateCounters)
          .values({ key, count: 1, expiresAt: now + windowMs })
          .onConflictDoUpdate({
            target: rateCounters.key,
            set: {
              count: sql`case when ${isExpired} then 1 else ${count} + 1 end`,
              expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
            },
          })
          .returning({ count, expiresAt })
      );
    },

    async saveCode(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({ target: signInCodes.contact, set: code });
    },

    async consumeCode(contact, codeHash, now) {
      const isMatch = sql<boolean>`${signInCodes.codeHash} = ${codeHash}`;
      const [attempt] = await database
        .update(signInCodes)
        .set({
          remainingAttempts: sql`case when ${isMatch} then 0 else ${signInCodes.remainingAttempts} - 1 end`,
        })
        .where(
          and(
            eq(signInCodes.contact, contact),
            gt(signInCodes.remainingAttempts, 0),
            gt(signInCodes.expiresAt, now)
          )
        )
        .returning({ isMatch });
      return attempt?.isMatch ?? false;
    },

    async findOrCreateAccount(contact, newAccount) {
      // Each no-op update makes `returning` yield an existing row. Both steps are idempotent.
      const { userId } = getOnlyRow(
        await database
          .insert(contacts)
          .values({ contact, userId: newAccount.userId })
          .onConflictDoUpdate({ target: contacts.contact, set: { contact } })
          .returning()
      );
      return getOnlyRow(
        await database
          .insert(accounts)
          .values({ ...newAccount, userId })
          .onConflictDoUpdate({
            target: accounts.userId,
            set: { epoch: sql`${accounts.epoch}` },
          })
          .returning()
      );
    },

    async createSession(session) {
      await database.insert(sessions).values(session);
    },

    findSession: createSessionFinder(database.$client),

    async updateSession(tokenHash, changes) {
      await database
        .update(sessions)
        .set(changes)
        .where(eq(sessions.tokenHash, tokenHash));
    },

    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },

    async deleteExpired(now, idleCutoff) {
      await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
      await database
        .delete(rateCounters)
        .where(lte(rateCounters.expiresAt, now));
      await database
        .delete(sessions)
        .where(lte(sessions.lastUsedAt, idleCutoff));
    },
  };
}
