import { startNodePhone } from '../../../dev/node/nodePhone';
import { createTransaction } from '../../../src/services/store/recordChanges';
import { saveTransactions } from '../../../src/services/store/saveTransactions';

const ON_ERROR_ABORT = 2;

test.each([
  ['2024-03-31T23:59:59.999+05:30', 2023],
  ['2024-04-01T00:00:00.000+05:30', 2024],
  ['2025-03-31T23:59:59.999+05:30', 2024],
  ['2025-04-01T00:00:00.000+05:30', 2025],
  ['2027-03-31T23:59:59.999+05:30', 2026],
  ['2027-04-01T00:00:00.000+05:30', 2027],
])('an entry at %s is summed in financial year %d', async (time, expected) => {
  const { store, deviceId } = (await startNodePhone()).services;
  const occurredAt = Date.parse(time);
  const entry = createTransaction(
    {
      amountPaise: 100,
      direction: 'received',
      partyName: 'Ravi',
      upiApp: 'none',
      source: 'manual',
      occurredAt,
      deviceId,
    },
    occurredAt
  );

  await store.write((database) => saveTransactions(database, [entry]));

  expect(
    await store.read(({ connection }) =>
      connection.queryValue('SELECT financialYear FROM payer_year_totals')
    )
  ).toBe(expected);
});

test.each(['transactions', 'transaction_rows'])(
  'an insert into %s has no instruction that needs a statement journal',
  async (tableName) => {
    const { store } = (await startNodePhone()).services;

    const instructions = await store.read(({ connection }) =>
      connection.queryRows(
        `EXPLAIN INSERT OR ROLLBACK INTO ${tableName} SELECT * FROM ${tableName}`
      )
    );

    expect(
      instructions.filter(
        ([, opcode, , onError]) =>
          /^(Function|PureFunc)$/.test(String(opcode)) ||
          (/^Halt/.test(String(opcode)) && onError === ON_ERROR_ABORT)
      )
    ).toEqual([]);
  }
);
