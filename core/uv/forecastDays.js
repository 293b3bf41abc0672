import {
  ceilToStep,
  DAY_MS,
  floorToStep,
  getDayStart,
  getDeviceUtcOffset,
  getLocalDate,
  MINUTE_MS,
} from '../time.js';
import { getUnroundedThreshold, PROTECTION_UV } from './bands.js';
import { getSnapshotSeries } from './currentConditions.js';
import { findSeriesSpans, interpolateSeries, sliceSeries } from './series.js';

const PEAK_STEP_MS = 10 * MINUTE_MS;

function findPeakHours(series, dayStart) {
  const spans = findSeriesSpans(series, getUnroundedThreshold(PROTECTION_UV));
  if (spans.length === 0) return null;
  return {
    start: dayStart + floorToStep(spans[0].start - dayStart, PEAK_STEP_MS),
    end: dayStart + ceilToStep(spans.at(-1).end - dayStart, PEAK_STEP_MS),
  };
}

function buildForecastDay(snapshot, date, defaultUtcOffset) {
  const { dailyForecasts = [] } = snapshot;
  // A snapshot without daily rows has one sunset, which is the best estimate for any day.
  const daily = dailyForecasts.length > 0 ? dailyForecasts.find((row) => row.date === date) : snapshot;
  const utcOffsetMinutes = daily?.utcOffsetMinutes ?? defaultUtcOffset;
  const start = getDayStart(date, utcOffsetMinutes);
  const uvSeries = getSnapshotSeries(snapshot).uvNow;
  const hasForecast = interpolateSeries(uvSeries, start + DAY_MS / 2) !== null;
  const series = hasForecast ? sliceSeries(uvSeries, start, start + DAY_MS) : [];
  return {
    date,
    start,
    utcOffsetMinutes,
    sunrise: daily?.sunrise ? Date.parse(daily.sunrise) : null,
    sunset: daily?.sunset ? Date.parse(daily.sunset) : null,
    polarState: daily?.polarState ?? null,
    hasForecast,
    series,
    peakHours: findPeakHours(series, start),
  };
}

const daysBySnapshot = new WeakMap();

/** Returns the same object for the same snapshot and date, so that views can compare by identity. */
function getForecastDay(snapshot, date, defaultUtcOffset) {
  if (!daysBySnapshot.has(snapshot)) daysBySnapshot.set(snapshot, {});
  return (daysBySnapshot.get(snapshot)[`${date}/${defaultUtcOffset}`] ??= buildForecastDay(
    snapshot,
    date,
    defaultUtcOffset,
  ));
}

function getLocationUtcOffset({ dailyForecasts = [] }, now) {
  const daily =
    dailyForecasts.findLast(
      ({ date, utcOffsetMinutes }) => getDayStart(date, utcOffsetMinutes) + DAY_MS / 2 <= now,
    ) ?? dailyForecasts[0];
  return daily?.utcOffsetMinutes ?? getDeviceUtcOffset(now);
}

/**
 * Returns the location's `today` and `tomorrow` at `now`, `isAfterSunset`, and `leadingDay`, the key of
 * the day to show first. Returns null without a snapshot.
 */
export function getForecastDays(snapshot, now) {
  if (!snapshot) return null;
  const utcOffsetMinutes = getLocationUtcOffset(snapshot, now);
  const [today, tomorrow] = [now, now + DAY_MS].map((timestamp) =>
    getForecastDay(snapshot, getLocalDate(timestamp, utcOffsetMinutes), utcOffsetMinutes),
  );
  const isAfterSunset = today.sunset !== null && today.sunset >= today.start && now >= today.sunset;
  return {
    today,
    tomorrow,
    isAfterSunset,
    leadingDay: isAfterSunset && tomorrow.hasForecast ? 'tomorrow' : 'today',
  };
}
