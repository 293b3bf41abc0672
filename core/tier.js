// The only module that decides what the free tier and Noonring Plus may do.
import { getLocalDate } from './time.js';
import { FRESH_AGE_MS, isSnapshotDistant } from './uv/currentConditions.js';

const PLUS_FEATURES = ['liveUv', 'insights', 'history', 'unlimitedSunscreens', 'timerWidget', 'watch'];

export function isPlusActive(entitlement, now) {
  return entitlement.plus && (entitlement.expiresAt === null || now < Date.parse(entitlement.expiresAt));
}

export function hasFeature({ entitlement }, feature, now) {
  if (!PLUS_FEATURES.includes(feature)) {
    throw new RangeError(`feature must be one of ${PLUS_FEATURES.join(', ')}; received ${feature}`);
  }
  return isPlusActive(entitlement, now);
}

/** Returns the sunscreens that are not deleted, oldest first, each with `isReadOnly`. */
export function listSunscreens(state, now) {
  const sunscreens = state.sunscreens
    .filter(({ deleted }) => !deleted)
    .sort((left, right) => (left.createdAt + left.id < right.createdAt + right.id ? -1 : 1));
  const isUnlimited = hasFeature(state, 'unlimitedSunscreens', now);
  const activeSunscreen = sunscreens.find(({ id }) => id === state.activeSunscreenId) ?? sunscreens[0];
  return sunscreens.map((sunscreen) => ({
    ...sunscreen,
    isReadOnly: !isUnlimited && sunscreen !== activeSunscreen,
  }));
}

export function canAddSunscreen(state, now) {
  return hasFeature(state, 'unlimitedSunscreens', now) || listSunscreens(state, now).length === 0;
}

/** Returns true when the tier's automatic UV fetch is due. */
export function isRefreshDue(state, now) {
  const { snapshot, devicePosition } = state;
  if (!snapshot || (snapshot.origin === 'device' && !devicePosition)) return true;
  if (!hasFeature(state, 'liveUv', now)) return getLocalDate(snapshot.receivedAt) !== getLocalDate(now);
  return Math.abs(now - snapshot.receivedAt) >= FRESH_AGE_MS || isSnapshotDistant(state);
}
