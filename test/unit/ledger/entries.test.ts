import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../protocol/records';
import { getTotals } from '../../../src/services/books/totals';
import type { Services } from '../../../src/services/createServices';
import { getPartyBalance } from '../../../src/services/ledger/balances';
import { saveEntry } from '../../../src/services/ledger/entryActions';
import {
  createEntryForm,
  loadCorrectionForm,
  moveToDay,
  parseEntryForm,
  type EntryForm,
} from '../../../src/services/ledger/entryForm';
import {
  addParty,
  deleteParty,
  editParty,
} from '../../../src/services/ledger/partyActions';
import {
  selectParty,
  type PartyChoice,
} from '../../../src/services/ledger/partyChoice';
import { listParties } from '../../../src/services/ledger/partyList';
import type { Direction, Transaction } from '../../../src/types/records';
import { DAY_MS } from '../../../src/utils/durations';
import { createId } from '../../../src/utils/ids';
import { getPeriodRange } from '../../../src/utils/periods';
import { addPartyEntry, detectPayment } from '../../support/ledger';

let phone: NodePhone;
let services: Services;

beforeEach(async () => {
  phone = await startNodePhone();
  services = phone.services;
});

const typeName = (name: string): PartyChoice => ({ kind: 'text', name });
const listAllParties = () =>
  listParties(services.store, { search: '', sort: 'name' });
const loadForm = (entry: Transaction) =>
  loadCorrectionForm(services.store, { ...entry, pairing: 'none' });

function parseForm(direction: Direction, fields: Partial<EntryForm> = {}) {
  return parseEntryForm(
    services.store,
    { ...createEntryForm(), amount: '500', ...fields },
    direction
  );
}

async function submitForm(
  direction: Direction,
  fields: Partial<EntryForm> = {},
  entryId = createId()
) {
  const result = await parseForm(direction, fields);
  if (!result.isValid) {
    throw new Error(`Form is invalid: errors=${JSON.stringify(result.errors)}`);
  }
  return saveEntry(services, entryId, result.fields);
}

describe('adding', () => {
  test('cash needs no party', async () => {
    expect(await submitForm('received')).toMatchObject({
      amountPaise: 50_000,
      source: 'manual',
      upiApp: 'none',
      partyId: null,
      partyName: '',
    });
  });

  test.each([
    ['1,250', 125_000],
    ['₹ 99.5', 9_950],
    ['500/-', 50_000],
    ['२५०', 25_000],
  ])('the amount %s is %i paise', async (amount, amountPaise) => {
    expect(await submitForm('received', { amount })).toMatchObject({
      amountPaise,
    });
  });

  test.each<[string, Partial<EntryForm>, object]>([
    ['no party', {}, { party: 'partyRequired' }],
    [
      'an invisible name',
      { party: typeName(' \u200b ') },
      { party: 'partyRequired' },
    ],
    [
      'a name over the limit',
      { party: typeName('a'.repeat(MAX_NAME_LENGTH + 1)) },
      { party: 'nameTooLong' },
    ],
    [
      'a note over the limit',
      { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) },
      { note: 'noteTooLong' },
    ],
    ['a zero amount', { amount: '0' }, { amount: 'zero' }],
  ])('credit with %s is refused', async (_, fields, errors) => {
    expect(await parseForm('given', fields)).toMatchObject({
      isValid: false,
      errors,
    });
  });

  test('a typed name selects its party, ignoring case and spacing', async () => {
    const party = await addParty(services, { name: 'Ravi Kumar' });

    const entry = await submitForm('received', {
      party: typeName(' ravi  KUMAR'),
    });

    expect(entry).toMatchObject({ partyId: party.id, partyName: 'Ravi Kumar' });
  });

  test('a typed name that two parties share is refused', async () => {
    await addParty(services, { name: 'Ravi' });
    await addParty(services, { name: 'ravi' });

    expect(await parseForm('given', { party: typeName('Ravi') })).toMatchObject(
      {
        errors: { party: 'partyAmbiguous' },
      }
    );
  });

  test('credit to an unknown name adds the party', async () => {
    await submitForm('given', { party: typeName(' Meena  Tai ') });

    expect(await listAllParties()).toMatchObject([
      { name: 'Meena Tai', balancePaise: 50_000 },
    ]);
  });

  test('cash from an unknown name keeps the name and adds no party', async () => {
    const entry = await submitForm('received', { party: typeName('Meena') });

    expect(entry.partyName).toBe('Meena');
    expect(await listAllParties()).toEqual([]);
  });

  test('a back-dated entry counts on its own day', async () => {
    const occurredAt = phone.getTime() - 3 * DAY_MS;
    await submitForm('received', { occurredAt });

    const totals = await getTotals(services.store, {
      range: getPeriodRange('day', occurredAt),
    });

    expect(totals.cash).toEqual({ amountPaise: 50_000, count: 1 });
  });

  test('submitting one form twice stores one entry and one party', async () => {
    const entryId = createId();
    const party: PartyChoice = { kind: 'new', name: 'Meena' };

    await Promise.all([
      submitForm('given', { party }, entryId),
      submitForm('given', { party }, entryId),
    ]);

    expect(await listAllParties()).toMatchObject([
      { name: 'Meena', balancePaise: 50_000 },
    ]);
  });
});

describe('correcting', () => {
  test('a new amount and direction replace the old ones in the balance', async () => {
    const party = await addParty(services, { name: 'Ravi' });
    const entry = await addPartyEntry(services, party);

    await submitForm(
      'received',
      { ...(await loadForm(entry)), amount: '50' },
      entry.id
    );

    expect(await getPartyBalance(services.store, party.id)).toBe(-5_000);
  });

  test('a new party takes over the amount', async () => {
    const ravi = await addParty(services, { name: 'Ravi' });
    const asha = await addParty(services, { name: 'Asha' });
    const entry = await addPartyEntry(services, ravi);

    await submitForm('given', { party: selectParty(asha) }, entry.id);

    expect(await listAllParties()).toMatchObject([
      { name: 'Asha', balancePaise: 50_000 },
      { name: 'Ravi', balancePaise: 0 },
    ]);
  });

  test('updatedAt advances and the time of the entry stays', async () => {
    const entry = await submitForm('received');
    phone.advanceTime(DAY_MS);

    const corrected = await submitForm(
      'received',
      await loadForm(entry),
      entry.id
    );

    expect(corrected.occurredAt).toBe(entry.occurredAt);
    expect(corrected.updatedAt).toBeGreaterThan(entry.updatedAt);
  });

  test('unlinked cash stays unlinked when a party has its name', async () => {
    const entry = await submitForm('received', { party: typeName('Ravi') });
    await addParty(services, { name: 'Ravi' });

    const corrected = await submitForm(
      'received',
      await loadForm(entry),
      entry.id
    );

    expect(corrected.partyId).toBeNull();
  });

  test("the form shows a renamed party's current name", async () => {
    const party = await addParty(services, { name: 'Rvai' });
    const entry = await addPartyEntry(services, party);
    await editParty(services, party.id, { name: 'Ravi' });

    expect((await loadForm(entry)).party.name).toBe('Ravi');
  });

  test('a detected payment cannot be overwritten', async () => {
    const row = await detectPayment(phone, 'Ravi');

    await expect(submitForm('received', {}, row.id)).rejects.toThrow(
      'source=notification'
    );
  });
});

describe('moveToDay', () => {
  const now = new Date(2028, 2, 10, 9, 0).getTime();
  const evening = new Date(2028, 2, 5, 19, 30).getTime();

  test('keeps the time of day', () => {
    expect(moveToDay(evening, new Date(2028, 1, 29).getTime(), now)).toBe(
      new Date(2028, 1, 29, 19, 30).getTime()
    );
  });

  test('never returns a future time', () => {
    expect(moveToDay(evening, now, now)).toBe(now);
  });
});

test('credit for a party that was deleted while the form was open stays in the ledger', async () => {
  const ravi = await addParty(services, { name: 'Ravi' });
  await deleteParty(services, ravi.id);
  await addPartyEntry(services, ravi);

  expect(await listAllParties()).toMatchObject([
    { name: 'Ravi', balancePaise: 50_000 },
  ]);
});
