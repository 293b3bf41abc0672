import { buildSunscreen, createDailyUvCurve, MINIMAL_SNAPSHOT } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { expectRing } from './flows.js';

test('acceptance 2: UV 7, SPF 30 with no water resistance, beach and type 2 give 20 minutes', async ({
  app,
  weather,
}) => {
  weather.update({ uv: 7 });
  await app.launchOnboarded({ profile: { skinType: 2 }, sunscreens: [] });
  await app.tapButton('Apply');
  await app.selectRadio('Beach');
  await expect(app.getGroup('Timer')).toContainText('UV 7, High');
  await expect(app.timerDuration).toHaveText('20 min');
});

test('acceptance 3: UV 4, SPF 50, water resistance 80, pool and type 3 give 80 minutes in four taps', async ({
  app,
}) => {
  await app.launchOnboarded({ profile: { everydaySpf: 50 }, sunscreens: [] });
  await app.tapButton('Apply');
  await expect(app.getField('SPF')).toHaveValue('50');
  await app.selectRadio('80 min');
  await app.selectRadio('Pool');
  await expect(app.timerDuration).toHaveText('80 min');
  await app.getButton('Start').dblclick();
  await expectRing(app, 'Protected, 80 minutes left, 100%');
  expect(await app.getStoredEvents()).toMatchObject([{ type: 'applied', spf: 50, source: 'app' }]);
});

test('Apply preselects the saved activity, gives its reasons and mentions the label on a hike', async ({
  app,
  weather,
}) => {
  weather.update({ uv: 6 });
  await app.launchOnboarded({ sunscreens: [buildSunscreen({ defaultActivity: 'hike' })] });
  await app.tapButton('Apply');
  await expect(app.getGroup('Timer')).toHaveText(
    /82 min.*Reapply at 12:22.*Sweat on a hike−24 min.*UV 6, High−14 min.*covers 80 minutes of sweat/,
  );
  await app.tapButton('Start');
  await expect(app.getText('Reapply at 12:22 · Daily SPF 30 · Hike')).toBeVisible();
});

test('Today and Apply work with the minimal snapshot', async ({ app, context }) => {
  await context.route('**/uv?*', (route) => route.fulfill({ json: MINIMAL_SNAPSHOT }));
  await app.launchOnboarded();
  await app.startTimer();
  await expectRing(app, 'Protected, 102 minutes left, 100%');
  await expect(app.getHeading('UV 7')).toBeVisible();
  await expect(app.getGroup('Sunset')).toContainText('21:55');
  await expect(app.getGroup('Peak UV hours')).toContainText('—');
});

test('a morning fetch at UV 1 gives a 90-minute timer at 13:00 offline, from the forecast of 9', async ({
  app,
  clock,
  weather,
}) => {
  await clock.setTime('2026-06-15T07:00:00+01:00');
  weather.update({ uv: (time) => Math.max(1, createDailyUvCurve(9)(time)) });
  await app.launchOnboarded();
  await expect(app.getHeading('UV 1')).toBeVisible();
  await app.goOffline();
  await clock.advanceMinutes(6 * 60);
  await expect(app.getGroup('UV index')).toContainText(/^UV 9Very highForecast/);
  await app.startTimer();
  await expectRing(app, 'Protected, 90 minutes left, 100%');
});

test('an earlier application uses the UV of its time and cannot precede the previous one', async ({
  app,
  weather,
}) => {
  weather.update({ uv: createDailyUvCurve(10) });
  await app.launchOnboarded();
  await expect(app.getHeading('UV 8')).toBeVisible();
  await app.tapButton('Apply');
  await app.tapButton('Applied Just now');
  await app.selectRadio('1 h ago');
  await expect(app.getGroup('Timer')).toContainText('UV 6, High');
  await app.tapButton('Start');
  await expectRing(app, 'Protected, 42 minutes left, 41%');

  await app.tapButton('Apply');
  await app.tapButton('Applied Just now');
  await expect(app.getRadio('45 min ago')).toBeEnabled();
  await expect(app.getRadio('1 h 15 min ago')).toBeDisabled();
});

test('the editor validates inline, keeps text as text and asks before discarding or deleting', async ({
  app,
  page,
}) => {
  await app.launchOnboarded({ path: '/apply' });
  await app.tapButton('Edit');
  await app.getField('Name').fill('   ');
  await app.getField('SPF').fill('12');
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /15 to 100/]);
  await app.getField('Name').fill('  <b>Crème</b> 🌞 ');
  await app.getField('SPF').fill('SPF 50+');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await app.tapButton('Save');
  await expect(app.getRadio('<b>Crème</b> 🌞, SPF 50, Water resistant 80 min')).toBeChecked();

  await app.tapButton('Edit');
  await app.tapButton('Delete');
  await app.tapButton('Delete sunscreen');
  await expect(app.getHeading('Check your sunscreen')).toBeVisible();
});
