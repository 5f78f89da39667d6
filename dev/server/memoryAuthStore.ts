import type {
  Account,
  AuthStore,
  NewSession,
  RateCounter,
  SessionFields,
  SignInCode,
} from '../../server/store';
import { getMemoryAccount, type MemoryAccounts } from './memoryAccounts';

function deleteMatching<Value>(
  map: Map<string, Value>,
  isMatch: (value: Value) => boolean
): void {
  for (const [key, value] of map) {
    if (isMatch(value)) {
      map.delete(key);
    }
  }
}

export function createMemoryAuthStore(accounts: MemoryAccounts): AuthStore {
  const counters = new Map<string, RateCounter>();
  const codes = new Map<string, SignInCode>();
  const userIdsByContact = new Map<string, string>();
  const sessions = new Map<string, NewSession & SessionFields>();
  const copyAccount = (userId: string): Account => ({
    ...getMemoryAccount(accounts, userId).account,
  });

  return {
    async incrementCounter(key, now, windowMs) {
      const previous = counters.get(key);
      const counter =
        previous && previous.expiresAt > now
          ? { ...previous, count: previous.count + 1 }
          : { count: 1, expiresAt: now + windowMs };
      counters.set(key, counter);
      return counter;
    },

    async saveCode(code) {
      codes.set(code.contact, { ...code });
    },

    async consumeCode(contact, codeHash, now) {
      const code = codes.get(contact);
      if (!code || code.remainingAttempts === 0 || code.expiresAt <= now) {
        return false;
      }
      const isMatch = code.codeHash === codeHash;
      code.remainingAttempts = isMatch ? 0 : code.remainingAttempts - 1;
      return isMatch;
    },

    async findOrCreateAccount(contact, newAccount) {
      const userId = userIdsByContact.get(contact);
      if (userId) {
        return copyAccount(userId);
      }
      userIdsByContact.set(contact, newAccount.userId);
      accounts.set(newAccount.userId, {
        account: { ...newAccount },
        records: new Map(),
      });
      return newAccount;
    },

    async createSession(session) {
      sessions.set(session.tokenHash, {
        ...session,
        pagingPurgedThrough: null,
      });
    },

    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      return session
        ? { ...session, account: copyAccount(session.userId) }
        : null;
    },

    async updateSession(tokenHash, changes) {
      const session = sessions.get(tokenHash);
      if (session) {
        Object.assign(session, changes);
      }
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async deleteExpired(now, idleCutoff) {
      deleteMatching(codes, (code) => code.expiresAt <= now);
      deleteMatching(counters, (counter) => counter.expiresAt <= now);
      deleteMatching(sessions, (session) => session.lastUsedAt <= idleCutoff);
    },
  };
}
