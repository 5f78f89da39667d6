import { maskWording } from '../../../src/services/review/maskWording';
import { createBankSms, createPhonePeNotification } from '../../support/events';

test.each([
  ['Rs.1,420.50 credited to A/c *4410', 'Rs.0,000.00 credited to A/c *0000'],
  ["from asha rao and Maria D'Cruz", "from xxx xxx and xxx xxx'xxx"],
  ['from (money.pay@paytm)', 'from (xxx@xxx)'],
  ['₹२५० आशा राव से प्राप्त', '₹000 xxx xxx से प्राप्त'],
  ['Rs.❹☆❼', 'Rs.0☆0'],
])('%s is masked as %s', (body, expected) => {
  expect(maskWording(createBankSms({ sender: 'VM-TULCOP', body }))).toBe(
    `VM-TULCOP\n${expected}`
  );
});

test('a notification is masked in both fields and keeps its package name', () => {
  expect(maskWording(createPhonePeNotification({ title: 'From Ravi' }))).toBe(
    'com.phonepe.app\nFrom xxx\n₹000 received from xxx xxx'
  );
});
