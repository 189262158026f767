import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationDirectory = 'src/storage/migrations';

// Metro cannot import .sql files, so the app reads the statements from one JSON file.
const migrations = readMigrationFiles({ migrationsFolder: migrationDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationDirectory}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
