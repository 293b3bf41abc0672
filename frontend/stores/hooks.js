import { formatTime, getClockFormat, hasFeature } from '@noonring/core';
import isDeepEqual from 'fast-deep-equal';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';

export const AppStoreContext = createContext(null);

export function useActions() {
  return useContext(AppStoreContext).actions;
}

/** `selector` must return a primitive or a stable reference. */
export function useAppState(selector) {
  return useStore(useContext(AppStoreContext).store, selector);
}

/** For a `selector` that builds a new object: the component renders only when the object's content changes. */
export function useDerivedState(selector) {
  return useStoreWithEqualityFn(useContext(AppStoreContext).store, selector, isDeepEqual);
}

export function useFeature(feature) {
  return useAppState((state) => hasFeature(state, feature, state.now));
}

/** Returns `(timestamp, utcOffsetMinutes?) => string` in the user's clock format. */
export function useTimeFormatter() {
  const clockFormat = useAppState(getClockFormat);
  return (timestamp, utcOffsetMinutes) => formatTime(timestamp, clockFormat, utcOffsetMinutes);
}
