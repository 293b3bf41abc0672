import { insertCities, lockCityImport, vacuumCities } from '../../models/cityModel.js';
import { foldName } from './foldName.js';

const BATCH_SIZE = 5000;
const PROGRESS_INTERVAL = 25_000;
// "Porto" is an alternate name of the larger Bordeaux, and "Roma" the primary name of several small towns.
const ALTERNATE_NAME_FACTOR = 1 / 40;

function getNameRows({ id, name, asciiName, alternateNames, population }) {
  const primaryNames = [name, asciiName].map(foldName);
  return [...new Set([...primaryNames, ...alternateNames.map(foldName)])]
    .filter(Boolean)
    .map((foldedName) => ({
      name: foldedName,
      cityId: id,
      weight: (population + 1) * (primaryNames.includes(foldedName) ? 1 : ALTERNATE_NAME_FACTOR),
    }));
}

async function* groupIntoBatches(records) {
  let batch = [];
  for await (const record of records) {
    if (batch.push(record) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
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
  for await (const batch of groupIntoBatches(cities)) {
    const cityRows = batch.map(({ asciiName, alternateNames, ...city }) => city);
    await insertCities(client, cityRows, batch.flatMap(getNameRows));
    cityCount += batch.length;
    if (cityCount % PROGRESS_INTERVAL === 0) reportProgress(`Importing cities: ${cityCount}`);
  }
  await client.query('COMMIT');
  await vacuumCities(client);
  reportProgress(`Imported ${cityCount} cities`);
}
