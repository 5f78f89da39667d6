import type { SqlValue } from '../../types/device';
import { convertToAsciiDigits } from '../../utils/digits';
import { createNameKey } from '../../utils/names';
import { compareNames, getComparableWords } from '../grouping/nameAgreement';
import type { Store } from '../store/store';
import { BALANCE_SQL, PARTIES_WITH_BALANCES_SQL } from './balances';

export const PARTY_PAGE_SIZE = 50;
export const PARTY_SORTS = ['amount', 'age', 'name'] as const;
export type PartySort = (typeof PARTY_SORTS)[number];

export interface PartySummary {
  id: string;
  name: string;
  phone: string | null;
  balancePaise: number;
  /** The time of the newest entry, or of the party's creation when it has none. */
  lastActivityAt: number;
}

interface PartyListRequest {
  search: string;
  sort: PartySort;
  limit?: number;
}

interface Condition {
  sql: string;
  params: SqlValue[];
}

const ORDER_SQL: Record<PartySort | 'recent', string> = {
  // Parties that owe, then parties that the shop owes, then settled ones.
  amount: 'balance > 0 DESC, abs(balance) DESC, name COLLATE NOCASE',
  age: 'balance > 0 DESC, balance = 0, lastActivityAt',
  name: 'name COLLATE NOCASE',
  recent: 'lastActivityAt DESC',
};
const MIN_NAME_WORD_LENGTH = 3;
const MAX_SIMILAR_CANDIDATES = 200;
const MOBILE_NUMBER_LENGTH = 10;

async function selectSummaries(
  store: Store,
  { sql, params }: Condition,
  order: keyof typeof ORDER_SQL,
  limit: number
): Promise<PartySummary[]> {
  const rows = await store.read(({ connection }) =>
    connection.queryRows(
      `SELECT id, name, phone, ${BALANCE_SQL} AS balance,
         coalesce((SELECT max(occurredAt) FROM transaction_rows WHERE partyId = parties.id), createdAt) AS lastActivityAt
       FROM ${PARTIES_WITH_BALANCES_SQL} WHERE deletedAt IS NULL AND (${sql})
       ORDER BY ${ORDER_SQL[order]}, id LIMIT ?`,
      [...params, limit]
    )
  );
  return rows.map(([id, name, phone, balancePaise, lastActivityAt]) => ({
    id: String(id),
    name: String(name),
    phone: phone === null ? null : String(phone),
    balancePaise: Number(balancePaise),
    lastActivityAt: Number(lastActivityAt),
  }));
}

function buildNameCondition(
  words: readonly string[],
  operator: 'AND' | 'OR'
): Condition {
  const wordTests = words.map(() => 'instr(nameKey, ?)').join(` ${operator} `);
  return {
    sql: `id IN (SELECT partyId FROM party_names WHERE ${wordTests})`,
    params: words.map(createNameKey),
  };
}

/** Matches every word, in any order, within one of a party's names, or digits within its phone. */
function buildSearchCondition(search: string): Condition {
  const words = search.split(/\s+/).filter((word) => word !== '');
  if (words.length === 0) {
    return { sql: 'TRUE', params: [] };
  }
  const byName = buildNameCondition(words, 'AND');
  const digits = convertToAsciiDigits(search).replace(/[\s+-]/g, '');
  if (!/^\d+$/.test(digits)) {
    return byName;
  }
  return {
    sql: `${byName.sql} OR instr(replace(replace(phone, ' ', ''), '-', ''), ?)`,
    params: [...byName.params, digits.slice(-MOBILE_NUMBER_LENGTH)],
  };
}

export function listParties(
  store: Store,
  { search, sort, limit = PARTY_PAGE_SIZE }: PartyListRequest
): Promise<PartySummary[]> {
  return selectSummaries(store, buildSearchCondition(search), sort, limit);
}

/** Finds "Ravi" and "Kumar Ravi" for the bank's "RAVI KUMAR S". */
async function listSimilarParties(
  store: Store,
  payerName: string
): Promise<PartySummary[]> {
  const payerWords = getComparableWords(payerName);
  const fullWords = payerWords.filter(
    (word) => word.length >= MIN_NAME_WORD_LENGTH
  );
  if (fullWords.length === 0) {
    return [];
  }
  const candidates = await selectSummaries(
    store,
    buildNameCondition(fullWords, 'OR'),
    'recent',
    MAX_SIMILAR_CANDIDATES
  );
  return candidates.filter(
    ({ name }) => compareNames(payerWords, getComparableWords(name)) === 'agree'
  );
}

export interface SuggestionRequest {
  search: string;
  /** While `search` is blank, parties with a name like this one come first. */
  payerName?: string;
  limit: number;
}

/** Returns the parties that match, most recently active first. */
export async function suggestParties(
  store: Store,
  { search, payerName = '', limit }: SuggestionRequest
): Promise<PartySummary[]> {
  const nameKey = createNameKey(search);
  // An exact match must not be crowded out by longer names that contain it.
  const preferred =
    nameKey === ''
      ? await listSimilarParties(store, payerName)
      : await selectSummaries(
          store,
          {
            sql: 'id IN (SELECT partyId FROM party_names WHERE nameKey = ?)',
            params: [nameKey],
          },
          'recent',
          limit
        );
  const recent = await selectSummaries(
    store,
    buildSearchCondition(search),
    'recent',
    limit
  );
  const preferredIds = new Set(preferred.map(({ id }) => id));
  return [
    ...preferred,
    ...recent.filter(({ id }) => !preferredIds.has(id)),
  ].slice(0, limit);
}
