import { PROTECTION_UV, roundUv } from '../uv/bands.js';

/** Returns true when `session` counts toward a score. One whose UV is unknown does not. */
export function isSessionScored({ uvMax }) {
  return uvMax !== null && roundUv(uvMax) >= PROTECTION_UV;
}

/** Returns the protected share as a whole percentage, rounded half up, or null when there are no minutes. */
function calculateScore(minutesProtected, minutesUnprotected) {
  const totalMinutes = minutesProtected + minutesUnprotected;
  return totalMinutes === 0 ? null : Math.floor((200 * minutesProtected + totalMinutes) / (2 * totalMinutes));
}

/**
 * Returns one boolean per reapplication that was made or needed: true if no unprotected time preceded it.
 * A last Application that unprotected time follows counts as a missed one.
 */
function listReapplicationOutcomes({ applications, intervals }) {
  return applications.flatMap(({ appliedAt }, index) => {
    const nextAppliedAt = applications[index + 1]?.appliedAt ?? Infinity;
    const hasLapsed = intervals.some(
      ({ state, start }) => state === 'unprotected' && start >= appliedAt && start < nextAppliedAt,
    );
    return hasLapsed || nextAppliedAt < Infinity ? [!hasLapsed] : [];
  });
}

function sumField(sessions, field) {
  return sessions.reduce((total, session) => total + session[field], 0);
}

/**
 * Returns the totals of a day, week or month. `score`, `minutesProtected`, `minutesUnprotected` and the
 * reapplication counts cover the scored sessions; `minutesUnscored` is the outdoor time of the others.
 */
export function calculateTotals(sessions) {
  const scoredSessions = sessions.filter(isSessionScored);
  const minutesProtected = sumField(scoredSessions, 'minutesProtected');
  const minutesUnprotected = sumField(scoredSessions, 'minutesUnprotected');
  const minutesOutside = sumField(sessions, 'minutesProtected') + sumField(sessions, 'minutesUnprotected');
  const outcomes = scoredSessions.flatMap(listReapplicationOutcomes);
  const uvValues = sessions.map(({ uvMax }) => uvMax).filter((uv) => uv !== null);
  return {
    score: calculateScore(minutesProtected, minutesUnprotected),
    minutesProtected,
    minutesUnprotected,
    minutesUnscored: minutesOutside - minutesProtected - minutesUnprotected,
    sessionCount: sessions.length,
    applicationCount: sessions.reduce((count, { applications }) => count + applications.length, 0),
    reapplicationCount: outcomes.length,
    onTimeCount: outcomes.filter(Boolean).length,
    uvMax: uvValues.length > 0 ? roundUv(Math.max(...uvValues)) : null,
  };
}

/** Returns `{ name, spf, applicationCount }` for each sunscreen applied in `sessions`, most used first. */
export function listSunscreenUsage(sessions) {
  const usageByKey = new Map();
  for (const { sunscreenName: name, spf } of sessions.flatMap(({ applications }) => applications)) {
    const key = `${spf} ${name}`;
    usageByKey.set(key, { name, spf, applicationCount: (usageByKey.get(key)?.applicationCount ?? 0) + 1 });
  }
  return [...usageByKey.values()].sort((left, right) => right.applicationCount - left.applicationCount);
}
