import type { WireParty, WireRecord, WireTransaction } from './messages';
import type { PartyRecord, TransactionRecord } from './records';

// Fields that extend the base record become undefined at their default, so JSON omits them.
// The key order is part of the protocol: `compareVersions` breaks ties on the serialised text.

export function toWireTransaction(record: WireTransaction): WireTransaction {
  return {
    id: record.id,
    amountPaise: record.amountPaise,
    direction: record.direction,
    partyName: record.partyName,
    partyId: record.partyId ?? null,
    upiApp: record.upiApp,
    upiRef: record.upiRef ?? null,
    occurredAt: record.occurredAt,
    source: record.source,
    note: record.note ?? null,
    rawHash: record.rawHash,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt ?? null,
    deviceId: record.deviceId ?? undefined,
    detectedName: record.detectedName ?? undefined,
    isAutoLinked: record.isAutoLinked || undefined,
    appTransactionId: record.appTransactionId ?? undefined,
    notificationKey: record.notificationKey ?? undefined,
    notificationWhen: record.notificationWhen ?? undefined,
    isKeyReused: record.isKeyReused || undefined,
    offlineSince: record.offlineSince ?? undefined,
    sentAt: record.sentAt ?? undefined,
    memberIds: record.memberIds ?? undefined,
    separatedIds: record.separatedIds ?? undefined,
  };
}

export function fromWireTransaction(wire: WireTransaction): TransactionRecord {
  return {
    id: wire.id,
    amountPaise: wire.amountPaise,
    direction: wire.direction,
    partyName: wire.partyName,
    partyId: wire.partyId ?? null,
    upiApp: wire.upiApp,
    upiRef: wire.upiRef ?? null,
    occurredAt: wire.occurredAt,
    source: wire.source,
    note: wire.note ?? null,
    rawHash: wire.rawHash,
    createdAt: wire.createdAt,
    updatedAt: wire.updatedAt,
    deletedAt: wire.deletedAt ?? null,
    deviceId: wire.deviceId ?? null,
    detectedName: wire.detectedName ?? null,
    isAutoLinked: wire.isAutoLinked ?? false,
    appTransactionId: wire.appTransactionId ?? null,
    notificationKey: wire.notificationKey ?? null,
    notificationWhen: wire.notificationWhen ?? null,
    isKeyReused: wire.isKeyReused ?? false,
    offlineSince: wire.offlineSince ?? null,
    sentAt: wire.sentAt ?? null,
    memberIds: wire.memberIds ?? null,
    separatedIds: wire.separatedIds ?? null,
  };
}

export function toWireParty(record: WireParty): WireParty {
  return {
    id: record.id,
    name: record.name,
    phone: record.phone ?? null,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt ?? null,
    rememberedNames: record.rememberedNames?.length
      ? record.rememberedNames
      : undefined,
    openingBalancePaise: record.openingBalancePaise || undefined,
  };
}

export function fromWireParty(wire: WireParty): PartyRecord {
  return {
    id: wire.id,
    name: wire.name,
    phone: wire.phone ?? null,
    createdAt: wire.createdAt,
    updatedAt: wire.updatedAt,
    deletedAt: wire.deletedAt ?? null,
    rememberedNames: wire.rememberedNames ?? [],
    openingBalancePaise: wire.openingBalancePaise ?? 0,
  };
}

/** Returns canonical JSON: equal versions give equal text, whatever their key order or omitted defaults. */
export function serializeRecord(record: WireRecord): string {
  return JSON.stringify(
    'amountPaise' in record ? toWireTransaction(record) : toWireParty(record)
  );
}
