import { gzipSync } from 'node:zlib';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '../../../protocol/messages';
import { MAX_NOTE_LENGTH, MAX_RECORD_PAISE } from '../../../protocol/records';
import { describeContract } from '../support/describeContract';
import { describeError, type TestClient } from '../support/testApi';
import {
  buildParty,
  buildTransaction,
  buildTransactions,
} from '../support/wireRecords';

describeContract('push validation', (buildApi) => {
  let client: TestClient;
  beforeEach(async () => {
    client = await (await buildApi()).signIn();
  });

  const sendBody = (payload: string | Buffer, encoding: string) =>
    client.sendRequest({
      method: 'POST',
      url: '/sync/push',
      headers: {
        'content-type': 'application/json',
        'content-encoding': encoding,
      },
      payload,
    });

  test.each([
    ['id', 'not-a-uuid'],
    ['amountPaise', 0],
    ['amountPaise', 10.5],
    ['amountPaise', '100'],
    ['amountPaise', MAX_RECORD_PAISE + 1],
    ['direction', 'sideways'],
    ['partyName', undefined],
    ['note', 'x'.repeat(MAX_NOTE_LENGTH + 1)],
    ['updatedAt', 1e300],
    ['memberIds', ['not-a-uuid']],
  ])(
    'an invalid %s is refused by id and blocks no other record',
    async (field, value) => {
      const valid = buildTransaction();
      const invalid = { ...buildTransaction(), [field]: value };
      const reply = await client.pushRecords({
        transactions: [invalid, valid],
      });
      expect(reply.transactions.refused).toEqual([
        { id: invalid.id, reason: expect.stringContaining(field) },
      ]);
      expect((await client.pullPage()).transactions).toEqual([valid]);
    }
  );

  test('elements that are not records are refused with a null id', async () => {
    const party = buildParty();
    const reply = await client.pushRecords({ parties: [null, 7, [], party] });
    expect(reply.parties).toMatchObject({
      accepted: [party.id],
      refused: [{ id: null }, { id: null }, { id: null }],
    });
  });

  test('omitted nullable fields are stored as null', async () => {
    const party = buildParty();
    await client.pushRecords({
      parties: [{ ...party, phone: undefined, deletedAt: undefined }],
    });
    expect((await client.pullPage()).parties).toEqual([party]);
  });

  test.each(['syncState', 'userId', '__proto__'])(
    'the unknown field %s is dropped',
    async (field) => {
      const party = buildParty();
      await client.pushRecords({ parties: [{ ...party, [field]: 'dirty' }] });
      expect((await client.pullPage()).parties).toEqual([party]);
    }
  );

  test.each(['a\0b', 'a\ud83d', '\udc00b', 'a\r\n\u2028b', '{"a",NULL}\\'])(
    'the text %j is stored exactly',
    async (note) => {
      const transactions = [buildTransaction({ note }), buildTransaction()];
      await client.pushRecords({ transactions });
      expect((await client.pullPage()).transactions).toEqual(transactions);
    }
  );

  test('an empty push succeeds', async () => {
    expect((await client.sendPush({})).statusCode).toBe(200);
  });

  test('a full gzipped batch is accepted', async () => {
    const transactions = buildTransactions(MAX_PUSH_RECORDS);
    await sendBody(gzipSync(JSON.stringify({ transactions })), 'gzip');
    expect((await client.pullPage()).transactions).toHaveLength(
      MAX_PUSH_RECORDS
    );
  });

  test('one record too many refuses the batch and names the limit', async () => {
    const response = await client.sendPush({
      transactions: buildTransactions(MAX_PUSH_RECORDS),
      parties: [buildParty()],
    });
    expect(describeError(response)).toBe('413 too_large');
    expect(response.body).toContain(`the limit is ${MAX_PUSH_RECORDS}`);
  });

  test.each(['identity', 'gzip'])(
    'an oversized %s body is refused',
    async (encoding) => {
      const json = `{}${' '.repeat(MAX_PUSH_BYTES)}`;
      const response = await sendBody(
        encoding === 'gzip' ? gzipSync(json) : json,
        encoding
      );
      expect(describeError(response)).toBe('413 too_large');
    }
  );

  test.each([
    ['{"transactions":', 'identity'],
    ['{"transactions":{}}', 'identity'],
    ['[]', 'identity'],
    ['{}', 'gzip'],
    ['{}', 'compress'],
  ])('the body %s encoded as %s answers 400', async (payload, encoding) => {
    expect(describeError(await sendBody(payload, encoding))).toBe(
      '400 invalid_request'
    );
  });
});
