import { createExportFileName } from '../../../src/services/export/exportFileName';
import { getPeriodRange } from '../../../src/utils/periods';
import { CURRENT_TIME } from '../../support/reportPhone';

test.each([
  ['Tulsi Kirana', 'Khanak_Tulsi-Kirana.pdf'],
  ['श्री कृष्णा किराना', 'Khanak_श्री-कृष्णा-किराना.pdf'],
  ['../../M/s. A:B? 100% #1\\\0', 'Khanak_M-s-A-B-100-1.pdf'],
  ['🙏', 'Khanak.pdf'],
  ['', 'Khanak.pdf'],
])('the shop name %j gives %j', (shopName, expected) => {
  expect(createExportFileName({ shopName, extension: 'pdf' })).toBe(expected);
});

test.each([
  ['day', 'Khanak_2027-01-08.csv'],
  ['week', 'Khanak_2027-01-04_2027-01-10.csv'],
] as const)('one %s gives %j', (unit, expected) => {
  const range = getPeriodRange(unit, CURRENT_TIME);
  expect(createExportFileName({ shopName: '', range, extension: 'csv' })).toBe(
    expected
  );
});

test("the longest names fit Android's 255-byte limit", () => {
  const fileName = createExportFileName({
    shopName: 'க'.repeat(120),
    partyName: 'क'.repeat(120),
    range: getPeriodRange('month', CURRENT_TIME),
    extension: 'pdf',
  });
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
