import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pickUpiReference } from '../../dev/sampleShop/sampleValues';
import type { SeededRandom } from '../../dev/sampleShop/seededRandom';
import type { IncomingEvent, ParsedPayment } from '../../src/types/detection';
import type { MessageFormat } from './formatFile';

export type PaymentFields = Pick<
  ParsedPayment,
  'amountPaise' | 'partyName' | 'upiRef'
>;

const EVENT_TIME = Date.UTC(2027, 0, 8);
const AMOUNTS: [text: string, paise: number][] = [
  ['40', 4000],
  ['40.00', 4000],
  ['1.0', 100],
  ['7.05', 705],
  ['10.15', 1015],
  ['2027', 202700],
  ['1,275.50', 127550],
  ['1275.5', 127550],
  ['20000.00', 2000000],
  ['99,999', 9999900],
  ['1,00,000.00', 10000000],
];
const ADDRESSES = [
  'sudhir.naik@okhdfcbank',
  'ravi26@oksbi',
  'kamala_77-1@okaxis',
  '5550142211@ybl',
  '5550142211-2@axl',
  '555001234567@paytm',
  'paytmqr5x1a2b@ptys',
  'refund.desk@ibl',
  'DEBIT.RAJ@UPI',
  '55501234567890@sbin0001234.ifsc.npci',
];
const REMARKS = [
  'UPI',
  'NA',
  'Payment from PhonePe',
  'Sent using Paytm UPI',
  'Paid via CRED',
  'tea',
  'milk bill',
  'rent for dec',
  'refund',
  'loan emi',
  'Rs 5000',
];

export const PAYER_NAMES = readFileSync(
  path.join(__dirname, 'payerNames.txt'),
  'utf8'
)
  .trim()
  .split('\n');

/** Returns an event of `format` with invented values, and the payment expected of it, if any. */
export function fillFormat(
  { isPayment, source, fields }: MessageFormat,
  random: SeededRandom,
  payerNames: string[]
): { event: IncomingEvent; expected: PaymentFields | null } {
  const [amount, amountPaise] = random.pickItem(AMOUNTS);
  const values = {
    amount,
    reference: pickUpiReference(random),
    payer: random.pickItem(payerNames),
    payerAddress: random.pickItem(ADDRESSES),
    remark: random.pickItem(REMARKS),
    otherAmount: random.pickItem(['8,120.40', '79503.33', '811.20']),
    otherNumber: pickUpiReference(random),
    otherName: random.pickItem(['TULSI KIRANA', 'Mohan Lal', 'SITA RAM GUPTA']),
    otherAddress: random.pickItem(['tulsikirana@ybl', '5550100100@okbizaxis']),
  };
  const usedValues: Partial<typeof values> = {};
  const [first, second] = fields.map((field) =>
    field.replace(/\{(\w+)\}/g, (placeholder, name) => {
      if (!(name in values)) {
        throw new Error(`Unknown placeholder ${placeholder}`);
      }
      usedValues[name] = values[name];
      return values[name];
    })
  );
  const payer = usedValues.payer ?? usedValues.payerAddress ?? '';
  return {
    event:
      second === undefined
        ? { sender: source, body: first, receivedAt: EVENT_TIME }
        : {
            packageName: source,
            title: first,
            text: second,
            postedAt: EVENT_TIME,
          },
    expected: isPayment
      ? {
          amountPaise,
          partyName: payer.replace(/ +/g, ' ').replace(/[ .]+$/, ''),
          upiRef: usedValues.reference ?? null,
        }
      : null,
  };
}
