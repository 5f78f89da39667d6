export interface Account {
  userId: string;
  /** Changes at a wipe and after a database restore. */
  epoch: number;
  /** The epoch that the last wipe began. */
  wipeEpoch: number;
  /** The highest stamp issued. A stamp is the server's time of a change, strictly increasing. */
  lastStamp: number;
  purgedThrough: number;
}

export interface SessionFields {
  lastUsedAt: number;
  /** The account's `purgedThrough` when this session began a paged pull from 0. */
  pagingPurgedThrough: number | null;
}

export interface Session extends SessionFields {
  tokenHash: string;
  account: Account;
}

export interface NewSession {
  tokenHash: string;
  userId: string;
  deviceId: string;
  lastUsedAt: number;
}

export interface SignInCode {
  contact: string;
  codeHash: string;
  expiresAt: number;
  remainingAttempts: number;
}

export interface RateCounter {
  count: number;
  expiresAt: number;
}

export const RECORD_KINDS = ['transaction', 'party'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export interface RecordVersion extends RecordKey {
  /** Canonical JSON. Its escapes let a text column hold NUL and lone surrogates. */
  json: string;
  isDeleted: boolean;
  /** Far-future `updatedAt` values that pushes of this record have claimed. */
  clampedFrom: number[] | null;
}

export interface StoredRecord extends RecordVersion {
  stamp: number;
}

export interface PurgedRecord extends RecordKey {
  json: null;
}

export interface RecordWrite {
  version: RecordVersion;
  /** The stamp of the version to replace, or 0 for a new record. */
  expectedStamp: number;
}

export interface WriteResult {
  previousStamp: number;
  lastStamp: number;
  writtenCount: number;
}

export interface RecordPage {
  /** Read in the same snapshot as the records. */
  account: Account;
  /** JSON arrays in stamp order. */
  transactionsJson: string;
  partiesJson: string;
  recordCount: number;
  /** The stamp of the page's last record, or 0. */
  endStamp: number;
}

export interface AuthStore {
  /** Adds one to a counter. A missing or expired counter restarts at 1 and lasts `windowMs`. */
  incrementCounter(
    key: string,
    now: number,
    windowMs: number
  ): Promise<RateCounter>;
  /** Replaces the contact's previous code. */
  saveCode(code: SignInCode): Promise<void>;
  /** Atomically spends one attempt, or all of them on a match. True on a match. */
  consumeCode(contact: string, codeHash: string, now: number): Promise<boolean>;
  /** Returns the contact's account, storing `newAccount` if it has none. */
  findOrCreateAccount(contact: string, newAccount: Account): Promise<Account>;
  createSession(session: NewSession): Promise<void>;
  findSession(tokenHash: string): Promise<Session | null>;
  updateSession(
    tokenHash: string,
    changes: Partial<SessionFields>
  ): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  /** Deletes expired codes and counters, and sessions last used at or before `idleCutoff`. */
  deleteExpired(now: number, idleCutoff: number): Promise<void>;
}

export interface RecordStore {
  getAccount(userId: string): Promise<Account>;
  /** Returns the records of either kind that have one of `ids`. */
  findRecords(
    userId: string,
    ids: string[]
  ): Promise<(StoredRecord | PurgedRecord)[]>;
  /**
   * Under the account's lock, stamps `writes` consecutively from max(now, lastStamp + 1) and applies
   * those whose `expectedStamp` still holds. Returns null, writing nothing, if the epoch has changed.
   */
  writeRecords(
    account: Account,
    writes: RecordWrite[],
    now: number
  ): Promise<WriteResult | null>;
  readPage(userId: string, since: number, limit: number): Promise<RecordPage>;
  countRecords(userId: string, since: number): Promise<number>;
  /** Deletes every record and purged id, and sets both epochs to max(now, epoch + 1). */
  wipeAccount(userId: string, now: number): Promise<void>;
  /** Sets the epoch to max(now, epoch + 1), unless it has changed since `account` was read. */
  advanceEpoch(account: Account, now: number): Promise<void>;
  listUsersWithDeletions(maxStamp: number): Promise<string[]>;
  listDeletions(userId: string, maxStamp: number): Promise<StoredRecord[]>;
  /** Reduces `keys` to bare ids, unless the account has changed since `account` was read. */
  purgeRecords(
    account: Account,
    keys: RecordKey[],
    purgedThrough: number
  ): Promise<void>;
}

export interface ServerStore extends AuthStore, RecordStore {
  /** Rejects when the store is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}:${id}`;
}
