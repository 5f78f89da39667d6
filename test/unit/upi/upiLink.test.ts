import fc from 'fast-check';
import { MAX_NAME_LENGTH } from '../../../protocol/records';
import { parseUpiLink } from '../../../src/services/upi/upiLink';

const ADDRESS = 'nilgiri.dairy@oksbi';
const LINK = `upi://pay?pa=${ADDRESS}`;

test('reads the address, name and amount', () => {
  expect(parseUpiLink(`${LINK}&pn=Nilgiri%20Dairy&am=725.40`)).toMatchObject({
    address: ADDRESS,
    name: 'Nilgiri Dairy',
    amountPaise: 72540,
  });
});

describe('address', () => {
  test.each([
    ['a mixed-case prefix', `Upi://Pay?pa=${ADDRESS}`],
    ['an uppercase key', `upi://pay?PA=${ADDRESS}`],
    ['a slash before the query', `upi://pay/?pa=${ADDRESS}`],
    ['whitespace around the code', `\ufeff \t${LINK}\r\n`],
    ['spaces around the value', `upi://pay?pa=%20${ADDRESS}+&pn=N`],
    ['an encoded @', 'upi://pay?pa=nilgiri.dairy%40oksbi'],
    ['an identical repeated pa', `${LINK}&pa=${ADDRESS}`],
    ['an empty pa before it', `upi://pay?pa=&pa=${ADDRESS}`],
    ['keys that contain pa', `${LINK}&spa=x@upi&partner=y@upi`],
    ['pa inside another value', `${LINK}&url=https://a.example/?pa=x@upi`],
  ])('is read despite %s', (_variant, code) => {
    expect(parseUpiLink(code)?.address).toBe(ADDRESS);
  });

  test.each(['Q8800112@ybl', '004411223344@SBIN0001122.ifsc.npci'])(
    '%s is kept as written',
    (address) => {
      expect(parseUpiLink(`upi://pay?pa=${address}`)?.address).toBe(address);
    }
  );
});

test.each([
  ['a longer host', `upi://payment?pa=${ADDRESS}`],
  ['a subdomain', `upi://pay.shop.example?pa=${ADDRESS}`],
  ['a path', `upi://pay/mandate?pa=${ADDRESS}`],
  ['a collect request', `upi://collect?pa=${ADDRESS}`],
  ['a link inside a web address', `https://a.example/?to=${LINK}`],
  ['an empty pa', 'upi://pay?pa=&pn=Nilgiri'],
  ['a null pa', 'upi://pay?pa=null'],
  ['a pa without a handle', 'upi://pay?pa=nilgiri'],
  ['two different addresses', `${LINK}&PA=other@upi`],
  ['a second address under an encoded key', `${LINK}&%70a=other@upi`],
  ['a Cyrillic letter in the address', 'upi://pay?pa=d\u0430iry@oksbi'],
  ['a bidirectional override in the address', 'upi://pay?pa=a%E2%80%AEb@upi'],
  ['more text than a QR code holds', `${LINK}&tn=${'%'.repeat(1_000_000)}`],
])('rejects a code with %s', (_variant, code) => {
  expect(parseUpiLink(code)).toBeNull();
});

describe('name', () => {
  test.each([
    ['Nilgiri+Dairy', 'Nilgiri Dairy'],
    ['B%2B%20Milk%20%26%20Ghee', 'B+ Milk & Ghee'],
    ['100%%20Pure', '100% Pure'],
    ['Caf%E9%20Nilgiri', 'Caf%E9 Nilgiri'],
    ['A=B Stores', 'A=B Stores'],
    [encodeURIComponent('நீலகிரி பால் 🐄'), 'நீலகிரி பால் 🐄'],
    ['कुर्\u200dहाडे', 'कुर्\u200dहाडे'],
    ['Nilgiri%0A%0D%09Dairy', 'Nilgiri Dairy'],
    ['Nil%00gi%1Bri%C2%9B', 'Nilgiri'],
    ['\u202eNil\u2066giri\u200b', 'Nilgiri'],
    ['%20%E2%80%8F', null],
    ['NULL', null],
  ])('pn=%j reads as %j', (value, expected) => {
    expect(parseUpiLink(`${LINK}&pn=${value}`)?.name).toBe(expected);
  });

  test('is truncated to the length limit', () => {
    expect(parseUpiLink(`${LINK}&pn=${'N'.repeat(900)}`)?.name).toHaveLength(
      MAX_NAME_LENGTH
    );
  });
});

describe('amount', () => {
  test.each([
    ['am=8.2', 820],
    ['AM=64.35', 6435],
    ['am=0075', 7500],
    ['am=.50', 50],
    ['am=12.5000', 1250],
    ['am=1%2C250.00', 125000],
    ['am=30&am=30', 3000],
    ['am=30&cu=inr', 3000],
  ])('%s is %d paise', (query, amountPaise) => {
    expect(parseUpiLink(`${LINK}&${query}`)).toMatchObject({
      amountPaise,
      amountProblem: null,
    });
  });

  test.each([
    ['mam=5', null],
    ['am', null],
    ['am=0.00', null],
    ['am=-30', 'unreadable'],
    ['am=1e3', 'unreadable'],
    ['am=0x10', 'unreadable'],
    ['am=30abc', 'unreadable'],
    ['am=12,50', 'unreadable'],
    ['am=12.505', 'unreadable'],
    ['am=30&am=3000', 'unreadable'],
    ['am=100000.01', 'tooLarge'],
    ['am=30&cu=USD', 'foreignCurrency'],
  ])('%s gives no amount and the problem %s', (query, amountProblem) => {
    expect(parseUpiLink(`${LINK}&${query}`)).toMatchObject({
      amountPaise: null,
      amountProblem,
    });
  });
});

test('no note changes the address or the amount', () => {
  const fragments = fc.constantFrom('%', '%E0', '%26', 'am=', 'pa=', '?', '+');
  const note = fc.string({ unit: fc.oneof(fragments, fc.string()) });
  fc.assert(
    fc.property(note, (text) => {
      const code = `upi://pay?tn=${text.replaceAll('&', '')}&pa=${ADDRESS}&am=9`;
      expect(parseUpiLink(code)).toMatchObject({
        address: ADDRESS,
        amountPaise: 900,
      });
    }),
    { seed: 5 }
  );
});
