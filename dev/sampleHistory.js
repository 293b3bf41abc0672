// Sample sessions for the dev panel, the tests and the benchmark. Each is replayed from events by core's rules.
import {
  ACTIVITIES,
  buildAppliedEvent,
  DAY_MS,
  getDayStart,
  getDeviceUtcOffset,
  getLocalDate,
  getSessionStatus,
  HOUR_MS,
  isWetActivity,
  MINUTE_MS,
  toIsoString,
} from '@noonring/core';

const CREATED_AT = '2025-01-01T00:00:00.000Z';
const REAPPLY_SOURCES = ['app', 'notification', 'watch'];

function buildId(timestamp, index) {
  return `5a3b1e00-0000-4000-8${String(index).padStart(3, '0')}-${timestamp.toString(16).padStart(12, '0')}`;
}

export const SAMPLE_SUNSCREENS = [
  { name: 'Daily face fluid', spf: 30, waterResistance: 0, defaultActivity: 'everyday' },
  { name: 'Sport lotion', spf: 50, waterResistance: 80, defaultActivity: 'beach' },
].map((fields, index) => ({
  id: buildId(0, index),
  ...fields,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  deleted: false,
}));

/**
 * Returns an ended session with one Application per element of `delaysMin`. Each element is the time from
 * that Application's expiry to the next tap, Reapply or End session; a negative one precedes the expiry.
 * A last element of null leaves the prompt unanswered. `uv` is null for an unknown UV.
 */
export function buildSampleSession({
  startedAt,
  delaysMin = [0],
  uv = 4,
  activity = 'everyday',
  sunscreen = SAMPLE_SUNSCREENS[isWetActivity(activity) ? 1 : 0],
  utcOffsetMinutes = getDeviceUtcOffset(startedAt),
}) {
  const events = [];
  let timestamp = startedAt;
  const appendEvent = (fields) =>
    events.push({ id: buildId(startedAt, events.length), timestamp, ...fields });

  for (const [index, delayMin] of delaysMin.entries()) {
    const snapshot = uv === null ? null : { uvNow: uv, fetchedAt: toIsoString(timestamp) };
    const selection = { sunscreen, activity, source: REAPPLY_SOURCES[index % REAPPLY_SOURCES.length] };
    const fields = buildAppliedEvent({ profile: { skinType: 3 }, snapshot }, selection, timestamp);
    appendEvent({ ...fields, utcOffsetMinutes });
    timestamp += (fields.durationMin + (delayMin ?? 0)) * MINUTE_MS;
  }
  if (delaysMin.at(-1) !== null) appendEvent({ type: 'ended' });
  return getSessionStatus({ events, lastObservedAt: null }, timestamp + DAY_MS);
}

/** Returns a generator of numbers in [0, 1) that depends only on `seed`. */
function createRandom(seed) {
  let index = 0;
  return () => Math.abs(Math.sin(seed + ++index) * 10_000) % 1;
}

/**
 * Returns `sessionCount` sessions spread over the `dayCount` days before today, newest first. UV follows the
 * northern seasons, and late reapplications become rarer over time. `applicationCount` defaults to 1 to 4.
 */
export function buildSampleHistory({
  now,
  sessionCount = 280,
  dayCount = 365,
  applicationCount,
  utcOffsetMinutes,
}) {
  return Array.from({ length: sessionCount }, (_, index) => {
    const daysAgo = 1 + (index * dayCount) / sessionCount;
    const dayTime = now - Math.floor(daysAgo) * DAY_MS;
    const offsetMinutes = utcOffsetMinutes ?? getDeviceUtcOffset(dayTime);
    const date = getLocalDate(dayTime, offsetMinutes);
    const startedAt =
      getDayStart(date, offsetMinutes) + 13 * HOUR_MS - Math.round((daysAgo % 1) * 270) * MINUTE_MS;
    const getRandom = createRandom(startedAt / MINUTE_MS);
    const getInteger = (count) => Math.floor(getRandom() * count);

    const lateProbability = 0.25 + (0.7 * daysAgo) / dayCount;
    const delaysMin = Array.from({ length: applicationCount ?? 1 + getInteger(4) }, () =>
      getRandom() < lateProbability ? 15 + getInteger(44) : -getInteger(10),
    );
    if (getRandom() < 0.08) delaysMin[delaysMin.length - 1] = null;
    const seasonalUv = 5 + 3 * Math.cos(((Number(date.slice(5, 7)) - 6.5) * Math.PI) / 6);
    return buildSampleSession({
      startedAt,
      delaysMin,
      uv: Math.round(seasonalUv) + getInteger(4),
      activity: ACTIVITIES[getInteger(ACTIVITIES.length)],
      utcOffsetMinutes: offsetMinutes,
    });
  });
}
