import { GUEST_ID, mergeProfiles, selectNewerRecord } from '@noonring/core';
import { readOwnerState } from './readState';
import { getEventKey, getRecordKey, getSunscreenKey } from './records';

/**
 * Moves the guest's records into the account `userId`. The guest's copies are removed only after the
 * account's are stored, so the next call completes an interrupted move.
 */
export async function moveGuestData({ repository, archive }, userId) {
  const guestKeys = await repository.listKeys(getRecordKey(GUEST_ID, ''));
  if (guestKeys.length === 0) return;

  const guest = await readOwnerState(repository, GUEST_ID);
  const account = await readOwnerState(repository, userId);
  const namedRecords = {
    profile: mergeProfiles(guest.profile, account.profile),
    activeSunscreenId: guest.activeSunscreenId ?? account.activeSunscreenId,
    lastObservedAt: guest.lastObservedAt ?? account.lastObservedAt,
  };
  for (const [name, value] of Object.entries(namedRecords))
    repository.writeRecord(getRecordKey(userId, name), value);
  for (const event of guest.events) repository.writeRecord(getEventKey(userId, event), event);
  for (const sunscreen of guest.sunscreens) {
    const accountSunscreen = account.sunscreens.find(({ id }) => id === sunscreen.id);
    repository.writeRecord(
      getSunscreenKey(userId, sunscreen.id),
      selectNewerRecord(sunscreen, accountSunscreen),
    );
  }

  await archive.moveSessions(GUEST_ID, userId);
  if (await repository.flushWrites()) await repository.removeRecords(guestKeys);
}
