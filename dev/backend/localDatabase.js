import { withConnection } from '../../backend/app/database.js';
import { CommandError } from '../../backend/app/errors.js';
import { parseSettings } from '../../backend/app/settings.js';

// With no host or user in the URL, pg reads PGHOST, PGPORT, PGUSER and PGPASSWORD, and defaults to localhost.
const DEFAULT_URL = 'postgres:///noonring_dev';

/** Returns DATABASE_URL or the local default, pointed at `databaseName` if one is given. */
export function getDatabaseUrl(databaseName) {
  const environment = { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_URL };
  const url = new URL(parseSettings(environment, ['DATABASE_URL']).DATABASE_URL);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `callback` with a client of the server's `postgres` database. */
export function withAdminConnection(callback) {
  return withConnection(getDatabaseUrl('postgres'), callback);
}

export function createDatabaseIfMissing(url) {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return withAdminConnection(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount > 0) return;
    await client
      .query(`CREATE DATABASE ${client.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
      .catch((error) => {
        throw new CommandError(
          `Cannot create database "${name}" (${error.message}). Set DATABASE_URL to a role with CREATEDB.`,
        );
      });
  });
}
