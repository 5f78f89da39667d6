import { exitWithError } from './exitWithError';
import { createDatabase } from './postgres/database';
import { advanceAllEpochs } from './postgres/recordStore';
import { databaseSettingsSchema, readSettings } from './settings';

/** Makes every phone upload its records again, which recovers those that a restored backup lacks. */
async function markDatabaseRestored(): Promise<void> {
  const settings = readSettings(databaseSettingsSchema, process.env);
  const database = createDatabase(settings.DATABASE_URL);
  const accountCount = await advanceAllEpochs(database, Date.now());
  await database.$client.end();
  console.log(`Accounts whose phones will upload again: ${accountCount}`);
}

markDatabaseRestored().catch((error) =>
  exitWithError('Cannot mark the database as restored', error)
);
