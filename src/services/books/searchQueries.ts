import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../store/store';
import { ROWS_BY_PARTY } from './rowSources';
import type { SearchTerms } from './searchTerms';

/** Beyond this many matches, a scan in time order fills a page sooner than sorting them all. */
const MAX_RARE_MATCH_COUNT = 2000;
/** Beyond this many payers, scanning costs less than seeking to the rows of each. */
const MAX_PAYER_COUNT = 4000;

// `instr` has no wildcards, so `%` and `_` stay text.
function buildNameKeyCondition({ nameKey, isShortNumber }: SearchTerms): SQL {
  const containsKey = sql`instr(nameKey, ${nameKey})`;
  return isShortNumber
    ? sql`(${containsKey} AND ' ' || nameKey || ' ' GLOB ${`*[^0-9]${nameKey}[^0-9]*`})`
    : containsKey;
}

function buildPartyIdQuery(terms: SearchTerms): SQL {
  return sql`SELECT partyId FROM party_names WHERE ${buildNameKeyCondition(terms)}`;
}

/** Matches the payer or the linked party, in `transaction_rows` and in `payer_totals`. */
export function buildNameCondition(terms: SearchTerms): SQL {
  return sql`(${buildNameKeyCondition(terms)} OR (partyId <> '' AND partyId IN (${buildPartyIdQuery(terms)})))`;
}

/**
 * Selects the rows whose reference ends with `reference` (4 characters or more) or starts
 * with it (6 or more, because the first digits encode the date).
 */
function buildReferenceQuery(reference: string): SQL {
  const bySuffix = sql`SELECT groupId FROM transaction_rows INDEXED BY rows_by_reference_suffix
    WHERE referenceSuffix = substr(${reference}, -4)
      AND lower(substr(upiRef, ${-reference.length})) = ${reference}`;
  const byPrefix = sql`SELECT groupId FROM transactions INDEXED BY transactions_by_reference
    WHERE length(${reference}) >= 6 AND upiRef COLLATE NOCASE BETWEEN ${reference} AND ${`${reference}~`}`;
  return sql`${bySuffix} UNION ALL ${byPrefix}`;
}

export function buildSearchCondition(terms: SearchTerms): SQL {
  const { amountPaise, reference } = terms;
  const alternatives = [buildNameCondition(terms)];
  if (amountPaise !== null) {
    alternatives.push(sql`amountPaise = ${amountPaise}`);
  }
  if (reference !== null) {
    alternatives.push(sql`groupId IN (${buildReferenceQuery(reference)})`);
  }
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** Returns `item` for each row of `query` as a JSON array, or null when there are more than `maxCount`. */
async function selectFewItems(
  { orm }: Database,
  item: SQL,
  query: SQL,
  maxCount: number
): Promise<string | null> {
  const [row] = await orm.values<[string]>(
    sql`SELECT json_group_array(${item}) FROM (${query} LIMIT ${maxCount + 1}) HAVING count(*) <= ${maxCount}`
  );
  return row?.[0] ?? null;
}

/** Returns a FROM clause of all the rows that match `terms`, or null when there are many. */
export async function findRareMatches(
  database: Database,
  terms: SearchTerms
): Promise<SQL | null> {
  const { amountPaise, reference } = terms;
  // Cheapest first: the limit ends the query early.
  const queries = [
    ...(amountPaise === null
      ? []
      : [
          // A `groupId` is the `localId` of a sighting with the row's amount.
          sql`SELECT localId AS groupId FROM transactions WHERE amountPaise = ${amountPaise}`,
        ]),
    ...(reference === null ? [] : [buildReferenceQuery(reference)]),
    sql`SELECT groupId FROM (${buildPartyIdQuery(terms)}) CROSS JOIN ${ROWS_BY_PARTY} USING (partyId)`,
    sql`SELECT groupId FROM (SELECT DISTINCT nameKey FROM payer_totals WHERE ${buildNameKeyCondition(terms)})
        CROSS JOIN transaction_rows INDEXED BY rows_by_name USING (nameKey)`,
  ];
  const groupIds = await selectFewItems(
    database,
    sql`groupId`,
    sql.join(queries, sql` UNION ALL `),
    MAX_RARE_MATCH_COUNT
  );
  return groupIds === null
    ? null
    : sql`(SELECT * FROM transaction_rows NOT INDEXED
           WHERE groupId IN (SELECT value FROM json_each(${groupIds})))`;
}

/** Returns the JSON of each matching payer's `[category, nameKey, partyId]`, or null when there are many. */
export function findFewPayers(
  database: Database,
  terms: SearchTerms
): Promise<string | null> {
  return selectFewItems(
    database,
    sql`json_array(category, nameKey, nullif(partyId, ''))`,
    sql`SELECT * FROM payer_totals WHERE ${buildNameCondition(terms)}`,
    MAX_PAYER_COUNT
  );
}
