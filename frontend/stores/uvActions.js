import { isRefreshDue, MINUTE_MS, roundCoordinates, toIsoString } from '@noonring/core';
import { selectHasLocation, selectIsFollowingDevice } from './selectors';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

export function createUvActions({ store, services, actions }) {
  const { api, clock, lifecycle } = services;
  let latestRequestId = 0;
  let lastFailureAt = 0;

  function getForecastLocation() {
    const state = store.getState();
    return selectIsFollowingDevice(state) ? state.devicePosition : state.preferences.city;
  }

  function saveSnapshot(response) {
    const { city } = store.getState().preferences;
    const receivedAt = actions.observeClock();
    actions.saveRecords({
      snapshot: {
        ...response,
        fetchedAt: response.fetchedAt ?? toIsoString(receivedAt),
        locationName: city?.name ?? response.locationName,
        origin: city ? 'city' : 'device',
        receivedAt,
      },
    });
    actions.recordUvChange();
  }

  /**
   * Fetches a snapshot. A failure keeps the stored one and sets `uvError` to position, network or server.
   * In the background it uses the last position, because the app has no background location permission.
   */
  async function refreshUv() {
    const requestId = ++latestRequestId;
    store.setState({ isRefreshingUv: true });
    const hasPosition = !lifecycle.isForeground() || (await actions.updateDevicePosition());
    let uvError = hasPosition ? null : 'position';
    let response = null;
    try {
      const location = getForecastLocation();
      if (location) response = await api.uv.getSnapshot(roundCoordinates(location));
    } catch (error) {
      uvError = error.code === 'network' ? 'network' : 'server';
    }
    if (requestId !== latestRequestId) return;
    if (response) saveSnapshot(response);
    lastFailureAt = response ? 0 : clock.getNow();
    store.setState({ isRefreshingUv: false, uvError });
  }

  async function refreshUvIfDue({ skipRetryInterval = false } = {}) {
    const state = store.getState();
    const now = clock.getNow();
    const canRetry = skipRetryInterval || Math.abs(now - lastFailureAt) >= RETRY_INTERVAL_MS;
    const canRefresh =
      state.profile && state.isOnline && !state.isRefreshingUv && selectHasLocation(state) && canRetry;
    if (canRefresh && isRefreshDue(state, now)) await refreshUv();
  }

  return { refreshUv, refreshUvIfDue };
}
