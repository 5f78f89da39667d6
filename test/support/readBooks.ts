import { getTotals } from '../../src/services/books/totals';
import type { CoreServices } from '../../src/services/coreServices';
import { listParties } from '../../src/services/ledger/partyList';
import { countReviewItems } from '../../src/services/review/listReviewItems';
import { countUnsyncedRecords } from '../../src/services/sync/syncStates';
import { listAllRows } from './storeContents';

/** Returns what the owner would see of a store. */
export async function readBooks(core: CoreServices) {
  const { store, deviceId } = core;
  return {
    deviceId,
    rows: await listAllRows(store),
    totals: await getTotals(store, {}),
    parties: await listParties(store, { search: '', sort: 'name' }),
    reviewItemCount: await countReviewItems(core),
    unsyncedCount: await countUnsyncedRecords(store),
  };
}
