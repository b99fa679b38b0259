import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import knex from 'knex';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const MIGRATION_LOCK_ID = 1;

// Uses its own connections, which have no query timeout. The advisory lock
// serializes processes that start at the same time.
export async function migrateDatabase(databaseUrl) {
  const database = knex({
    client: 'pg',
    connection: { connectionString: databaseUrl },
  });
  try {
    await database.transaction(async transaction => {
      await transaction.raw('select pg_advisory_xact_lock(?)', [
        MIGRATION_LOCK_ID,
      ]);
      await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
      await runMigrations({
        connectionString: databaseUrl,
        logger: new Logger(() => () => {}),
      });
    });
  } finally {
    await database.destroy();
  }
}
