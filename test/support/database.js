import { randomBytes } from 'node:crypto';
import { withConnection } from '../../backend/app/database.js';
import { prepareDatabase } from '../../backend/app/prepareDatabase.js';
import { readGeoNamesCities } from '../../backend/app/services/cities/geoNames.js';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  withAdminConnection,
} from '../../dev/backend/localDatabase.js';

const MAJOR_CITY_POPULATION = 30_000;

async function* readCities(selection) {
  if (selection === 'none') return;
  for await (const city of readGeoNamesCities()) {
    if (selection === 'all' || city.population >= MAJOR_CITY_POPULATION) yield city;
  }
}

/** Creates a uniquely named database with no tables, on the server that DATABASE_URL names or the local one. */
export async function createEmptyDatabase() {
  const name = `noonring_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(url);
  return {
    url,
    query: async (statement, values) =>
      (await withConnection(url, (client) => client.query(statement, values))).rows,
    drop: () => withAdminConnection((client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

/** Creates a migrated database. `cities` is 'none', 'major' (population of 30,000 or more) or 'all'. */
export async function createTestDatabase({ cities = 'none' } = {}) {
  const database = await createEmptyDatabase();
  await prepareDatabase({ url: database.url, cities: readCities(cities), reportProgress() {} });
  return database;
}
