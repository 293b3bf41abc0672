import { createSyncedTable } from './syncedTable.js';

export const { findRecord: findProfile, mergeRecord: mergeProfile } = createSyncedTable({
  table: 'profiles',
  keyFields: [],
  dataFields: [
    'skinType',
    'everydaySpf',
    'quietStart',
    'quietEnd',
    'uvAlertThreshold',
    'remindersOn',
    'uvAlertsOn',
    'onboardedAt',
  ],
});
