import { foldName } from './foldName.js';
import { getCountryName } from './qualifiers.js';

// "Porto" is an alternate name of the larger Bordeaux, and "Roma" the primary name of several small towns.
const ALTERNATE_NAME_FACTOR = 1 / 40;
const CAPITAL_FACTOR = 3;
const MIN_AREA_CITY_POPULATION = 40_000;
const MIN_ACRONYM_POPULATION = 500_000;

/** Returns the key that lists the large cities of a region or country. No folded name starts with "@". */
export function getAreaKey(foldedName) {
  return `@${foldedName}`;
}

/** Rejects machine romanizations, which are in lower case, and short codes: both collide with typos. */
function isUsableAlternateName(name, population) {
  if (/^[A-Z]{2,3}$/.test(name)) return population >= MIN_ACRONYM_POPULATION;
  return !/^(?:[a-z][^A-Z]*|[A-Za-z]{0,3})$/.test(name);
}

/** Returns the rows of city_names for a GeoNames record. */
export function getSearchKeys(city) {
  const { id, name, asciiName, alternateNames, region, countryCode, population, isCapital } = city;
  const weight = (population + 1) * (isCapital ? CAPITAL_FACTOR : 1);
  const isListedInArea = city.isSettlement && (isCapital || population >= MIN_AREA_CITY_POPULATION);
  const areaNames = isListedInArea ? [region, getCountryName(countryCode)].filter(Boolean) : [];
  const weightsByKey = new Map([
    ...alternateNames
      .filter((text) => isUsableAlternateName(text, population))
      .map((text) => [foldName(text), weight * ALTERNATE_NAME_FACTOR]),
    ...[...new Set([name, asciiName])].map((text) => [foldName(text), weight]),
    ...areaNames.map((text) => [getAreaKey(foldName(text)), weight]),
  ]);
  weightsByKey.delete('');
  return [...weightsByKey].map(([key, keyWeight]) => ({ name: key, cityId: id, weight: keyWeight }));
}
