import { splitIntoChunks } from '../../utils/collections';
import type { Database, Operation } from './store';

// These bound how long a live payment waits for the store during a sync or an import.
/** For a step that regroups. */
export const RECORDS_PER_SAVE = 150;
/** For a step that only reads records or sets their `syncState`. */
export const RECORDS_PER_STATEMENT = 500;

/** Returns steps for `Store.writeSteps` that each handle up to `stepSize` of `items`. */
export function createSteps<Item>(
  items: readonly Item[],
  stepSize: number,
  runStep: (database: Database, chunk: Item[]) => Promise<unknown>
): Operation<unknown>[] {
  return splitIntoChunks(items, stepSize).map(
    (chunk) => (database) => runStep(database, chunk)
  );
}

/** Orders transactions that are saved in several steps, so that most amounts are regrouped only once. */
export function sortByAmount<Entity extends { amountPaise: number }>(
  records: readonly Entity[]
): Entity[] {
  return [...records].sort(
    (left, right) => left.amountPaise - right.amountPaise
  );
}
