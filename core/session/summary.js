import { MINUTE_MS } from '../time.js';
import { roundUv } from '../uv/bands.js';
import { sliceSeries } from '../uv/series.js';
import { getPromptState, getRemainingMs } from './countdown.js';
import { getAutomaticEnd } from './replay.js';

function sumMinutes(intervals) {
  return Math.round(intervals.reduce((totalMs, { start, end }) => totalMs + end - start, 0) / MINUTE_MS);
}

/** Each observation's forecast applies from its timestamp until the next observation. */
function findUvMax(observations, outdoorIntervals) {
  const values = observations.flatMap(({ type, timestamp, uv, forecast }, index) => {
    const validUntil = observations[index + 1]?.timestamp ?? Infinity;
    const overlaps = outdoorIntervals.filter(({ start, end }) => start < validUntil && end >= timestamp);
    const isOutdoors = type === 'applied' || overlaps.some(({ start }) => start <= timestamp);
    const forecastValues = overlaps
      .flatMap(({ start, end }) =>
        sliceSeries(forecast, Math.max(start, timestamp), Math.min(end, validUntil)),
      )
      .map(({ value }) => value);
    return isOutdoors && uv !== null ? [uv, ...forecastValues] : forecastValues;
  });
  return values.length > 0 ? roundUv(Math.max(...values)) : null;
}

function getDurationMin(countdown) {
  return Math.round(countdown.durationMs / MINUTE_MS);
}

function summarizeApplication({ event, countdown }, sessionId) {
  const { id, sunscreenId, sunscreenName, spf, waterResistance, activity, source } = event;
  return {
    id,
    sessionId,
    sunscreenId,
    sunscreenName,
    spf,
    waterResistance,
    activity,
    source,
    durationMin: getDurationMin(countdown),
    appliedAt: event.timestamp,
    expiresAt: countdown.expiresAt,
    uvAtApply: event.uv,
  };
}

function summarizeTimer(session, now) {
  const { countdown } = session;
  const { expiresAt, wallLimitAt, confirmedAt, lastChange, pausedAt } = countdown;
  const { promptAt, isAnswered } = getPromptState(countdown);
  return {
    minutesLeft: Math.ceil(getRemainingMs(countdown, now) / MINUTE_MS),
    durationMin: getDurationMin(countdown),
    expiresAt,
    wallLimitAt,
    canResume: pausedAt !== null && now < wallLimitAt,
    promptAt,
    isPromptDue: pausedAt === null && promptAt <= now,
    isAnswered,
    confirmedAt,
    automaticEndAt: getAutomaticEnd(session).timestamp,
    lastChange,
  };
}

function getState({ end, countdown }, now) {
  if (end) return 'ended';
  if (countdown.pausedAt !== null) return 'paused';
  return getRemainingMs(countdown, now) > 0 ? 'active' : 'expired';
}

/** Converts a replayed session to its public form. Only an open session has `timer`. */
export function summarizeSession(session, now) {
  const { applications, observations, intervals, end } = session;
  const { id, timestamp: startedAt, utcOffsetMinutes } = applications[0].event;
  const outdoorIntervals = intervals.filter(({ state }) => state !== 'paused');
  const minutesProtected = sumMinutes(intervals.filter(({ state }) => state === 'protected'));
  return {
    id,
    state: getState(session, now),
    startedAt,
    endedAt: end?.timestamp ?? null,
    endReason: end?.reason ?? null,
    utcOffsetMinutes,
    uvMax: findUvMax(observations, outdoorIntervals),
    minutesProtected,
    minutesUnprotected: sumMinutes(outdoorIntervals) - minutesProtected,
    applications: applications.map((application) => summarizeApplication(application, id)),
    intervals,
    ...(!end && { timer: summarizeTimer(session, now) }),
  };
}
