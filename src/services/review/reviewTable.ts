import {
  and,
  between,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  type SQL,
} from 'drizzle-orm';
import type { DoubtfulPayment } from '../../types/detection';
import { DAY_MS } from '../../utils/durations';
import { reviewItems } from '../store/schema';
import type { Database } from '../store/store';

export interface ReviewItem extends DoubtfulPayment {
  id: string;
  occurredAt: number;
  rulesVersion: number;
}

export const RETENTION_DAYS = 30;

/** Returns the time before which items have expired. */
export function getExpiryTime(now: number): number {
  return now - RETENTION_DAYS * DAY_MS;
}

/** Matches the ids `prefix:…` through the primary key. `;` is the character after `:`. */
export function hasIdPrefix(prefix: string): SQL {
  return between(reviewItems.id, `${prefix}:`, `${prefix};`);
}

function isOpen(now: number): SQL | undefined {
  return and(
    isNotNull(reviewItems.doubtfulPayment),
    gte(reviewItems.occurredAt, getExpiryTime(now))
  );
}

export async function countOpenItems(
  { orm }: Database,
  now: number
): Promise<number> {
  const [row] = await orm
    .select({ itemCount: count() })
    .from(reviewItems)
    .where(isOpen(now));
  return row?.itemCount ?? 0;
}

/** Returns the items that are neither closed nor expired, newest first. */
export async function selectOpenItems(
  { orm }: Database,
  now: number,
  limit = Number.MAX_SAFE_INTEGER
): Promise<ReviewItem[]> {
  const rows = await orm
    .select()
    .from(reviewItems)
    .where(isOpen(now))
    .orderBy(desc(reviewItems.occurredAt), reviewItems.id)
    .limit(limit);
  return rows.flatMap(({ doubtfulPayment, ...columns }) =>
    doubtfulPayment ? { ...doubtfulPayment, ...columns } : []
  );
}

/** Erases the items' contents. Their ids stay until expiry, so that a redelivery cannot revive them. */
export async function closeItems(
  { orm }: Database,
  ids: readonly string[]
): Promise<void> {
  await orm
    .update(reviewItems)
    .set({ doubtfulPayment: null })
    .where(inArray(reviewItems.id, ids));
}

export async function updateItem(
  { orm }: Database,
  { id, occurredAt, rulesVersion, ...doubtfulPayment }: ReviewItem
): Promise<void> {
  await orm
    .update(reviewItems)
    .set({ occurredAt, rulesVersion, doubtfulPayment })
    .where(eq(reviewItems.id, id));
}
