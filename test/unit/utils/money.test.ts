import fc from 'fast-check';
import {
  formatAmount,
  MAX_PAYMENT_PAISE,
  parseAmountInput,
} from '../../../src/utils/money';

test.each([
  [1, '₹0.01'],
  [99_900, '₹999.00'],
  [100_000, '₹1,000.00'],
  [12_345_600, '₹1,23,456.00'],
  [12_345_678_905, '₹12,34,56,789.05'],
  [-25_050, '-₹250.50'],
])('%i paise is formatted as %s', (amountPaise, expectedText) => {
  expect(formatAmount(amountPaise)).toBe(expectedText);
});

test.each([
  ['1,250', 125_000],
  ['₹ 99.5', 9950],
  ['500/-', 50_000],
  ['२५०', 25_000],
  ['௨௫௦', 25_000],
  [' RS. 19.99 ', 1999],
  ['1 000', 100_000],
  ['100,000', 10_000_000],
  ['.5', 50],
  ['75.', 7500],
  ['40 rupees', 4000],
  ['１２', 1200],
])('"%s" is read as %i paise', (text, amountPaise) => {
  expect(parseAmountInput(text)).toEqual({ isValid: true, amountPaise });
});

test.each([
  ['₹', 'empty'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['-5', 'negative'],
  ['12,50', 'ambiguousSeparator'],
  ['12 50', 'ambiguousSeparator'],
  ['₹.50', 'ambiguousSeparator'],
  ['1.250', 'tooManyDecimals'],
  ['0.00', 'zero'],
  ['100000.01', 'tooLarge'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseAmountInput(text)).toEqual({ isValid: false, error });
});

test('every formatted amount reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_PAYMENT_PAISE }),
      (amountPaise) => {
        expect(parseAmountInput(formatAmount(amountPaise))).toEqual({
          isValid: true,
          amountPaise,
        });
      }
    ),
    { seed: 20270108, numRuns: 1000 }
  );
});
