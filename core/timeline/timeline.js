import { formatTime, getClockFormat } from '../format.js';
import { buildTimerEntries } from './timerEntries.js';
import { buildUvEntries } from './uvEntries.js';

/**
 * Returns everything that the widgets and the watch show from `now` on if the app never runs again:
 * `uvEntries`, `timerEntries` and `watchEntries`. In each list the first entry applies at `builtAt`, and
 * the last contains no UV value and no minutes.
 */
export function buildTimeline(state, now) {
  const weekday = new Date(now).toDateString().slice(0, 3);
  return {
    builtAt: now,
    builtAtText: `As of ${weekday} ${formatTime(now, getClockFormat(state))}`,
    uvEntries: buildUvEntries(state, now),
    ...buildTimerEntries(state, now),
  };
}
