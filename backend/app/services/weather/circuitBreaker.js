import { HOUR_MS, MINUTE_MS } from '@noonring/core';

const FAILURE_THRESHOLD = 3;
const OPEN_DURATION_MS = MINUTE_MS;
const MAX_OPEN_DURATION_MS = HOUR_MS;

/** Opens for 60 s after three consecutive failures, or at once for as long as a source's Retry-After asks. */
export function createCircuitBreaker(clock) {
  let failureCount = 0;
  let openedAt = 0;
  let openDurationMs = 0;

  function openCircuit(durationMs) {
    openedAt = clock.getNow();
    openDurationMs = Math.min(durationMs, MAX_OPEN_DURATION_MS);
  }

  function getRemainingMs() {
    const elapsedMs = clock.getNow() - openedAt;
    return elapsedMs < 0 ? 0 : Math.max(0, openDurationMs - elapsedMs);
  }

  return {
    isOpen: () => getRemainingMs() > 0,
    /** After an outage only one request probes the source: the circuit stays open until it succeeds. */
    recordAttempt() {
      if (failureCount >= FAILURE_THRESHOLD) openCircuit(OPEN_DURATION_MS);
    },
    recordSuccess() {
      if (failureCount >= FAILURE_THRESHOLD) openDurationMs = 0;
      failureCount = 0;
    },
    recordFailure(retryAfterMs = 0) {
      failureCount += 1;
      const penaltyMs = failureCount >= FAILURE_THRESHOLD ? OPEN_DURATION_MS : 0;
      openCircuit(Math.max(retryAfterMs, penaltyMs, getRemainingMs()));
    },
  };
}
