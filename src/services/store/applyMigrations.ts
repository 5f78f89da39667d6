import type { SqlConnection } from '../../types/device';
import bundledMigrations from './migrations/bundle.json';
import { runInTransaction } from './runInTransaction';
import { StoreOpenError } from './storeErrors';

/** Applies all pending migrations in one transaction, so a failure leaves the file as it was. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[][] = bundledMigrations
): Promise<void> {
  const [versionRow] = await connection.queryRows('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new StoreOpenError(
      'newerVersion',
      `user_version=${storedVersion} exceeds ${migrations.length}`
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }
  try {
    await runInTransaction(connection, async () => {
      for (const statement of migrations.slice(storedVersion).flat()) {
        await connection.runStatement(statement);
      }
      await connection.runStatement(
        `PRAGMA user_version = ${migrations.length}`
      );
    });
  } catch (error) {
    throw new StoreOpenError('migrationFailed', error);
  }
}
