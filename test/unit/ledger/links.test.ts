import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { MAX_REMEMBERED_NAMES } from '../../../protocol/records';
import { editRow } from '../../../src/services/books/rowActions';
import type { Services } from '../../../src/services/createServices';
import { getPartyBalance } from '../../../src/services/ledger/balances';
import { answerLinkOffer } from '../../../src/services/ledger/linkOffers';
import { addParty, editParty } from '../../../src/services/ledger/partyActions';
import { selectParty } from '../../../src/services/ledger/partyChoice';
import { loadPartyLedger } from '../../../src/services/ledger/partyLedger';
import {
  getNameToRemember,
  linkRowToParty,
} from '../../../src/services/ledger/partyLinks';
import type { Party } from '../../../src/types/records';
import { HOUR_MS } from '../../../src/utils/durations';
import { createBankSms } from '../../support/events';
import { detectPayment } from '../../support/ledger';

const BANK_NAME = 'RAVI KUMAR S';

let phone: NodePhone;
let services: Services;
let ravi: Party;

beforeEach(async () => {
  phone = await startNodePhone();
  services = phone.services;
  ravi = await addParty(services, {
    name: 'Ravi',
    openingBalancePaise: 50_000,
  });
});

const getBalance = (partyId: string) =>
  getPartyBalance(services.store, partyId);

describe('automatic links', () => {
  test("a payment under the party's name in another case lowers the balance", async () => {
    await detectPayment(phone, 'RAVI', 200);

    expect(await getBalance(ravi.id)).toBe(30_000);
  });

  test('a notification and its SMS lower the balance once', async () => {
    await detectPayment(phone, 'Ravi', 200);
    await phone.receiveSms(
      createBankSms({ rupees: 200, payer: 'RAVI', receivedAt: phone.getTime() })
    );

    expect(await getBalance(ravi.id)).toBe(30_000);
  });

  test('a late SMS does not undo an unlink', async () => {
    const row = await detectPayment(phone, 'Ravi', 200);
    await editRow(services, row.id, { partyId: null });
    await phone.receiveSms(
      createBankSms({ rupees: 200, payer: 'RAVI', receivedAt: phone.getTime() })
    );

    expect(await getBalance(ravi.id)).toBe(50_000);
  });

  test('a late SMS does not link a payment made before the party was created', async () => {
    await detectPayment(phone, 'Meena', 200);
    const meena = await addParty(services, { name: 'Meena' });
    await phone.receiveSms(
      createBankSms({
        rupees: 200,
        payer: 'MEENA',
        receivedAt: phone.getTime(),
      })
    );

    expect(await getBalance(meena.id)).toBe(0);
  });

  test('an SMS sent before the party was created is not linked', async () => {
    await phone.receiveSms(
      createBankSms({ payer: 'RAVI', sentAt: ravi.createdAt - HOUR_MS })
    );

    expect(await getBalance(ravi.id)).toBe(50_000);
  });

  test('a name that two parties share links to neither', async () => {
    await addParty(services, { name: 'ravi' });

    expect((await detectPayment(phone, 'Ravi')).partyId).toBeNull();
  });
});

describe('linking by hand', () => {
  async function linkPayment(shouldRememberName: boolean): Promise<void> {
    const row = await detectPayment(phone, BANK_NAME);
    await linkRowToParty(services, row.id, selectParty(ravi), {
      shouldRememberName,
    });
  }

  test('a remembered name links the next payment', async () => {
    await linkPayment(true);

    expect(await detectPayment(phone, BANK_NAME)).toMatchObject({
      partyId: ravi.id,
      isAutoLinked: true,
    });
  });

  test('a declined name does not link the next payment', async () => {
    await linkPayment(false);

    expect((await detectPayment(phone, BANK_NAME)).partyId).toBeNull();
  });

  test('a removed name does not link the next payment', async () => {
    await linkPayment(true);
    await editParty(services, ravi.id, { rememberedNames: [] });

    expect((await detectPayment(phone, BANK_NAME)).partyId).toBeNull();
  });

  test('a new party is created with the payment in its balance', async () => {
    const row = await detectPayment(phone, 'MEENA D', 80);

    const partyId = await linkRowToParty(
      services,
      row.id,
      { kind: 'new', name: 'Meena' },
      { shouldRememberName: false }
    );

    expect(await getBalance(partyId)).toBe(-8_000);
  });

  test('the name to remember is the detected one, also after a rename', async () => {
    const row = await detectPayment(phone, BANK_NAME);
    await editRow(services, row.id, { partyName: 'Tailor' });

    expect(
      await getNameToRemember(services.store, row.id, selectParty(ravi))
    ).toBe(BANK_NAME);
  });

  test.each(['Ravi', 'Asha'])(
    'the name %s, which a party already has, is not remembered',
    async (payer) => {
      await addParty(services, { name: 'Asha' });
      const row = await detectPayment(phone, payer);

      expect(
        await getNameToRemember(services.store, row.id, selectParty(ravi))
      ).toBeNull();
    }
  );

  test('no name is remembered past the limit', async () => {
    const rememberedNames = Array.from(
      { length: MAX_REMEMBERED_NAMES },
      (_, index) => `Name ${index}`
    );
    await editParty(services, ravi.id, { rememberedNames });

    await linkPayment(true);

    expect((await detectPayment(phone, BANK_NAME)).partyId).toBeNull();
  });
});

describe('offers', () => {
  const listOffers = async (party: Party) =>
    (await loadPartyLedger(services.store, party.id))?.offeredRows ?? [];

  test('a payment made before the party existed is offered and not linked', async () => {
    const row = await detectPayment(phone, 'MEENA');
    await detectPayment(phone, 'Meenakshi');
    const meena = await addParty(services, { name: 'Meena' });

    expect(await listOffers(meena)).toMatchObject([
      { id: row.id, partyId: null },
    ]);
  });

  test('earlier payments under a remembered name are offered', async () => {
    const row = await detectPayment(phone, BANK_NAME);
    await editParty(services, ravi.id, { rememberedNames: [BANK_NAME] });

    expect(await listOffers(ravi)).toMatchObject([{ id: row.id }]);
  });

  test('a payment that the owner unlinked is not offered', async () => {
    const row = await detectPayment(phone, 'Ravi');
    await editRow(services, row.id, { partyId: null });

    expect(await listOffers(ravi)).toEqual([]);
  });

  test('only accepted payments are linked', async () => {
    const accepted = await detectPayment(phone, 'Meena', 100);
    await detectPayment(phone, 'Meena', 30);
    const meena = await addParty(services, { name: 'Meena' });

    await answerLinkOffer(services, meena.id, await listOffers(meena), [
      accepted.id,
    ]);

    expect(await getBalance(meena.id)).toBe(-10_000);
  });

  test('after an answer only newer payments are offered', async () => {
    await addParty(services, { name: 'Ravi' });
    await detectPayment(phone, 'Ravi');
    await answerLinkOffer(services, ravi.id, await listOffers(ravi), []);

    const newer = await detectPayment(phone, 'Ravi');

    expect(await listOffers(ravi)).toMatchObject([{ id: newer.id }]);
  });

  test('a payment declined for one party is still offered to another of that name', async () => {
    const otherRavi = await addParty(services, { name: 'Ravi' });
    const row = await detectPayment(phone, 'Ravi');

    await answerLinkOffer(services, ravi.id, await listOffers(ravi), []);

    expect(await listOffers(otherRavi)).toMatchObject([{ id: row.id }]);
  });

  test('an answer does not hide older payments under a name remembered later', async () => {
    const older = await detectPayment(phone, 'MEENA D');
    await detectPayment(phone, 'Meena');
    const meena = await addParty(services, { name: 'Meena' });
    await answerLinkOffer(services, meena.id, await listOffers(meena), []);

    await editParty(services, meena.id, { rememberedNames: ['MEENA D'] });

    expect(await listOffers(meena)).toMatchObject([{ id: older.id }]);
  });
});
