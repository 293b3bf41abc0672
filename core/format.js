import { getDeviceUtcOffset, MINUTE_MS } from './time.js';

const MINUTES_PER_DAY = 24 * 60;

export const MISSING_VALUE = '—';

/** Returns "12h" or "24h": the user's override, or else the device's setting. */
export function getClockFormat({ preferences, deviceFormat }) {
  return preferences.clockFormat ?? deviceFormat.clockFormat;
}

/** Returns "celsius" or "fahrenheit": the user's override, or else the device's setting. */
export function getTemperatureUnit({ preferences, deviceFormat }) {
  return preferences.temperatureUnit ?? deviceFormat.temperatureUnit;
}

/** Formats "HH:mm" as "21:05" or "9:05 pm". */
export function formatTimeOfDay(timeOfDay, clockFormat) {
  const hours = Number(timeOfDay.slice(0, 2));
  const minutes = timeOfDay.slice(3);
  return clockFormat === '12h'
    ? `${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? 'am' : 'pm'}`
    : `${hours}:${minutes}`;
}

/** Formats the wall-clock time of `timestamp`, by default in the device's time zone. Seconds are dropped. */
export function formatTime(timestamp, clockFormat, utcOffsetMinutes = getDeviceUtcOffset(timestamp)) {
  return formatTimeOfDay(
    new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16),
    clockFormat,
  );
}

/** Formats whole minutes as "45 min", "2 h" or "1 h 5 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h ${minutes}\u00a0min`;
}

/** Formats a count with a regular English noun: "1 minute", "2 minutes". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats an age in its largest whole unit: "12 minutes", "4 hours", "3 days". */
export function formatAge(ageMs) {
  const minutes = Math.floor(Math.abs(ageMs) / MINUTE_MS);
  if (minutes < 60) return formatCount(minutes, 'minute');
  if (minutes < 2 * MINUTES_PER_DAY) return formatCount(Math.floor(minutes / 60), 'hour');
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}

export function formatTemperature(tempC, unit) {
  if (tempC === null) return MISSING_VALUE;
  const degrees = Math.round(unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°${unit === 'fahrenheit' ? 'F' : 'C'}`;
}

export function formatWaterResistance(waterResistance) {
  return waterResistance === 0 ? 'Not water resistant' : `Water resistant ${waterResistance} min`;
}
