import { DAY_MS, mergeProfiles, SECOND_MS, selectNewerRecord } from '@noonring/core';
import { jwtDecode } from 'jwt-decode';
import { shallow } from 'zustand/vanilla/shallow';
import { createSerialTask } from './serialTask';

const TOKEN_RENEWAL_WINDOW_MS = 30 * DAY_MS;

export function createSyncActions({ store, services, actions }) {
  const { api, clock } = services;

  function findSunscreen(id) {
    return store.getState().sunscreens.find((sunscreen) => sunscreen.id === id);
  }

  async function renewTokenIfDue() {
    const { account } = store.getState();
    if (jwtDecode(account.token).exp * SECOND_MS - clock.getNow() > TOKEN_RENEWAL_WINDOW_MS) return;
    const { token } = await actions.sendAuthorized(api.auth.refreshToken);
    await actions.saveRecords({ account: { ...account, token } });
  }

  // A PUT response replaces the local record only if that record is still the one that was sent.
  async function syncProfile() {
    const remoteProfile = await actions.sendAuthorized(api.profile.getProfile);
    const localProfile = store.getState().profile;
    let profile = mergeProfiles(localProfile, remoteProfile);
    if (profile !== remoteProfile) profile = await actions.sendAuthorized(api.profile.putProfile, profile);
    if (store.getState().profile === localProfile && !shallow(profile, localProfile))
      actions.saveRecords({ profile });
  }

  async function syncSunscreens() {
    const remoteRecords = await actions.sendAuthorized(api.sunscreens.listSunscreens);
    const remoteRecordsById = new Map(remoteRecords.map((record) => [record.id, record]));
    const { sunscreens } = store.getState();
    const uploads = sunscreens.filter(
      (record) => selectNewerRecord(record, remoteRecordsById.get(record.id)) === record,
    );
    actions.storeSunscreens(
      remoteRecords.filter((record) => {
        const localRecord = findSunscreen(record.id);
        return !uploads.includes(localRecord) && !shallow(record, localRecord);
      }),
    );
    // Records that the server knows go first, so that a new one refused by the account limit blocks no edit.
    uploads.sort((left, right) => remoteRecordsById.has(right.id) - remoteRecordsById.has(left.id));
    for (const record of uploads) {
      const storedRecord = await actions.sendAuthorized(api.sunscreens.putSunscreen, record);
      if (findSunscreen(record.id) === record && !shallow(record, storedRecord)) {
        actions.storeSunscreens([storedRecord]);
      }
    }
  }

  /** Exchanges the profile and the sunscreens with the backend. Never rejects; `syncStatus` holds the result. */
  const syncAccount = createSerialTask(async () => {
    const { account, ownerId } = store.getState();
    if (!account?.token) return;
    store.setState({ syncStatus: 'syncing' });
    let result;
    try {
      await renewTokenIfDue();
      await syncProfile();
      await syncSunscreens();
      result = { syncStatus: 'synced', syncError: null, syncedAt: clock.getNow() };
    } catch (syncError) {
      result = { syncStatus: 'failed', syncError };
    }
    if (ownerId === store.getState().ownerId) store.setState(result);
  });

  return { syncAccount };
}
