// Generated responses in the formats of the two weather sources. `getUv` receives each row's time label.
import { DAY_MS, floorToStep, HOUR_MS, toIsoString } from '@noonring/core';

function createTimes(start, count, stepMs = HOUR_MS) {
  return Array.from({ length: count }, (value, index) => start + index * stepMs);
}

export function createOpenMeteoResponse(now, getUv = () => 6) {
  const times = createTimes(floorToStep(now, DAY_MS) - DAY_MS, 5 * 24);
  return {
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly: {
      time: times.map((time) => toIsoString(time).slice(0, 16)),
      uv_index: times.map(getUv),
      cloud_cover: times.map(() => 35),
      temperature_2m: times.map(() => 21.5),
    },
  };
}

/** Hourly rows with UV from the current hour, then six-hourly rows without it. */
export function createMetNorwayResponse(now, getUv = () => 8) {
  const hourlyTimes = createTimes(floorToStep(now, HOUR_MS), 52);
  const createRow = (time, details) => ({
    time: toIsoString(time).replace('.000', ''),
    data: { instant: { details: { air_temperature: 19.2, cloud_area_fraction: 62.5, ...details } } },
  });
  return {
    type: 'Feature',
    properties: {
      timeseries: [
        ...hourlyTimes.map((time) => createRow(time, { ultraviolet_index_clear_sky: getUv(time) })),
        ...createTimes(hourlyTimes.at(-1) + 6 * HOUR_MS, 28, 6 * HOUR_MS).map((time) => createRow(time)),
      ],
    },
  };
}
