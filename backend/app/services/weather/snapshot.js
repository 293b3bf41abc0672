// Serializing the hourly arrays dominates the cost of a snapshot. A template holds that JSON for one cell,
// time zone and period, and each request adds only the fields that depend on its time and coordinates.
import {
  findSeriesMaximum,
  floorToStep,
  interpolateSeries,
  MINUTE_MS,
  sliceSeries,
  toIsoString,
} from '@noonring/core';
import { getHourlyPoints, getSeries } from './forecast.js';
import { getLocalDays } from './localDays.js';

// Every UTC offset is a multiple of 15 minutes, so no local date changes within a period.
const PERIOD_MS = 15 * MINUTE_MS;

export function getPeriod(now) {
  const start = floorToStep(now, PERIOD_MS);
  return { start, end: start + PERIOD_MS };
}

/** Truncates to 2 decimals. Rounding would turn 2.496 into 2.5, which the app then rounds to 3. */
function truncateUv(uv) {
  return uv === null ? null : Math.floor(uv * 100 + 1e-9) / 100;
}

function roundWeather(cloudCover, tempC) {
  return {
    cloudCover: cloudCover === null ? null : Math.round(cloudCover),
    tempC: tempC === null ? null : Math.round(tempC * 10) / 10,
  };
}

export function createSnapshotTemplate({ forecast, center, timeZone, period }) {
  const days = getLocalDays(center, timeZone, period.start);
  const dailyForecasts = days.map(({ start, end, ...day }) => {
    const maximum = findSeriesMaximum(sliceSeries(getSeries(forecast.uv, start, end), start, end));
    return { ...day, uvMax: truncateUv(maximum?.value ?? null) };
  });
  const getPoints = (hourlyValues) => getHourlyPoints(hourlyValues, days[0].start, days[1].end);
  const temperatures = getPoints(forecast.tempC);
  const sharedFields = {
    source: forecast.source,
    isClearSky: forecast.isClearSky,
    timeZone,
    sunset: dailyForecasts[0].sunset,
    uvMaxToday: dailyForecasts[0].uvMax,
    dailyForecasts,
    hourlyUv: getPoints(forecast.uv).map(({ time, value }) => ({
      time: toIsoString(time),
      uv: truncateUv(value),
    })),
    hourlyWeather: getPoints(forecast.cloudCover).map(({ time, value }, index) => ({
      time: toIsoString(time),
      ...roundWeather(value, temperatures[index].value),
    })),
  };
  return {
    timeZone,
    periodStart: period.start,
    uv: getSeries(forecast.uv, period.start, period.end),
    cloudCover: getSeries(forecast.cloudCover, period.start, period.end),
    tempC: getSeries(forecast.tempC, period.start, period.end),
    jsonSuffix: JSON.stringify(sharedFields).slice(1),
  };
}

/** Returns the UvSnapshot at `now`, which must be in the template's period, as JSON. */
export function renderSnapshot(template, { lat, lon }, locationName, now) {
  const { cloudCover, tempC } = roundWeather(
    interpolateSeries(template.cloudCover, now),
    interpolateSeries(template.tempC, now),
  );
  const uvNow = truncateUv(interpolateSeries(template.uv, now));
  const requestFields = { lat, lon, locationName, fetchedAt: toIsoString(now), uvNow, cloudCover, tempC };
  return `${JSON.stringify(requestFields).slice(0, -1)},${template.jsonSuffix}`;
}
