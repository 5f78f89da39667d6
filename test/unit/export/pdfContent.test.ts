import type { NodePhone } from '../../../dev/node/nodePhone';
import {
  ExportCancelledError,
  exportPdf,
  TooManyRowsError,
  type StatementRequest,
} from '../../../src/services/export';
import { addParty } from '../../../src/services/ledger/partyActions';
import { DAY_MS } from '../../../src/utils/durations';
import { getPeriodRange } from '../../../src/utils/periods';
import { createPhonePeNotification } from '../../support/events';
import { readPdfLines } from '../../support/pdfText';
import {
  CURRENT_TIME,
  readExportedFile,
  saveRows,
  startReportPhone,
} from '../../support/reportPhone';

const TODAY = getPeriodRange('day', CURRENT_TIME);

async function exportPages(phone: NodePhone, request: StatementRequest) {
  const path = await exportPdf(phone.services, request);
  return readPdfLines(await readExportedFile(phone, path));
}

/** Returns payments of ₹1, ₹2 and so on. */
function createPayments(rowCount: number) {
  return Array.from({ length: rowCount }, (_value, index) => ({
    amountPaise: (index + 1) * 100,
  }));
}

afterEach(() => jest.restoreAllMocks());

test("a report has the shop, the period, the totals and the period's rows", async () => {
  const phone = await startReportPhone([
    { occurredAt: TODAY.from - 1 },
    {
      occurredAt: TODAY.from,
      amountPaise: 125_050,
      partyName: '',
      upiApp: 'bank',
      upiRef: '001234567890',
    },
    { note: 'Two packets' },
    { occurredAt: TODAY.to - 1, direction: 'given', partyName: 'Ravi' },
    { deletedAt: CURRENT_TIME },
  ]);
  expect(await exportPages(phone, { range: TODAY })).toEqual([
    [
      'Tulsi Kirana',
      'Payment report',
      '8 Jan 2027',
      'Total received UPI Cash Credit given',
      '₹1,350.50 ₹1,250.50 ₹100.00 ₹100.00',
      'Payments Average payment Bank SMS',
      '2 ₹675.25 ₹1,250.50',
      'Date Time Name Paid with UPI reference Received Credit given',
      '8 Jan 2027 12:00 AM Name not given Bank SMS 001234567890 ₹1,250.50',
      '8 Jan 2027 3:05 PM Asha Cash ₹100.00',
      'Two packets',
      '8 Jan 2027 11:59 PM Ravi ₹100.00',
      'Total ₹1,350.50 ₹100.00',
      'Made with Khanak on 8 Jan 2027, 3:05 PM Page 1 of 1',
    ],
  ]);
});

test("a manual entry is printed under its party's current name", async () => {
  const phone = await startReportPhone();
  const party = await addParty(phone.services, { name: 'Ravi Kumar' });
  await saveRows(phone, [{ partyId: party.id, partyName: 'Ravi' }]);
  const [lines] = await exportPages(phone, { range: TODAY });
  expect(lines).toContain('8 Jan 2027 3:05 PM Ravi Kumar Cash ₹100.00');
});

test('a report without rows says so', async () => {
  const [lines] = await exportPages(await startReportPhone(), { range: TODAY });
  expect(lines).toContain('There are no entries for these dates.');
});

test('a payment recorded while the rows are read is in both the rows and the totals', async () => {
  const phone = await startReportPhone([{}]);
  const { connection } = await phone.services.store.read(
    async (database) => database
  );
  const { queryValue } = connection;
  jest.spyOn(connection, 'queryValue').mockImplementationOnce((...args) => {
    void saveRows(phone, [{ partyName: 'Ravi', amountPaise: 500 }]);
    return queryValue(...args);
  });
  const [lines] = await exportPages(phone, { range: TODAY });
  expect(lines).toEqual(
    expect.arrayContaining([
      '8 Jan 2027 3:05 PM Ravi Cash ₹5.00',
      'Total ₹105.00 ₹0.00',
    ])
  );
});

describe('with 5,000 rows today and one three days ago', () => {
  let phone: NodePhone;
  let pages: string[][];
  beforeAll(async () => {
    phone = await startReportPhone([
      { occurredAt: CURRENT_TIME - 3 * DAY_MS, upiApp: 'paytm' },
      ...createPayments(5000),
    ]);
    pages = await exportPages(phone, { range: TODAY });
  });

  test("today's report prints every row", () => {
    expect(
      new Set(pages.flat().filter((line) => line.includes('Asha'))).size
    ).toBe(5000);
  });

  test('every page repeats the column heads', () => {
    expect(
      pages.flat().filter((line) => line.startsWith('Date Time Name'))
    ).toHaveLength(pages.length);
  });

  test('every page is numbered', () => {
    expect(pages.map((lines) => lines.at(-1))).toEqual(
      pages.map((_lines, index) =>
        expect.stringContaining(`Page ${index + 1} of ${pages.length}`)
      )
    );
  });

  test('a report of all 5,001 rows is refused', async () => {
    await expect(exportPdf(phone.services, {})).rejects.toEqual(
      new TooManyRowsError(5001)
    );
  });

  test('the day-by-day summary has a line for each day with entries', async () => {
    const [lines] = await exportPages(phone, { isDaySummary: true });
    expect(lines?.slice(-5, -1)).toEqual([
      'Date Payments UPI Cash Received Credit given',
      'Tue, 5 Jan 2027 1 ₹100.00 ₹0.00 ₹100.00 ₹0.00',
      'Fri, 8 Jan 2027 5,000 ₹0.00 ₹1,25,02,500.00 ₹1,25,02,500.00 ₹0.00',
      'Total 5,001 ₹100.00 ₹1,25,02,500.00 ₹1,25,02,600.00 ₹0.00',
    ]);
  });

  test('a cancelled export writes no file', async () => {
    await phone.fileSystem.clearExportCache();
    const controller = new AbortController();
    await expect(
      exportPdf(
        phone.services,
        { range: TODAY },
        { signal: controller.signal, onProgress: () => controller.abort() }
      )
    ).rejects.toBeInstanceOf(ExportCancelledError);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

test('a payment that arrives while rows are drawn is announced before the file is saved', async () => {
  const phone = await startReportPhone(createPayments(5000));
  const payment = createPhonePeNotification({ postedAt: CURRENT_TIME });
  let timer: NodeJS.Timeout | undefined;
  let spokenTexts: string[] = [];
  // Between these fractions the export does no I/O, so only its own yields let the timer fire.
  function onProgress(fraction: number): void {
    if (fraction > 0.22 && fraction < 0.87) {
      timer ??= setTimeout(() => phone.postNotification(payment));
      spokenTexts = phone.listSpokenTexts();
    }
  }

  await exportPdf(phone.services, { range: TODAY }, { onProgress });

  expect(spokenTexts).toEqual(['Received rupees 250 from Ravi']);
});

describe("a party's statement", () => {
  async function exportStatement(
    receivedPaise: number,
    request: StatementRequest = {}
  ) {
    const phone = await startReportPhone([{}]);
    const party = await addParty(phone.services, {
      name: 'Ravi',
      openingBalancePaise: 20_000,
    });
    await saveRows(phone, [
      {
        partyId: party.id,
        direction: 'given',
        amountPaise: 50_000,
        occurredAt: CURRENT_TIME - DAY_MS,
      },
      { partyId: party.id, amountPaise: receivedPaise, upiApp: 'phonepe' },
    ]);
    return (await exportPages(phone, { ...request, party })).flat();
  }

  test('runs from the opening balance to the closing balance', async () => {
    expect((await exportStatement(25_000)).slice(1, -1)).toEqual([
      'Statement for Ravi',
      'All entries up to 8 Jan 2027',
      'Opening balance Credit given Received Closing balance',
      '₹200.00 ₹500.00 ₹250.00 ₹450.00',
      'Ravi owes ₹450.00',
      'Date Time Details UPI reference Credit given Received Balance',
      'Opening balance ₹200.00',
      '7 Jan 2027 3:05 PM Credit given ₹500.00 ₹700.00',
      '8 Jan 2027 3:05 PM PhonePe ₹250.00 ₹450.00',
      'Closing balance ₹500.00 ₹250.00 ₹450.00',
    ]);
  });

  test('for a range opens with the balance of the earlier entries', async () => {
    expect(await exportStatement(25_000, { range: TODAY })).toContain(
      'Opening balance ₹700.00'
    );
  });

  test('for a range closes without the later entries', async () => {
    const range = getPeriodRange('day', CURRENT_TIME, -1);
    expect(await exportStatement(25_000, { range })).toContain(
      'Ravi owes ₹700.00'
    );
  });

  test('says in words when the shop owes', async () => {
    expect(await exportStatement(75_000)).toContain(
      'The shop owes Ravi ₹50.00'
    );
  });
});
