import { MINUTE_MS } from '@noonring/core';
import * as v from 'valibot';
import { createForecast } from './forecast.js';
import { readSourceResponse } from './sourceResponse.js';

// uv_index is the mean of the hour before its label, so it describes the middle of that hour.
const UV_TIME_OFFSET_MS = -30 * MINUTE_MS;
const FREE_API_CONCURRENCY = 5;
const CUSTOMER_API_CONCURRENCY = 50;

const valuesSchema = v.nullish(v.array(v.nullable(v.number())), []);
const responseSchema = v.object({
  utc_offset_seconds: v.optional(v.literal(0)),
  hourly: v.object({
    time: v.array(v.string()),
    uv_index: valuesSchema,
    cloud_cover: valuesSchema,
    temperature_2m: valuesSchema,
  }),
});

export function createOpenMeteoSource({ origin, apiKey, userAgent }) {
  async function fetchForecast({ lat, lon }, { now, signal }) {
    const url = new URL('/v1/forecast', origin);
    url.search = new URLSearchParams({
      latitude: lat,
      longitude: lon,
      hourly: 'uv_index,cloud_cover,temperature_2m',
      // Any other zone applies a single offset to the whole response, even across a DST change.
      timezone: 'GMT',
      past_days: 1,
      forecast_days: 4,
      ...(apiKey && { apikey: apiKey }),
    });
    const response = await fetch(url, { headers: { 'user-agent': userAgent }, signal });
    const { hourly } = await readSourceResponse(response, responseSchema, now);
    const times = hourly.time.map((time) => Date.parse(`${time}Z`));
    const toPoints = (values, offsetMs = 0) =>
      times.map((time, index) => ({ time: time + offsetMs, value: values[index] }));
    return createForecast({
      uv: toPoints(hourly.uv_index, UV_TIME_OFFSET_MS),
      cloudCover: toPoints(hourly.cloud_cover),
      tempC: toPoints(hourly.temperature_2m),
    });
  }

  return {
    name: 'open-meteo',
    isClearSky: false,
    requestLimits: { concurrency: apiKey ? CUSTOMER_API_CONCURRENCY : FREE_API_CONCURRENCY },
    fetchForecast,
  };
}
