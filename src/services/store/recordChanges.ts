import type { SyncState, Transaction } from '../../types/records';
import { createId } from '../../utils/ids';

type RequiredField =
  | 'amountPaise'
  | 'direction'
  | 'partyName'
  | 'upiApp'
  | 'occurredAt'
  | 'source'
  | 'deviceId';

export type TransactionFields = Pick<Transaction, RequiredField> &
  Partial<Transaction>;

export function createTransaction(
  fields: TransactionFields,
  now: number
): Transaction {
  const id = fields.id ?? createId(now);
  return {
    id,
    rawHash: `id:${id}`,
    partyId: null,
    upiRef: null,
    note: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    syncState: 'local',
    detectedName: null,
    isAutoLinked: false,
    appTransactionId: null,
    notificationKey: null,
    notificationWhen: null,
    isKeyReused: false,
    offlineSince: null,
    sentAt: null,
    memberIds: null,
    separatedIds: null,
    ...fields,
  };
}

/** Records an owner's action. `updatedAt` always advances, so a slow clock still wins over what it has seen. */
export function markEdited<
  Entity extends { updatedAt: number; syncState: SyncState },
>(record: Entity, now: number): Entity {
  return {
    ...record,
    updatedAt: Math.max(now, record.updatedAt + 1),
    syncState: record.syncState === 'local' ? 'local' : 'dirty',
  };
}
