import { DAY_MS, getDayStart, getLocalDate, HOUR_MS } from '@noonring/core';
import { getTimes } from 'suncalc';

const offsetFormats = new Map();

/** Returns the offset of the IANA `timeZone` at `time`, in minutes east of Greenwich. */
function getUtcOffset(timeZone, time) {
  if (!offsetFormats.has(timeZone)) {
    offsetFormats.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }));
  }
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormats.get(timeZone).format(time));
  return match ? (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3])) : 0;
}

function getPolarState({ sunset, alwaysDown }) {
  if (alwaysDown) return 'night';
  // On the first day of the midnight sun there is a sunrise, no sunset and no `alwaysUp` flag.
  return sunset ? null : 'day';
}

/** Returns the calendar date, bounds, UTC offset at noon and sun times of the location's today and tomorrow. */
export function getLocalDays({ lat, lon }, timeZone, now) {
  const currentOffset = getUtcOffset(timeZone, now);
  return [now, now + DAY_MS].map((time) => {
    const date = getLocalDate(time, currentOffset);
    const noon = getDayStart(date, currentOffset) + 12 * HOUR_MS;
    const utcOffsetMinutes = getUtcOffset(timeZone, noon);
    // Around a DST change the bounds cover the day under both offsets.
    const starts = [-DAY_MS, DAY_MS].map((shiftMs) =>
      getDayStart(date, getUtcOffset(timeZone, noon + shiftMs)),
    );
    // With no `utcOffset` argument suncalc uses the solar day, whose sunset can follow midnight.
    const sunTimes = getTimes(new Date(noon), lat, lon);
    return {
      date,
      utcOffsetMinutes,
      sunrise: sunTimes.sunrise,
      sunset: sunTimes.sunset,
      polarState: getPolarState(sunTimes),
      start: Math.min(...starts),
      end: Math.max(...starts) + DAY_MS,
    };
  });
}
