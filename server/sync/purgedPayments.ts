import { createHash } from 'node:crypto';
import type { WireTransaction } from '../../protocol/messages';
import { DAY_MS } from '../durations';
import type { Account, RecordStore } from '../store';

// Each phone gives its sighting of a payment another id. So that a late one cannot bring
// a purged payment back, the purge also keeps digests of its identifiers, as purged ids.

/** Sightings with one identifier and amount are one payment within this time. */
const PERIOD_MS = 7 * DAY_MS;

function createDigestId(content: string): string {
  return createHash('sha256')
    .update(content)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function listDigestIds(
  { upiRef, appTransactionId, amountPaise, occurredAt }: WireTransaction,
  periodOffset = 0
): string[] {
  const period = Math.floor(occurredAt / PERIOD_MS) + periodOffset;
  return [upiRef, appTransactionId].flatMap((identifier) =>
    identifier ? createDigestId(`${period}:${amountPaise}:${identifier}`) : []
  );
}

/** Returns the ids to keep in place of a purged `sighting`. */
export function listPurgedDigestIds(sighting: WireTransaction): string[] {
  return [-1, 0, 1].flatMap((offset) => listDigestIds(sighting, offset));
}

/** Returns the ids of those `sightings` that share an identifier with a purged one. */
export async function findSightingsOfPurgedPayments(
  store: RecordStore,
  { userId, purgedThrough }: Account,
  sightings: Iterable<WireTransaction>
): Promise<Set<string>> {
  // A payment precedes its deletion, so a push of recent sightings needs no lookup.
  const digests = [...sightings]
    .filter(({ occurredAt }) => occurredAt < purgedThrough + PERIOD_MS)
    .flatMap((sighting) =>
      listDigestIds(sighting).map((digestId) => ({ digestId, id: sighting.id }))
    );
  if (digests.length === 0) {
    return new Set();
  }
  const purged = await store.findRecords(userId, [
    ...new Set(digests.map(({ digestId }) => digestId)),
  ]);
  const purgedDigestIds = new Set(purged.map(({ id }) => id));
  return new Set(
    digests
      .filter(({ digestId }) => purgedDigestIds.has(digestId))
      .map(({ id }) => id)
  );
}
