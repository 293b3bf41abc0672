import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import { withConnection } from './database.js';
import { importCities } from './services/cities/importCities.js';

/**
 * Applies pending migrations, then imports `cities` (an iterable of GeoNames records) unless an earlier
 * start did. Advisory locks make instances that start together wait for each other.
 */
export function prepareDatabase({ url, cities, reportProgress }) {
  return withConnection(url, async (client) => {
    const migrations = await runMigrations({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log() {},
    });
    migrations.forEach(({ name }) => reportProgress(`Applied migration ${name}`));
    await importCities({ client, cities, reportProgress });
  });
}
