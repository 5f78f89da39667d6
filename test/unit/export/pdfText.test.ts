import fc from 'fast-check';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { decodePDFRawStream, PDFDocument, PDFRawStream } from 'pdf-lib';
import type { NodePhone } from '../../../dev/node/nodePhone';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../protocol/records';
import { exportPdf } from '../../../src/services/export';
import {
  splitScriptRuns,
  splitSyllables,
} from '../../../src/services/export/pdf/scriptRuns';
import type { Transaction } from '../../../src/types/records';
import { readPdfItems, readPdfLines } from '../../support/pdfText';
import { readExportedFile, startReportPhone } from '../../support/reportPhone';

async function exportAllRows(phone: NodePhone): Promise<Uint8Array> {
  return new Uint8Array(
    await readExportedFile(phone, await exportPdf(phone.services, {}))
  );
}

async function exportRows(rows: Partial<Transaction>[]): Promise<Uint8Array> {
  return exportAllRows(await startReportPhone(rows));
}

/** Returns what a reader copies from the first page's ActualText spans, which pdf.js ignores. */
async function listActualTexts(bytes: Uint8Array): Promise<string[]> {
  const stream = (await PDFDocument.load(bytes)).getPage(0).node.Contents();
  const content = Buffer.from(
    decodePDFRawStream(stream as PDFRawStream).decode()
  ).toString('latin1');
  return [...content.matchAll(/\/ActualText<feff(\w*)>/g)].map(([, hex = '']) =>
    Buffer.from(hex, 'hex').swap16().toString('utf16le')
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  'श्री कृष्णा किराना',
  'ज्ञानेश्वर कुऱ्हाडे',
  'પ્રવિણ ઠક્કર',
  'Ravi(रवि)ரவி রবি',
  'Asha 🙏🏽',
  '🙏',
  'സുരേഷ് ਸਿੰਘ',
])('the name %j is copied as typed', async (partyName) => {
  expect(await listActualTexts(await exportRows([{ partyName }]))).toEqual([
    partyName,
  ]);
});

test('PDF syntax in a note stays text', async () => {
  const note = ')]TJ ET \\ (/F0 <00> %';
  expect(readPdfLines(await exportRows([{ note }])).flat()).toContain(note);
});

test('styled letters are drawn as plain ones', async () => {
  expect(
    readPdfLines(await exportRows([{ note: '𝐑𝐚𝐯𝐢 Ｋ' }])).flat()
  ).toContain('Ravi K');
});

test("labels follow the app's language", async () => {
  const phone = await startReportPhone([{}]);
  const { i18n, settings } = phone.services;
  await settings.updateSettings({ language: 'ta' });
  i18n.addResource('ta', 'translation', 'export.pdf.reportTitle', 'அறிக்கை');
  expect(await listActualTexts(await exportAllRows(phone))).toContain('அறிக்கை');
});

test('only the fonts that the text needs are read', async () => {
  const phone = await startReportPhone([{ partyName: 'પ્રવિણ' }]);
  const readFont = jest.spyOn(phone.fileSystem, 'readFont');
  await exportAllRows(phone);
  expect(readFont.mock.calls.flat().sort()).toEqual([
    'NotoSans.ttf',
    'NotoSansGujarati.ttf',
    'NotoSans_bold.ttf',
  ]);
});

test('a second export embeds the same streams from the cached fonts', async () => {
  const phone = await startReportPhone([{ partyName: 'José कुऱ्हाडे' }]);
  async function exportStreams() {
    const { context } = await PDFDocument.load(await exportAllRows(phone));
    return context
      .enumerateIndirectObjects()
      .flatMap(([, object]) =>
        object instanceof PDFRawStream ? [object.getContentsString()] : []
      );
  }
  const expected = await exportStreams();
  expect(expected).not.toHaveLength(0);
  expect(await exportStreams()).toEqual(expected);
});

test('the longest name and note wrap in full within their column', async () => {
  const items = readPdfItems(
    await exportRows([
      {
        partyName: 'W'.repeat(MAX_NAME_LENGTH),
        note: 'WWWW '.repeat(MAX_NOTE_LENGTH / 5),
      },
    ])
  ).flat();
  const nextColumnLeft =
    items.find((item) => item.text === 'Paid with')?.left ?? 0;
  const textInColumn = items
    .filter((item) => item.right < nextColumnLeft)
    .map((item) => item.text)
    .join('');
  expect(textInColumn.match(/W/g)).toHaveLength(MAX_NAME_LENGTH + 400);
});

test('a joiner stays in the run before it', () => {
  expect(splitScriptRuns('Aर्\u200dयக1').map((run) => run.text)).toEqual([
    'A',
    'र्\u200dय',
    'க',
    '1',
  ]);
});

test('a long word never breaks inside a conjunct', () => {
  expect(splitSyllables('ज्ञानेश्वर')).toEqual(['ज्ञा', 'ने', 'श्व', 'र']);
});

test('fontkit shapes random Indic text without an error', async () => {
  const layout = jest.spyOn(TTFFont.prototype, 'layout');
  const word = fc
    .constantFrom(0x900, 0x980, 0xa80, 0xb80, 0xc00, 0xc80)
    .chain((blockStart) =>
      fc.string({
        unit: fc.oneof(
          {
            weight: 8,
            arbitrary: fc
              .nat(0x7f)
              .map((offset) => String.fromCharCode(blockStart + offset)),
          },
          // The block's virama and the joiners drive most shaping rules.
          {
            weight: 3,
            arbitrary: fc.constantFrom(
              String.fromCharCode(blockStart + 0x4d),
              '\u200c',
              '\u200d'
            ),
          },
          fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
        ),
      })
    );
  const rows = fc.sample(fc.record({ partyName: word, note: word }), {
    seed: 11,
    numRuns: 400,
  });

  const lines = readPdfLines(await exportRows(rows)).flat();

  expect(new Set(layout.mock.results.map((result) => result.type))).toEqual(
    new Set(['return'])
  );
  expect(lines).toContain('Total ₹40,000.00 ₹0.00');
});

test('a name that fontkit cannot shape is drawn unshaped', async () => {
  const { layout } = TTFFont.prototype;
  jest.spyOn(TTFFont.prototype, 'layout').mockImplementation(function (
    this: TTFFont,
    ...args
  ) {
    if (args[0] === 'कमल') {
      throw new TypeError('Simulated shaping failure');
    }
    return layout.apply(this, args);
  });
  expect(readPdfLines(await exportRows([{ note: 'कमल' }])).flat()).toContain(
    'कमल'
  );
});
