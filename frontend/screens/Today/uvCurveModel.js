// Scales and text for the UV curve. Times are shown at the location's UTC offset.
import { findSeriesMaximum, getUvBand, HOUR_MS, interpolateSeries, roundUv } from '@noonring/core';

export const PLOT_LEFT = 18;
const PLOT_RIGHT_INSET = 6;

/** Returns the whole hours from before sunrise to after sunset, or all of them on a polar day. */
export function listChartHours({ start, sunrise, sunset, series }) {
  const hasDaylightBounds = sunrise !== null && sunset !== null;
  return Array.from({ length: 25 }, (_, hour) => ({ hour, time: start + hour * HOUR_MS }))
    .filter(
      ({ hour, time }) =>
        !hasDaylightBounds ||
        (hour >= 8 && hour <= 16) ||
        (time > sunrise - HOUR_MS && time < sunset + HOUR_MS),
    )
    .map((point) => ({ ...point, value: interpolateSeries(series, point.time) }))
    .filter(({ value }) => value !== null);
}

export function findNearestHour(hours, time) {
  const index = hours.findIndex((hour) => hour.time + HOUR_MS / 2 > time);
  return index === -1 ? hours.length - 1 : index;
}

export function createTimeScale(hours, width) {
  const start = hours[0].time;
  const end = Math.max(hours.at(-1).time, start + HOUR_MS);
  const pixelsPerMs = (width - PLOT_LEFT - PLOT_RIGHT_INSET) / (end - start);
  return {
    start,
    end,
    getX: (time) => PLOT_LEFT + (Math.min(end, Math.max(start, time)) - start) * pixelsPerMs,
    getTime: (x) => start + (x - PLOT_LEFT) / pixelsPerMs,
  };
}

function describePoint({ time, value }, { utcOffsetMinutes }, formatTime) {
  return `${roundUv(value)} at ${formatTime(time, utcOffsetMinutes)}`;
}

export function describeHour(hour, day, formatTime) {
  return `UV ${describePoint(hour, day, formatTime)}, ${getUvBand(hour.value).label.toLowerCase()}`;
}

export function describeTrend({ day, isToday, uv, now }, formatTime) {
  const maximum = findSeriesMaximum(day.series);
  if (roundUv(maximum.value) === 0) return isToday ? 'Stays at 0 today' : 'Stays at 0 tomorrow';
  if (!isToday) return `Tomorrow: ${describePoint(maximum, day, formatTime)}`;

  const upcomingMaximum = findSeriesMaximum(day.series.filter(({ time }) => time > now));
  if (upcomingMaximum && roundUv(upcomingMaximum.value) > uv)
    return `Rising to ${describePoint(upcomingMaximum, day, formatTime)}`;
  return uv >= roundUv(maximum.value)
    ? 'At today’s peak'
    : `Peak was ${describePoint(maximum, day, formatTime)}`;
}

/** Returns the curve's text equivalent. */
export function describeDay(day, isToday, formatTime) {
  const { peakHours, utcOffsetMinutes, series } = day;
  const peakText = peakHours
    ? `It is 3 or more from ${formatTime(peakHours.start, utcOffsetMinutes)} to ${formatTime(peakHours.end, utcOffsetMinutes)}`
    : 'It stays below 3';
  return `UV by hour ${isToday ? 'today' : 'tomorrow'}. ${peakText} and peaks at ${describePoint(findSeriesMaximum(series), day, formatTime)}.`;
}
