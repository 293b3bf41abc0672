import { buildSunscreen, createDailyUvCurve } from '../../support/records.js';
import { createEmail, requestCode } from '../flows.js';

const LONG_NAME = 'Ultra Sheer Mineral Sport Lotion 🌞🏖 SPF';
const LONG_CITY = {
  id: 1,
  name: 'San Fernando del Valle de Catamarca',
  region: null,
  country: 'Argentina',
  lat: -28.47,
  lon: -65.79,
};

function setSummerWeather(weather) {
  weather.update({ uv: createDailyUvCurve(9, 12.9) });
}

export const CORE_SCENES = {
  async onboarding({ app, smtp, captureScreen }) {
    await app.openPath();
    await app.getButton('Get started').waitFor();
    await captureScreen('onboarding-1-welcome');
    await app.tapButton('Get started');
    await app.selectRadio(/^Type 2/);
    await captureScreen('onboarding-2-skin');
    await app.tapButton('Continue');
    await captureScreen('onboarding-3-routine');
    await app.tapButton('Continue');
    await captureScreen('onboarding-4-location');
    await app.tapButton('Choose a city instead');
    await app.getField('City').fill('porto');
    await app.getButton(/^Porto .*Portugal/).waitFor();
    await captureScreen('onboarding-4-city');
    await app.tapButton(/^Porto .*Portugal/);
    await captureScreen('onboarding-5-notifications');
    await app.tapButton('Turn on reminders');
    await app.getField('Email').waitFor();
    await captureScreen('sign-in');
    const email = createEmail();
    await requestCode(app, email);
    await app.getField('Six-digit code').fill((await smtp.getLatestCode(email)).slice(0, 4));
    await captureScreen('sign-in-code');
  },

  async 'a session'({ app, clock, weather, captureScreen }) {
    setSummerWeather(weather);
    await app.launchOnboarded({
      sunscreens: [buildSunscreen({ defaultActivity: 'hike', waterResistance: 40 })],
    });
    await app.getHeading('UV 6').waitFor();
    await captureScreen('today-empty');
    await app.tapButton('Apply');
    await captureScreen('apply');
    await app.tapButton('Applied Just now');
    await captureScreen('apply-earlier');
    await app.selectRadio('Just now');
    await app.tapButton('Start');
    await captureScreen('today-started');
    await clock.advanceMinutes(24);
    await captureScreen('today-green');
    await app.tapButton('Got wet');
    await captureScreen('today-got-wet');
    await app.tapButton('Close');
    await clock.advanceMinutes(48);
    await captureScreen('today-still-outside');
    await app.tapButton('I’m inside');
    await captureScreen('today-paused');
    await app.tapButton('Back outside');
    await clock.advanceMinutes(5);
    await captureScreen('today-red');
    await clock.advanceMinutes(12);
    await captureScreen('today-expired');
    await app.tapButton('End session');
    await captureScreen('today-summary');
    await app.tapButton('Done');
    await clock.setTime('2026-06-15T23:00:00+01:00');
    await captureScreen('today-night');
    await captureScreen('today-night-end', { scrollToEnd: true });
  },

  async 'faults and long text'({ app, page, clock, weather, captureScreen }) {
    weather.update({ uv: createDailyUvCurve(14, 16), cloudCover: null, tempC: -0.2 });
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await app.launchOnboarded({ sunscreens: [] });
    await captureScreen('today-no-location');
    await app.tapButton('Apply');
    await captureScreen('apply-first');
    await app.getField('SPF').fill('5');
    await app.tapButton('Start');
    await captureScreen('apply-invalid');

    await app.launchOnboarded({
      city: LONG_CITY,
      sunscreens: [buildSunscreen({ name: LONG_NAME, spf: 100 }), buildSunscreen({ number: 2 })],
    });
    await app.getHeading(/^UV \d/).waitFor();
    await clock.advanceMinutes(5 * 60);
    await app.tapButton('Apply');
    await captureScreen('apply-lapsed');
    await app.tapButton('Choose');
    await captureScreen('active-sunscreen');
    await app.tapButton('Close');
    await app.tapButton('Start');
    await clock.advanceMinutes(1);
    weather.update({ isFailing: true });
    await app.tapButton('Refresh UV');
    await app.getButton('Try again').waitFor();
    await captureScreen('today-failed');
    await app.goOffline();
    await app.getText('Stale').scrollIntoViewIfNeeded();
    await captureScreen('today-offline');
  },

  async settings({ app, smtp, captureScreen }) {
    await app.launchOnboarded({
      path: '/settings',
      sunscreens: [buildSunscreen({ name: LONG_NAME }), buildSunscreen({ number: 2 })],
    });
    await app.getHeading('Settings').waitFor();
    await captureScreen('settings');
    for (const [name, ...labels] of [
      ['settings-skin', /^Skin type/],
      ['sunscreens', /^Sunscreens/],
      ['sunscreen-editor', /^Sunscreens/, /^Ultra/],
      ['sunscreen-read-only', /^Sunscreens/, /^Daily/],
      ['location', /^Location/],
      ['about-timer', 'How the timer works'],
      ['about-disclaimer', 'Disclaimer'],
      ['about-privacy', 'Privacy'],
      ['about-credits', 'Data credits'],
    ]) {
      for (const label of labels) await app.tapButton(label);
      await captureScreen(name);
      for (let depth = labels.length; depth > 0; depth -= 1) await app.tapButton('Back');
    }
    const email = createEmail();
    await app.tapButton('Sign in');
    await requestCode(app, email);
    await app.getField('Six-digit code').fill(await smtp.getLatestCode(email));
    await app.getText('Synced at').waitFor();
    await captureScreen('settings-signed-in');
    await captureScreen('settings-end', { scrollToEnd: true });
    await app.tapButton('Delete account');
    await captureScreen('settings-delete-account');
  },
};
