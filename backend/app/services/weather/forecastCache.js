import { MINUTE_MS } from '@noonring/core';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../errors.js';
import { getCellCenter, getCoordinatesKey } from '../gridCell.js';
import { hasUv } from './forecast.js';
import { getPeriod } from './snapshot.js';
import { createSourceClient } from './sourceClient.js';

const TTL_MS = 30 * MINUTE_MS;
const MAX_CELL_COUNT = 3000;

function isUsable({ forecast, loadedAt }, now) {
  const { start, end } = getPeriod(now);
  return now >= loadedAt && now - loadedAt < TTL_MS && hasUv(forecast, start, end);
}

/** Caches one forecast per grid cell, loaded from the first of `weatherSources` that answers. */
export function createForecastCache({ weatherSources, clock, logger }) {
  const clients = weatherSources.map((source) => createSourceClient({ source, clock, logger }));

  const cells = new LRUCache({
    max: MAX_CELL_COUNT,
    // Requests that wait for a cell still get it if it is evicted while loading.
    ignoreFetchAbort: true,
    async fetchMethod(key, staleCell, { context: { center, now } }) {
      for (const client of clients) {
        const forecast = await client.requestForecast(center, { now, period: getPeriod(now) });
        if (forecast) return { center, forecast, loadedAt: now };
      }
      throw new ApiError('weather_unavailable', 'No weather source returned a usable forecast.');
    },
  });

  /** Returns `{ center, forecast }`, the same object until it is reloaded. Concurrent calls share one load. */
  async function getCell(coordinates, now) {
    const center = getCellCenter(coordinates);
    const key = getCoordinatesKey(center);
    const cell = cells.get(key);
    if (cell && isUsable(cell, now)) return cell;
    if (cell) cells.delete(key);
    const loadedCell = await cells.fetch(key, { context: { center, now } });
    // A shared load may have started in an earlier period, and so was not checked for this one.
    return hasUv(loadedCell.forecast, now, now) ? loadedCell : getCell(coordinates, now);
  }

  return { getCell };
}
