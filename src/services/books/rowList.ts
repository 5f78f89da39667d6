import type { TimeRange, TransactionRow } from '../../types/records';
import type { Store } from '../store/store';
import { rowCodec } from '../store/transactionTable';

/** Returns the rows within `range`, newest first. */
export function listRows(
  store: Store,
  { range }: { range: TimeRange }
): Promise<TransactionRow[]> {
  return store.read(({ connection }) =>
    rowCodec.selectRecords(
      connection,
      'occurredAt >= ? AND occurredAt < ? ORDER BY occurredAt DESC, groupId DESC',
      [range.from, range.to]
    )
  );
}
