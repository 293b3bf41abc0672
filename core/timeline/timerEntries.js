// An `active` entry starts on a minute boundary of its countdown, so `minutesLeft` is exact at `startsAt`.
import { formatTime, getClockFormat } from '../format.js';
import { getRingDisplay } from '../session/ring.js';
import { detectClockRollback, getSessionStatus } from '../session/status.js';
import { hasFeature } from '../tier.js';
import { MINUTE_MS } from '../time.js';
import { buildEntries } from './entries.js';

export const IDLE_FIELDS = {
  ...getRingDisplay(null),
  state: 'idle',
  caption: 'Tap to apply',
  durationMin: 0,
  canResume: false,
};
const SETUP_FIELDS = {
  ...IDLE_FIELDS,
  state: 'setup',
  level: 'setup',
  label: 'Noonring',
  caption: 'Tap to set up',
};
const LOCKED_FIELDS = {
  ...IDLE_FIELDS,
  state: 'locked',
  level: 'locked',
  label: 'Noonring Plus',
  caption: 'Tap to unlock',
};

function getSessionFields(state, timestamp) {
  const status = getSessionStatus(state, timestamp);
  if (!status?.timer) return IDLE_FIELDS;

  const { expiresAt, durationMin, canResume, minutesLeft } = status.timer;
  const fields = { ...getRingDisplay(status), state: status.state, durationMin, canResume };
  if (status.state === 'paused') {
    return canResume && minutesLeft > 0
      ? { ...fields, caption: 'You’re inside' }
      : { ...fields, minutesLeft: 0, percent: 0, caption: 'Reapply to go out' };
  }
  return {
    ...fields,
    caption: status.state === 'active' ? 'Reapply at' : 'Ran out at',
    expiresAt,
    expiryText: formatTime(expiresAt, getClockFormat(state)),
  };
}

/** Returns what the ring shows from `now` on if no further event is logged, whatever the tier. */
export function buildSessionEntries(state, now) {
  // Unless the rollback is in the log, the timer would run again once the clock has caught up.
  const rollbackEvent = detectClockRollback(state, now);
  const observedState = rollbackEvent
    ? { ...state, events: [...state.events, rollbackEvent], lastObservedAt: now }
    : state;
  const status = getSessionStatus(observedState, now);
  const { expiresAt, minutesLeft, wallLimitAt, automaticEndAt } = status?.timer ?? {};
  return buildEntries((timestamp) => getSessionFields(observedState, Math.max(timestamp, now)), {
    start: status?.state === 'active' ? expiresAt - minutesLeft * MINUTE_MS : now,
    checkpoints: status?.timer ? [expiresAt, wallLimitAt, automaticEndAt] : [],
    stepMs: MINUTE_MS,
    ignoredFields: ['minutesLeft', 'percent'],
  });
}

/** Ends `entries` with a locked entry at the first moment without `feature`. */
export function restrictToFeature(entries, state, feature, now) {
  const { expiresAt } = state.entitlement;
  const lockedAt = [now, ...(expiresAt ? [Date.parse(expiresAt)] : [])].find(
    (timestamp) => !hasFeature(state, feature, timestamp),
  );
  if (lockedAt === undefined) return entries;
  const unlockedEntries = lockedAt > now ? entries.filter(({ startsAt }) => startsAt < lockedAt) : [];
  return [...unlockedEntries, { startsAt: lockedAt, ...LOCKED_FIELDS }];
}

/** Returns the entries of the timer widget and of the watch. */
export function buildTimerEntries(state, now) {
  const sessionEntries = state.profile && buildSessionEntries(state, now);
  const getEntries = (feature) =>
    sessionEntries
      ? restrictToFeature(sessionEntries, state, feature, now)
      : [{ startsAt: now, ...SETUP_FIELDS }];
  return { timerEntries: getEntries('timerWidget'), watchEntries: getEntries('watch') };
}
