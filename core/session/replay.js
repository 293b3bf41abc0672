// Folds ordered events into sessions. An `applied` event starts a session when none is open.
import { DAY_MS, HOUR_MS } from '../time.js';
import { getPromptState, reduceCountdown, startCountdown } from './countdown.js';
import { sortEvents } from './eventOrder.js';

const END_AFTER_SUNSET_MS = 3 * HOUR_MS;
const END_AFTER_APPLICATION_MS = 12 * HOUR_MS;
// A backdated timer runs without a break up to the tap that logged it. Only getting wet shortens it.
const SUPERSEDED_EVENT_TYPES = ['paused', 'ended', 'invalidated', 'uvChanged'];

/** Returns when and why `session` ends if no further event arrives. */
export function getAutomaticEnd({ countdown, applications, observations }) {
  const { event } = applications.at(-1);
  const { sunset, timestamp: observedAt } = observations.at(-1);
  const isSunsetAhead = sunset !== null && sunset + END_AFTER_SUNSET_MS > event.recordedAt;
  const limit = isSunsetAhead
    ? { timestamp: sunset + END_AFTER_SUNSET_MS, reason: 'sunset' }
    : { timestamp: event.timestamp + END_AFTER_APPLICATION_MS, reason: 'timeLimit' };
  // A refresh that reports no sunset can move the limit into the past.
  limit.timestamp = Math.max(limit.timestamp, observedAt);

  const { noReplyAt, countedUntil } = getPromptState(countdown);
  const isNoReplyFirst = countdown.pausedAt === null && noReplyAt <= limit.timestamp;
  if (isNoReplyFirst) return { timestamp: noReplyAt, reason: 'noReply', countedUntil };
  return countdown.pausedAt === null ? { ...limit, countedUntil } : limit;
}

function appendInterval(intervals, state, start, end) {
  if (end <= start) return;
  const previous = intervals.at(-1);
  if (previous?.state === state) previous.end = end;
  else intervals.push({ state, start, end });
}

function extendIntervals(session, timestamp) {
  const { intervals, countdown, cursor } = session;
  if (countdown.pausedAt === null) {
    appendInterval(intervals, 'protected', cursor, Math.min(timestamp, countdown.expiresAt));
    appendInterval(intervals, 'unprotected', Math.max(cursor, countdown.expiresAt), timestamp);
  } else {
    appendInterval(intervals, 'paused', cursor, timestamp);
  }
  session.cursor = timestamp;
}

function endSession(session, { timestamp, reason, countedUntil = timestamp }) {
  extendIntervals(session, timestamp);
  session.intervals = session.intervals
    .filter(({ start }) => start < countedUntil)
    .map((interval) => ({ ...interval, end: Math.min(interval.end, countedUntil) }));
  session.end = { timestamp, reason };
}

/** Returns true when `timestamp` is at or before the tap that logged a backdated latest Application. */
function isBeforeBackdatedTap(session, timestamp) {
  const { event } = session.applications.at(-1);
  return event.recordedAt > event.timestamp && timestamp <= event.recordedAt;
}

function advanceSession(session, timestamp) {
  const automaticEnd = getAutomaticEnd(session);
  if (automaticEnd.timestamp <= timestamp && !isBeforeBackdatedTap(session, timestamp)) {
    endSession(session, automaticEnd);
  } else {
    extendIntervals(session, timestamp);
  }
}

/** A refresh must not prolong the session to the next day's sunset, nor end it at once with another location's. */
function selectSunset(previousSunset, { sunset, timestamp }) {
  if (sunset === null) return null;
  const isNextDay = previousSunset !== null && Math.abs(sunset - previousSunset - DAY_MS) < HOUR_MS;
  return isNextDay || sunset + END_AFTER_SUNSET_MS <= timestamp ? previousSunset : sunset;
}

function applyEvent(session, event) {
  if (event.type === 'uvChanged') {
    session.observations.push({ ...event, sunset: selectSunset(session.observations.at(-1).sunset, event) });
  }
  if (event.type === 'applied') {
    session.observations.push(event);
    session.countdown = startCountdown(event);
    session.applications.push({ event, countdown: session.countdown });
    return;
  }
  if (SUPERSEDED_EVENT_TYPES.includes(event.type) && isBeforeBackdatedTap(session, event.timestamp)) return;
  if (event.type === 'ended') {
    endSession(session, { timestamp: event.timestamp, reason: 'manual' });
    return;
  }
  session.countdown = reduceCountdown(session.countdown, event);
  session.applications.at(-1).countdown = session.countdown;
}

/** Removes reverted events and adds the "Yes" that logging a backdated Application implies. */
function listEffectiveEvents(normalizedEvents) {
  const revertedIds = new Set(normalizedEvents.map(({ targetEventId }) => targetEventId));
  const events = normalizedEvents.filter(({ id, type }) => type !== 'reverted' && !revertedIds.has(id));
  const confirmations = events
    .filter(({ recordedAt, timestamp }) => recordedAt > timestamp)
    .map(({ id, recordedAt }) => ({ id, type: 'exposureConfirmed', timestamp: recordedAt }));
  return sortEvents([...events, ...confirmations]);
}

/** Returns the internal record of every session, oldest first. `now` must not precede any event. */
export function replayEvents(normalizedEvents, now) {
  const sessions = [];
  const getOpenSession = (timestamp) => {
    const session = sessions.at(-1);
    if (session?.end === null) advanceSession(session, timestamp);
    return session?.end === null ? session : null;
  };

  for (const event of listEffectiveEvents(normalizedEvents)) {
    let session = getOpenSession(event.timestamp);
    if (!session && event.type === 'applied') {
      session = { applications: [], observations: [], intervals: [], cursor: event.timestamp, end: null };
      sessions.push(session);
    }
    if (session) applyEvent(session, event);
  }
  getOpenSession(now);
  return sessions;
}
