import type { TFunction } from 'i18next';
import moment from 'moment';
import Papa from 'papaparse';
import { formatDecimalAmount } from '../../utils/money';
import type { RowFilter } from '../books/rowFilter';
import type { ListedRow } from '../books/rowList';
import { getTotals } from '../books/totals';
import type { CoreServices } from '../coreServices';
import { getParty } from '../ledger/partyQueries';
import { createExportFileName } from './exportFileName';
import { createExportJob, type ExportOptions } from './exportJob';
import { createRowLabels, type RowLabels } from './rowLabels';
import { countRows, forEachRowPage } from './rowPages';

// Without a byte order mark, Excel reads the file in the system code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
// What a spreadsheet would convert to a number, date or time. A formula's string holds 255 characters.
const NUMERIC_TEXT = /^\d[\d .,:/%e+-]{0,254}$/i;

/** Encodes `text` so that a spreadsheet neither evaluates nor converts it. */
function encodeTextCell(text: string | null): string {
  if (text === null) {
    return '';
  }
  if (NUMERIC_TEXT.test(text)) {
    // A constant string formula is the only CSV form in which Excel keeps leading zeros.
    return `="${text}"`;
  }
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function listColumnTitles(t: TFunction): string[] {
  return [
    t('export.columns.date'),
    t('export.columns.time'),
    t('export.columns.name'),
    t('common.received'),
    t('common.creditGiven'),
    t('export.columns.method'),
    t('export.columns.reference'),
    t('export.columns.party'),
    t('export.columns.note'),
  ];
}

function listCells(row: ListedRow, labels: RowLabels): string[] {
  const amount = formatDecimalAmount(row.amountPaise);
  return [
    ...moment(row.occurredAt).format('YYYY-MM-DD HH:mm:ss').split(' '),
    encodeTextCell(labels.getName(row)),
    row.direction === 'received' ? amount : '',
    row.direction === 'given' ? amount : '',
    labels.getMethod(row),
    encodeTextCell(row.upiRef),
    encodeTextCell(row.linkedPartyName),
    encodeTextCell(row.note),
  ];
}

function encodeLines(records: string[][]): string {
  // Every cell is quoted, because some spreadsheets also split at `;` and tabs.
  return `${Papa.unparse(records, { quotes: true })}\r\n`;
}

/** Streams the rows that match `filter` to a CSV file and resolves to its path. */
export async function exportCsv(
  { store, device, settings, i18n }: CoreServices,
  filter: RowFilter,
  options: ExportOptions = {}
): Promise<string> {
  const job = createExportJob(store, options);
  const labels = createRowLabels(i18n.t);
  const rowCount = countRows(await getTotals(store, filter));
  const party = filter.partyId ? await getParty(store, filter.partyId) : null;
  const path = await device.fileSystem.createExportFile(
    createExportFileName({
      shopName: settings.getState().shopName,
      partyName: party?.name,
      range: filter.range,
      extension: 'csv',
    })
  );
  await device.fileSystem.appendText(
    path,
    BYTE_ORDER_MARK + encodeLines([listColumnTitles(i18n.t)])
  );

  let writtenCount = 0;
  await forEachRowPage(store, filter, async (rows) => {
    await device.fileSystem.appendText(
      path,
      encodeLines(rows.map((row) => listCells(row, labels)))
    );
    writtenCount += rows.length;
    await job.advanceTo(writtenCount / rowCount);
  });
  return path;
}
