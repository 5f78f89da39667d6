import type { Column } from 'drizzle-orm';
import type { SqlConnection, SqlValue } from '../../types/device';
import { splitIntoChunks } from '../../utils/collections';

/** Bulk reads and writes of whole records, bypassing drizzle's per-value query builder. */
export interface TableCodec<Entity> {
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

const RECORDS_PER_INSERT = 100;

export function createTableCodec<Entity extends Record<string, unknown>>(
  tableName: string,
  columnsByName: Record<keyof Entity, Column>
): TableCodec<Entity> {
  const columns = Object.values<Column>(columnsByName);
  const columnList = columns.map((column) => column.name).join(', ');
  const placeholders = `(${columns.map(() => '?').join(',')})`;

  function decodeRecord(values: SqlValue[]): Entity {
    const record: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      const value = values[index];
      record[column.name] =
        value === null ? null : column.mapFromDriverValue(value);
    });
    return record as Entity;
  }

  function encodeRecords(records: readonly Entity[]): SqlValue[] {
    const params: SqlValue[] = [];
    for (const record of records) {
      for (const column of columns) {
        const value = record[column.name];
        params.push(
          value === null ? null : (column.mapToDriverValue(value) as SqlValue)
        );
      }
    }
    return params;
  }

  return {
    async selectRecords(connection, condition, params) {
      const rows = await connection.queryRows(
        `SELECT ${columnList} FROM ${tableName} WHERE ${condition}`,
        params
      );
      return rows.map(decodeRecord);
    },
    async insertRecords(connection, records) {
      for (const chunk of splitIntoChunks(records, RECORDS_PER_INSERT)) {
        const values = chunk.map(() => placeholders).join(',');
        await connection.runStatement(
          `INSERT INTO ${tableName} (${columnList}) VALUES ${values}`,
          encodeRecords(chunk)
        );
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
