import { DAY_MS } from '@noonring/core';
import { expect } from '@playwright/test';
import {
  buildArchiveRecords,
  buildHistory,
  buildSession,
  chooseImportFile,
  readExportFixture,
  TRIAL_ENTITLEMENT,
} from '../../support/history.js';
import { buildSunscreen, PLUS_ENTITLEMENT, START_TIME } from '../../support/records.js';

const SUNDAY = START_TIME + 6 * DAY_MS;
const LONG_NAME_SUNSCREEN = buildSunscreen({ name: 'Wide-Spectrum Mineral Moisturising Cream', spf: 50 });

async function launchWithHistory({ app, clock }, path) {
  await clock.setTime(SUNDAY + DAY_MS / 3);
  const sessions = [
    buildSession({
      daysAgo: -6,
      uv: 9,
      activity: 'beach',
      sunscreen: LONG_NAME_SUNSCREEN,
      delaysMin: [-4, 22, -8, null],
    }),
    ...buildHistory({ now: SUNDAY }),
  ];
  await app.launchOnboarded({ path, entitlement: PLUS_ENTITLEMENT, records: buildArchiveRecords(sessions) });
}

export const PLUS_SCENES = {
  'locked screens and the Paywall': async ({ app, captureScreen }) => {
    await app.launchOnboarded({ path: '/insights' });
    await expect(app.getHeading('Example week')).toBeVisible();
    await captureScreen('insights-locked');
    await app.openTab('History');
    await expect(app.getHeading('See every session')).toBeVisible();
    await captureScreen('history-locked');
    await app.tapButton('Upgrade');
    await expect(app.getRadio(/Yearly/)).toBeChecked();
    await captureScreen('paywall');
    await app.tapButton(/^Subscribe/);
    await app.getText('We can’t take payments yet').scrollIntoViewIfNeeded();
    await captureScreen('paywall-refused');
  },

  'a trial with no sessions': async ({ app, clock, captureScreen }) => {
    await app.launchOnboarded({ path: '/insights', entitlement: TRIAL_ENTITLEMENT });
    await expect(app.getText('No trend yet')).toBeVisible();
    await captureScreen('insights-empty');
    await app.openTab('History');
    await expect(app.getHeading('No sessions yet')).toBeVisible();
    await captureScreen('history-empty');
    await app.openPath('/plus');
    await expect(app.getHeading(/Free trial until/)).toBeVisible();
    await captureScreen('paywall-trial');
    await clock.setTime(TRIAL_ENTITLEMENT.expiresAt);
    await expect(app.getHeading(/More from every day/)).toBeVisible();
    await captureScreen('paywall-lapsed');
  },

  'Insights with a year of history': async ({ app, clock, captureScreen }) => {
    await launchWithHistory({ app, clock }, '/insights');
    await expect(app.getHeading('This week')).toBeVisible();
    await captureScreen('insights');
    await app.tapButton('Previous week');
    await app.tapButton('Previous week');
    await captureScreen('insights-earlier-week');
    await app.getButton('Export PDF report').scrollIntoViewIfNeeded();
    await captureScreen('insights-trend');
    await app.openPath('/plus');
    await expect(app.getHeading('Plus is active')).toBeVisible();
    await captureScreen('paywall-active');
  },

  'History and a session': async ({ app, page, clock, captureScreen }) => {
    await launchWithHistory({ app, clock }, '/history');
    await expect(app.getHeading('Yesterday')).toBeVisible();
    await captureScreen('history');
    await page.getByTestId('session-row').first().click();
    await expect(app.getGroup('Timeline')).toBeVisible();
    await captureScreen('session');
    await app.getButton('Delete session').scrollIntoViewIfNeeded();
    await captureScreen('session-applications');
    await app.tapButton('Delete session');
    await expect(app.getButton('Undo')).toBeVisible();
    await captureScreen('history-deleted');
    await app.openPath('/history/unknown');
    await expect(app.getHeading('Session not found')).toBeVisible();
    await captureScreen('session-not-found');
  },

  'importing a file': async ({ app, captureScreen }) => {
    await app.launchOnboarded({ path: '/settings' });
    await chooseImportFile(app, '{}');
    await app.getText('That isn’t a Noonring export').scrollIntoViewIfNeeded();
    await captureScreen('import-refused');
    await chooseImportFile(app, readExportFixture());
    await expect(app.getHeading('Import this file?')).toBeVisible();
    await captureScreen('import-preview');
  },
};
