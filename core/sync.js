import { toIsoString } from './time.js';

/** Returns the `updatedAt` for a local edit, which is later than that of `previousRecord` whatever the clock says. */
export function getNextUpdatedAt(previousRecord, now) {
  return toIsoString(previousRecord ? Math.max(now, Date.parse(previousRecord.updatedAt) + 1) : now);
}
