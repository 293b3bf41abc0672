import { createDailyUvCurve } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { expectRing, reopenApp } from './flows.js';

const TOKYO = { id: 1, name: 'Tokyo', region: null, country: 'Japan', lat: 35.69, lon: 139.69 };
const TROMSO = { id: 2, name: 'Tromsø', region: null, country: 'Norway', lat: 69.65, lon: 18.96 };

test.beforeEach(({ weather }) => weather.update({ uv: createDailyUvCurve(8) }));

test('the panel shows peak hours, cloud cover, temperature and sunset, in the chosen units', async ({
  app,
}) => {
  const expectTiles = async (tiles) => {
    for (const [name, text] of Object.entries(tiles)) await expect(app.getGroup(name)).toContainText(text);
  };
  await app.launchOnboarded();
  await expectTiles({
    'Peak UV hours': '8:30–17:30',
    'Cloud cover': '20%',
    Temperature: '24°C',
    Sunset: '21:03',
  });
  await expect(app.getText('Updated 11:00')).toBeVisible();
  await expect(app.getHeading('When UV is high')).toBeVisible();

  await app.openTab('Settings');
  await app.selectRadio('°F');
  await app.selectRadio('12-hour');
  await app.openTab('Today');
  await expectTiles({ 'Peak UV hours': '8:30am–5:30pm', Temperature: '75°F', Sunset: '9:03 pm' });
});

test('acceptance 8: offline with a 4-hour-old snapshot, Today shows the cached UV as stale', async ({
  app,
  clock,
}) => {
  await app.launchOnboarded();
  await expect(app.getHeading('UV 6')).toBeVisible();
  await app.goOffline();
  await clock.advanceMinutes(4 * 60);
  await expect(app.getText('Stale: 4 hours ago the reading was UV 6.')).toBeVisible();
  await expect(app.getText('You’re offline')).toBeVisible();
});

test('a failed fetch keeps the saved forecast under a banner until a retry succeeds', async ({
  app,
  weather,
}) => {
  await app.launchOnboarded();
  await expect(app.getHeading('UV 6')).toBeVisible();
  weather.update({ isFailing: true });
  await app.tapButton('Refresh UV');
  await expect(app.getText('Couldn’t update the UV. Showing the saved forecast.')).toBeVisible();
  await expect(app.getHeading('UV 6')).toBeVisible();
  weather.update({ isFailing: false, uv: 2 });
  await app.tapButton('Try again');
  await expect(app.getText('UV stays low today')).toBeVisible();
  await expect(app.getText('Couldn’t update')).toBeHidden();
});

test('Today draws from stored data while the daily fetch hangs', async ({ app, clock, context }) => {
  await app.launchOnboarded();
  await expect(app.getHeading('UV 6')).toBeVisible();
  await context.route('**/uv?*', () => {});
  await reopenApp(app, () => clock.advanceMinutes(26 * 60));
  await expect(app.getButton('Refresh UV')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getHeading('UV 8')).toBeVisible();
});

test('after a move of over 10 km, Today and Apply say so until a refresh', async ({
  app,
  context,
  weather,
}) => {
  weather.update({ uv: 2 });
  await app.launchOnboarded();
  await expect(app.getHeading('UV 2')).toBeVisible();
  await context.setGeolocation({ latitude: 41.15, longitude: -8.61 });
  await expect(app.getText('You’ve moved. This UV is for Lisbon.')).toBeVisible();
  await app.tapButton('Apply');
  await expect(app.timerDuration).toHaveText('102 min');
  await app.tapButton('Refresh');
  await expect(app.timerDuration).toHaveText('120 min');
});

test('the sentence under the ring and the plan follow the day', async ({ app, clock }) => {
  const planRows = app.getGroup('Plan').getByRole('listitem');
  await clock.setTime('2026-06-15T06:00:00+01:00');
  await app.launchOnboarded();
  await expect(app.getText('UV is low for now. Protect from 8:30')).toBeVisible();
  await expect(planRows).toHaveText([/8:15\s+Apply/, /10:15\s+Reapply/, /12:15/, /13:45/, /15:15/, /16:57/]);
  await expect(app.getText('6 applications. Pack about 210 mL')).toBeVisible();

  await clock.setTime('2026-06-15T13:00:00+01:00');
  await expect(app.getText('Sun protection needed until 17:30')).toBeVisible();
  await app.startTimer();
  await expect(planRows).toHaveText([/14:30\s+Reapply/, /16:12/]);

  await clock.setTime('2026-06-15T23:00:00+01:00');
  await expect(app.getHeading('UV 0')).toBeVisible();
  await expect(app.getText('No sunscreen needed until 8:30 tomorrow')).toBeVisible();
  await expect(app.getGroup('Peak UV hours')).toContainText('8:30–17:30Tomorrow');
  await expect(app.getHeading('Plan for tomorrow')).toBeVisible();
});

test.describe('the UV curve', () => {
  test.use({ hasTouch: true });

  test('reads any hour by key, mouse and touch, and switches to tomorrow', async ({ app, page }) => {
    await app.launchOnboarded();
    await app.startTimer();
    const curve = page.getByRole('slider');
    await expect(curve).toHaveAccessibleName(
      'UV by hour today. It is 3 or more from 8:30 to 17:30 and peaks at 8 at 13:00.',
    );
    for (const testId of ['now-marker', 'peak-hours', 'protected-period'])
      await expect(page.getByTestId(testId)).toBeAttached();

    await curve.press('ArrowRight');
    await expect(curve).toHaveAttribute('aria-valuetext', 'UV 8 at 12:00, very high');
    await curve.hover({ position: { x: 20, y: 60 } });
    await expect(app.getText('UV 0 at 6:00, low')).toBeVisible();
    await curve.tap({ position: { x: 94, y: 60 } });
    await expect(app.getText('UV 5 at 10:00, moderate')).toBeVisible();

    await app.tapButton('Show tomorrow');
    await expect(curve).toHaveAccessibleName(/^UV by hour tomorrow/);
    await expect(page.getByTestId('now-marker')).not.toBeAttached();
  });
});

test.describe('on a device in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('Tokyo’s sunset is in Tokyo time, with a note', async ({ app, clock }) => {
    await clock.setTime('2026-06-21T03:00:00Z');
    await app.launchOnboarded({ city: TOKYO });
    await expect(app.getGroup('Sunset')).toContainText('19:00');
    await expect(app.getText('in Tokyo time')).toBeVisible();
  });
});

for (const [date, reason] of [
  ['2026-06-21', 'Midnight sun'],
  ['2026-12-21', 'Polar night'],
]) {
  test(`Tromsø on ${date} has no sunset, says why and runs a session`, async ({ app, clock, weather }) => {
    weather.update({ uv: 1 });
    await clock.setTime(`${date}T11:00:00Z`);
    await app.launchOnboarded({ city: TROMSO });
    await expect(app.getGroup('Sunset')).toContainText(`No sunset${reason}`);
    await app.startTimer();
    await clock.advanceMinutes(60);
    await expectRing(app, 'Protected, 60 minutes left, 50%');
  });
}

test.describe('on a device set to US English', () => {
  test.use({ locale: 'en-US' });

  test('the clock and temperature follow the device', async ({ app }) => {
    await app.launchOnboarded();
    await expect(app.getText('Updated 11:00 am')).toBeVisible();
    await expect(app.getGroup('Temperature')).toContainText('75°F');
  });
});
