// A forecast is `{ uv, cloudCover, tempC }`. Each is `{ startTime, values }`, with one value per hour and
// NaN where it is unknown; the cache holds thousands, and this is far smaller than an object per point.
import { floorToStep, HOUR_MS, MAX_UV } from '@noonring/core';
import { WeatherSourceError } from './sourceError.js';

const MAX_HOUR_COUNT = 16 * 24;
// Model noise can produce slightly negative UV. Anything lower is a missing-value marker.
const MIN_UV = -1;

function packPoints(points) {
  const knownPoints = points.filter(({ time, value }) => Number.isFinite(time) && Number.isFinite(value));
  const valuesByTime = new Map(knownPoints.map(({ time, value }) => [time, value]));
  const startTime = knownPoints[0]?.time ?? 0;
  const length = Math.min(MAX_HOUR_COUNT, ((knownPoints.at(-1)?.time ?? 0) - startTime) / HOUR_MS + 1);
  return {
    startTime,
    values: Float64Array.from(
      { length },
      (value, index) => valuesByTime.get(startTime + index * HOUR_MS) ?? NaN,
    ),
  };
}

/** Builds a forecast from arrays of instantaneous `{ time, value }`, ascending by time. Values may be null. */
export function createForecast({ uv, cloudCover, tempC }) {
  const { startTime, values } = packPoints(uv);
  if (values.some((value) => value > MAX_UV)) throw new WeatherSourceError('uv_out_of_range');
  return {
    uv: { startTime, values: values.map((value) => (value < MIN_UV ? NaN : Math.max(0, value))) },
    cloudCover: packPoints(cloudCover),
    tempC: packPoints(tempC),
  };
}

/** Returns the hourly points from the last at or before `start` to the first at or after `end`. */
export function getHourlyPoints({ startTime, values }, start, end) {
  const points = [];
  for (
    let time = startTime + floorToStep(start - startTime, HOUR_MS);
    time < end + HOUR_MS;
    time += HOUR_MS
  ) {
    const value = values[(time - startTime) / HOUR_MS];
    points.push({ time, value: Number.isFinite(value) ? value : null });
  }
  return points;
}

/** Returns the known points of `getHourlyPoints`, as a series for core's functions. */
export function getSeries(hourlyValues, start, end) {
  return getHourlyPoints(hourlyValues, start, end).filter(({ value }) => value !== null);
}

export function hasUv(forecast, start, end) {
  return getHourlyPoints(forecast.uv, start, end).every(({ value }) => value !== null);
}
