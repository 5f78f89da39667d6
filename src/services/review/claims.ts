import type { Transaction } from '../../types/records';
import { splitIntoChunks } from '../../utils/collections';
import { reviewItems } from '../store/schema';
import type { Database } from '../store/store';
import { closeItems, hasIdPrefix, type ReviewItem } from './reviewTable';

// A payment accounts for at most one notification and one SMS. A claim records that it has:
// it is stored as a closed item named after the sighting, and expires like any other.

/** An item and the sighting that accounts for it. */
export interface Claim {
  item: ReviewItem;
  sighting: Transaction;
}

const CLAIMS_PER_INSERT = 200;

export function createClaimId({ item, sighting }: Claim): string {
  return `claim:${item.upiApp === 'bank' ? 'sms' : 'notification'}:${sighting.id}`;
}

export async function selectClaimIds({ orm }: Database): Promise<Set<string>> {
  const rows = await orm
    .select({ id: reviewItems.id })
    .from(reviewItems)
    .where(hasIdPrefix('claim'));
  return new Set(rows.map((row) => row.id));
}

/** Closes each claim's item and stores the claim. */
export async function saveClaims(
  database: Database,
  claims: readonly Claim[]
): Promise<void> {
  for (const chunk of splitIntoChunks(claims, CLAIMS_PER_INSERT)) {
    await closeItems(
      database,
      chunk.map(({ item }) => item.id)
    );
    await database.orm
      .insert(reviewItems)
      .values(
        chunk.map((claim) => ({
          id: createClaimId(claim),
          occurredAt: claim.item.occurredAt,
          rulesVersion: claim.item.rulesVersion,
        }))
      )
      .onConflictDoNothing();
  }
}
