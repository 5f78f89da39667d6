import { DAY_MS } from '../../../server/durations';
import {
  describeContract,
  runBeforeNextCall,
} from '../support/describeContract';
import {
  describeError,
  type TestApi,
  type TestClient,
} from '../support/testApi';
import {
  buildParty,
  buildTransaction,
  START_TIME,
} from '../support/wireRecords';

describeContract('accounts', (buildApi) => {
  const transaction = buildTransaction();
  const party = buildParty();
  const records = { transactions: [transaction], parties: [party] };
  const noRecords = { transactions: [], parties: [] };
  let api: TestApi;
  let owner: TestClient;
  beforeEach(async () => {
    api = await buildApi();
    owner = await api.signIn();
    await owner.pushRecords(records);
  });

  async function pullRecords(client: TestClient) {
    const { transactions, parties } = await client.pullPage();
    return { transactions, parties };
  }

  test("an account cannot read another's records", async () => {
    const otherOwner = await api.signIn();
    const otherRecords = { transactions: [buildTransaction()], parties: [] };
    await otherOwner.pushRecords(otherRecords);
    expect(await pullRecords(otherOwner)).toEqual(otherRecords);
  });

  test.each([
    ['older', START_TIME - 1],
    ['newer', START_TIME + 1],
  ])(
    "another account's %s records with the same ids stay separate",
    async (_age, updatedAt) => {
      const otherOwner = await api.signIn();
      const otherRecords = {
        transactions: [{ ...transaction, amountPaise: 1, updatedAt }],
        parties: [{ ...party, name: 'Meena', updatedAt }],
      };
      await otherOwner.pushRecords(otherRecords);
      expect(await pullRecords(otherOwner)).toEqual(otherRecords);
      expect(await pullRecords(owner)).toEqual(records);
    }
  );

  test("an account cannot wipe another's records with the same ids", async () => {
    const pageBeforeWipe = await owner.pullPage();
    const otherOwner = await api.signIn();
    await otherOwner.pushRecords(records);
    await otherOwner.sendWipe();
    expect(await owner.pullPage()).toEqual(pageBeforeWipe);
  });

  test('a wipe removes every record', async () => {
    expect((await owner.sendWipe()).statusCode).toBe(204);
    expect(await pullRecords(owner)).toEqual(noRecords);
  });

  test('a pull from before a wipe answers 409 with the new epoch', async () => {
    await owner.sendWipe();
    const response = await owner.sendPull({ since: 0, epoch: owner.epoch });
    expect(describeError(response)).toBe('409 stale_epoch');
    expect(response.json()).toMatchObject({
      epoch: (await owner.pullPage()).epoch,
      cause: 'wipe',
    });
  });

  test('a push from before a wipe stores nothing', async () => {
    await owner.sendWipe();
    expect(
      describeError(await owner.sendPush({ ...records, epoch: owner.epoch }))
    ).toBe('409 stale_epoch');
    expect(await pullRecords(owner)).toEqual(noRecords);
  });

  test('a push overtaken by a wipe stores nothing', async () => {
    runBeforeNextCall(api.store, 'writeRecords', owner.sendWipe);
    expect(
      describeError(
        await owner.sendPush({ parties: [buildParty()], epoch: owner.epoch })
      )
    ).toBe('409 stale_epoch');
    expect(await pullRecords(owner)).toEqual(noRecords);
  });

  test('records can be uploaded again in the new epoch', async () => {
    await owner.sendWipe();
    const { epoch } = await owner.pullPage();
    await owner.pushRecords({ ...records, epoch });
    expect(await pullRecords(owner)).toEqual(records);
  });

  describe('a cursor beyond the last stamp', () => {
    const since = START_TIME + DAY_MS;

    test('in a push reports a restore', async () => {
      const response = await owner.sendPush({ since, epoch: owner.epoch });
      expect(response.json()).toMatchObject({
        error: 'stale_epoch',
        cause: 'restore',
      });
    });

    test("in a pull ends the epoch for the account's other phones too", async () => {
      await owner.sendPull({ since, epoch: owner.epoch, purgedThrough: 0 });
      const response = await owner.sendPull({ since: 0, epoch: owner.epoch });
      expect(response.json()).toMatchObject({
        error: 'stale_epoch',
        cause: 'restore',
      });
    });

    test('deletes no record', async () => {
      await owner.sendPush({ since, epoch: owner.epoch });
      expect(await pullRecords(owner)).toEqual(records);
    });

    test('does not hide an earlier wipe from a phone that missed it', async () => {
      await owner.sendWipe();
      await owner.sendPush({ since, epoch: (await owner.pullPage()).epoch });
      const response = await owner.sendPull({ since: 0, epoch: owner.epoch });
      expect(response.json()).toMatchObject({ cause: 'wipe' });
    });
  });
});
