import type { PartyRecord, TransactionRecord } from './records';

/** Transactions and parties together. */
export const MAX_PUSH_RECORDS = 2000;
/** The size of a push body after decompression. */
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
/** A shorter JSON body fits in one packet, so compressing it only costs time. */
export const MIN_GZIP_LENGTH = 1024;
export const SIGN_IN_CODE_LENGTH = 6;

type WithRequired<Fields, Key extends keyof Fields> = Pick<Fields, Key> &
  Partial<Omit<Fields, Key>>;

export type WireTransaction = WithRequired<
  TransactionRecord,
  | 'id'
  | 'amountPaise'
  | 'direction'
  | 'partyName'
  | 'upiApp'
  | 'occurredAt'
  | 'source'
  | 'rawHash'
  | 'createdAt'
  | 'updatedAt'
>;

export type WireParty = WithRequired<
  PartyRecord,
  'id' | 'name' | 'createdAt' | 'updatedAt'
>;

export type WireRecord = WireTransaction | WireParty;

export interface LoginReply {
  token: string;
  userId: string;
  epoch: number;
}

export interface PushRequest {
  transactions: WireTransaction[];
  parties: WireParty[];
  epoch?: number;
  /** The client's last `nextSince`. */
  since?: number;
}

export interface PushOutcome<Wire> {
  /** The server now holds exactly the version that was sent. */
  accepted: string[];
  /** The server holds these versions instead. The client adopts them, even with a lower `updatedAt`. */
  superseded: Wire[];
  /** Deleted and purged. The client drops its copies. */
  purged: string[];
  refused: { id: string | null; reason: string }[];
}

export interface PushReply {
  transactions: PushOutcome<WireTransaction>;
  parties: PushOutcome<WireParty>;
  epoch: number;
  /** Present when only this push changed the account after the request's `since`. */
  nextSince?: number;
}

export interface PullQuery {
  since: number;
  epoch?: number;
  /** The value in the client's last pull reply. */
  purgedThrough?: number;
  /** Asks for a smaller page than the server's own. */
  limit?: number;
}

export interface PullReply {
  transactions: WireTransaction[];
  parties: WireParty[];
  nextSince: number;
  hasMore: boolean;
  epoch: number;
  /** The highest stamp of a purged deletion, or 0. */
  purgedThrough: number;
  /** Records after this page. Only on a `since=0` page that has more. */
  remainingCount?: number;
}

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_contact: 400,
  /** The server has no sender for this kind of contact. */
  unsupported_contact: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_found: 404,
  stale_epoch: 409,
  resync_required: 410,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  delivery_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export interface ErrorReply {
  error: ErrorCode;
  message: string;
}

export interface StaleEpochReply extends ErrorReply {
  error: 'stale_epoch';
  epoch: number;
  /** `wipe`: the owner deleted the cloud copy. `restore`: the database went back to an older backup. */
  cause: 'wipe' | 'restore';
}
