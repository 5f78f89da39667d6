import type { TFunction } from 'i18next';
import type { Direction } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { formatAmount } from '../../utils/money';
import type { ListedRow } from '../books/rowList';
import type { Totals } from '../books/totals';
import { getBalanceChange } from '../ledger/balances';
import { formatPeriod } from '../reports/periodLabels';
import type { ExportJob } from './exportJob';
import { createRowLabels } from './rowLabels';
import type { Column, Table, TableRow } from './statement';
import type { Balances, DayTotals } from './statementRecords';

function createColumns(t: TFunction) {
  const createAmountColumn = (title: string) => ({
    title,
    width: 70,
    isNumeric: true,
  });
  return {
    date: { title: t('export.columns.date'), width: 77 },
    time: { title: t('export.columns.time'), width: 50 },
    method: { title: t('export.columns.method'), width: 64 },
    reference: { title: t('export.columns.reference'), width: 70 },
    upi: createAmountColumn(t('common.upi')),
    cash: createAmountColumn(t('common.cash')),
    received: createAmountColumn(t('common.received')),
    creditGiven: createAmountColumn(t('common.creditGiven')),
    balance: createAmountColumn(t('export.columns.balance')),
  } satisfies Record<string, Column>;
}

function formatAmountCell(row: ListedRow, direction: Direction): string {
  return row.direction === direction ? formatAmount(row.amountPaise) : '';
}

async function formatEntries<Entry>(
  entries: readonly Entry[],
  job: ExportJob,
  formatEntry: (entry: Entry) => TableRow
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  for (const entry of entries) {
    rows.push(formatEntry(entry));
    await job.advanceTo(rows.length / entries.length);
  }
  return rows;
}

export async function buildReportTable(
  t: TFunction,
  { entries, totals }: { entries: ListedRow[]; totals: Totals },
  job: ExportJob
): Promise<Table> {
  const columns = createColumns(t);
  const labels = createRowLabels(t);
  const rows = await formatEntries(entries, job, (row) => ({
    cells: [
      labels.getDate(row),
      labels.getTime(row),
      labels.getName(row),
      labels.getMethod(row),
      row.upiRef ?? '',
      formatAmountCell(row, 'received'),
      formatAmountCell(row, 'given'),
    ],
    note: row.note,
  }));
  const totalCells = [
    ...['', '', t('export.pdf.total'), '', ''],
    formatAmount(totals.received.amountPaise),
    formatAmount(totals.creditGiven.amountPaise),
  ];
  return {
    columns: [
      columns.date,
      columns.time,
      { title: t('export.columns.name') },
      columns.method,
      columns.reference,
      columns.received,
      columns.creditGiven,
    ],
    rows:
      rows.length > 0
        ? [...rows, { cells: totalCells, isEmphasized: true }]
        : [],
  };
}

export async function buildPartyTable(
  t: TFunction,
  {
    entries,
    totals,
    balances,
  }: { entries: ListedRow[]; totals: Totals; balances: Balances },
  job: ExportJob
): Promise<Table> {
  const columns = createColumns(t);
  const labels = createRowLabels(t);
  let balancePaise = balances.openingPaise;
  const rows = await formatEntries(entries, job, (row) => {
    balancePaise += getBalanceChange(row);
    return {
      cells: [
        labels.getDate(row),
        labels.getTime(row),
        labels.getMethod(row) || columns.creditGiven.title,
        row.upiRef ?? '',
        formatAmountCell(row, 'given'),
        formatAmountCell(row, 'received'),
        formatAmount(balancePaise),
      ],
      note: row.note,
    };
  });
  const openingCells = [
    ...['', '', t('export.pdf.openingBalance'), '', '', ''],
    formatAmount(balances.openingPaise),
  ];
  const closingCells = [
    ...['', '', t('export.pdf.closingBalance'), ''],
    formatAmount(totals.creditGiven.amountPaise),
    formatAmount(totals.received.amountPaise),
    formatAmount(balances.closingPaise),
  ];
  return {
    columns: [
      columns.date,
      columns.time,
      { title: t('export.columns.details') },
      columns.reference,
      columns.creditGiven,
      columns.received,
      columns.balance,
    ],
    rows: [
      { cells: openingCells, isEmphasized: true },
      ...rows,
      { cells: closingCells, isEmphasized: true },
    ],
  };
}

function listTotalCells(totals: Totals): string[] {
  return [
    formatCount(totals.received.count),
    ...[totals.upi, totals.cash, totals.received, totals.creditGiven].map(
      (total) => formatAmount(total.amountPaise)
    ),
  ];
}

export async function buildDayTable(
  t: TFunction,
  { entries, totals }: { entries: DayTotals[]; totals: Totals },
  job: ExportJob
): Promise<Table> {
  const { upi, cash, received, creditGiven } = createColumns(t);
  const rows = await formatEntries(entries, job, (day) => ({
    cells: [formatPeriod(t, 'day', day.range), ...listTotalCells(day.totals)],
  }));
  const totalCells = [t('export.pdf.total'), ...listTotalCells(totals)];
  return {
    columns: [
      { title: t('export.columns.date') },
      { title: t('reports.paymentCount'), width: 64, isNumeric: true },
      ...[upi, cash, received, creditGiven].map((column) => ({
        ...column,
        width: 88,
      })),
    ],
    rows:
      rows.length > 0
        ? [...rows, { cells: totalCells, isEmphasized: true }]
        : [],
  };
}
