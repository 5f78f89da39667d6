import { and, sql, type SQL } from 'drizzle-orm';
import type { TimeRange, UpiApp } from '../../types/records';

/** The fields combine: a row must match all that are set. */
export interface RowFilter {
  range?: TimeRange;
  /** `none` is cash received: credit given belongs to no app. */
  upiApp?: UpiApp;
  /** As typed: a name, an amount or a reference. */
  search?: string;
  partyId?: string;
}

/** Joins the defined `conditions` with AND. */
export function joinConditions(...conditions: (SQL | undefined)[]): SQL {
  return and(...conditions) ?? sql`true`;
}

/** Covers every field except `search`. */
export function buildFilterCondition({
  range,
  upiApp,
  partyId,
}: RowFilter): SQL {
  return joinConditions(
    range && sql`occurredAt >= ${range.from} AND occurredAt < ${range.to}`,
    upiApp && sql`upiApp = ${upiApp} AND direction = 'received'`,
    partyId === undefined ? undefined : sql`partyId = ${partyId}`
  );
}

/** Returns Infinity for all dates. */
export function getRangeDuration({ range }: RowFilter): number {
  return range ? range.to - range.from : Infinity;
}
