import type { TransactionRow } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import type { CoreServices } from '../coreServices';
import { BACKLOG_AGE_MS } from '../detection/detector';
import { rowCodec } from '../store/transactionTable';

/** Bounds the search on a phone whose rows all came from sync. */
export const LAST_HEARD_DAY_COUNT = 7;

/** Returns the newest row that this phone detected live: not typed, imported or synced. */
export async function findLastHeardPayment({
  store,
  device,
  deviceId,
}: CoreServices): Promise<TransactionRow | null> {
  const from = device.clock.getTime() - LAST_HEARD_DAY_COUNT * DAY_MS;
  const [row] = await store.read(({ connection }) =>
    rowCodec.selectRecords(
      connection,
      `occurredAt >= ? AND EXISTS (
         SELECT 1 FROM transactions AS sighting
         WHERE sighting.groupId = transaction_rows.groupId
           AND sighting.deviceId = ? AND sighting.source <> 'manual'
           AND sighting.createdAt - sighting.occurredAt <= ?
       ) ORDER BY occurredAt DESC LIMIT 1`,
      [from, deviceId, BACKLOG_AGE_MS]
    )
  );
  return row ?? null;
}
