import { getRepeatSelection, listSessions, listSunscreens } from '@noonring/core';
import { shallow } from 'zustand/vanilla/shallow';

/** Returns a selector that calls `compute(state)` only when an element of `getInputs(state)` has changed. */
export function createSelector(getInputs, compute) {
  let previousInputs;
  let result;
  return (state) => {
    const inputs = getInputs(state);
    if (!shallow(inputs, previousInputs)) {
      result = compute(state);
      previousInputs = inputs;
    }
    return result;
  };
}

/** The sessions in the event log: the open one and those that are not archived yet. */
export const selectRecentSessions = createSelector(
  ({ events, lastObservedAt, now }) => [events, lastObservedAt, now],
  (state) => listSessions(state, state.now),
);

export function selectLatestSession(state) {
  return selectRecentSessions(state).at(-1) ?? null;
}

export function selectOpenSession(state) {
  const session = selectLatestSession(state);
  return session?.timer ? session : null;
}

function selectLatestApplication(state) {
  return selectLatestSession(state)?.applications.at(-1) ?? null;
}

export function selectRepeatSelection(state) {
  return getRepeatSelection(state, selectLatestApplication(state), state.now);
}

export const selectSunscreens = createSelector(
  ({ sunscreens, activeSunscreenId, entitlement, now }) => [sunscreens, activeSunscreenId, entitlement, now],
  (state) => listSunscreens(state, state.now),
);

/** A profile that was restored or lost overrides the stored step. */
export function selectOnboardingStep({ profile, account, onboarding: { step } }) {
  if (profile) return step === 'welcome' ? 'location' : step;
  if (step === 'skinType' || step === 'routine') return step;
  return account ? 'skinType' : 'welcome';
}

export function selectIsFollowingDevice({ preferences, locationPermission }) {
  return preferences.city === null && locationPermission === 'granted';
}

export function selectHasLocation(state) {
  return state.preferences.city !== null || selectIsFollowingDevice(state);
}

export function selectLocationName(state) {
  const { preferences, snapshot } = state;
  const isLocated = snapshot !== null || selectIsFollowingDevice(state);
  return preferences.city?.name ?? snapshot?.locationName ?? (isLocated ? 'Your location' : null);
}

/** Returns the values that prefill a new sunscreen. It has no `id` until it is saved. */
export function selectSunscreenTemplate({ profile }) {
  return { name: 'My sunscreen', spf: profile.everydaySpf, waterResistance: 0, defaultActivity: 'everyday' };
}

/** Returns the sunscreen that Apply preselects: the last used, else the first usable, else the template. */
export function selectDefaultSunscreen(state) {
  const usableSunscreens = selectSunscreens(state).filter(({ isReadOnly }) => !isReadOnly);
  const lastUsedId = selectLatestApplication(state)?.sunscreenId;
  return (
    usableSunscreens.find(({ id }) => id === lastUsedId) ??
    usableSunscreens[0] ??
    selectSunscreenTemplate(state)
  );
}
