import { DAY_MS } from '@noonring/core';
import { spawnScript } from '../support/backendProcess.js';
import { buildArchiveRecords, buildSession, TRIAL_ENTITLEMENT } from '../support/history.js';
import { buildSunscreen, LISBON, PLUS_ENTITLEMENT, START_TIME } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { createEmail, expectRing, signInWithEmail } from './flows.js';

test('acceptance 4: New in Apply opens the Paywall for a free user with one sunscreen', async ({ app }) => {
  await app.launchOnboarded();
  await app.tapButton('Apply');
  await app.tapButton('New');
  await expect(app.getHeading('Noonring Plus')).toBeVisible();
  await expect(app.getText('Payments aren’t available yet')).toBeVisible();
  await app.selectRadio(/^Monthly £1.99/);
  await app.tapButton('Subscribe monthly, £1.99');
  await expect(app.getText('We can’t take payments yet. You haven’t been charged.')).toBeVisible();
  await app.tapButton('Close');
  await app.tapButton('New');
  await expect(app.getHeading('Noonring Plus')).toBeVisible();
});

test('acceptance 11: after the backend’s trial ends, Insights is locked and the second sunscreen is read-only', async ({
  app,
  clock,
  smtp,
}) => {
  await app.launchOnboarded({ path: '/apply' });
  await app.tapButton('New');
  await app.tapButton('Sign in for a 7-day free trial');
  await signInWithEmail(app, smtp, createEmail());
  await app.tapButton('Start 7-day free trial');
  await app.getField('Name').fill('Beach spray');
  await app.tapButton('Save');
  await expect(app.getRadio(/^Beach spray/)).toBeChecked();
  await app.tapButton('Close');
  await app.openTab('Settings');
  await expect(app.getText('Free trial until 22 June at 11:00')).toBeVisible();
  await app.openTab('Insights');
  await expect(app.getHeading('This week’s score')).toBeVisible();

  await clock.setTime(START_TIME + 7 * DAY_MS);
  await expect(app.getText('This is an example, not your data.')).toBeVisible();
  await app.tapButton('Upgrade');
  await app.tapButton('Restore purchases');
  await expect(app.getText('There’s no active trial or subscription to restore.')).toBeVisible();
  await expect(app.getButton(/free trial/)).toHaveCount(0);

  await app.openPath('/settings/sunscreens');
  await app.tapButton(/^Beach spray.*Read-only$/);
  await expect(app.getField('Name')).not.toBeEditable();
  await expect(app.getButton('Save')).toHaveCount(0);
  await app.openPath('/apply');
  await expect(app.getRadio(/^Beach spray/)).toBeDisabled();
  await app.tapButton('Choose');
  await app.selectRadio(/^Beach spray/);
  await expect(app.getRadio(/^Daily SPF 30.*Read-only$/)).toBeDisabled();
  await expect(app.getRadio(/^Beach spray/)).toBeChecked();
});

test('an operator’s grant arrives by Restore or by signing in, and a revocation hides History again', async ({
  app,
  secondApp,
  smtp,
}) => {
  const email = createEmail();
  const runCommand = (action) =>
    spawnScript(['backend/managePlus.js', action, email], { DATABASE_URL: process.env.E2E_DATABASE_URL })
      .result;
  const session = buildSession({ daysAgo: 1 });
  await app.launchOnboarded({ path: '/history', records: buildArchiveRecords([session]) });
  await app.tapButton('Upgrade');
  await app.tapButton('Restore purchases');
  await signInWithEmail(app, smtp, email);
  await expect(app.getButton('Start 7-day free trial')).toBeVisible();
  await runCommand('grant');
  await app.tapButton('Restore purchases');
  await expect(app.getHeading('Yesterday')).toBeVisible();

  await secondApp.launchOnboarded({ path: '/plus?next=constructor' });
  await secondApp.tapButton('Sign in for a 7-day free trial');
  await signInWithEmail(secondApp, smtp, email);
  await expect(secondApp.ring).toBeVisible();
  await secondApp.openTab('Settings');
  await secondApp.tapButton(/^Manage subscription/);
  await expect(secondApp.getHeading('Plus is active')).toBeVisible();

  await runCommand('revoke');
  await app.openPath(`/history/${session.id}`);
  await expect(app.getButton('Upgrade')).toBeVisible();
  await expect(app.getGroup('Timeline')).toHaveCount(0);
});

test('a lapse offline leaves the running timer and its Reapply working', async ({ app, clock }) => {
  await clock.setTime(TRIAL_ENTITLEMENT.expiresAt);
  await clock.advanceMinutes(-10);
  await app.launchOnboarded({
    entitlement: TRIAL_ENTITLEMENT,
    sunscreens: [
      buildSunscreen(),
      buildSunscreen({ number: 2, name: 'Spray', waterResistance: 40, defaultActivity: 'pool' }),
    ],
  });
  await expect(app.getHeading('UV 4')).toBeVisible();
  await app.tapButton('Apply');
  await app.selectRadio(/^Spray/);
  await app.tapButton('Start');
  await app.goOffline();
  await clock.advanceMinutes(15);
  await expectRing(app, /25 minutes left/);
  await app.tapButton('Reapply');
  await expectRing(app, /40 minutes left/);
  await app.tapButton('Apply');
  await expect(app.getRadio(/^Spray/)).toBeDisabled();
});

test('live UV rescales the timer and its reminders after 30 minutes and after 10 km', async ({
  app,
  clock,
  context,
  weather,
}) => {
  await app.launchOnboarded({ entitlement: PLUS_ENTITLEMENT });
  await app.startTimer();
  await expect.poll(app.getPendingReminders).toMatchObject({ reminder: '12:00' });
  weather.update({ uv: 9 });
  await clock.advanceMinutes(29);
  await expectRing(app, /91 minutes left/);
  await clock.advanceMinutes(1);
  await expect(app.getText('UV rose to 9, so your timer is 22 minutes shorter.')).toBeVisible();
  await expectRing(app, /68 minutes left/);
  await expect.poll(app.getPendingReminders).toMatchObject({ prompt: '11:27', reminder: '11:37' });

  weather.update({ uv: 12 });
  await context.setGeolocation({ latitude: LISBON.lat + 0.1, longitude: LISBON.lon });
  await expect(app.getText('UV rose to 12, so your timer is 9 minutes shorter.')).toBeVisible();
  await expect.poll(app.getPendingReminders).toMatchObject({ reminder: '11:28' });
});
