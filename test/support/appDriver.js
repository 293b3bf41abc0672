import path from 'node:path';
import { findChromium } from './chromium.js';
import { buildProfile, buildSunscreen, LISBON } from './records.js';

export const WEB_BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/web');

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation', 'notifications'],
  reducedMotion: 'reduce',
};

/**
 * Returns the localStorage entries of a device that has finished onboarding. `records` adds others, keyed
 * like "guest:history:2026-05"; a string is stored as it is and any other value as JSON.
 */
function buildStorageEntries({
  profile,
  sunscreens = [buildSunscreen()],
  entitlement,
  city = null,
  records,
}) {
  const allRecords = {
    'device:onboarding': { step: 'done', skinType: null },
    'device:preferences': { clockFormat: null, temperatureUnit: null, city },
    'guest:profile': buildProfile(profile),
    ...(entitlement && { 'guest:entitlement': entitlement }),
    ...Object.fromEntries(sunscreens.map((sunscreen) => [`guest:sunscreen:${sunscreen.id}`, sunscreen])),
    ...records,
  };
  return Object.entries(allRecords).map(([key, value]) => [
    `noonring:v1:${key}`,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}

/** Operates the web app in `page` as a user would. Locators match only the screen in front. */
export function createAppDriver(page, baseUrl) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getByRole('button', name);

  async function seedStorage(seed = {}) {
    await page.goto(`${baseUrl}/health`);
    await page.evaluate(
      (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
      buildStorageEntries(seed),
    );
  }

  return {
    page,
    ring: page.getByTestId('protection-ring').filter({ visible: true }),
    timerDuration: page.getByTestId('timer-duration'),
    getButton,
    getHeading: (name) => getByRole('heading', name),
    getGroup: (name) => getByRole('group', name),
    getField: (name) => getByRole('textbox', name),
    getRadio: (name) => getByRole('radio', name),
    getText: (text) => page.getByText(text).filter({ visible: true }),
    tapButton: (name) => getButton(name).last().click(),
    selectRadio: (name) => getByRole('radio', name).last().click(),
    openTab: (name) => getByRole('tab', name).click(),
    seedStorage,
    openPath: (urlPath = '/') => page.goto(baseUrl + urlPath),

    /** Opens the app on a device that has finished onboarding. */
    async launchOnboarded({ path: urlPath = '/', ...seed } = {}) {
      await seedStorage(seed);
      await page.goto(baseUrl + urlPath);
      await page.getByRole('heading').first().waitFor();
    },

    /** Lets the service worker install first, because the browser logs a failed download as an error. */
    async goOffline() {
      await page.evaluate(() => navigator.serviceWorker.ready);
      await page.context().setOffline(true);
    },

    /** Waits for the UV, then logs the preselected sunscreen. */
    async startTimer(activity) {
      await getByRole('heading', /^UV \d/).waitFor();
      await getButton('Apply').click();
      if (activity) await getByRole('radio', activity).click();
      await getButton('Start').click();
      await getButton('Reapply').waitFor();
    },

    /** Returns the stored session events of every owner, oldest first. */
    getStoredEvents: () =>
      page.evaluate(() =>
        Object.keys(localStorage)
          .filter((key) => /^noonring:v1:[^:]+:event:/.test(key))
          .sort()
          .map((key) => JSON.parse(localStorage.getItem(key))),
      ),

    /** Returns the `fireAt`, as "HH:mm" in UTC, of each pending reminder by id. */
    getPendingReminders: () =>
      page.evaluate(async () => {
        const cache = await caches.open('push-pending');
        const reminders = {};
        for (const request of await cache.keys()) {
          const item = await (await cache.match(request))?.json();
          if (item?.payload.applicationId)
            reminders[request.url.split('/').at(-1)] = new Date(item.fireAt).toISOString().slice(11, 16);
        }
        return reminders;
      }),
  };
}
