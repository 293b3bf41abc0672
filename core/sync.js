import { toIsoString } from './time.js';

/** Returns the `updatedAt` for a local edit, which is later than that of `previousRecord` whatever the clock says. */
export function getNextUpdatedAt(previousRecord, now) {
  return toIsoString(previousRecord ? Math.max(now, Date.parse(previousRecord.updatedAt) + 1) : now);
}

/** Returns the record with the later `updatedAt`. Either may be missing, and `remoteRecord` wins a tie. */
export function selectNewerRecord(localRecord, remoteRecord) {
  if (!localRecord || !remoteRecord) return localRecord ?? remoteRecord ?? null;
  return Date.parse(localRecord.updatedAt) > Date.parse(remoteRecord.updatedAt) ? localRecord : remoteRecord;
}

/** Like `selectNewerRecord`, but a profile fresh from onboarding contributes only the fields that onboarding asks for. */
export function mergeProfiles(localProfile, remoteProfile) {
  const newerProfile = selectNewerRecord(localProfile, remoteProfile);
  if (
    !remoteProfile ||
    newerProfile === remoteProfile ||
    localProfile.updatedAt !== localProfile.onboardedAt
  ) {
    return newerProfile;
  }
  const { skinType, everydaySpf, quietStart, quietEnd, updatedAt } = localProfile;
  return { ...remoteProfile, skinType, everydaySpf, quietStart, quietEnd, updatedAt };
}
