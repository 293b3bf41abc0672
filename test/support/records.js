// Builders for valid records. Every field has a default that a test can override.
import { FREE_ENTITLEMENT, HOUR_MS, PROFILE_DEFAULTS, toIsoString } from '@noonring/core';

/** A Monday, 11:00 in Lisbon. */
export const START_TIME = Date.parse('2026-06-15T10:00:00Z');
export const LISBON = { lat: 38.72, lon: -9.14 };
export const PLUS_ENTITLEMENT = { ...FREE_ENTITLEMENT, plus: true };

/** The smallest snapshot that the app must accept: no fetch time, forecast or time zone. */
export const MINIMAL_SNAPSHOT = {
  lat: 51.5,
  lon: -0.12,
  uvNow: 7,
  cloudCover: 20,
  tempC: 24,
  sunset: '2025-06-01T20:55:00Z',
  uvMaxToday: 8,
  source: 'fake',
};

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export function buildUuid(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildProfile(overrides) {
  return {
    userId: null,
    skinType: 3,
    ...PROFILE_DEFAULTS,
    onboardedAt: CREATED_AT,
    updatedAt: '2026-01-02T00:00:00.000Z',
    ...overrides,
  };
}

/** A higher `number` gives another id and a later `createdAt`. */
export function buildSunscreen({ number = 1, ...overrides } = {}) {
  const createdAt = toIsoString(Date.parse(CREATED_AT) + number);
  return {
    id: buildUuid(number),
    name: 'Daily SPF 30',
    spf: 30,
    waterResistance: 80,
    defaultActivity: 'everyday',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...overrides,
  };
}

/** Returns a UV function of time: a daily bell that is `peakUv` at `peakUtcHour` and 0 from 7 hours either side. */
export function createDailyUvCurve(peakUv, peakUtcHour = 12) {
  return (time) => {
    const hoursFromPeak = ((time / HOUR_MS - peakUtcHour + 12) % 24) - 12;
    return Math.abs(hoursFromPeak) >= 7 ? 0 : peakUv * Math.cos((hoursFromPeak / 14) * Math.PI) ** 2;
  };
}

/** Returns a stored Lisbon snapshot for the day of START_TIME and the next. `uv` is a number or a function of time. */
export function buildSnapshot({ uv = 4, fetchedAt = START_TIME, ...overrides } = {}) {
  const getUv = typeof uv === 'function' ? uv : () => uv;
  const times = Array.from({ length: 49 }, (_, hour) => Date.parse('2026-06-14T23:00:00Z') + hour * HOUR_MS);
  const uvMax = Math.max(...times.map(getUv));
  const dailyForecasts = ['2026-06-15', '2026-06-16'].map((date) => ({
    date,
    utcOffsetMinutes: 60,
    sunrise: `${date}T05:11:00.000Z`,
    sunset: `${date}T20:03:00.000Z`,
    polarState: null,
    uvMax,
  }));
  return {
    ...LISBON,
    fetchedAt: toIsoString(fetchedAt),
    uvNow: getUv(fetchedAt),
    cloudCover: 20,
    tempC: 24,
    sunset: dailyForecasts[0].sunset,
    uvMaxToday: uvMax,
    hourlyUv: times.map((time) => ({ time: toIsoString(time), uv: getUv(time) })),
    hourlyWeather: times.map((time) => ({ time: toIsoString(time), cloudCover: 40, tempC: 28 })),
    dailyForecasts,
    source: 'fake',
    locationName: 'Lisbon',
    timeZone: 'Europe/Lisbon',
    isClearSky: false,
    origin: 'device',
    receivedAt: fetchedAt,
    ...overrides,
  };
}
