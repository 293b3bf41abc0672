import { buildUuid } from '../support/records.js';
import { expect, test } from './fixtures.js';
import { expectRing } from './flows.js';

test('the browser’s Back and Forward follow the screens', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.openTab('Settings');
  await app.tapButton('Privacy');
  await expect(page).toHaveURL(/\/about\/privacy$/);
  await page.goBack();
  await expect(app.getHeading('Settings')).toBeVisible();
  await page.goBack();
  await expect(app.getButton('Apply')).toBeVisible();
  await page.goForward();
  await expect(page).toHaveTitle('Settings · Noonring');
});

test('every screen opens from its address, and Back leads to Today', async ({ app }) => {
  await app.seedStorage();
  for (const [path, heading, exitLabel] of [
    ['/apply', 'Apply', 'Close'],
    ['/location', 'Location', 'Back'],
    ['/settings/skin', 'Skin and SPF', 'Back'],
    ['/settings/sunscreens', 'Sunscreens', 'Back'],
    [`/settings/sunscreen/${buildUuid(1)}`, 'Sunscreen', 'Back'],
    ['/settings/sunscreen/missing', 'Sunscreen not found', 'Back'],
    ['/about/disclaimer', 'Disclaimer', 'Back'],
    ['/sign-in', 'Sign in', 'Skip for now'],
  ]) {
    await app.openPath(path);
    await expect(app.getHeading(heading)).toBeVisible();
    await app.tapButton(exitLabel);
    await expect(app.getHeading('UV 4')).toBeVisible();
  }
  await app.openPath('/no/such/screen');
  await expect(app.getHeading('UV 4')).toBeVisible();
});

test('a timer can be started and shortened with the keyboard alone', async ({ app, page }) => {
  async function pressWithKeyboard(locator, key) {
    await locator.waitFor();
    for (
      let tabCount = 0;
      tabCount < 30 && !(await locator.evaluate((element) => element === document.activeElement));
      tabCount += 1
    ) {
      await page.keyboard.press('Tab');
      expect(
        await page.evaluate(() =>
          document.activeElement.closest('[aria-hidden="true"]')?.outerHTML.slice(0, 200),
        ),
      ).toBeUndefined();
    }
    await page.keyboard.press(key);
  }

  await app.launchOnboarded();
  await expect(app.getHeading('UV 4')).toBeVisible();
  await pressWithKeyboard(app.getButton('Apply'), 'Enter');
  await pressWithKeyboard(app.getRadio('Hike'), 'Space');
  await pressWithKeyboard(app.getButton('Start'), 'Enter');
  await expectRing(app, /96 minutes left/);
  await pressWithKeyboard(app.getButton('Got wet'), 'Space');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.getButton('Got wet')).toBeFocused();
  await page.keyboard.press('Enter');
  await pressWithKeyboard(app.getButton(/^Swimming/), 'Enter');
  await expectRing(app, /80 minutes left/);
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a screen that fails to render shows the recovery screen and keeps the timer', async ({
    app,
    context,
    browserErrors,
  }) => {
    await context.route('**/secondaryScreens-*', (route) => route.abort());
    await app.launchOnboarded();
    await app.startTimer('Pool');
    await app.openTab('Settings');
    await app.tapButton('Back to Today');
    await expectRing(app, 'Protected, 80 minutes left, 100%');
    expect(browserErrors.splice(0).join()).toContain('secondaryScreens');

    await context.unrouteAll();
    await app.openTab('Settings');
    await expect(app.getHeading('Settings')).toBeVisible();
  });
});
