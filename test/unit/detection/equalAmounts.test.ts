import { startNodePhone } from '../../../dev/node/nodePhone';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';

const START_TIME = Date.UTC(2027, 0, 8, 6);
const RAVI_REFERENCE = '700811223301';
const MEENA_REFERENCE = '700811223302';

// Ravi and Meena each pay ₹250. The bank names only Ravi.
const EVENTS = {
  ravi: (postedAt) => createPhonePeNotification({ postedAt }),
  meena: (postedAt) => createPhonePeNotification({ postedAt, payer: 'Meena' }),
  namedSms: (receivedAt) =>
    createBankSms({ receivedAt, upiRef: RAVI_REFERENCE }),
  namelessSms: (receivedAt) =>
    createBankSms({ receivedAt, upiRef: MEENA_REFERENCE, payer: '' }),
};

function listPermutations(items: string[]): string[][] {
  return items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map(
          (others) => [item, ...others]
        )
      );
}

async function deliverEvents(names: string[], lastDelayMs = 0) {
  const phone = await startNodePhone();
  for (const [index, name] of names.entries()) {
    const fixedTime =
      START_TIME +
      index * 15 * SECOND_MS +
      (name === names.at(-1) ? lastDelayMs : 0);
    phone.updateState({ fixedTime });
    await phone.postPayload(JSON.stringify(EVENTS[name](fixedTime)));
  }
  return phone;
}

async function listPayments(phone) {
  const rows = await listAllRows(phone.services.store);
  return rows.map((row) => [row.partyName, row.upiRef]).sort();
}

const EXPECTED_PAYMENTS = [
  ['Meena', MEENA_REFERENCE],
  ['Ravi K', RAVI_REFERENCE],
];

describe.each(listPermutations(Object.keys(EVENTS)))(
  'in the order %s, %s, %s, %s',
  (...names) => {
    let phone;

    beforeAll(async () => {
      phone = await deliverEvents(names);
    });

    test('each payment has one row, with its own reference', async () => {
      expect(await listPayments(phone)).toEqual(EXPECTED_PAYMENTS);
    });

    test('each payment is announced once', () => {
      const sentences = phone.listSpokenTexts();

      expect(sentences).toHaveLength(2);
      expect(sentences[0]).not.toBe(sentences[1]);
    });
  }
);

test('a named SMS that is hours late takes its notification back', async () => {
  const phone = await deliverEvents(
    ['ravi', 'meena', 'namelessSms', 'namedSms'],
    3 * HOUR_MS
  );

  expect(await listPayments(phone)).toEqual(EXPECTED_PAYMENTS);
});
