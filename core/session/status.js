// A session log is `{ events, lastObservedAt }`. It holds the open session and recently ended ones.
import { MINUTE_MS } from '../time.js';
import { getLastRecordedAt, normalizeEvents } from './eventOrder.js';
import { replayEvents } from './replay.js';
import { summarizeSession } from './summary.js';

export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * Returns the `invalidated` event to record when the clock has moved back into the latest session, or
 * null. The event moves that session before `now`, so that later taps sort after it.
 */
export function detectClockRollback({ events, lastObservedAt }, now) {
  const normalizedEvents = normalizeEvents(events);
  const lastRecordedAt = getLastRecordedAt(normalizedEvents);
  const observedAt = Math.max(lastObservedAt ?? 0, lastRecordedAt);
  if (observedAt - now <= CLOCK_TOLERANCE_MS) return null;

  const periods = replayEvents(normalizedEvents, observedAt).map(({ applications, end }) => ({
    start: applications[0].event.timestamp,
    end: end?.timestamp ?? observedAt,
  }));
  const overlapMs = Math.max(periods.at(-1)?.end ?? 0, lastRecordedAt) - now;
  if (overlapMs <= CLOCK_TOLERANCE_MS) return null;

  // An earlier session moves only if the events that move would otherwise land inside it.
  const shiftedFrom = periods.reduceRight(
    (cutoff, { start, end }) => (end >= cutoff - overlapMs - 1 ? Math.min(start, cutoff) : cutoff),
    normalizedEvents.find(({ timestamp }) => timestamp > now)?.timestamp ?? now + overlapMs,
  );
  return {
    type: 'invalidated',
    // Deterministic, so that two processes that detect one rollback record it once.
    id: `clock-${observedAt}-${normalizedEvents.length}`,
    timestamp: now,
    cause: 'clock',
    shiftMs: overlapMs + 1,
    shiftedEventIds: normalizedEvents.filter(({ timestamp }) => timestamp >= shiftedFrom).map(({ id }) => id),
  };
}

/** Returns the status of every session in `log` at `now`, oldest first. */
export function listSessions(log, now) {
  const rollbackEvent = detectClockRollback(log, now);
  const events = normalizeEvents(rollbackEvent ? [...log.events, rollbackEvent] : log.events);
  // Within the tolerance, time stands still instead of running backwards.
  const observedAt = rollbackEvent ? now : Math.min(log.lastObservedAt ?? 0, now + CLOCK_TOLERANCE_MS);
  const timestamp = Math.max(now, observedAt, getLastRecordedAt(events));
  return replayEvents(events, timestamp).map((session) => summarizeSession(session, timestamp));
}

/** Returns the status of the latest session in `log` at `now`, or null when there is none. */
export function getSessionStatus(log, now) {
  return listSessions(log, now).at(-1) ?? null;
}

/** Returns the timestamp for a tap at `now`, which is later than every recorded event. */
export function getNextEventTimestamp({ events }, now) {
  return Math.max(now, getLastRecordedAt(normalizeEvents(events)) + 1);
}

/** Returns the ids of the events that precede `timestamp`. */
export function listEventIdsBefore({ events }, timestamp) {
  return normalizeEvents(events)
    .filter((event) => event.timestamp < timestamp)
    .map(({ id }) => id);
}
