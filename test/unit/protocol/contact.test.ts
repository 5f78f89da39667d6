import { parseContact } from '../../../protocol/contact';

test.each([
  '9876543210',
  '98765 43210',
  '098765-43210',
  '+919876543210',
  '+91 (0) 98765.43210',
  '91 98765 43210',
  '0091 9876543210',
  '\u202a+91\u00a098765\u201143210\u202c',
])('%j is the mobile number +919876543210', (text) => {
  expect(parseContact(text)).toEqual({
    kind: 'mobile',
    value: '+919876543210',
  });
});

test('a ten-digit number may itself start with 91', () => {
  expect(parseContact('9198765432')?.value).toBe('+919198765432');
});

test('an email address is trimmed and lower-cased', () => {
  expect(parseContact(' Ravi.K+Shop@Mail.Example ')).toEqual({
    kind: 'email',
    value: 'ravi.k+shop@mail.example',
  });
});

test.each([
  '',
  '987654321',
  '98765432101',
  '1234567890',
  '+449876543210',
  '+9876543210',
  'ravi',
  'ravi@shop',
  'ravi@shop..example',
  'ravi k@shop.example',
  'a@shop.example,b@shop.example',
  'a@shop.example\r\nBcc: b@shop.example',
  `${'a'.repeat(250)}@shop.example`,
])('%j is not a contact', (text) => {
  expect(parseContact(text)).toBeNull();
});
