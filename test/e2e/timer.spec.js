import { buildSunscreen } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { expectRing, reopenApp } from './flows.js';

const POOL_REMINDERS = { prompt: '11:10', reminder: '11:20', 'reminder-repeat': '11:50' };

test.describe('an 80-minute timer', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnboarded();
    await app.startTimer('Pool');
  });

  test('passes through green, amber, red and expired', async ({ app, clock }) => {
    await clock.advanceMinutes(56);
    await expectRing(app, 'Running low, 24 minutes left, 30%');
    await clock.advanceMinutes(14);
    await expect(app.getText('about 10 minutes left, and UV is 4, moderate')).toBeVisible();
    await app.tapButton('Yes');
    await clock.advanceMinutes(3);
    await expectRing(app, 'Almost out, 7 minutes left, 9%');
    await clock.advanceMinutes(7);
    await expectRing(app, 'Not protected, Ran out at 12:20');
    await clock.advanceMinutes(30);
    await app.tapButton('Reapply now');
    await expectRing(app, 'Protected, 80 minutes left, 100%');
  });

  test('shows its ring, actions, UV and all four panel values without scrolling', async ({ app, page }) => {
    await expect(app.getGroup('Peak UV hours')).toContainText('All day');
    const { y: barTop } = await page.getByRole('tablist').boundingBox();
    for (const locator of [
      app.ring,
      app.getButton('End session'),
      app.getHeading('UV 4'),
      app.getGroup('Sunset'),
    ]) {
      const { y, height } = await locator.boundingBox();
      expect(y + height).toBeLessThanOrEqual(barTop);
    }
  });

  test('is right when the app reopens after 50, 85 and 200 minutes', async ({ app, clock }) => {
    await reopenApp(app, () => clock.advanceMinutes(50));
    await expectRing(app, 'Protected, 30 minutes left, 38%');
    await reopenApp(app, () => clock.advanceMinutes(35));
    await expectRing(app, 'Not protected, Ran out at 12:20');
    await reopenApp(app, () => clock.advanceMinutes(115));
    await expectRing(app, 'Not protected, UV is moderate');
    await expect(app.getText('11:00–13:20 · No reply')).toBeVisible();
  });

  test('stays expired when the clock moves back an hour', async ({ app, clock }) => {
    await clock.advanceMinutes(85);
    await expectRing(app, /^Not protected/);
    await reopenApp(app, () => clock.advanceMinutes(-60));
    await expect(app.getText('clock moved back')).toBeVisible();
    await expectRing(app, /^Not protected/);
  });

  test('freezes indoors, resumes within 2 hours and offers only reapplying after that', async ({
    app,
    clock,
  }) => {
    await clock.advanceMinutes(20);
    await app.tapButton('I’m inside');
    await clock.advanceMinutes(70);
    await expectRing(app, 'Paused, 60 minutes left, 75%');
    await app.getButton('Back outside').dblclick();
    await expectRing(app, 'Protected, 30 minutes left, 38%');
    await app.tapButton('I’m inside');
    await clock.advanceMinutes(30);
    await expect(app.getText('over 2 hours since you applied')).toBeVisible();
    await expect(app.getButton('Back outside')).toBeHidden();
  });

  test('is restored, with its reminders, by Undo of Reapply, Apply, Got wet and End session', async ({
    app,
    clock,
  }) => {
    await clock.advanceMinutes(20);
    for (const buttonNames of [
      ['Reapply'],
      ['Apply', 'Start'],
      ['Got wet', /^Towelled off/],
      ['End session'],
    ]) {
      for (const name of buttonNames) await app.tapButton(name);
      await expect.poll(app.getPendingReminders).not.toEqual(POOL_REMINDERS);
      await app.tapButton('Undo');
      await expectRing(app, 'Protected, 60 minutes left, 75%');
      await expect.poll(app.getPendingReminders).toEqual(POOL_REMINDERS);
    }
  });

  test('is removed by Undo of the first Apply', async ({ app }) => {
    await app.tapButton('Undo');
    await expectRing(app, 'Not protected, UV is moderate');
    await expect.poll(app.getPendingReminders).toEqual({});
    await expect(app.getHeading('Last session')).toBeHidden();
  });

  test('logs a double tap once and ends with a summary', async ({ app, clock, page }) => {
    await clock.advanceMinutes(90);
    await app.tapButton('Yes');
    await app.getButton('Reapply').dblclick();
    await clock.advanceMinutes(15);
    await app.tapButton('End session');
    await expect(page.getByRole('dialog').getByRole('group')).toHaveText([
      /1.h 35.min/,
      /Unprotected10.min/,
      /Applications2/,
      /Highest UV4/,
    ]);
  });
});

test('Got wet shortens the ring and moves the reminders at once', async ({ app, weather }) => {
  weather.update({ uv: 9 });
  await app.launchOnboarded({ sunscreens: [buildSunscreen({ waterResistance: 40 })] });
  await app.startTimer();
  for (const [option, ringName, reminders] of [
    [
      /^Heavy sweat.*40 min/,
      /40 minutes left/,
      { prompt: '10:30', reminder: '10:40', 'reminder-repeat': '11:10' },
    ],
    [
      /^Swimming.*30 min/,
      /30 minutes left/,
      { prompt: '10:20', reminder: '10:30', 'reminder-repeat': '11:00' },
    ],
    [/^Towelled off/, /^Not protected/, { prompt: '10:30' }],
  ]) {
    await app.tapButton('Got wet');
    await app.tapButton(option);
    await expectRing(app, ringName);
    await expect.poll(app.getPendingReminders).toEqual(reminders);
  }
});

test.describe('in Madrid on the night the clocks go back', () => {
  test.use({ timezoneId: 'Europe/Madrid', geolocation: { latitude: 40.42, longitude: -3.7 } });

  test('an 80-minute timer started at 00:30 UTC expires at 01:50 UTC', async ({ app, clock }) => {
    await clock.setTime('2026-10-25T00:30:00Z');
    await app.launchOnboarded();
    await app.startTimer('Pool');
    await expect(app.getText('Reapply at 2:50')).toBeVisible();
    await clock.setTime('2026-10-25T01:49:00Z');
    await expectRing(app, /1 minute left/);
    await clock.setTime('2026-10-25T01:50:00Z');
    await expectRing(app, /^Not protected/);
  });
});
