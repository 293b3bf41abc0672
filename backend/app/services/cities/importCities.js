import { insertCities, lockCityImport, vacuumCities } from '../../models/cityModel.js';
import { getSearchKeys } from './searchKeys.js';

const BATCH_SIZE = 5000;
const PROGRESS_INTERVAL = 25_000;

async function* groupIntoBatches(records) {
  let batch = { cities: [], searchKeys: [] };
  for await (const record of records) {
    const { asciiName, alternateNames, isCapital, ...city } = record;
    batch.searchKeys.push(...getSearchKeys(record));
    if (batch.cities.push(city) < BATCH_SIZE) continue;
    yield batch;
    batch = { cities: [], searchKeys: [] };
  }
  if (batch.cities.length > 0) yield batch;
}

/** Imports `cities` in one transaction, unless already done. After a failure, closing `client` rolls back. */
export async function importCities({ client, cities, reportProgress }) {
  await client.query('BEGIN');
  const { isImported } = await lockCityImport(client);
  if (isImported) {
    await client.query('COMMIT');
    return;
  }
  reportProgress('Importing cities from GeoNames (first start only)');
  let cityCount = 0;
  const batches = groupIntoBatches(cities);
  let { value: batch } = await batches.next();
  while (batch) {
    cityCount += batch.cities.length;
    // The next batch is parsed while PostgreSQL inserts this one.
    [, { value: batch }] = await Promise.all([insertCities(client, batch), batches.next()]);
    if (cityCount % PROGRESS_INTERVAL === 0) reportProgress(`Importing cities: ${cityCount}`);
  }
  await client.query('COMMIT');
  await vacuumCities(client);
  reportProgress(`Imported ${cityCount} cities`);
}
