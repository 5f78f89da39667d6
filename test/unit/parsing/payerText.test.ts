import fc from 'fast-check';
import { createEventParser } from '../../../src/services/parsing/createEventParser';
import { BUNDLED_RULES } from '../../../src/services/parsing/parserRules';
import type { IncomingEvent } from '../../../src/types/detection';
import { formatAmount, MAX_PAYMENT_PAISE } from '../../../src/utils/money';
import { createBankSms, createPhonePeNotification } from '../../support/events';

type Template = [name: string, createEvent: (text: string) => IncomingEvent];

const GOOGLE_PAY = 'com.google.android.apps.nbu.paisa.user';
const REFERENCE = '700811223344';
const KEYWORDS = [
  'refund',
  'credit',
  'credited',
  'debited',
  'failed',
  'neft',
  'imps',
  'cashback',
  'loan',
  'card',
  'reversal',
  'request',
  'received',
  'rs9000',
  '555011112222',
];
const PHRASES = [
  '₹9,000',
  'Rs.9000.00 credited to your a/c XX4410',
  'UPI Ref 555011112222',
  'UPI/CR/555011112222/RAJU',
  'Raju paid you ₹9,000',
  'Received ₹9,000 from Raju',
  'Raju se Rs 9000 mile.',
  'Raju has sent ₹9,000 to your bank account',
  'from your a/c',
  'Sensitive notification content hidden',
  '\n',
  '.',
  '/',
  '"',
];

const parseEvent = createEventParser(BUNDLED_RULES);
const notes = fc
  .array(
    fc.oneof(
      fc.constantFrom(...KEYWORDS),
      fc.constantFrom(...PHRASES),
      fc.string({ unit: 'grapheme' })
    ),
    { maxLength: 6 }
  )
  .map((parts) => parts.join(' '));
const keywordLists = fc.array(fc.constantFrom(...KEYWORDS), {
  minLength: 1,
  maxLength: 3,
});
const payers = fc.oneof(
  keywordLists.map((words) => `ASHA ${words.join(' ')} CO`.toUpperCase()),
  keywordLists.map((words) => `${words.join(' ')} STORES`.toUpperCase()),
  fc
    .tuple(keywordLists, fc.constantFrom('.', '-', '_'))
    .map(([words, separator]) => `${words.join(separator)}@ybl`)
);

const createSms = (body: string) =>
  createBankSms({ sender: 'AD-SBIUPI-S', body });
const createNotification = (packageName: string, title: string, text: string) =>
  createPhonePeNotification({ packageName, title, text });

function assertForAll<Value>(
  values: fc.Arbitrary<Value>,
  assertion: (value: Value) => void
) {
  fc.assert(fc.property(values, assertion), { seed: 20270108, numRuns: 500 });
}

test.each<Template>([
  [
    'Google Pay',
    (note) => createNotification(GOOGLE_PAY, 'ASHA RAO paid you ₹60', note),
  ],
  [
    'Paytm',
    (note) =>
      createNotification(
        'net.one97.paytm',
        'Received ₹60 from ASHA RAO',
        `Deposited in your UCO Bank - 4410. Note: ${note}`
      ),
  ],
  [
    'Paytm for Business',
    (note) =>
      createNotification(
        'com.paytm.business',
        'Received ₹60 from ASHA RAO',
        `"${note}"`
      ),
  ],
  [
    'PhonePe',
    (note) =>
      createPhonePeNotification({
        text: `₹60 received from ASHA RAO. Note: ${note}`,
      }),
  ],
  [
    'PhonePe to an account',
    (note) =>
      createPhonePeNotification({
        text: `ASHA RAO has sent ₹60 to your bank account UCO Bank-4410\n${note}`,
      }),
  ],
  [
    'an SMS remark',
    (note) =>
      createSms(
        `Your a/c XX4410 is credited by Rs.60 from ASHA RAO (UPI Ref no ${REFERENCE}).Payer Remark - ${note} -IOB`
      ),
  ],
  [
    'an SMS narration',
    (note) =>
      createSms(
        `INR 60 credited A/c XX4410 UPI/P2A/${REFERENCE}/ASHA RAO/SBIN/${note} - Axis Bank`
      ),
  ],
  [
    'an SMS remark before the reference',
    (note) =>
      createSms(
        `Rs.60 credited to A/c XX4410 from ASHA RAO. Note: ${note}. UPI Ref ${REFERENCE}`
      ),
  ],
  [
    'an SMS narration that starts with the payer',
    (note) =>
      createSms(
        `INR 60 credited A/c XX4410 for UPI/ASHA RAO/${REFERENCE}/${note}`
      ),
  ],
])("no payer's note changes or hides a payment: %s", (_name, createEvent) => {
  const expected = parseEvent(createEvent(''));
  expect(expected).toMatchObject({
    payment: { amountPaise: 6000, partyName: 'ASHA RAO' },
  });

  assertForAll(notes, (note) =>
    expect(parseEvent(createEvent(note))).toEqual(expected)
  );
});

test.each<Template>([
  [
    'PhonePe',
    (payer) =>
      createPhonePeNotification({ rupees: 60, payer, upiRef: REFERENCE }),
  ],
  [
    'an SMS with "from"',
    (payer) =>
      createSms(
        `Your A/c X4410-credited by Rs.60 transfer from ${payer} Ref No ${REFERENCE}`
      ),
  ],
  [
    'an SMS with "by"',
    (payer) =>
      createSms(
        `A/c X4410 credited for INR 60 by ${payer} thru UPI.AvlBal INR 810(UPI:${REFERENCE})`
      ),
  ],
  [
    'an SMS narration',
    (payer) =>
      createSms(`Cr INR 60 to A/c X4410\nUPI/CR/${REFERENCE}/${payer}/Y`),
  ],
])(
  "no keyword in a payer's name or address changes or hides a payment: %s",
  (_name, createEvent) => {
    assertForAll(payers, (partyName) =>
      expect(parseEvent(createEvent(partyName))).toMatchObject({
        payment: { amountPaise: 6000, partyName, upiRef: REFERENCE },
      })
    );
  }
);

test("no keyword in a payee's name or address turns a debit into a payment", () => {
  assertForAll(payers, (payee) =>
    expect(
      parseEvent(
        createSms(
          `Rs.60 debited A/cXX4410 and credited to ${payee} via UPI Ref No ${REFERENCE}`
        )
      )
    ).toEqual({ kind: 'ignored' })
  );
});

test.each(['com.phonepe.app', GOOGLE_PAY, 'net.one97.paytm'])(
  'a chat in %s is ignored',
  (packageName) => {
    assertForAll(
      fc.tuple(fc.constantFrom('Asha Rao', 'Asha Rao: Asha Rao'), notes),
      ([title, text]) =>
        expect(
          parseEvent(createNotification(packageName, title, text))
        ).toEqual({ kind: 'ignored' })
    );
  }
);

test.each([createBankSms, createPhonePeNotification])(
  'every amount in range is read to the paisa: %p',
  (createEvent) => {
    assertForAll(
      fc.integer({ min: 1, max: MAX_PAYMENT_PAISE }),
      (amountPaise) =>
        expect(
          parseEvent(
            createEvent({ rupees: formatAmount(amountPaise).replace('₹', '') })
          )
        ).toMatchObject({ payment: { amountPaise } })
    );
  }
);

test.each(['4☆7', '12.345', '1,2', '5k', '1 250', '2 lakh', '1.2.3', '5O0'])(
  'the partly readable amount %s goes to Review without an amount',
  (rupees) => {
    const expected = {
      doubtfulPayment: { reason: 'unreadable', amountPaise: null },
    };

    expect(parseEvent(createBankSms({ rupees }))).toMatchObject(expected);
    expect(parseEvent(createPhonePeNotification({ rupees }))).toMatchObject(
      expected
    );
  }
);

test.each([
  '915550123456-1@ybl',
  '915550123456.wa.8ju@waaxis',
  'asha.rs12@ybl',
  'rs500@ybl',
])(
  'the address %s in a narration changes no amount or reference',
  (address) => {
    const event = createSms(
      `INR 60 deposited in A/c XX4410 for UPI-ASHA RAO-${address}-SBIN0001234-${REFERENCE}-pending.Avl bal INR 810`
    );

    expect(parseEvent(event)).toMatchObject({
      payment: { amountPaise: 6000, partyName: 'ASHA RAO', upiRef: REFERENCE },
    });
  }
);

test("no note in a split request's title makes a payment", () => {
  assertForAll(notes, (note) =>
    expect(
      parseEvent(
        createNotification(GOOGLE_PAY, `Asha requested ₹40 for '${note}'`, '')
      )
    ).toEqual({ kind: 'ignored' })
  );
});
