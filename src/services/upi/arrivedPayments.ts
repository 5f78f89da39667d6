import { MINUTE_MS } from '../../utils/durations';
import { listRowPage, type ListedRow } from '../books/rowList';
import type { CoreServices } from '../coreServices';

const MAX_ROW_COUNT = 30;
/** Admits a payment stamped by a second phone whose clock is slightly ahead. */
const CLOCK_SKEW_MS = MINUTE_MS;

/** Returns the latest payments detected since `startTime`, newest first. Manual entries prove no payment. */
export async function listArrivedPayments(
  { store, device }: CoreServices,
  startTime: number
): Promise<ListedRow[]> {
  const { rows } = await listRowPage(
    store,
    { range: { from: startTime, to: device.clock.getTime() + CLOCK_SKEW_MS } },
    { limit: MAX_ROW_COUNT, order: 'newestFirst' }
  );
  return rows.filter(({ source }) => source !== 'manual');
}
