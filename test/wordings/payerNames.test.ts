import { parseFormat } from './parseFormat';

const FORMATS = [
  [
    'SBIUPI',
    'Your A/c X4410-credited by Rs.{amount} on 08Jan27 transfer from {payer} Ref No {reference}',
  ],
  [
    'ICICIT',
    'Acct XX410 is credited with Rs {amount} on 08-Jan-27 from {payer}. UPI:{reference}',
  ],
  [
    'PNBSMS',
    'A/c X4410 credited for INR {amount} by {payer} thru UPI.AvlBal INR 810(UPI:{reference})',
  ],
  [
    'AXISBK',
    'INR {amount} credited A/c XX4410 UPI/P2A/{reference}/{payer}/SBIN/{remark} - Axis Bank',
  ],
  [
    'net.one97.paytm',
    'Received ₹{amount} from {payer}',
    'Deposited in your UCO Bank - 4410',
  ],
].map(([source, ...fields]) => ({
  lineNumber: 0,
  isPayment: true,
  source,
  fields,
}));

test.each([
  'PRIYA',
  'Rashi S',
  'SUKANYA',
  'HAPPY',
  'MERCHANT',
  'RAVI DATE',
  'BHIM',
  'DHANLAXMI',
  'Amit recharge shop',
  'Gupta ji ki dukan',
  'GIFT GALLERY',
  'YOU AND ME',
  'YR REDDY',
  'Habib ur Rahman',
  'PVSSRK PRASAD',
  'RAMESH kumar',
  'RAO,ASHA',
  'SHAH ENT. CO',
])('the payer %s is read whole', (payerName) => {
  const messages = FORMATS.flatMap((format) =>
    parseFormat(format, 1, [payerName])
  );

  expect(messages.map(({ actual }) => actual)).toEqual(
    messages.map(({ expected }) => expected)
  );
});
