import { startNodePhone } from '../../../dev/node/nodePhone';
import { listRowPage } from '../../../src/services/books/rowList';
import type { Store } from '../../../src/services/store/store';
import {
  listAllPages,
  RECORD_TIME,
  savePartyRecord,
  saveRecords,
} from '../../support/books';

let store: Store;

beforeEach(async () => {
  ({ store } = (await startNodePhone()).services);
  await saveRecords(store, [
    {
      id: 'd',
      amountPaise: 400,
      occurredAt: RECORD_TIME + 1,
      partyId: 'party',
    },
    { id: 'a', amountPaise: 100 },
    { id: 'b', amountPaise: 200 },
    { id: 'c', amountPaise: 300 },
  ]);
});

test.each([
  ['newestFirst', ['d', 'c', 'b', 'a']],
  ['oldestFirst', ['a', 'b', 'c', 'd']],
] as const)(
  '%s pages list rows of one millisecond once each',
  async (order, expectedIds) => {
    const rows = await listAllPages(store, {}, { limit: 1, order });
    expect(rows.map((row) => row.id)).toEqual(expectedIds);
  }
);

test('a full last page has no next cursor', async () => {
  const page = await listRowPage(store, {}, { limit: 4, order: 'newestFirst' });
  expect(page.nextCursor).toBeNull();
});

test('a new payment does not shift the next page', async () => {
  const request = { limit: 2, order: 'newestFirst' } as const;
  const { nextCursor } = await listRowPage(store, {}, request);
  await saveRecords(store, [{ occurredAt: RECORD_TIME + 2 }]);

  const { rows } = await listRowPage(
    store,
    {},
    { ...request, cursor: nextCursor }
  );
  expect(rows.map((row) => row.id)).toEqual(['b', 'a']);
});

test("a linked row carries its party's name", async () => {
  await savePartyRecord(store, { id: 'party', name: 'Gupta Stores' });
  const rows = await listAllPages(store);
  expect(rows.map((row) => row.linkedPartyName)).toEqual([
    'Gupta Stores',
    null,
    null,
    null,
  ]);
});

test('a row of a deleted party carries no party name', async () => {
  await savePartyRecord(store, {
    id: 'party',
    name: 'Gupta Stores',
    deletedAt: RECORD_TIME,
  });
  expect(await listAllPages(store, { partyId: 'party' })).toMatchObject([
    { linkedPartyName: null },
  ]);
});
