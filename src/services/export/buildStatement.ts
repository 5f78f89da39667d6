import type { TFunction } from 'i18next';
import type { Party, TimeRange } from '../../types/records';
import {
  formatDate,
  formatDateAndTime,
  formatDateRange,
} from '../../utils/dateFormat';
import { formatAmount } from '../../utils/money';
import type { CoreServices } from '../coreServices';
import { getBalanceKind } from '../ledger/balanceText';
import type { ExportJob } from './exportJob';
import type { CapturedChart, Statement, Table } from './statement';
import { listPartyFigures, listReportFigures } from './statementFigures';
import { readDays, readRows, type Summary } from './statementRecords';
import {
  buildDayTable,
  buildPartyTable,
  buildReportTable,
} from './statementTables';

export interface StatementRequest {
  /** All time when absent. */
  range?: TimeRange;
  /** The whole shop when absent. */
  party?: Pick<Party, 'id' | 'name'>;
  /** One row per day instead of one per transaction. It has no row limit. */
  isDaySummary?: boolean;
  chart?: CapturedChart;
}

async function readTable(
  { store, i18n: { t } }: CoreServices,
  { range, party, isDaySummary }: StatementRequest,
  job: ExportJob
): Promise<Summary & { table: Table }> {
  const filter = { range, partyId: party?.id };
  const reading = job.createStage(0, 0.7);
  const formatting = job.createStage(0.7, 1);
  if (isDaySummary) {
    const { summary, entries } = await readDays(store, filter, reading);
    const table = await buildDayTable(t, { ...summary, entries }, formatting);
    return { ...summary, table };
  }
  const { summary, entries } = await readRows(store, filter, reading);
  const { totals, balances } = summary;
  const table = balances
    ? await buildPartyTable(t, { entries, totals, balances }, formatting)
    : await buildReportTable(t, { entries, totals }, formatting);
  return { ...summary, table };
}

/** The party reads this too, so it names the shop where the screens say "you". */
function describeBalance(
  t: TFunction,
  name: string,
  balancePaise: number
): string {
  return t(`export.pdf.balance.${getBalanceKind(balancePaise)}`, {
    name,
    amount: formatAmount(Math.abs(balancePaise)),
  });
}

export async function buildStatement(
  core: CoreServices,
  request: StatementRequest,
  job: ExportJob
): Promise<Statement> {
  const { t } = core.i18n;
  const { range, party, isDaySummary, chart } = request;
  const { totals, balances, table } = await readTable(core, request, job);
  const now = core.device.clock.getTime();
  const subject =
    party && balances
      ? {
          title: t('export.pdf.partyTitle', { name: party.name }),
          figureGroups: listPartyFigures(t, totals, balances),
          remark: describeBalance(t, party.name, balances.closingPaise),
        }
      : {
          title: t(
            isDaySummary ? 'export.daySummary' : 'export.pdf.reportTitle'
          ),
          figureGroups: listReportFigures(t, totals),
        };
  return {
    ...subject,
    shopName: core.settings.getState().shopName || t('common.appName'),
    period: range
      ? formatDateRange(t, range)
      : t('export.pdf.allEntries', { date: formatDate(t, now) }),
    chart,
    table,
    emptyMessage: t('export.pdf.noEntries'),
    footer: t('export.pdf.footer', { time: formatDateAndTime(t, now) }),
    formatPageNumber: (pageNumber, pageCount) =>
      t('export.pdf.pageNumber', { pageNumber, pageCount }),
  };
}
