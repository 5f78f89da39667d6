import type { SqlValue } from '../../types/device';
import type { TimeRange, UpiApp } from '../../types/records';
import { createNameKey } from '../../utils/names';

/** The fields combine: a row must match all that are set. */
export interface RowFilter {
  range?: TimeRange;
  upiApp?: UpiApp;
  /** As typed: a name, an amount or a reference. */
  search?: string;
  partyId?: string;
}

export function buildFilterCondition(filter: RowFilter): {
  sql: string;
  params: SqlValue[];
} {
  const conditions = ['1'];
  const params: SqlValue[] = [];
  if (filter.range) {
    conditions.push('occurredAt >= ? AND occurredAt < ?');
    params.push(filter.range.from, filter.range.to);
  }
  if (filter.upiApp) {
    conditions.push('upiApp = ?');
    params.push(filter.upiApp);
  }
  if (filter.partyId) {
    conditions.push('partyId = ?');
    params.push(filter.partyId);
  }
  if (filter.search) {
    conditions.push('instr(nameKey, ?)');
    params.push(createNameKey(filter.search));
  }
  return { sql: conditions.join(' AND '), params };
}
