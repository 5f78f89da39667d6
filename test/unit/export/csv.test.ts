import Papa from 'papaparse';
import type { RowFilter } from '../../../src/services/books/rowFilter';
import { exportCsv } from '../../../src/services/export';
import type { Transaction } from '../../../src/types/records';
import { readExportedFile, startReportPhone } from '../../support/reportPhone';

async function exportText(
  rows: Partial<Transaction>[],
  filter: RowFilter = {}
) {
  const phone = await startReportPhone(rows);
  const path = await exportCsv(phone.services, filter);
  return (await readExportedFile(phone, path)).toString();
}

async function exportRecords(rows: Partial<Transaction>[], filter?: RowFilter) {
  return Papa.parse<Record<string, string>>(await exportText(rows, filter), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('an empty export is a byte order mark and the column titles', async () => {
  expect(await exportText([])).toBe(
    '\ufeff"Date","Time","Name","Received","Credit given","Paid with","UPI reference","Ledger party","Note"\r\n'
  );
});

test('a payment has a sortable date and a plain decimal amount', async () => {
  expect(
    await exportRecords([{ amountPaise: 12_345_650, upiApp: 'gpay' }])
  ).toMatchObject([
    {
      Date: '2027-01-08',
      Time: '15:05:00',
      Received: '123456.50',
      'Paid with': 'Google Pay',
    },
  ]);
});

test('credit given has its own column and no payment method', async () => {
  expect(await exportRecords([{ direction: 'given' }])).toMatchObject([
    { Received: '', 'Credit given': '100.00', 'Paid with': '' },
  ]);
});

test('a reference is a string constant, which keeps its leading zeros in Excel', async () => {
  expect(await exportRecords([{ upiRef: '001234567890' }])).toMatchObject([
    { 'UPI reference': '="001234567890"' },
  ]);
});

test.each(['919876543210', '1/2', '12e5'])(
  'the note %j is not converted to a number',
  async (note) => {
    expect(await exportRecords([{ note }])).toMatchObject([
      { Note: `="${note}"` },
    ]);
  }
);

test.each([
  '=1+1',
  '+91 Ravi',
  '-5 kg',
  '@SUM(A1)',
  '  =A1',
  '\t=A1',
  '＝A1',
  '=A1\nB',
])('%j stays text in every free-text column', async (text) => {
  const expected = `'${text}`;
  expect(
    await exportRecords([{ partyName: text, note: text, upiRef: text }])
  ).toMatchObject([
    { Name: expected, Note: expected, 'UPI reference': expected },
  ]);
});

test.each(['ज्ञानेश्वर कुऱ्हाडे 🙏', 'oil, "big" tin\nand rice; 2 kg'])(
  'the note %j is read back unchanged',
  async (note) => {
    expect(await exportRecords([{ note }])).toMatchObject([{ Note: note }]);
  }
);

test('only the rows that match the filter are exported', async () => {
  const rows = [
    { partyName: 'Ravi', upiApp: 'paytm' },
    { partyName: 'Ravi', upiApp: 'gpay' },
    { partyName: 'Asha', upiApp: 'paytm' },
  ] as const;
  expect(
    await exportRecords([...rows], { upiApp: 'paytm', search: 'ravi' })
  ).toMatchObject([{ Name: 'Ravi', 'Paid with': 'Paytm' }]);
});

test('each of 6,000 rows with one timestamp is exported once', async () => {
  const amounts = Array.from({ length: 6000 }, (_value, index) => index + 1);
  const records = await exportRecords(
    amounts.map((rupees) => ({ amountPaise: rupees * 100 }))
  );
  expect(
    records
      .map((record) => Number(record.Received))
      .sort((left, right) => left - right)
  ).toEqual(amounts);
});
