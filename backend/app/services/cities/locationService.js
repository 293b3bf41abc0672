import { setTimeout as delay } from 'node:timers/promises';
import { getDistanceKm, SECOND_MS } from '@noonring/core';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import { findSettlementsAround } from '../../models/cityModel.js';
import { getCellCenter, getCoordinatesKey } from '../gridCell.js';

const MAX_DISTANCE_KM = 50;
// MAX_DISTANCE_KM plus half a grid cell, in degrees of latitude.
const SEARCH_RANGE_DEGREES = 0.48;
const CANDIDATE_COUNT = 25;
// tz-lookup's borders are simplified by several kilometres, so a settlement this close is more reliable.
const TIME_ZONE_DISTANCE_KM = 10;
const URBAN_POPULATION_PER_KM2 = 4000;
const PARENT_POPULATION_RATIO = 8;
const LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;
const MAX_CACHE_ENTRIES = 20_000;

function findMinimum(items, getValue) {
  return items.toSorted((first, second) => getValue(first) - getValue(second))[0];
}

/**
 * Returns the settlement that a person at `coordinates` would say they are in. GeoNames lists many urban
 * districts as settlements, so each is modelled as a disc sized by its population. The nearest disc that
 * covers the point wins, unless a far larger city of the same region covers it too.
 */
function selectSettlement(settlements, coordinates) {
  const candidates = settlements
    .map((settlement) => ({
      ...settlement,
      distanceKm: getDistanceKm(coordinates, settlement),
      radiusKm: Math.sqrt(settlement.population / URBAN_POPULATION_PER_KM2 / Math.PI),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM);
  const covering = candidates.filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm);
  const nearest = findMinimum(covering, ({ distanceKm }) => distanceKm);
  if (!nearest) return findMinimum(candidates, ({ distanceKm, radiusKm }) => distanceKm - radiusKm);
  const parentCities = covering.filter(
    ({ countryCode, regionCode, population }) =>
      countryCode === nearest.countryCode &&
      regionCode === nearest.regionCode &&
      population >= nearest.population * PARENT_POPULATION_RATIO,
  );
  return findMinimum(parentCities, ({ population }) => -population) ?? nearest;
}

function toLocation(coordinates, settlement) {
  return {
    name: settlement?.name ?? null,
    timeZone:
      settlement?.distanceKm <= TIME_ZONE_DISTANCE_KM
        ? settlement.timeZone
        : lookUpTimeZone(coordinates.lat, coordinates.lon),
  };
}

export function createLocationService({ database, logger }) {
  const cache = new LRUCache({
    max: MAX_CACHE_ENTRIES,
    async fetchMethod(key, staleValue, { context: coordinates }) {
      const center = getCellCenter(coordinates);
      const settlements = await findSettlementsAround(database, center, {
        latRange: SEARCH_RANGE_DEGREES,
        lonRange: Math.min(180, SEARCH_RANGE_DEGREES / Math.cos((center.lat * Math.PI) / 180)),
        limit: CANDIDATE_COUNT,
      });
      return toLocation(coordinates, selectSettlement(settlements, coordinates));
    },
  });

  async function loadLocation(key, coordinates) {
    const location = await Promise.race([
      cache.fetch(key, { context: coordinates }).catch((error) => {
        logger.warn({ err: error }, 'Location name lookup failed');
      }),
      delay(LOOKUP_TIMEOUT_MS, null, { ref: false }),
    ]);
    return location ?? toLocation(coordinates, null);
  }

  /** Returns `{ name, timeZone }` and never rejects: without the database, `name` is null. */
  async function describeLocation(coordinates) {
    const key = getCoordinatesKey(coordinates);
    return cache.get(key) ?? loadLocation(key, coordinates);
  }

  return { describeLocation };
}
