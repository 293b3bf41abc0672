import { DAY_MS, HOUR_MS } from '@noonring/core';
import { getPosition } from 'suncalc';
import { sampleForecast } from './syntheticWeather.js';

const TEMPERATURE_LAG_MS = 2 * HOUR_MS;
const CLOUD_PERIOD_MS = 0.7 * DAY_MS;

/** Returns the cosine of the solar zenith angle, which is negative at night. */
function getZenithCosine({ lat, lon }, time) {
  return Math.sin((getPosition(new Date(time), lat, lon).altitude * Math.PI) / 180);
}

function simulateWeather(coordinates, time) {
  const warmth = getZenithCosine(coordinates, time - TEMPERATURE_LAG_MS);
  const oppositeWarmth = getZenithCosine(coordinates, time - TEMPERATURE_LAG_MS - DAY_MS / 2);
  const annualMeanC = 27 - 0.006 * coordinates.lat ** 2;
  return {
    // Clear-sky approximation of the UV index. The simulated cloud is too scattered to reduce it.
    uv: 12.5 * Math.max(0, getZenithCosine(coordinates, time)) ** 2.42,
    cloudCover: 18 + 14 * Math.sin((2 * Math.PI * time) / CLOUD_PERIOD_MS + coordinates.lon),
    // The sum of two opposite times of day depends on the season, and their difference on the hour.
    tempC: annualMeanC + 13 * (warmth + oppositeWarmth) + 3 * (warmth - oppositeWarmth),
  };
}

/** A non-null `uvOverride` replaces the UV of every hour. */
export function createSimulatedWeatherSource(uvOverride = null) {
  return {
    name: 'simulated',
    isClearSky: false,
    fetchForecast: async (coordinates, { now }) =>
      sampleForecast((time) => {
        const weather = simulateWeather(coordinates, time);
        return { ...weather, uv: uvOverride ?? weather.uv };
      }, now),
  };
}
