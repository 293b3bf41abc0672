// The countdown of one Application. While it is paused, its deadlines are relative to `pausedAt`.
import { MINUTE_MS } from '../time.js';
import { BASE_DURATION_MIN, getExposureLimitMin, getMaxDurationMin } from '../timer.js';

const PROMPT_LEAD_MS = 10 * MINUTE_MS;
const NO_REPLY_TIMEOUT_MS = 60 * MINUTE_MS;
export const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;

export function startCountdown(appliedEvent) {
  const { timestamp, durationMin, uvFactor, spf, waterResistance } = appliedEvent;
  const expiresAt = timestamp + durationMin * MINUTE_MS;
  const maxDurationMs = getMaxDurationMin(appliedEvent) * MINUTE_MS;
  return {
    sunscreen: { spf, waterResistance },
    expiresAt,
    durationMs: durationMin * MINUTE_MS,
    maxDurationMs,
    // A pause postpones the running-time limit but not the wall-clock limit.
    runLimitAt: timestamp + maxDurationMs,
    wallLimitAt: timestamp + BASE_DURATION_MIN * MINUTE_MS,
    uvFactor,
    pausedAt: null,
    firstPromptAt: expiresAt - PROMPT_LEAD_MS,
    confirmedAt: null,
    lastChange: null,
  };
}

export function getRemainingMs(countdown, now) {
  return Math.max(0, countdown.expiresAt - (countdown.pausedAt ?? now));
}

function moveExpiry(countdown, expiresAt, now) {
  const nominalPromptAt = expiresAt - PROMPT_LEAD_MS;
  const firstPromptAt = nominalPromptAt > now ? nominalPromptAt : Math.min(countdown.firstPromptAt, now);
  return { ...countdown, expiresAt, firstPromptAt };
}

function limitRemainder(countdown, limitMs, cause, now) {
  const limitAt = (countdown.pausedAt ?? now) + limitMs;
  const limited = { ...countdown, runLimitAt: Math.min(countdown.runLimitAt, limitAt) };
  if (limitAt >= countdown.expiresAt) return limited;
  return { ...moveExpiry(limited, limitAt, now), lastChange: { cause } };
}

function rescaleRemainder(countdown, { uv, uvFactor, timestamp }) {
  const remainingMs = getRemainingMs(countdown, timestamp);
  const isExtension = uvFactor > countdown.uvFactor;
  if (uvFactor === null || remainingMs === 0 || (uv === null && isExtension)) return countdown;

  const scaleDuration = (durationMs) => Math.floor((durationMs * uvFactor) / countdown.uvFactor);
  const expiresAt = Math.min(
    (countdown.pausedAt ?? timestamp) + scaleDuration(remainingMs),
    countdown.runLimitAt,
    countdown.wallLimitAt,
  );
  const deltaMin = Math.round((expiresAt - countdown.expiresAt) / MINUTE_MS);
  return {
    ...moveExpiry(countdown, expiresAt, timestamp),
    durationMs: Math.min(scaleDuration(countdown.durationMs), countdown.maxDurationMs),
    uvFactor,
    lastChange: deltaMin === 0 ? countdown.lastChange : { cause: 'uv', uv, deltaMin },
  };
}

/** Records that the user is outside, which also ends a pause. */
function confirmExposure(countdown, { timestamp }) {
  const confirmed = { ...countdown, pausedAt: null, confirmedAt: timestamp };
  if (countdown.pausedAt === null || getRemainingMs(countdown, timestamp) === 0) return confirmed;

  const pauseMs = timestamp - countdown.pausedAt;
  const isLimited = countdown.expiresAt + pauseMs > countdown.wallLimitAt;
  return {
    ...moveExpiry(confirmed, isLimited ? countdown.wallLimitAt : countdown.expiresAt + pauseMs, timestamp),
    runLimitAt: countdown.runLimitAt + pauseMs,
    lastChange: isLimited ? { cause: 'wallLimit' } : countdown.lastChange,
  };
}

const REDUCERS = {
  paused: (countdown, { timestamp }) => ({ ...countdown, pausedAt: countdown.pausedAt ?? timestamp }),
  resumed: confirmExposure,
  exposureConfirmed: confirmExposure,
  uvChanged: rescaleRemainder,
  waterExposed: (countdown, event) =>
    limitRemainder(
      countdown,
      getExposureLimitMin(countdown.sunscreen, event) * MINUTE_MS,
      event.kind,
      event.timestamp,
    ),
  towelDried: (countdown, { timestamp }) => ({
    ...limitRemainder(countdown, 0, 'towel', timestamp),
    confirmedAt: timestamp,
  }),
  invalidated: (countdown, { cause, timestamp }) => ({
    ...limitRemainder(countdown, 0, cause, timestamp),
    lastChange: { cause },
  }),
};

export function reduceCountdown(countdown, event) {
  return REDUCERS[event.type](countdown, event);
}

/**
 * Returns when the next "Still outside?" prompt is due, when the session ends if that prompt gets no
 * answer (`noReplyAt`), and up to when time is counted in that case (`countedUntil`).
 */
export function getPromptState({ firstPromptAt, confirmedAt, expiresAt }) {
  const isAnswered = confirmedAt !== null && confirmedAt >= firstPromptAt;
  const promptAt = isAnswered ? Math.max(expiresAt, confirmedAt) + FOLLOW_UP_DELAY_MS : firstPromptAt;
  const countedUntil = isAnswered ? promptAt : expiresAt;
  return { isAnswered, promptAt, countedUntil, noReplyAt: countedUntil + NO_REPLY_TIMEOUT_MS };
}
