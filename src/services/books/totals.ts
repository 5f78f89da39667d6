import type { SqlValue } from '../../types/device';
import type { UpiApp } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import type { Store } from '../store/store';
import { buildFilterCondition, type RowFilter } from './rowFilter';

export interface Total {
  amountPaise: number;
  count: number;
}

/** The figures behind Home, Transactions, Reports and the exports. */
export interface Totals {
  /** UPI plus cash. */
  received: Total;
  upi: Total;
  cash: Total;
  creditGiven: Total;
  /** Money received per app, largest first. `none` is cash. */
  byApp: (Total & { upiApp: UpiApp })[];
}

function sumTotals(totals: readonly Total[]): Total {
  return totals.reduce(
    (sum, total) => ({
      amountPaise: sum.amountPaise + total.amountPaise,
      count: sum.count + total.count,
    }),
    { amountPaise: 0, count: 0 }
  );
}

/** `sums` holds one `[direction, upiApp, amountPaise, count]` per direction and app. */
function buildTotals(sums: readonly SqlValue[][]): Totals {
  const totals = sums.map(([direction, upiApp, amountPaise, count]) => ({
    direction,
    upiApp: upiApp as UpiApp,
    amountPaise: Number(amountPaise),
    count: Number(count),
  }));
  const byApp = totals
    .filter((total) => total.direction === 'received' && total.count > 0)
    .map(({ upiApp, amountPaise, count }) => ({ upiApp, amountPaise, count }))
    .sort((left, right) => right.amountPaise - left.amountPaise);
  return {
    received: sumTotals(byApp),
    upi: sumTotals(byApp.filter((total) => total.upiApp !== 'none')),
    cash: sumTotals(byApp.filter((total) => total.upiApp === 'none')),
    creditGiven: sumTotals(
      totals.filter((total) => total.direction === 'given')
    ),
    byApp,
  };
}

/** Adds whole UTC days from `day_totals` to the rows of the partial day at each end. */
export async function getTotals(
  store: Store,
  filter: RowFilter
): Promise<Totals> {
  const { range } = filter;
  if (!range || filter.search || filter.partyId || filter.upiApp) {
    const { sql, params } = buildFilterCondition(filter);
    return buildTotals(
      await store.read(({ connection }) =>
        connection.queryRows(
          `SELECT direction, upiApp, sum(amountPaise), count(*) FROM transaction_rows WHERE ${sql} GROUP BY direction, upiApp`,
          params
        )
      )
    );
  }
  const firstDay = Math.ceil(range.from / DAY_MS);
  const endDay = Math.max(firstDay, Math.floor(range.to / DAY_MS));
  const partialDay =
    'SELECT direction, upiApp, amountPaise, 1 FROM transaction_rows WHERE occurredAt >= ? AND occurredAt < ?';
  const sums = await store.read(({ connection }) =>
    connection.queryRows(
      `SELECT direction, upiApp, sum(amountPaise), sum(rowCount) FROM (
         SELECT direction, upiApp, amountPaise, rowCount FROM day_totals WHERE utcDay >= ? AND utcDay < ?
         UNION ALL ${partialDay} UNION ALL ${partialDay}
       ) GROUP BY direction, upiApp`,
      [
        firstDay,
        endDay,
        range.from,
        Math.min(firstDay * DAY_MS, range.to),
        endDay * DAY_MS,
        range.to,
      ]
    )
  );
  return buildTotals(sums);
}
