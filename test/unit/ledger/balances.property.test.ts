import fc from 'fast-check';
import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { DIRECTIONS } from '../../../protocol/records';
import {
  deleteRow,
  editRow,
  restoreRow,
} from '../../../src/services/books/rowActions';
import { type RowCursor } from '../../../src/services/books/rowList';
import {
  getLedgerTotals,
  getPartyBalance,
} from '../../../src/services/ledger/balances';
import { saveEntry } from '../../../src/services/ledger/entryActions';
import { addParty } from '../../../src/services/ledger/partyActions';
import { selectParty } from '../../../src/services/ledger/partyChoice';
import { loadPartyLedger } from '../../../src/services/ledger/partyLedger';
import { listParties } from '../../../src/services/ledger/partyList';
import type { Store } from '../../../src/services/store/store';
import type { Party } from '../../../src/types/records';
import { DAY_MS } from '../../../src/utils/durations';
import { createId } from '../../../src/utils/ids';
import { detectPayment } from '../../support/ledger';

// Entries go back over a month end and a leap day. Few distinct days make equal times common.
const START_TIME = Date.UTC(2028, 2, 2);
const DAY_TIMES = [0, 1, 2, 3, 31, 32].map(
  (daysAgo) => START_TIME - daysAgo * DAY_MS
);
const NAMES = ['Asha', 'Ravi'] as const;

type Parties = Record<(typeof NAMES)[number], Party>;

/** The expected state of a row, kept without the services. */
interface ModelRow {
  id: string;
  partyId: string | null;
  changePaise: number;
  occurredAt: number;
  isManual: boolean;
  isDeleted: boolean;
}

interface Shop {
  store: Store;
  parties: Party[];
  /** In order of creation. */
  rows: ModelRow[];
}

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'add',
    'detect',
    'correct',
    'link',
    'unlink',
    'toggleDeleted'
  ),
  name: fc.constantFrom(...NAMES),
  direction: fc.constantFrom(...DIRECTIONS),
  amountPaise: fc.integer({ min: 1, max: 10_000_000 }),
  occurredAt: fc.constantFrom(...DAY_TIMES),
  targetIndex: fc.nat(),
});
const openingBalanceArbitrary = fc.integer({
  min: -20_000_000,
  max: 20_000_000,
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(
  phone: NodePhone,
  parties: Parties,
  rows: ModelRow[],
  { kind, name, direction, amountPaise, occurredAt, targetIndex }: Operation
): Promise<void> {
  const { services } = phone;
  const partyId = parties[name].id;
  const target = rows[targetIndex % rows.length];
  const fields = {
    amountPaise,
    direction,
    occurredAt,
    party: selectParty(parties[name]),
    note: null,
  };
  const expected = {
    partyId,
    occurredAt,
    changePaise: direction === 'given' ? amountPaise : -amountPaise,
  };

  if (kind === 'detect') {
    const row = await detectPayment(phone, name, amountPaise / 100);
    rows.push({
      id: row.id,
      partyId,
      occurredAt: row.occurredAt,
      changePaise: -amountPaise,
      isManual: false,
      isDeleted: false,
    });
  } else if (kind === 'add' || !target) {
    const { id } = await saveEntry(services, createId(), fields);
    rows.push({ id, ...expected, isManual: true, isDeleted: false });
  } else if (kind === 'toggleDeleted') {
    await (target.isDeleted ? restoreRow : deleteRow)(services, target.id);
    target.isDeleted = !target.isDeleted;
  } else if (kind === 'correct' && target.isManual) {
    await saveEntry(services, target.id, fields);
    Object.assign(target, expected);
  } else {
    target.partyId = kind === 'unlink' ? null : partyId;
    await editRow(services, target.id, { partyId: target.partyId });
  }
}

function assertForRandomShops(
  checkShop: (shop: Shop) => Promise<void>
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(
      openingBalanceArbitrary,
      openingBalanceArbitrary,
      fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
      async (ashaOpeningPaise, raviOpeningPaise, operations) => {
        const phone = await startNodePhone({
          state: { clockOffsetMs: START_TIME - Date.now() },
        });
        const { services } = phone;
        const parties = {
          Asha: await addParty(services, {
            name: 'Asha',
            openingBalancePaise: ashaOpeningPaise,
          }),
          Ravi: await addParty(services, {
            name: 'Ravi',
            openingBalancePaise: raviOpeningPaise,
          }),
        };
        const rows: ModelRow[] = [];
        for (const operation of operations) {
          await applyOperation(phone, parties, rows, operation);
        }
        await checkShop({
          store: services.store,
          parties: Object.values(parties),
          rows,
        });
      }
    ),
    { seed: 2028, numRuns: 25 }
  );
}

/** Oldest first; rows with equal times stay in order of creation. */
function listExpectedRows(party: Party, rows: readonly ModelRow[]): ModelRow[] {
  return rows
    .filter((row) => row.partyId === party.id && !row.isDeleted)
    .sort((left, right) => left.occurredAt - right.occurredAt);
}

function sumBalance(party: Party, rows: readonly ModelRow[]): number {
  return listExpectedRows(party, rows).reduce(
    (sum, row) => sum + row.changePaise,
    party.openingBalancePaise
  );
}

async function readRunningBalances(
  store: Store,
  partyId: string
): Promise<[string, number][]> {
  const balances: [string, number][] = [];
  let cursor: RowCursor | undefined;
  do {
    const ledger = await loadPartyLedger(store, partyId, { cursor, limit: 3 });
    for (const entry of ledger?.rows ?? []) {
      balances.unshift([entry.id, entry.runningBalancePaise]);
    }
    cursor = ledger?.hasNext ? ledger.rows.at(-1) : undefined;
  } while (cursor);
  return balances;
}

test('every listed balance and both ledger totals equal a plain sum', () =>
  assertForRandomShops(async ({ store, parties, rows }) => {
    const expected = parties.map((party) => sumBalance(party, rows));

    const listed = await listParties(store, { search: '', sort: 'name' });

    expect(listed.map((party) => party.balancePaise)).toEqual(expected);
    expect(await getLedgerTotals(store)).toEqual({
      toCollectPaise: expected
        .filter((paise) => paise > 0)
        .reduce((sum, paise) => sum + paise, 0),
      toPayPaise: expected
        .filter((paise) => paise < 0)
        .reduce((sum, paise) => sum - paise, 0),
      partyCount: parties.length,
    });
  }));

test('the balance before any time equals a plain sum', () =>
  assertForRandomShops(async ({ store, parties, rows }) => {
    for (const party of parties) {
      expect(await getPartyBalance(store, party.id)).toBe(
        sumBalance(party, rows)
      );
      for (const time of DAY_TIMES.flatMap((dayTime) => [
        dayTime,
        dayTime + 1,
      ])) {
        const earlierRows = rows.filter((row) => row.occurredAt < time);
        expect(await getPartyBalance(store, party.id, time)).toBe(
          sumBalance(party, earlierRows)
        );
      }
    }
  }));

test('every running balance on every page equals a plain sum', () =>
  assertForRandomShops(async ({ store, parties, rows }) => {
    for (const party of parties) {
      const partyRows = listExpectedRows(party, rows);
      const expected = partyRows.map((row, index) => [
        row.id,
        sumBalance(party, partyRows.slice(0, index + 1)),
      ]);

      expect(await readRunningBalances(store, party.id)).toEqual(expected);
    }
  }));
