import { floorToStep, HOUR_MS } from '@noonring/core';
import { createForecast } from '../../backend/app/services/weather/forecast.js';
import { createUvService } from '../../backend/app/services/weather/uvService.js';

const PAST_HOUR_COUNT = 30;
const FUTURE_HOUR_COUNT = 54;

/** Samples `getWeather(time)`, which returns `{ uv, cloudCover, tempC }`, at every full hour around `now`. */
export function sampleForecast(getWeather, now) {
  const samples = Array.from({ length: PAST_HOUR_COUNT + FUTURE_HOUR_COUNT }, (value, index) => {
    const time = floorToStep(now, HOUR_MS) + (index - PAST_HOUR_COUNT) * HOUR_MS;
    return { time, ...getWeather(time) };
  });
  const toPoints = (key) => samples.map((sample) => ({ time: sample.time, value: sample[key] }));
  return createForecast({ uv: toPoints('uv'), cloudCover: toPoints('cloudCover'), tempC: toPoints('tempC') });
}

/** Gives `app` a new UV service, which has an empty cache and closed circuit breakers. */
export function replaceUvService(app, { clock, weatherSources }) {
  app.services.uv = createUvService({ ...app.services, clock, weatherSources, logger: app.log });
}
