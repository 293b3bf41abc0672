const CITY_COLUMNS = `
  cities.id, cities.name, region, region_code AS "regionCode", country_code AS "countryCode",
  lat, lon, population, time_zone AS "timeZone"`;
// The predicate of the partial indexes in migrations/001_cities.sql.
const IS_PROMINENT = 'weight >= 20000';

function toColumnArrays(rows, keys) {
  return keys.map((key) => rows.map((row) => row[key]));
}

/** Joins `namesQuery`, which selects `name`, `city_id` and `weight` from city_names, to its cities. */
async function findMatches(database, namesQuery, values) {
  const { rows } = await database.query(
    `SELECT ${CITY_COLUMNS}, matches.name AS "matchedName", weight
     FROM (${namesQuery}) AS matches JOIN cities ON cities.id = city_id
     ORDER BY weight DESC, cities.id`,
    values,
  );
  return rows;
}

export function findCitiesByNames(database, names, limit = null) {
  const namesQuery = 'SELECT * FROM city_names WHERE name = ANY($1) ORDER BY weight DESC LIMIT $2';
  return findMatches(database, namesQuery, [names, limit]);
}

export function findCitiesByPrefix(database, prefix, { isProminentOnly, limit }) {
  return findMatches(
    database,
    `SELECT * FROM city_names WHERE name >= $1 AND name < $2 ${isProminentOnly ? `AND ${IS_PROMINENT}` : ''}
     ORDER BY weight DESC LIMIT $3`,
    [prefix, `${prefix}\u{10ffff}`, limit],
  );
}

export function findCitiesBySimilarity(database, name, limit) {
  return findMatches(
    database,
    `SELECT name, city_id, similarity(name, $1) * ln(weight) AS weight
     FROM city_names WHERE name % $1 AND ${IS_PROMINENT} ORDER BY 3 DESC LIMIT $2`,
    [name, limit],
  );
}

/** Returns the `limit` nearest and the `limit` most populous settlements in a box around `{ lat, lon }`. */
export async function findSettlementsAround(database, { lat, lon }, { latRange, lonRange, limit }) {
  const { rows } = await database.query(
    `WITH nearby AS (
       SELECT ${CITY_COLUMNS}, ((lat - $1) / $3) ^ 2 + ((lon - center_lon) / $4) ^ 2 AS "squaredDistance"
       FROM unnest($2::float8[]) AS center_lon
       JOIN cities ON point(lon, lat) <@ box(point(center_lon - $4, $1::float8 - $3), point(center_lon + $4, $1 + $3))
       WHERE is_settlement
     )
     (SELECT * FROM nearby ORDER BY "squaredDistance" LIMIT $5)
     UNION ALL (SELECT * FROM nearby ORDER BY population DESC LIMIT $5)`,
    // The shifted copies of the box cover the far side of the antimeridian.
    [lat, [lon - 360, lon, lon + 360], latRange, lonRange, limit],
  );
  return rows;
}

/** Blocks other importers until the transaction ends, then reports whether an import has committed. */
export async function lockCityImport(transaction) {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('city_import'))`);
  const { rowCount } = await transaction.query('SELECT FROM cities LIMIT 1');
  return { isImported: rowCount > 0 };
}

export async function insertCities(transaction, { cities, searchKeys }) {
  await transaction.query(
    `WITH inserted_cities AS (
       INSERT INTO cities
       SELECT * FROM json_to_recordset($1) AS city(
         id int, name text, "regionCode" text, region text, "countryCode" text,
         lat float8, lon float8, population int, "timeZone" text, "isSettlement" boolean
       )
     )
     INSERT INTO city_names SELECT * FROM unnest($2::text[], $3::int[], $4::real[])`,
    [JSON.stringify(cities), ...toColumnArrays(searchKeys, ['name', 'cityId', 'weight'])],
  );
}

/** Collects planner statistics and enables index-only scans. Cannot run in a transaction. */
export async function vacuumCities(client) {
  await client.query('VACUUM ANALYZE cities, city_names');
}
