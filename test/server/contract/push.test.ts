import { DAY_MS, MINUTE_MS } from '../../../server/durations';
import {
  describeContract,
  runBeforeNextCall,
} from '../support/describeContract';
import type { TestApi, TestClient } from '../support/testApi';
import {
  buildFullParty,
  buildFullTransaction,
  buildParty,
  buildTransaction,
  START_TIME,
} from '../support/wireRecords';
import type { WireTransaction } from '../../../protocol/messages';

describeContract('push', (buildApi) => {
  const original = buildTransaction();
  const buildEdit = (note: string, offsetMs: number) => ({
    ...original,
    note,
    updatedAt: START_TIME + offsetMs,
  });
  let api: TestApi;
  let client: TestClient;
  beforeEach(async () => {
    api = await buildApi();
    client = await api.signIn();
  });

  const pushVersion = async (version: WireTransaction) =>
    (await client.pushRecords({ transactions: [version] })).transactions;
  const pullTransactions = async () => (await client.pullPage()).transactions;

  test('every field survives a round trip', async () => {
    const records = {
      transactions: [buildFullTransaction()],
      parties: [buildFullParty()],
    };
    await client.pushRecords(records);
    const { transactions, parties } = await client.pullPage();
    expect({ transactions, parties }).toEqual(records);
  });

  test('a newer version replaces the stored one', async () => {
    const edit = buildEdit('rice', 1);
    await pushVersion(original);
    expect(await pushVersion(edit)).toEqual({
      accepted: [edit.id],
      superseded: [],
      purged: [],
      refused: [],
    });
    expect(await pullTransactions()).toEqual([edit]);
  });

  test('an older version is superseded by the stored one', async () => {
    const edit = buildEdit('rice', 1);
    await pushVersion(edit);
    expect(await pushVersion(original)).toEqual({
      accepted: [],
      superseded: [edit],
      purged: [],
      refused: [],
    });
    expect(await pullTransactions()).toEqual([edit]);
  });

  test('an identical retry is accepted without a new stamp', async () => {
    await pushVersion(original);
    const { nextSince } = await client.pullPage();
    api.clock.time += MINUTE_MS;
    expect((await pushVersion(original)).accepted).toEqual([original.id]);
    expect(await client.pullPage({ since: nextSince })).toMatchObject({
      transactions: [],
      nextSince,
    });
  });

  test.each([
    ['dal', 'rice'],
    ['rice', 'dal'],
  ])(
    'a tie pushed as %s then %s has the same winner',
    async (firstNote, secondNote) => {
      await pushVersion(buildEdit(firstNote, 1));
      await pushVersion(buildEdit(secondNote, 1));
      expect(await pullTransactions()).toEqual([buildEdit('rice', 1)]);
    }
  );

  test('of two versions in one push the newer is stored', async () => {
    const edit = buildEdit('rice', 1);
    await client.pushRecords({ transactions: [edit, original] });
    expect(await pullTransactions()).toEqual([edit]);
  });

  test('a party and a transaction may share an id', async () => {
    const party = buildParty({ id: original.id, updatedAt: 1 });
    await pushVersion(original);
    await client.pushRecords({ parties: [party] });
    const page = await client.pullPage();
    expect([page.transactions, page.parties]).toEqual([[original], [party]]);
  });

  test('the newest of parallel versions wins', async () => {
    const edits = Array.from({ length: 20 }, (_, index) =>
      buildEdit('rice', (index * 7) % 20)
    );
    await Promise.all(edits.map(pushVersion));
    expect(await pullTransactions()).toEqual([buildEdit('rice', 19)]);
  });

  test('a newer version that commits mid-push is not overwritten', async () => {
    const newerEdit = buildEdit('newer', 2);
    await pushVersion(original);
    runBeforeNextCall(api.store, 'writeRecords', () => pushVersion(newerEdit));
    expect((await pushVersion(buildEdit('older', 1))).superseded).toEqual([
      newerEdit,
    ]);
    expect(await pullTransactions()).toEqual([newerEdit]);
  });

  test('an older version that commits mid-push is replaced', async () => {
    const edit = buildEdit('newer', 1);
    runBeforeNextCall(api.store, 'writeRecords', () => pushVersion(original));
    await pushVersion(edit);
    expect(await pullTransactions()).toEqual([edit]);
  });

  test('nextSince skips the echo of an up-to-date client', async () => {
    const { nextSince = 0 } = await client.pushRecords({
      transactions: [original],
      since: 0,
    });
    expect((await client.pullPage({ since: nextSince })).transactions).toEqual(
      []
    );
  });

  test('nextSince is absent when another push came in between', async () => {
    runBeforeNextCall(api.store, 'writeRecords', () =>
      pushVersion(buildTransaction())
    );
    const reply = await client.pushRecords({
      transactions: [original],
      since: 0,
    });
    expect(reply.nextSince).toBeUndefined();
  });

  test('a clock five minutes ahead is not clamped', async () => {
    expect(
      (await pushVersion(buildEdit('rice', 5 * MINUTE_MS))).accepted
    ).toEqual([original.id]);
  });

  test("a clock a day ahead is clamped to the server's time", async () => {
    const outcome = await pushVersion(buildEdit('fast clock', DAY_MS));
    expect(outcome.superseded).toEqual([buildEdit('fast clock', 0)]);
    expect(await pullTransactions()).toEqual(outcome.superseded);
  });

  test('a clamped edit still beats the version that it replaces', async () => {
    await pushVersion(buildEdit('slightly ahead', MINUTE_MS));
    await pushVersion(buildEdit('fast clock', DAY_MS));
    expect(await pullTransactions()).toEqual([
      buildEdit('fast clock', MINUTE_MS + 1),
    ]);
  });

  test.each([2 * MINUTE_MS, 2 * DAY_MS])(
    'a clamped version retried after %i ms leaves a newer edit alone',
    async (delayMs) => {
      const fastEdit = buildEdit('fast clock', DAY_MS);
      const newerEdit = buildEdit('other phone', MINUTE_MS);
      await pushVersion(fastEdit);
      await pushVersion(newerEdit);
      api.clock.time += delayMs;
      expect((await pushVersion(fastEdit)).superseded).toEqual([newerEdit]);
      expect(await pullTransactions()).toEqual([newerEdit]);
    }
  );

  test("a retry leaves another fast phone's edit alone", async () => {
    await pushVersion(buildEdit('first', 2 * DAY_MS));
    await pushVersion(buildEdit('second', DAY_MS));
    await pushVersion(buildEdit('first', 2 * DAY_MS));
    expect(await pullTransactions()).toMatchObject([{ note: 'second' }]);
  });
});
