import { parseUpiIdInput } from '../../../src/services/upi/upiIdInput';

test.each([
  [' Tulsi.Kirana@OKSBI\n', 'tulsi.kirana@oksbi'],
  ['tulsi. kirana @ oksbi.', 'tulsi.kirana@oksbi'],
  ['55501 23456@ybl', '5550123456@ybl'],
  ['५५५०१२३४५६＠ybl', '5550123456@ybl'],
  ['\u202atulsi-2@oksbi\u202c', 'tulsi-2@oksbi'],
  ['UPI ID: tulsi@oksbi', 'tulsi@oksbi'],
  ['upi://pay?pa=tulsi%40oksbi&pn=Tulsi', 'tulsi@oksbi'],
  ['0044112233@SBIN0001122.ifsc.npci', '0044112233@sbin0001122.ifsc.npci'],
])('reads %j as %s', (input, upiId) => {
  expect(parseUpiIdInput(input)).toEqual({ isValid: true, upiId });
});

test.each([
  ['  ', 'empty'],
  ['5550123456', 'incomplete'],
  ['tulsi@', 'incomplete'],
  ['@oksbi', 'incomplete'],
  ['tulsi@kirana@oksbi', 'incomplete'],
  ['tulsi kirana@oksbi', 'invalidCharacter'],
  ['तुलसी@oksbi', 'invalidCharacter'],
  ['tulsi@oksbi&am=1', 'invalidCharacter'],
  ['tulsi@mail.example', 'emailAddress'],
])('refuses %j as %s', (input, error) => {
  expect(parseUpiIdInput(input)).toEqual({ isValid: false, error });
});

test('refuses input past the length limit', () => {
  expect(parseUpiIdInput(`${'t'.repeat(1_000_000)}@oksbi`)).toEqual({
    isValid: false,
    error: 'tooLong',
  });
});
