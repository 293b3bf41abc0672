import { floorToStep, MINUTE_MS, SECOND_MS } from '@noonring/core';
import { selectOpenSession } from './selectors';

/** Returns the next moment at which a displayed value changes. */
function getNextTickAt(state) {
  const { now } = state;
  const session = selectOpenSession(state);
  const { expiresAt, minutesLeft, promptAt, wallLimitAt, automaticEndAt } = session?.timer ?? {};
  const nextMinuteAt =
    session?.state === 'active'
      ? expiresAt - (minutesLeft - 1) * MINUTE_MS
      : floorToStep(now, MINUTE_MS) + MINUTE_MS;
  return Math.min(
    nextMinuteAt,
    ...[promptAt, wallLimitAt, automaticEndAt].filter((timestamp) => timestamp > now),
  );
}

/**
 * Calls `onTick` about once a minute, and returns a function that stops it. It compares the clock every
 * second, because a long timeout would miss a change of the clock or a device that slept.
 */
export function startTicker({ store, services: { clock } }, onTick) {
  return clock.startInterval(() => {
    const state = store.getState();
    const now = clock.getNow();
    if (now >= getNextTickAt(state) || now < state.now) onTick();
  }, SECOND_MS);
}
