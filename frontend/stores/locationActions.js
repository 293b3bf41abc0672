import { roundCoordinates } from '@noonring/core';
import { shallow } from 'zustand/vanilla/shallow';
import { selectIsFollowingDevice } from './selectors';

export function createLocationActions({ store, services, actions }) {
  const { location, api, lifecycle } = services;
  let stopWatching = null;
  let hasWatchedPosition = false;

  function saveDevicePosition(position) {
    const devicePosition = roundCoordinates(position);
    if (!shallow(devicePosition, store.getState().devicePosition)) actions.saveRecords({ devicePosition });
  }

  /** Resolves to false when the device should supply the position and cannot. */
  async function updateDevicePosition() {
    // While a watch is active, Chromium answers a request for a fresh position only once the device moves.
    if (hasWatchedPosition) return true;
    try {
      if (selectIsFollowingDevice(store.getState())) saveDevicePosition(await location.getPosition());
      return true;
    } catch {
      return false;
    }
  }

  /** Watches the position exactly while the app is in the foreground and follows the device. */
  function updatePositionWatch() {
    if (selectIsFollowingDevice(store.getState()) && lifecycle.isForeground() && store.getState().profile) {
      stopWatching ??= location.watchPosition((position) => {
        hasWatchedPosition = true;
        saveDevicePosition(position);
        actions.refreshUvIfDue();
      });
    } else {
      stopWatching?.();
      stopWatching = null;
      hasWatchedPosition = false;
    }
  }

  /** Requests the permission and, once granted, follows the device. Resolves to the permission. */
  async function followDeviceLocation() {
    const locationPermission = await location.requestPermission();
    store.setState({ locationPermission });
    if (locationPermission === 'granted') {
      const { snapshot } = store.getState();
      actions.updatePreferences({ city: null });
      // From here on the stored forecast is judged by its distance from the device.
      actions.saveRecords({ snapshot: snapshot && { ...snapshot, origin: 'device' } });
      updatePositionWatch();
      actions.refreshUv();
    }
    return locationPermission;
  }

  function selectCity(city) {
    const isSameCity = store.getState().preferences.city?.id === city.id;
    if (!isSameCity) actions.saveRecords({ snapshot: null, devicePosition: null });
    actions.updatePreferences({ city });
    updatePositionWatch();
    return actions.refreshUv();
  }

  return {
    updateDevicePosition,
    updatePositionWatch,
    followDeviceLocation,
    selectCity,
    searchCities: (query, signal) => api.uv.searchCities(query, signal),
  };
}
