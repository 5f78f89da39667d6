import fc from 'fast-check';
import { createCollectLink } from '../../../src/services/upi/collectLink';
import { parseUpiLink } from '../../../src/services/upi/upiLink';
import { MAX_PAYMENT_PAISE } from '../../../src/utils/money';

const SHOP = { shopUpiId: 'tulsi@oksbi', shopName: 'Tulsi Kirana' };

const readPayeeName = (shopName: string) =>
  parseUpiLink(createCollectLink({ ...SHOP, shopName }, null))?.name;

test('carries the address, name and amount', () => {
  expect(createCollectLink(SHOP, 125050)).toBe(
    'upi://pay?pa=tulsi@oksbi&pn=Tulsi%20Kirana&am=1250.50&cu=INR'
  );
});

test.each([null, MAX_PAYMENT_PAISE + 1])(
  'leaves the amount to the payer for amountPaise=%s',
  (amountPaise) => {
    expect(createCollectLink(SHOP, amountPaise)).toBe(
      'upi://pay?pa=tulsi@oksbi&pn=Tulsi%20Kirana&cu=INR'
    );
  }
);

test.each([
  ['A&pa=x@upi&am=1 #2', 'A&pa=x@upi&am=1 #2'],
  ['तुलसी किराना', 'तुलसी किराना'],
  ['Tulsi 🌿 Kirana\ud83c', 'Tulsi Kirana'],
  ['क'.repeat(120), 'क'.repeat(30)],
  ['', 'tulsi@oksbi'],
])('the shop name %j is scanned as %j', (shopName, expected) => {
  expect(readPayeeName(shopName)).toBe(expected);
});

test('every shop name and amount scans back to the same payment', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.integer({ min: 1, max: MAX_PAYMENT_PAISE }),
      (shopName, amountPaise) => {
        const link = createCollectLink({ ...SHOP, shopName }, amountPaise);
        expect(parseUpiLink(link)).toMatchObject({
          address: SHOP.shopUpiId,
          amountPaise,
        });
      }
    ),
    { seed: 5 }
  );
});
