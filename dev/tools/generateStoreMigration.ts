import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/services/store/migrations';

execFileSync(
  'drizzle-kit',
  [
    'generate',
    '--dialect=sqlite',
    '--schema=src/services/store/schema.ts',
    `--out=${MIGRATIONS_DIRECTORY}`,
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' }
);

// Metro cannot import .sql files, so the app loads their statements from one JSON file.
const migrations = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/bundle.json`,
  `${JSON.stringify(migrations, null, 2)}\n`
);
