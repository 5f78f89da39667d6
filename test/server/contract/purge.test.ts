import type { WireTransaction } from '../../../protocol/messages';
import { DAY_MS } from '../../../server/durations';
import {
  describeContract,
  runBeforeNextCall,
} from '../support/describeContract';
import { pullAllPages } from '../support/pullAllPages';
import {
  describeError,
  type TestApi,
  type TestClient,
} from '../support/testApi';
import {
  buildParty,
  buildTransaction,
  buildTransactions,
  listIds,
  START_TIME,
} from '../support/wireRecords';

function buildDeletion(...members: WireTransaction[]): WireTransaction {
  return buildTransaction({
    deletedAt: START_TIME,
    memberIds: listIds(members),
  });
}

describeContract('purge', (buildApi) => {
  let api: TestApi;
  let client: TestClient;
  beforeEach(async () => {
    api = await buildApi({ pullPageSize: 3 });
    client = await api.signIn();
  });
  // A purge covers the whole store, so no test leaves deletions for the next.
  afterEach(() => client.sendWipe());

  const pushTransactions = async (...transactions: WireTransaction[]) =>
    (await client.pushRecords({ transactions })).transactions;
  const pullTransactions = async () =>
    (await pullAllPages(client)).flatMap((page) => page.transactions);

  test.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])(
    '%i ms after an old deletion is synced, %i records remain',
    async (elapsedMs, expectedCount) => {
      await pushTransactions(buildTransaction({ deletedAt: 1, updatedAt: 1 }));
      await api.purgeAfter(elapsedMs);
      expect(await pullTransactions()).toHaveLength(expectedCount);
    }
  );

  test.each([
    ['the same reference', {}, 'purged'],
    [
      'a time a week earlier',
      { occurredAt: START_TIME - 7 * DAY_MS },
      'purged',
    ],
    [
      'a time two weeks earlier',
      { occurredAt: START_TIME - 14 * DAY_MS },
      'accepted',
    ],
    ['another amount', { amountPaise: 700 }, 'accepted'],
    ['another reference', { upiRef: '621845309713' }, 'accepted'],
  ] as const)(
    'after a purge, a new sighting with %s (%j) is %s',
    async (_description, fields, outcome) => {
      const upiRef = '621845309712';
      const member = buildTransaction({ upiRef });
      await pushTransactions(member, buildDeletion(member));
      await api.purgeAfter(31 * DAY_MS);
      const sighting = buildTransaction({ upiRef, ...fields });
      expect((await pushTransactions(sighting))[outcome]).toEqual([
        sighting.id,
      ]);
    }
  );

  test('a deletion takes its members and no other record', async () => {
    const member = buildTransaction();
    const unrelated = buildTransaction();
    await pushTransactions(member, unrelated, buildDeletion(member));
    await api.purgeAfter(31 * DAY_MS);
    expect(await pullTransactions()).toEqual([unrelated]);
  });

  test('deletions of one row on two phones are purged together', async () => {
    const member = buildTransaction();
    const deletion = buildDeletion(member);
    await pushTransactions(member, deletion, buildDeletion(member, deletion));
    await api.purgeAfter(31 * DAY_MS);
    expect(await pullTransactions()).toEqual([]);
  });

  test('a member that was deleted later stays with its own members', async () => {
    const lateMember = buildTransaction();
    const laterDeletion = buildDeletion(lateMember);
    await pushTransactions(buildDeletion(laterDeletion));
    api.clock.time += 20 * DAY_MS;
    await pushTransactions(laterDeletion, lateMember);
    await api.purgeAfter(11 * DAY_MS);
    expect(await pullTransactions()).toEqual([laterDeletion, lateMember]);
  });

  test('a purged transaction, or a member never pushed before, cannot come back', async () => {
    const member = buildTransaction();
    const deletion = buildDeletion(member);
    await pushTransactions(deletion);
    await api.purgeAfter(31 * DAY_MS);
    const outcome = await pushTransactions(
      { ...deletion, deletedAt: null, updatedAt: api.clock.time },
      member
    );
    expect(outcome.purged).toEqual([deletion.id, member.id]);
    expect(await pullTransactions()).toEqual([]);
  });

  test('a purged party cannot come back', async () => {
    const party = buildParty({ deletedAt: START_TIME });
    await client.pushRecords({ parties: [party] });
    await api.purgeAfter(31 * DAY_MS);
    const reply = await client.pushRecords({
      parties: [{ ...party, deletedAt: null }],
    });
    expect(reply.parties.purged).toEqual([party.id]);
  });

  test("another account's records with the same ids stay", async () => {
    const member = buildTransaction();
    const deletion = buildDeletion(member);
    const otherClient = await api.signIn();
    const transactions = [member, { ...deletion, deletedAt: null }];
    await otherClient.pushRecords({ transactions });
    await pushTransactions(deletion);
    await api.purgeAfter(31 * DAY_MS);
    expect((await otherClient.pullPage()).transactions).toEqual(transactions);
  });

  test('a deletion undone mid-purge is kept', async () => {
    const deletion = buildDeletion();
    const restored = {
      ...deletion,
      deletedAt: null,
      updatedAt: START_TIME + 1,
    };
    await pushTransactions(deletion);
    runBeforeNextCall(api.store, 'purgeRecords', () =>
      pushTransactions(restored)
    );
    await api.purgeAfter(31 * DAY_MS);
    expect(await pullTransactions()).toEqual([restored]);
  });

  test('a record purged mid-push stays purged', async () => {
    const deletion = buildDeletion();
    await pushTransactions(deletion);
    runBeforeNextCall(api.store, 'writeRecords', () =>
      api.purgeAfter(31 * DAY_MS)
    );
    const outcome = await pushTransactions({
      ...deletion,
      deletedAt: null,
      updatedAt: START_TIME + 1,
    });
    expect(outcome.purged).toEqual([deletion.id]);
  });

  test('a cursor that missed a purged deletion answers 410', async () => {
    await pushTransactions(buildTransaction());
    const { nextSince, purgedThrough } = await client.pullPage();
    await pushTransactions(buildDeletion());
    await api.purgeAfter(31 * DAY_MS);
    expect(
      describeError(await client.sendPull({ since: nextSince, purgedThrough }))
    ).toBe('410 resync_required');
  });

  test('a purge that commits mid-pull answers 410', async () => {
    await pushTransactions(buildDeletion());
    runBeforeNextCall(api.store, 'readPage', () => api.purgeAfter(31 * DAY_MS));
    expect((await client.sendPull({ since: 1 })).statusCode).toBe(410);
  });

  test('a cursor that saw the deletion works after the purge', async () => {
    await pushTransactions(buildDeletion());
    const { nextSince } = await client.pullPage();
    await api.purgeAfter(31 * DAY_MS);
    expect((await client.sendPull({ since: nextSince })).statusCode).toBe(200);
  });

  describe('a paged restore of records older than the purge', () => {
    const transactions = buildTransactions(7);
    beforeEach(async () => {
      await pushTransactions(...transactions, buildDeletion());
      await api.purgeAfter(31 * DAY_MS);
    });

    test('works for a client that echoes only nextSince', async () => {
      expect(await pullTransactions()).toEqual(transactions);
    });

    test('ends at purgedThrough', async () => {
      const lastPage = (await pullAllPages(client)).at(-1);
      const deletionStamp = START_TIME + transactions.length;
      expect(lastPage).toMatchObject({
        nextSince: deletionStamp,
        purgedThrough: deletionStamp,
      });
    });

    test('can repeat a page afterwards only by echoing purgedThrough', async () => {
      const { nextSince: since, purgedThrough } = await client.pullPage();
      await pullAllPages(client, since);
      expect((await client.sendPull({ since })).statusCode).toBe(410);
      expect((await client.sendPull({ since, purgedThrough })).statusCode).toBe(
        200
      );
    });

    test('answers 410 if another purge interrupts it', async () => {
      const { nextSince: since, purgedThrough } = await client.pullPage();
      await pushTransactions(buildDeletion());
      await api.purgeAfter(31 * DAY_MS);
      expect((await client.sendPull({ since })).statusCode).toBe(410);
      expect((await client.sendPull({ since, purgedThrough })).statusCode).toBe(
        410
      );
    });
  });
});
