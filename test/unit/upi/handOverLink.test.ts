import {
  createHandOverLink,
  parseUpiLink,
} from '../../../src/services/upi/upiLink';

const LINK = 'upi://pay?pa=Q8800112%40ybl&pn=Nilgiri+Dairy Farm';
const SIGNATURE = 'sign=Zm9v+YmFy/cXV4==';

function createLink(code: string, amountPaise: number | null) {
  const payee = parseUpiLink(code);
  return payee && createHandOverLink(payee, amountPaise);
}

test('an unedited code is handed over as scanned', () => {
  const code = `${LINK}&&am=48.5&tn=2% off&${SIGNATURE}`;
  expect(createLink(code, 4850)).toBe(code);
});

test('a code without an amount keeps its signature when none is entered', () => {
  expect(createLink(`${LINK}&${SIGNATURE}`, null)).toBe(`${LINK}&${SIGNATURE}`);
});

test('only the prefix is lowercased', () => {
  expect(createLink('UPI://PAY?PA=Q1@YBL&PN=NILGIRI', null)).toBe(
    'upi://pay?PA=Q1@YBL&PN=NILGIRI'
  );
});

test.each([
  ['replaces am in place', 'mam=5&am=48&tr=B7', 'mam=5&am=60.50&tr=B7'],
  ['appends a missing am', 'mc=5451', 'mc=5451&am=60.50'],
  ['fills an empty am', 'am=&cu=INR', 'am=60.50&cu=INR'],
  ['leaves one am of several', 'AM=1&tr=B7&am=2', 'am=60.50&tr=B7'],
  ['drops the signature', `${SIGNATURE}&am=1&mode=02`, 'am=60.50&mode=02'],
  ['keeps keys that contain sign', 'design=7&am=1', 'design=7&am=60.50'],
  ['keeps am inside another value', 'url=/b?am=1', 'url=/b?am=1&am=60.50'],
  ['puts am before a #', 'tn=Bill #7&cu=INR', 'am=60.50&tn=Bill #7&cu=INR'],
])('an edit %s', (_behaviour, query, expected) => {
  expect(createLink(`${LINK}&${query}`, 6050)).toBe(`${LINK}&${expected}`);
});
