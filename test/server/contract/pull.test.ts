import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { DAY_MS } from '../../../server/durations';
import { describeContract } from '../support/describeContract';
import {
  describeError,
  type TestApi,
  type TestClient,
} from '../support/testApi';
import { pullAllPages } from '../support/pullAllPages';
import {
  buildParty,
  buildTransaction,
  buildTransactions,
  listIds,
  START_TIME,
} from '../support/wireRecords';

describeContract('pull', (buildApi) => {
  let api: TestApi;
  let client: TestClient;
  beforeEach(async () => {
    api = await buildApi({ pullPageSize: 10 });
    client = await api.signIn();
  });

  test('a new account is empty', async () => {
    expect(await client.pullPage()).toEqual({
      transactions: [],
      parties: [],
      nextSince: 0,
      hasMore: false,
      epoch: client.epoch,
      purgedThrough: 0,
    });
  });

  test.each([
    [3, 3],
    [50, 10],
  ])('limit=%i gives a page of %i', async (limit, expectedCount) => {
    await client.pushRecords({ transactions: buildTransactions(12) });

    expect(
      (await client.pullPage({ since: 0, limit })).transactions
    ).toHaveLength(expectedCount);
  });

  test('pages hold each record once', async () => {
    const transactions = buildTransactions(29);
    const parties = [buildParty()];
    await client.pushRecords({ transactions, parties });
    const pages = await pullAllPages(client);
    expect(pages).toHaveLength(3);
    expect(pages.flatMap((page) => page.transactions)).toEqual(transactions);
    expect(pages.flatMap((page) => page.parties)).toEqual(parties);
  });

  test('only the first of several pages counts the remaining records', async () => {
    await client.pushRecords({ transactions: buildTransactions(25) });
    const pages = await pullAllPages(client);
    expect(pages.map((page) => page.remainingCount)).toEqual([
      15,
      undefined,
      undefined,
    ]);
  });

  test('a week-old edit pushed late is still pulled', async () => {
    await client.pushRecords({ transactions: [buildTransaction()] });
    const { nextSince } = await client.pullPage();
    const transactions = [
      buildTransaction({ updatedAt: START_TIME - 7 * DAY_MS }),
    ];
    await client.pushRecords({ transactions });
    expect((await client.pullPage({ since: nextSince })).transactions).toEqual(
      transactions
    );
  });

  test("stamps increase when the server's clock steps back", async () => {
    await client.pushRecords({ transactions: [buildTransaction()] });
    const { nextSince } = await client.pullPage();
    api.clock.time -= DAY_MS;
    const parties = [buildParty({ updatedAt: api.clock.time })];
    await client.pushRecords({ parties });
    expect((await client.pullPage({ since: nextSince })).parties).toEqual(
      parties
    );
  });

  test('a reader that follows parallel writers skips no record', async () => {
    const batches = Array.from({ length: 6 }, () => buildTransactions(40));
    let isWriting = true;
    const writers = Promise.all(
      batches.map(async (batch) => {
        for (const transaction of batch) {
          await client.pushRecords({ transactions: [transaction] });
        }
      })
    ).finally(() => {
      isWriting = false;
    });
    const pulledIds: string[] = [];
    let since = 0;
    const pullChanges = async () => {
      for (const page of await pullAllPages(client, since)) {
        pulledIds.push(...listIds(page.transactions));
        since = page.nextSince;
      }
    };
    while (isWriting) {
      await pullChanges();
      // In memory a pull does no I/O, so the loop would starve the writers.
      await setImmediate();
    }
    await writers;
    await pullChanges();
    expect(pulledIds.sort()).toEqual(listIds(batches.flat()).sort());
  });

  test('a time later than every change gives an empty page', async () => {
    await client.pushRecords({ transactions: [buildTransaction()] });
    const page = await client.pullPage({
      since: START_TIME + DAY_MS,
      epoch: client.epoch,
    });
    expect(page).toMatchObject({ transactions: [], hasMore: false });
  });

  test('a page is gzipped for a client that accepts it', async () => {
    const transactions = buildTransactions(10);
    await client.pushRecords({ transactions });
    const response = await client.sendRequest({
      url: '/sync/pull?since=0',
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(
      JSON.parse(gunzipSync(response.rawPayload).toString()).transactions
    ).toEqual(transactions);
  });

  test.each([
    'since=-1',
    'since=soon',
    'since=1e30',
    'since=1&since=2',
    'since=0&epoch=x',
  ])('the query %s answers 400', async (query) => {
    expect(
      describeError(await client.sendRequest({ url: `/sync/pull?${query}` }))
    ).toBe('400 invalid_request');
  });
});
