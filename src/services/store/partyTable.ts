import { getTableColumns } from 'drizzle-orm';
import type { Party } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import { createNameKey } from '../../utils/names';
import { parties, partyNames } from './schema';
import type { Database } from './store';
import { createTableCodec } from './tableCodec';

export const partyCodec = createTableCodec<typeof parties.$inferSelect>(
  'parties',
  getTableColumns(parties)
);
const nameCodec = createTableCodec<typeof partyNames.$inferSelect>(
  'party_names',
  getTableColumns(partyNames)
);

/** Includes deleted parties. */
export function findPartiesByIds(
  { connection }: Database,
  ids: readonly string[]
): Promise<Party[]> {
  return partyCodec.selectRecords(
    connection,
    'id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)]
  );
}

/** Removes parties for good. The owner's delete sets `deletedAt` instead. */
export async function removeParties(
  { connection }: Database,
  ids: readonly string[]
): Promise<void> {
  await partyCodec.deleteRecords(connection, 'id', ids);
  await nameCodec.deleteRecords(connection, 'partyId', ids);
}

/** The only write path for parties: inserts or replaces `records` by id. Call it inside `Store.write`. */
export async function saveParties(
  database: Database,
  records: readonly Party[]
): Promise<void> {
  const ids = records.map((party) => party.id);
  const names = records
    .filter((party) => party.deletedAt === null)
    .flatMap((party) => {
      const nameKeys = new Set(
        [party.name, ...party.rememberedNames].map(createNameKey)
      );
      return [...nameKeys]
        .filter((nameKey) => nameKey !== '')
        .map((nameKey) => ({ nameKey, partyId: party.id }));
    });
  await removeParties(database, ids);
  await partyCodec.insertRecords(database.connection, records);
  await nameCodec.insertRecords(database.connection, names);
}

export interface NameMatch {
  nameKey: string;
  partyId: string;
  createdAt: number;
}

/** Returns, per name key, the parties that have it as their name or a remembered name. */
export async function findPartiesByNameKeys(
  { connection }: Database,
  nameKeys: readonly string[]
): Promise<Map<string, NameMatch[]>> {
  const json = await connection.queryValue(
    `SELECT json_group_array(json_object('nameKey', nameKey, 'partyId', partyId, 'createdAt', createdAt))
     FROM party_names JOIN parties ON parties.id = partyId
     WHERE nameKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(nameKeys)]
  );
  const matches: NameMatch[] = JSON.parse(String(json));
  return groupByKey(matches, (match) => match.nameKey);
}
