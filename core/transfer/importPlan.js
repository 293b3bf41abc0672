import { PROFILE_DEFAULTS } from '../schemas/profile.js';
import { mergeProfiles, selectNewerRecord } from '../sync.js';

const PROFILE_FIELDS = ['skinType', ...Object.keys(PROFILE_DEFAULTS)];

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Returns what importing `importedData` would change in `localData`: the new `sessions`, the new or newer
 * `sunscreens`, and `profileChanges` (null for none). An import never deletes, and local records win ties.
 */
export function planImport(localData, importedData) {
  const localSessions = indexById(localData.sessions);
  const localSunscreens = indexById(localData.sunscreens);
  const { updatedAt } = localData.profile;
  const profile =
    updatedAt === importedData.profile.updatedAt
      ? localData.profile
      : mergeProfiles(localData.profile, importedData.profile);
  const changedFields = PROFILE_FIELDS.filter((field) => profile[field] !== localData.profile[field]);
  return {
    sessions: [...indexById(importedData.sessions).values()].filter(({ id }) => !localSessions.has(id)),
    sunscreens: [...indexById(importedData.sunscreens).values()].filter(
      (record) => !record.deleted && selectNewerRecord(record, localSunscreens.get(record.id)) === record,
    ),
    profileChanges:
      changedFields.length > 0
        ? Object.fromEntries(changedFields.map((field) => [field, profile[field]]))
        : null,
  };
}
