import type { SqlConnection } from '../../types/device';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>
): Promise<Result> {
  await connection.runStatement('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.runStatement('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.runStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
