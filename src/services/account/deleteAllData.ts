import { SPOKEN_IDS_KEY } from '../alerts/alertJournal';
import { DEVICE_ID_KEY } from '../coreServices';
import type { Services } from '../createServices';
import { DEFAULT_SETTINGS } from '../settings/settingsStore';
import { writeMetadata } from '../store/metadataTable';
import { clearDirtyQueue } from '../sync/dirtyQueue';

async function eraseStore({ store, deviceId }: Services): Promise<void> {
  await store.write(async (database) => {
    const { connection } = database;
    // Every table but the bundled rules, so that a table added later is erased too.
    const tables = await connection.queryRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'parser_rules'"
    );
    // Without its triggers, SQLite empties a table at once and not row by row.
    const triggers = await connection.queryRows(
      "SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'"
    );
    for (const [triggerName] of triggers) {
      await connection.runStatement(`DROP TRIGGER ${triggerName}`);
    }
    for (const [tableName] of tables) {
      await connection.runStatement(`DELETE FROM ${tableName}`);
    }
    for (const [, createStatement] of triggers) {
      await connection.runStatement(String(createStatement));
    }
    await writeMetadata(database, DEVICE_ID_KEY, deviceId);
  });
  await store.compact();
}

/** Signs out first, so that no deletion is pushed and nothing is pulled back. Keeps the languages. */
export async function deleteAllData(services: Services): Promise<void> {
  const { accounts, sync, smsImporter, settings, device } = services;
  await accounts.signOut();
  await sync.runBetweenSyncs(() =>
    smsImporter.runBetweenImports(async () => {
      const dataDeletedAt = device.clock.getTime();
      await settings.updateSettings({ dataDeletedAt });
      await device.eventQueue.clearEvents();
      await device.fileSystem.clearExportCache();
      await clearDirtyQueue(device.keyValueStorage);
      await eraseStore(services);
      await device.keyValueStorage.removeItem(SPOKEN_IDS_KEY);
      smsImporter.resetProgress();
      const { language, voiceLang } = settings.getState();
      await settings.updateSettings({
        ...DEFAULT_SETTINGS,
        language,
        voiceLang,
        dataDeletedAt,
      });
    })
  );
}
