import type { Store } from '../../src/services/store/store';
import {
  rowCodec,
  selectTransactions,
} from '../../src/services/store/transactionTable';

/** Returns every visible row, oldest first, without the columns that are local to one phone. */
export async function listAllRows(store: Store) {
  const rows = await store.read(({ connection }) =>
    rowCodec.selectRecords(connection, 'true ORDER BY occurredAt, id', [])
  );
  return rows.map(
    ({
      groupId: _groupId,
      nameKey: _nameKey,
      referenceSuffix: _referenceSuffix,
      ...row
    }) => row
  );
}

export function listAllTransactions(store: Store) {
  return store.read((database) =>
    selectTransactions(database, 'true ORDER BY occurredAt, id', [])
  );
}
