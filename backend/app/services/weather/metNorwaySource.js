import { DAY_MS, floorToStep, HOUR_MS } from '@noonring/core';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import { getCoordinatesKey } from '../gridCell.js';
import { createForecast } from './forecast.js';
import { readSourceResponse } from './sourceResponse.js';

const MAX_STORED_RESPONSES = 2000;

const valueSchema = v.nullish(v.number());
const detailsSchema = v.object({
  ultraviolet_index_clear_sky: valueSchema,
  cloud_area_fraction: valueSchema,
  air_temperature: valueSchema,
});
const rowSchema = v.object({
  time: v.pipe(v.string(), v.transform(Date.parse)),
  data: v.object({ instant: v.object({ details: v.optional(detailsSchema, {}) }) }),
});
const responseSchema = v.object({
  properties: v.object({ timeseries: v.pipe(v.array(rowSchema), v.nonEmpty()) }),
});

/**
 * The series starts at the current hour, so an afternoon request would lose the day's peak. Clear-sky UV
 * barely changes from day to day, so past hours are copied from 24 hours later. The current hour never is.
 */
function prependPastHours(uvPoints, now) {
  const end = Math.min(uvPoints[0].time, floorToStep(now, HOUR_MS));
  const firstDay = uvPoints.filter(({ time }) => time < uvPoints[0].time + DAY_MS);
  // Two copies, because a local day can last 25 hours.
  const pastPoints = [2 * DAY_MS, DAY_MS].flatMap((shiftMs) =>
    firstDay.map(({ time, value }) => ({ time: time - shiftMs, value })),
  );
  return [...pastPoints.filter(({ time }) => time < end), ...uvPoints];
}

async function readForecast(response, now) {
  const { timeseries } = (await readSourceResponse(response, responseSchema, now)).properties;
  const toPoints = (key) => timeseries.map(({ time, data }) => ({ time, value: data.instant.details[key] }));
  return createForecast({
    uv: prependPastHours(toPoints('ultraviolet_index_clear_sky'), now),
    cloudCover: toPoints('cloud_area_fraction'),
    tempC: toPoints('air_temperature'),
  });
}

/** MET Norway's terms require a contact in User-Agent, Expires, If-Modified-Since and at most 20 requests a second. */
export function createMetNorwaySource({ origin, userAgent }) {
  const storedResponses = new LRUCache({ max: MAX_STORED_RESPONSES });

  async function fetchForecast(coordinates, { now, signal }) {
    const key = getCoordinatesKey(coordinates);
    const stored = storedResponses.get(key);
    if (stored && now < stored.expiresAt) return stored.forecast;

    const url = new URL(
      `/weatherapi/locationforecast/2.0/complete?${new URLSearchParams(coordinates)}`,
      origin,
    );
    const response = await fetch(url, {
      headers: {
        'user-agent': userAgent,
        ...(stored?.lastModified && { 'if-modified-since': stored.lastModified }),
      },
      signal,
    });
    const { forecast, lastModified } =
      stored && response.status === 304
        ? stored
        : {
            forecast: await readForecast(response, now),
            lastModified: response.headers.get('last-modified'),
          };
    storedResponses.set(key, {
      forecast,
      lastModified,
      expiresAt: Date.parse(response.headers.get('expires')),
    });
    return forecast;
  }

  return {
    name: 'met-norway',
    isClearSky: true,
    requestLimits: { intervalCap: 1, interval: 55 },
    fetchForecast,
  };
}
