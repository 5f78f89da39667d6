import type { Column } from 'drizzle-orm';
import type { SqlConnection, SqlValue } from '../../types/device';
import { memoizeByString } from '../../utils/memoize';

/** Bulk reads and writes of whole records, bypassing drizzle's per-value query builder. */
export interface TableCodec<Entity> {
  /** `condition` stays prepared, so its values belong in `params`. */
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

type FieldValue = SqlValue | boolean | string[];

/** Any number of records is inserted with these few prepared statements. */
const RECORDS_PER_INSERT = [50, 10, 3, 1];

export function createTableCodec<Entity extends Record<string, FieldValue>>(
  tableName: string,
  columnsByName: Record<keyof Entity, Column>
): TableCodec<Entity> {
  const columns = Object.values<Column>(columnsByName);
  const columnNames = columns.map((column) => column.name);
  const placeholders = `(${columns.map(() => '?').join()})`;
  // A failure ends the transaction anyway, and OR ROLLBACK spares SQLite a statement journal.
  const inserts = RECORDS_PER_INSERT.map((recordCount) => ({
    recordCount,
    sql: `INSERT OR ROLLBACK INTO ${tableName} (${columnNames.join()}) VALUES ${Array(recordCount).fill(placeholders).join()}`,
  }));
  // One JSON text crosses from native code once, where rows would cross value by value.
  const getSelectQuery = memoizeByString(
    (condition) =>
      `SELECT json_group_array(json_array(${columnNames.join()}))
       FROM (SELECT * FROM ${tableName} WHERE ${condition})`
  );

  // Copying this and filling it in is much faster than adding properties.
  const blankRecord = Object.fromEntries(
    columnNames.map((name) => [name, null])
  );

  function decodeRecord(values: SqlValue[]): Entity {
    const record: Record<string, unknown> = { ...blankRecord };
    columns.forEach((column, index) => {
      if (values[index] !== null) {
        record[column.name] = column.mapFromDriverValue(values[index]);
      }
    });
    return record as Entity;
  }

  /** Stores a boolean as 0 or 1 and an array as JSON text, as drizzle does. */
  function encodeRecords(records: readonly Entity[]): SqlValue[] {
    const params = new Array<SqlValue>(records.length * columns.length);
    let index = 0;
    for (const record of records) {
      for (const name of columnNames) {
        const value = record[name] ?? null;
        if (typeof value === 'boolean') {
          params[index++] = Number(value);
        } else if (typeof value === 'object' && value !== null) {
          params[index++] = JSON.stringify(value);
        } else {
          params[index++] = value;
        }
      }
    }
    return params;
  }

  return {
    async selectRecords(connection, condition, params) {
      const json = await connection.queryValue(
        getSelectQuery(condition),
        params
      );
      const rows: SqlValue[][] = JSON.parse(String(json));
      return rows.map(decodeRecord);
    },
    async insertRecords(connection, records) {
      let start = 0;
      for (const { recordCount, sql } of inserts) {
        for (; start + recordCount <= records.length; start += recordCount) {
          await connection.runStatement(
            sql,
            encodeRecords(records.slice(start, start + recordCount))
          );
        }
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
