import type { Column } from 'drizzle-orm';
import type { SqlConnection, SqlValue } from '../../types/device';

/** Bulk reads and writes of whole records, bypassing drizzle's per-value query builder. */
export interface TableCodec<Entity> {
  /** Returns an object with every column null. Filling it is much faster than adding properties. */
  createBlankRecord(): object;
  selectRecords(
    connection: SqlConnection,
    condition: string,
    params: SqlValue[]
  ): Promise<Entity[]>;
  insertRecords(
    connection: SqlConnection,
    records: readonly Entity[]
  ): Promise<void>;
  deleteRecords(
    connection: SqlConnection,
    column: keyof Entity & string,
    values: readonly SqlValue[]
  ): Promise<void>;
}

export function createTableCodec<Entity extends Record<string, unknown>>(
  tableName: string,
  columnsByName: Record<keyof Entity, Column>
): TableCodec<Entity> {
  const columns = Object.values<Column>(columnsByName);
  const columnNames = columns.map((column) => column.name);
  const blankRecord = Object.fromEntries(
    columnNames.map((name) => [name, null])
  );
  const createBlankRecord = (): Record<string, unknown> => ({ ...blankRecord });
  // One JSON parameter keeps the statement short and crosses into native code once.
  // `->>` stores a boolean as 0 or 1 and an array as JSON text, as drizzle does.
  const insertStatement = `INSERT INTO ${tableName} (${columnNames.join()})
    SELECT ${columnNames.map((_name, index) => `value ->> '$[${index}]'`).join()} FROM jsonb_each(?)`;

  function decodeRecord(values: SqlValue[]): Entity {
    const record = createBlankRecord();
    columns.forEach((column, index) => {
      if (values[index] !== null) {
        record[column.name] = column.mapFromDriverValue(values[index]);
      }
    });
    return record as Entity;
  }

  return {
    createBlankRecord,
    async selectRecords(connection, condition, params) {
      const rows = await connection.queryRows(
        `SELECT ${columnNames.join()} FROM ${tableName} WHERE ${condition}`,
        params
      );
      return rows.map(decodeRecord);
    },
    async insertRecords(connection, records) {
      if (records.length > 0) {
        const rows = records.map((record) =>
          columnNames.map((name) => record[name])
        );
        await connection.runStatement(insertStatement, [JSON.stringify(rows)]);
      }
    },
    async deleteRecords(connection, column, values) {
      if (values.length > 0) {
        await connection.runStatement(
          `DELETE FROM ${tableName} WHERE ${column} IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(values)]
        );
      }
    },
  };
}
