export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoString(timestamp) {
  return new Date(timestamp).toISOString();
}

/** Returns the UTC offset of the device's time zone at `timestamp`, in minutes east of Greenwich. */
export function getDeviceUtcOffset(timestamp) {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Returns the calendar date (YYYY-MM-DD) of `timestamp` at `utcOffsetMinutes`. */
export function getLocalDate(timestamp, utcOffsetMinutes = getDeviceUtcOffset(timestamp)) {
  return toIsoString(timestamp + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
}

/** Returns the timestamp of 00:00 on `date` (YYYY-MM-DD) at `utcOffsetMinutes`. */
export function getDayStart(date, utcOffsetMinutes) {
  return Date.parse(date) - utcOffsetMinutes * MINUTE_MS;
}

export function floorToStep(value, step) {
  return Math.floor(value / step) * step;
}

export function ceilToStep(value, step) {
  return Math.ceil(value / step) * step;
}
