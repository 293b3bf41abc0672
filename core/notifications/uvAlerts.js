import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getLocalDate } from '../time.js';
import { getUnroundedThreshold, getUvBand, roundUv } from '../uv/bands.js';
import { getCurrentUv, getSnapshotSeries } from '../uv/currentConditions.js';
import { findSeriesSpans, interpolateSeries } from '../uv/series.js';
import { isInQuietHours, skipQuietHours } from './quietHours.js';

export const UV_ALERT_ID_PREFIX = 'uv-alert-';

function findCurrentAlert({ snapshot, profile }, now) {
  const { uv, basis, isStale } = getCurrentUv(snapshot, now);
  const isDue =
    basis === 'reading' && !isStale && uv >= profile.uvAlertThreshold && !isInQuietHours(profile, now);
  return isDue ? { fireAt: now, uv } : null;
}

function findForecastAlert({ snapshot, profile }, start, end) {
  const series = getSnapshotSeries(snapshot).uvNow;
  for (const span of findSeriesSpans(series, getUnroundedThreshold(profile.uvAlertThreshold))) {
    const fireAt = skipQuietHours(profile, Math.max(span.start, start));
    if (fireAt <= span.end && fireAt < end) {
      return { fireAt, uv: Math.max(profile.uvAlertThreshold, roundUv(interpolateSeries(series, fireAt))) };
    }
  }
  return null;
}

/** Ids carry the device's date, and a date whose alert `notificationLog` shows as fired gets no other. */
export function buildUvAlerts(state, now) {
  const { snapshot, profile, notificationLog, notificationPermission, ownerId } = state;
  if (!snapshot || !profile.uvAlertsOn || notificationPermission !== 'granted') return [];

  const getMidnight = (dayOffset) => startOfDay(addDays(now, dayOffset)).getTime();
  const alerts = [
    findCurrentAlert(state, now) ?? findForecastAlert(state, now, getMidnight(1)),
    findForecastAlert(state, getMidnight(1), getMidnight(2)),
  ];
  return alerts
    .filter(Boolean)
    .map(({ fireAt, uv }) => ({
      id: UV_ALERT_ID_PREFIX + getLocalDate(fireAt),
      fireAt,
      payload: {
        category: 'uvAlert',
        title: `UV has reached ${uv}${snapshot.locationName ? ` in ${snapshot.locationName}` : ''}`,
        body: getUvBand(uv).advice,
        ownerId,
      },
    }))
    .filter(({ id }) => !(notificationLog[id] <= now));
}
