import { setImmediate } from 'node:timers/promises';
import type { Pool } from 'pg';
import type {
  Account,
  AuthStore,
  PurgedRecord,
  RecordStore,
  SessionFields,
  StoredRecord,
} from '../store';
import { FIND_RECORDS, FIND_SESSIONS } from './statements';

/** `lookupNumber` is the 1-based index of the lookup that the row answers. */
type Numbered<Row> = Row & { lookupNumber: number };

/**
 * The lookups of one event-loop turn share a query, because a round trip costs more than a
 * lookup. Each parameter of `statement` is an array with one element per lookup. Nothing is
 * cached: a query starts after all of its lookups were requested.
 */
function createBatchedLookup<Row>(
  pool: Pool,
  statement: { name: string; text: string }
): (...values: string[]) => Promise<Row[]> {
  const queuedLookups: string[][] = [];
  let nextResult: Promise<{ rows: Numbered<Row>[] }> | null = null;

  async function runBatch(parameterCount: number) {
    await setImmediate();
    nextResult = null;
    const lookups = queuedLookups.splice(0);
    return pool.query<Numbered<Row>>({
      ...statement,
      values: Array.from({ length: parameterCount }, (_value, index) =>
        lookups.map((values) => values[index])
      ),
    });
  }

  return async (...values) => {
    const ownNumber = queuedLookups.push(values);
    nextResult ??= runBatch(values.length);
    const { rows } = await nextResult;
    return rows.filter(({ lookupNumber }) => lookupNumber === ownNumber);
  };
}

export function createSessionFinder(pool: Pool): AuthStore['findSession'] {
  const findRows = createBatchedLookup<Account & SessionFields>(
    pool,
    FIND_SESSIONS
  );
  return async (tokenHash) => {
    const [row] = await findRows(tokenHash);
    if (!row) {
      return null;
    }
    const { lastUsedAt, pagingPurgedThrough, ...account } = row;
    return { tokenHash, lastUsedAt, pagingPurgedThrough, account };
  };
}

export function createRecordFinder(pool: Pool): RecordStore['findRecords'] {
  const findRows = createBatchedLookup<StoredRecord | PurgedRecord>(
    pool,
    FIND_RECORDS
  );
  return (userId, ids) => findRows(userId, ids.join());
}
