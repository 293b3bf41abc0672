import { buildSunscreen } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { createEmail, expectRing, grantPermissions, requestCode, signInWithEmail } from './flows.js';

async function launchSignedIn(app, smtp, seed) {
  const email = createEmail();
  await app.launchOnboarded({ ...seed, path: '/settings' });
  await app.tapButton('Sign in');
  await signInWithEmail(app, smtp, email);
  await expect(app.getText('Synced at')).toBeVisible();
  return email;
}

async function restoreAccount(app, smtp, email) {
  await app.tapButton('I already have an account');
  await signInWithEmail(app, smtp, email);
}

test('acceptance 9: a second device skips setup and gets skin type 4 and the sunscreens', async ({
  app,
  secondApp,
  smtp,
  clock,
}) => {
  const email = await launchSignedIn(app, smtp, {
    profile: { skinType: 4 },
    sunscreens: [buildSunscreen({ name: 'Crème 🌞' })],
  });
  await secondApp.openPath();
  await restoreAccount(secondApp, smtp, email);
  await grantPermissions(secondApp);
  await secondApp.openTab('Settings');
  await secondApp.tapButton('Sunscreens 1 saved');
  await expect(secondApp.getText('Crème 🌞')).toBeVisible();
  await secondApp.tapButton('Back');

  await clock.advanceMinutes(1);
  await secondApp.tapButton('Skin type Type 4');
  await secondApp.selectRadio(/^Type 1/);
  await secondApp.tapButton('Save');
  await expect(secondApp.getText('Synced at 11:01')).toBeVisible();
  await app.page.reload();
  await expect(app.getButton('Skin type Type 1')).toBeVisible();
});

test('sign-in names each error and accepts input as people type it', async ({ app, page, smtp, clock }) => {
  const email = createEmail();
  const alert = page.getByRole('alert');
  await app.launchOnboarded({ path: '/sign-in' });
  await expect(app.getButton('Continue with Google')).toBeHidden();
  await requestCode(app, 'name@example');
  await expect(alert).toContainText('like name@example.com');

  await requestCode(app, `  ${email.toUpperCase()} `);
  const expiredCode = await smtp.getLatestCode(email);
  await app.getField('Six-digit code').waitFor();
  await page.reload();
  await app.getField('Six-digit code').fill(expiredCode === '000000' ? '111111' : '000000');
  await expect(alert).toContainText('That code isn’t right');
  await expect(app.getText('new code in 30 s')).toBeVisible();

  await clock.advanceMinutes(11);
  await app.getField('Six-digit code').fill(expiredCode);
  await expect(alert).toContainText('no longer works');
  await app.tapButton('Send a new code');
  const code = await smtp.getLatestCode(email);
  await expect(app.getText('new code in 30 s')).toBeVisible();
  await app.getField('Six-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expectRing(app, /^Not protected/);
});

test('a 401 opens a skippable Sign-in and keeps the timer', async ({ app, smtp, context, page }) => {
  await launchSignedIn(app, smtp);
  await app.openTab('Today');
  await app.startTimer('Pool');
  await context.route('**/profile', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer revoked' } }),
  );
  await page.reload();
  await expect(app.getText('Your sign-in has expired')).toBeVisible();
  await app.tapButton('Skip for now');
  await expectRing(app, 'Protected, 80 minutes left, 100%');
});

test('signing out hides the data, and deleting the account removes it', async ({ app, smtp }) => {
  const email = await launchSignedIn(app, smtp);
  await app.tapButton('Sign out');
  await app.tapButton('Sign out');
  await restoreAccount(app, smtp, email);
  await grantPermissions(app);

  await app.openTab('Settings');
  await app.tapButton('Delete account');
  await app.tapButton('Delete account');
  await restoreAccount(app, smtp, email);
  await expect(app.getHeading('How does your skin react to the sun?')).toBeVisible();
});

test.describe('with a precise position', () => {
  test.use({ geolocation: { latitude: 38.722252, longitude: -9.139337 } });

  test('the app calls only its backend, and only /uv carries coordinates, rounded and without a token', async ({
    app,
    smtp,
    context,
    backend,
  }) => {
    const requests = [];
    context.on('request', (request) =>
      requests.push({ url: request.url(), body: request.postData(), headers: request.headers() }),
    );
    const email = await launchSignedIn(app, smtp);
    for (const tab of ['Insights', 'History', 'Today']) await app.openTab(tab);
    await app.tapButton('Refresh UV');
    await app.startTimer();

    expect(requests.filter(({ url }) => !url.startsWith(backend.url))).toEqual([]);
    const locatedRequests = requests.filter((request) => /38\.7|-9\.1/.test(JSON.stringify(request)));
    expect(locatedRequests.map(({ url, headers }) => [url, headers.authorization])).toEqual(
      Array(2).fill([`${backend.url}/uv?lat=38.72&lon=-9.14`, undefined]),
    );
    expect(backend.logLines.join()).not.toMatch(new RegExp(`lat=|-9\\.1|${email}|Bearer`));
  });
});
