import { yieldToEventLoop } from '../../utils/async';
import { MINUTE_MS } from '../../utils/durations';
import type { CoreServices } from '../coreServices';
import { IDENTITY_WINDOW_MS } from '../grouping/matchRules';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import { selectTransactions } from '../store/transactionTable';

const MIN_CLOCK_OFFSET_MS = MINUTE_MS;
const SIGHTINGS_PER_WRITE = 100;
const UNSTAMPED_CONDITION = `syncState <> 'synced' AND occurredAt >= ?
  AND syncState = 'local' AND source <> 'manual' AND sentAt IS NULL
  ORDER BY occurredAt LIMIT ${SIGHTINGS_PER_WRITE}`;

/**
 * When this phone's clock is `clockOffsetMs` behind the server's, gives its unsent sightings the
 * server's time as `sentAt`, by which they pair with other phones' sightings.
 */
export async function stampUnsentSightings(
  { store }: CoreServices,
  clockOffsetMs: number
): Promise<void> {
  const distance = Math.abs(clockOffsetMs);
  if (distance < MIN_CLOCK_OFFSET_MS || distance > IDENTITY_WINDOW_MS) {
    return;
  }
  // The server refuses a negative time.
  let fromTime = -clockOffsetMs;

  /** Returns true when more sightings may remain. */
  async function stampPage(database: Database): Promise<boolean> {
    const sightings = await selectTransactions(database, UNSTAMPED_CONDITION, [
      fromTime,
    ]);
    await saveTransactions(
      database,
      sightings.map((sighting) => ({
        ...sighting,
        sentAt: sighting.occurredAt + clockOffsetMs,
      }))
    );
    fromTime = sightings.at(-1)?.occurredAt ?? fromTime;
    return sightings.length === SIGHTINGS_PER_WRITE;
  }

  while (await store.write(stampPage, { origin: 'sync' })) {
    await yieldToEventLoop();
  }
}
