import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { citySchema } from '@noonring/core';
import * as v from 'valibot';
import { assertError, setUpTestFile } from './support/fixtures.js';

const { database, startApi } = await setUpTestFile({ cities: 'all' });
const api = await startApi({ after });

const getCityUv = (text) => api.get(`/uv?city=${encodeURIComponent(text)}`);

async function getSuggestions(text) {
  const { body } = await api.get(`/cities?query=${encodeURIComponent(text)}`);
  return v.parse(v.array(citySchema), body);
}

function getLabel({ name, region, country }) {
  return `${name}, ${country === 'United States' ? region : country}`;
}

test('imports the whole GeoNames set, in time zones that Node knows', async () => {
  assert.deepEqual(await database.query('SELECT count(*)::int FROM cities'), [{ count: 199_568 }]);
  for (const { timeZone } of await database.query('SELECT DISTINCT time_zone AS "timeZone" FROM cities')) {
    assert.doesNotThrow(() => new Intl.DateTimeFormat('en', { timeZone }));
  }
});

for (const [expectedLabel, ...spellings] of [
  ['São Paulo, Brazil', 'sao paulo', ' SÃO   PAULO ', 'Sa\u0303o Paulo, Brasil'],
  ['Munich, Germany', 'MÜNCHEN', 'Munich', 'Muenchen', 'munich de'],
  ['Tromsø, Norway', 'Tromso', 'TROMSØ'],
  ['Łódź, Poland', 'lodz'],
  ['Portland, Maine', 'Portland, ME', 'portland maine', 'Portland, Maine, U.S.A.'],
  ['Portland, Oregon', 'Portland'],
  ['St. Louis, Missouri', 'St. Louis', 'saint louis', 'St.Louis'],
  ['Porto, Portugal', 'Porto'],
  ['Lisbon, Portugal', 'Lisboa'],
  ['Rome, Italy', 'Roma'],
  ['Tokyo, Japan', '東京', 'ＴＯＫＹＯ'],
  ['London, United Kingdom', 'London UK', 'london, england'],
  ['London, Canada', 'London, ON', 'london ontario canada'],
  ['Newcastle, Australia', 'Newcastle NSW'],
  ['Washington, District of Columbia', 'Washington, D.C.'],
  ['New York City, New York', 'new york', 'NYC', 'New York, NY'],
]) {
  test(`finds ${expectedLabel} as ${spellings.join(' / ')}`, async () => {
    for (const text of spellings) {
      const [city] = await getSuggestions(text);
      assert.equal(getLabel(city), expectedLabel, text);
      const { body } = await getCityUv(text);
      assert.deepEqual([body.locationName, body.lat, body.lon], [city.name, city.lat, city.lon], text);
    }
  });
}

for (const [text, expectedLabel] of [
  ['Lisbn', 'Lisbon, Portugal'],
  ['Lodnon', 'London, United Kingdom'],
  ['Houton', 'Houston, Texas'],
  ['Pariss', 'Paris, France'],
  ['barcelna spain', 'Barcelona, Spain'],
  ['albakerky', 'Albuquerque, New Mexico'],
  ['London, France', 'London, United Kingdom'],
  ['sy', 'Sydney, Australia'],
  ['st', 'Stockholm, Sweden'],
  ['new y', 'New York City, New York'],
  ['portland ma', 'Portland, Maine'],
  ['Hawaii', 'Honolulu, Hawaii'],
  ['Portugal', 'Lisbon, Portugal'],
]) {
  test(`"${text}" gets no UV but suggests ${expectedLabel}`, async () => {
    assertError(await getCityUv(text), 404, 'city_not_found');
    assert.equal(getLabel((await getSuggestions(text))[0]), expectedLabel);
  });
}

test('lists eight distinct suggestions, among them a village typed in full', async () => {
  const suggestions = await getSuggestions('par');
  assert.equal(new Set(suggestions.map(({ id }) => id)).size, 8);
  assert.equal(getLabel(suggestions[0]), 'Paris, France');
  assert.ok(suggestions.map(getLabel).includes('Par, United Kingdom'));
});

test('wildcards, symbols and unknown words match nothing', async () => {
  for (const text of ['%', '___', '\\', '☀️', '@', 'xqzzyq']) {
    assert.deepEqual(await getSuggestions(text), []);
    assertError(await getCityUv(text), 404, 'city_not_found');
  }
});

for (const [title, lat, lon, expectedName, expectedTimeZone] of [
  ['central Lisbon', 38.72, -9.14, 'Lisbon', 'Europe/Lisbon'],
  ['the parish of Alvalade', 38.75, -9.14, 'Lisbon', 'Europe/Lisbon'],
  ['the south bank of the Tagus', 38.68, -9.16, 'Almada', 'Europe/Lisbon'],
  ['Westminster', 51.5, -0.12, 'London', 'Europe/London'],
  ['the Eiffel Tower', 48.86, 2.29, 'Paris', 'Europe/Paris'],
  ['the west bank of the Hudson', 40.74, -74.03, 'Hoboken', 'America/New_York'],
  ['a city on a time zone border', 31.76, -106.49, 'El Paso', 'America/Denver'],
  ['the mid-Atlantic', 0, -30, null, 'Etc/GMT+2'],
]) {
  test(`names ${title} ${expectedName}`, async () => {
    const { body } = await api.get(`/uv?lat=${lat}&lon=${lon}`);
    assert.deepEqual([body.locationName, body.timeZone], [expectedName, expectedTimeZone]);
  });
}

test('finds the nearest settlement across the antimeridian, up to 50 km away', async () => {
  await database.query(
    `INSERT INTO cities VALUES (1, 'Dateline', '', NULL, 'FJ', -50, 179.9, 600, 'Pacific/Fiji', true)`,
  );
  assert.equal((await api.get('/uv?lat=-50&lon=-179.42')).body.locationName, 'Dateline');
  assert.equal((await api.get('/uv?lat=-50&lon=-179.38')).body.locationName, null);
});
