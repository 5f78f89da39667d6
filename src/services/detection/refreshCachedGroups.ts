import { eq } from 'drizzle-orm';
import { yieldToEventLoop } from '../../utils/async';
import { readMetadata, writeMetadata } from '../store/metadataTable';
import { findChangedGroups } from '../store/regroup';
import { saveTransactions } from '../store/saveTransactions';
import { metadata } from '../store/schema';
import type { Database, Store } from '../store/store';
import { selectTransactions } from '../store/transactionTable';

/** A migration sets it to `[0,0,0]` when the grouping rules change. */
const CURSOR_KEY = 'regroupCursor';
const PAGE_CONDITION = `(amountPaise, occurredAt, localId) > (?, ?, ?) AND source <> 'manual'
  ORDER BY amountPaise, occurredAt, localId LIMIT 100`;

const readCursor = (database: Database) => readMetadata(database, CURSOR_KEY);

async function refreshPage(database: Database): Promise<void> {
  const cursor = await readCursor(database);
  const page =
    cursor === null
      ? []
      : await selectTransactions(database, PAGE_CONDITION, JSON.parse(cursor));
  const last = page.at(-1);
  if (!last) {
    await database.orm.delete(metadata).where(eq(metadata.key, CURSOR_KEY));
    return;
  }
  const isStale = (await findChangedGroups(database, page)).some((members) =>
    members.some(
      ({ groupId, rearrangedAt }) =>
        groupId !== members[0].localId || rearrangedAt !== null
    )
  );
  if (isStale) {
    await saveTransactions(database, page);
  }
  await writeMetadata(
    database,
    CURSOR_KEY,
    JSON.stringify([last.amountPaise, last.occurredAt, last.localId])
  );
}

/** Regroups the rows that an earlier release cached, so that every phone shows the same. It resumes after a kill. */
export async function refreshCachedGroups(store: Store): Promise<void> {
  while ((await store.read(readCursor)) !== null) {
    // No record changes. A local write would restart the sync debounce at every page.
    await store.write(refreshPage, { origin: 'sync' });
    await yieldToEventLoop();
  }
}
