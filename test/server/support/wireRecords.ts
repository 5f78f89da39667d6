import { randomUUID } from 'node:crypto';
import type { WireParty, WireTransaction } from '../../../protocol/messages';
import { toWireParty, toWireTransaction } from '../../../protocol/wire';

export const START_TIME = Date.UTC(2026, 7, 6);

export function buildTransaction(
  overrides: Partial<WireTransaction> = {}
): WireTransaction {
  return toWireTransaction({
    id: randomUUID(),
    amountPaise: 25_000,
    direction: 'received',
    partyName: 'Ravi K',
    upiApp: 'phonepe',
    occurredAt: START_TIME,
    source: 'notification',
    rawHash: '25000:29766240:ravi k',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  });
}

export function buildTransactions(count: number): WireTransaction[] {
  return Array.from({ length: count }, () => buildTransaction());
}

export function buildParty(overrides: Partial<WireParty> = {}): WireParty {
  return toWireParty({
    id: randomUUID(),
    name: 'Ravi',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  });
}

/** A transaction with no field at its default. */
export function buildFullTransaction(): Required<WireTransaction> {
  return {
    ...buildTransaction(),
    partyId: randomUUID(),
    upiRef: '621845309712',
    note: 'चावल "5 kg"\n\\ 🌾',
    deletedAt: START_TIME,
    deviceId: randomUUID(),
    detectedName: '',
    isAutoLinked: true,
    appTransactionId: 'T2608061200',
    notificationKey: '0|com.phonepe.app|7|null|10234',
    notificationWhen: 0,
    isKeyReused: true,
    offlineSince: START_TIME - 2,
    sentAt: START_TIME - 1,
    memberIds: [],
    separatedIds: [randomUUID()],
  };
}

/** A party with no field at its default. */
export function buildFullParty(): Required<WireParty> {
  return {
    ...buildParty(),
    phone: '98765 43210',
    deletedAt: START_TIME,
    rememberedNames: ['RAVI KUMAR S'],
    openingBalancePaise: -5000,
  };
}

export function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}
