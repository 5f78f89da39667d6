import type { Account, PurgedRecord, StoredRecord } from '../../server/store';

interface MemoryAccount {
  account: Account;
  /** Keyed by `formatRecordKey`. Insertion order is stamp order. */
  records: Map<string, StoredRecord | PurgedRecord>;
}

/** Keyed by user id. */
export type MemoryAccounts = Map<string, MemoryAccount>;

export function getMemoryAccount(
  accounts: MemoryAccounts,
  userId: string
): MemoryAccount {
  const memoryAccount = accounts.get(userId);
  if (!memoryAccount) {
    throw new Error(`No account has userId=${userId}`);
  }
  return memoryAccount;
}
