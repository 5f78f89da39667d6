import {
  MAX_PUSH_RECORDS,
  type PushOutcome,
  type PushReply,
  type WireRecord,
} from '../../protocol/messages';
import {
  partySchema,
  transactionSchema,
  type PushEnvelope,
} from '../../protocol/schemas';
import { ApiError } from '../apiError';
import type {
  Account,
  PurgedRecord,
  RecordKind,
  RecordStore,
  RecordWrite,
  StoredRecord,
  WriteResult,
} from '../store';
import {
  assertCurrentEpoch,
  assertNoLostWrites,
  createStaleEpochError,
} from './epochs';
import { findSightingsOfPurgedPayments } from './purgedPayments';
import { resolveVersion } from './resolveVersion';
import { validateRecords, type ValidatedRecords } from './validateRecords';

function planWrites<Wire extends WireRecord>(
  kind: RecordKind,
  { recordsById, refused }: ValidatedRecords<Wire>,
  storedRecords: (StoredRecord | PurgedRecord)[],
  now: number,
  purgedPaymentIds?: ReadonlySet<string>
): { outcome: PushOutcome<Wire>; writes: RecordWrite[] } {
  const storedById = new Map(
    storedRecords
      .filter((stored) => stored.kind === kind)
      .map((stored) => [stored.id, stored])
  );
  const outcome: PushOutcome<Wire> = {
    accepted: [],
    superseded: [],
    purged: [],
    refused,
  };
  const writes: RecordWrite[] = [];
  for (const pushed of recordsById.values()) {
    const stored = storedById.get(pushed.id);
    if (
      stored?.json === null ||
      (!stored && purgedPaymentIds?.has(pushed.id))
    ) {
      outcome.purged.push(pushed.id);
      continue;
    }
    const { write, supersededBy } = resolveVersion(kind, pushed, stored, now);
    if (write) {
      writes.push(write);
    }
    if (supersededBy) {
      outcome.superseded.push(supersededBy);
    } else {
      outcome.accepted.push(pushed.id);
    }
  }
  return { outcome, writes };
}

async function applyWrites(
  store: RecordStore,
  account: Account,
  writes: RecordWrite[],
  now: number
): Promise<WriteResult> {
  if (writes.length === 0) {
    const { lastStamp } = account;
    return { previousStamp: lastStamp, lastStamp, writtenCount: 0 };
  }
  const result = await store.writeRecords(account, writes, now);
  if (!result) {
    throw createStaleEpochError(
      await store.getAccount(account.userId),
      account.epoch
    );
  }
  return result;
}

export async function pushRecords(
  store: RecordStore,
  account: Account,
  request: PushEnvelope,
  now: number
): Promise<PushReply> {
  const recordCount = request.transactions.length + request.parties.length;
  if (recordCount > MAX_PUSH_RECORDS) {
    throw new ApiError(
      'too_large',
      `The push has ${recordCount} records; the limit is ${MAX_PUSH_RECORDS}.`
    );
  }
  assertCurrentEpoch(account, request.epoch);
  if (request.epoch !== undefined && request.since !== undefined) {
    await assertNoLostWrites(store, account, request.since, now);
  }
  const transactions = validateRecords(transactionSchema, request.transactions);
  const parties = validateRecords(partySchema, request.parties);
  const ids = [
    ...transactions.recordsById.keys(),
    ...parties.recordsById.keys(),
  ];
  const purgedPaymentIds = await findSightingsOfPurgedPayments(
    store,
    account,
    transactions.recordsById.values()
  );

  // Optimistic concurrency: a pass repeats only after another request has changed one of `ids`.
  for (;;) {
    const storedRecords = await store.findRecords(account.userId, ids);
    const transactionPlan = planWrites(
      'transaction',
      transactions,
      storedRecords,
      now,
      purgedPaymentIds
    );
    const partyPlan = planWrites('party', parties, storedRecords, now);
    // Parties are stamped first, so that a pull delivers them no later than their entries.
    const writes = [...partyPlan.writes, ...transactionPlan.writes];
    const result = await applyWrites(store, account, writes, now);
    if (result.writtenCount === writes.length) {
      return {
        transactions: transactionPlan.outcome,
        parties: partyPlan.outcome,
        epoch: account.epoch,
        nextSince:
          result.previousStamp === request.since ? result.lastStamp : undefined,
      };
    }
  }
}
