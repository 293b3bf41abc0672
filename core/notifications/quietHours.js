// Quiet hours are wall-clock times in the device's time zone.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

/** The start is inclusive and the end exclusive. Equal times turn quiet hours off. */
export function isInQuietHours({ quietStart, quietEnd }, timestamp) {
  const timeOfDay = lightFormat(timestamp, 'HH:mm');
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** Returns the first moment at or after `timestamp` that is outside quiet hours. */
export function skipQuietHours(profile, timestamp) {
  if (!isInQuietHours(profile, timestamp)) return timestamp;
  const [hours, minutes] = profile.quietEnd.split(':').map(Number);
  const getQuietEnd = (day) => set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
  return getQuietEnd(timestamp) > timestamp ? getQuietEnd(timestamp) : getQuietEnd(addDays(timestamp, 1));
}
