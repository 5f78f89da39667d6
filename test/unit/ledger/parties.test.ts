import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../protocol/records';
import { getTotals } from '../../../src/services/books/totals';
import type { Services } from '../../../src/services/createServices';
import { getLedgerTotals } from '../../../src/services/ledger/balances';
import { formatBalanceSentence } from '../../../src/services/ledger/balanceText';
import {
  addParty,
  deleteParty,
  restoreParty,
} from '../../../src/services/ledger/partyActions';
import {
  createPartyForm,
  parsePartyForm,
  type PartyForm,
} from '../../../src/services/ledger/partyForm';
import {
  findNameConflict,
  getParty,
} from '../../../src/services/ledger/partyQueries';
import { addPartyEntry, detectPayment } from '../../support/ledger';

let phone: NodePhone;
let services: Services;

beforeEach(async () => {
  phone = await startNodePhone();
  services = phone.services;
});

describe('party form', () => {
  const parseForm = (fields: Partial<PartyForm>) =>
    parsePartyForm({ ...createPartyForm({ name: 'Ravi' }), ...fields });

  test.each<[Partial<PartyForm>, object]>([
    [{ name: '  Ravi \n Kumar ' }, { name: 'Ravi Kumar' }],
    [{ phone: ' ९८७६५ ००१२३ ' }, { phone: '98765 00123' }],
    [{ phone: ' ' }, { phone: null }],
    [{ openingAmount: '' }, { openingBalancePaise: 0 }],
    [{ openingAmount: '0', openingKind: 'toPay' }, { openingBalancePaise: 0 }],
    [{ openingAmount: '2,50,000' }, { openingBalancePaise: 25_000_000 }],
    [
      { openingAmount: '99.5', openingKind: 'toPay' },
      { openingBalancePaise: -9_950 },
    ],
  ])('%j is read as %j', (form, fields) => {
    expect(parseForm(form)).toMatchObject({ isValid: true, fields });
  });

  test.each<[object, Partial<PartyForm>]>([
    [{ name: 'nameEmpty' }, { name: ' \u200b' }],
    [{ name: 'nameTooLong' }, { name: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
    [{ phone: 'phoneTooLong' }, { phone: '9'.repeat(MAX_PHONE_LENGTH + 1) }],
    [{ openingAmount: 'negative' }, { openingAmount: '-50' }],
    [{ openingAmount: 'tooLarge' }, { openingAmount: '1,00,00,001' }],
  ])('reports %j', (errors, form) => {
    expect(parseForm(form)).toEqual({ isValid: false, errors });
  });

  test('an unchanged form returns the fields of its party', () => {
    const fields = {
      name: 'Ravi',
      phone: '98765 00123',
      openingBalancePaise: -12_345,
      rememberedNames: ['RAVI K'],
    };

    expect(parsePartyForm(createPartyForm(fields))).toEqual({
      isValid: true,
      fields,
    });
  });
});

describe('name conflicts', () => {
  test.each(['ravikumar', 'R KUMAR S'])(
    '%s conflicts with a name or remembered name',
    async (name) => {
      const party = await addParty(services, {
        name: 'Ravi Kumar',
        rememberedNames: ['R Kumar S'],
      });

      expect(await findNameConflict(services.store, name)).toEqual(party);
    }
  );

  test('a party does not conflict with itself', async () => {
    const party = await addParty(services, { name: 'Ravi' });

    expect(await findNameConflict(services.store, 'Ravi', party.id)).toBeNull();
  });
});

test('opening balances are neither money received nor credit given', async () => {
  await addParty(services, { name: 'Ravi', openingBalancePaise: 70_000 });
  await addParty(services, { name: 'Dairy', openingBalancePaise: -20_000 });

  expect(await getTotals(services.store, {})).toMatchObject({
    received: { amountPaise: 0, count: 0 },
    creditGiven: { amountPaise: 0, count: 0 },
  });
});

describe('deleting', () => {
  let partyId: string;

  beforeEach(async () => {
    const party = await addParty(services, { name: 'Ravi' });
    partyId = party.id;
    await addPartyEntry(services, party);
    await detectPayment(phone, 'Ravi', 200);
    await deleteParty(services, partyId);
  });

  test('removes the party and its balance from the ledger', async () => {
    expect(await getParty(services.store, partyId)).toBeNull();
    expect(await getLedgerTotals(services.store)).toEqual({
      toCollectPaise: 0,
      toPayPaise: 0,
      partyCount: 0,
    });
  });

  test('keeps its payments in the totals', async () => {
    const { received } = await getTotals(services.store, {});

    expect(received).toEqual({ amountPaise: 20_000, count: 1 });
  });

  test('stops automatic links', async () => {
    expect((await detectPayment(phone, 'Ravi')).partyId).toBeNull();
  });

  test('undo restores the balance', async () => {
    await restoreParty(services, partyId);

    expect(await getLedgerTotals(services.store)).toMatchObject({
      toCollectPaise: 30_000,
    });
  });
});

test.each([
  ['Ravi', 25_000, 'Ravi owes ₹250.00'],
  ['Ravi', -12_345_600, 'You owe Ravi ₹1,23,456.00'],
  ['Ravi', 0, 'All settled with Ravi'],
  ['A & B $t(common.save)', 100, 'A & B $t(common.save) owes ₹1.00'],
])('%s with %i paise reads "%s"', (name, balancePaise, expected) => {
  expect(formatBalanceSentence(services.i18n.t, name, balancePaise)).toBe(
    expected
  );
});
