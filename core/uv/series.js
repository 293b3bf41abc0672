// A series is an array of `{ time, value }`, ascending by `time` (epoch ms), with no null values.
import { HOUR_MS } from '../time.js';

function isContiguous(previous, next) {
  return next.time - previous.time <= HOUR_MS;
}

/** Returns the linear interpolation at `time`, or null outside the series or inside a gap of over an hour. */
export function interpolateSeries(series, time) {
  const index = series.findIndex((point) => point.time >= time);
  if (index === -1) return null;
  const next = series[index];
  if (next.time === time) return next.value;
  const previous = series[index - 1];
  if (!previous || !isContiguous(previous, next)) return null;
  return (
    previous.value + ((next.value - previous.value) * (time - previous.time)) / (next.time - previous.time)
  );
}

/** Returns the part of `series` from `start` to `end`, with interpolated points at both bounds. */
export function sliceSeries(series, start, end) {
  return [
    { time: start, value: interpolateSeries(series, start) },
    ...series.filter(({ time }) => time > start && time < end),
    { time: end, value: interpolateSeries(series, end) },
  ].filter(({ value }) => value !== null);
}

/** Returns the earliest point with the highest value, or null for an empty series. */
export function findSeriesMaximum(series) {
  return series.reduce((maximum, point) => (maximum && maximum.value >= point.value ? maximum : point), null);
}

/** Returns the `{ start, end }` spans in which the interpolated value is at least `threshold`. */
export function findSeriesSpans(series, threshold) {
  const getCrossingTime = (inside, outside) =>
    inside.time +
    Math.trunc(((outside.time - inside.time) * (inside.value - threshold)) / (inside.value - outside.value));
  const spans = [];
  series.forEach((point, index) => {
    if (point.value < threshold) return;
    const previous = series[index - 1];
    const next = series[index + 1];
    if (!previous || !isContiguous(previous, point)) spans.push({ start: point.time });
    else if (previous.value < threshold) spans.push({ start: getCrossingTime(point, previous) });
    const isFalling = next && isContiguous(point, next) && next.value < threshold;
    spans.at(-1).end = isFalling ? getCrossingTime(point, next) : point.time;
  });
  return spans;
}
