export type NonEmptyArray<Item> = [Item, ...Item[]];

export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Returns Infinity for no items. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce(
    (minimum, item) => Math.min(minimum, getValue(item)),
    Infinity
  );
}

/** Returns -Infinity for no items. */
export function findMaximum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce(
    (maximum, item) => Math.max(maximum, getValue(item)),
    -Infinity
  );
}
