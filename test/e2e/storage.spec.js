import { createAppDriver } from '../support/appDriver.js';
import { expect, test } from './fixtures.js';
import { expectRing } from './flows.js';

test('with storage full the user is told, and nothing is lost once there is room', async ({ app, page }) => {
  await app.launchOnboarded();
  await expect(app.getHeading('UV 4')).toBeVisible();
  await page.evaluate(() => {
    for (let length = 2 ** 23, filler = ''; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(length));
        filler = localStorage.getItem('filler');
      } catch {
        // The quota is exceeded, so the next iteration tries half the length.
      }
    }
  });
  await app.startTimer('Pool');
  await expect(app.getText('Your latest changes aren’t saved')).toBeVisible();

  // One task, so that no automatic retry can come between freeing the storage and the tap.
  await app.getButton('Save again').evaluate((button) => {
    localStorage.removeItem('filler');
    button.click();
  });
  await expect(app.getText('aren’t saved')).toBeHidden();
  await page.reload();
  await expectRing(app, 'Protected, 80 minutes left, 100%');
});

test('a truncated record is reported and the others still load', async ({ app }) => {
  await app.launchOnboarded({ records: { 'guest:sunscreen:damaged': '{"id":"dam' } });
  await expect(app.getText('Some saved data was damaged')).toBeVisible();
  await app.tapButton('OK');
  await app.startTimer();
  await expect(app.getText('Daily SPF 30')).toBeVisible();
});

test('two tabs show one session and keep every Application once', async ({
  app,
  context,
  backend,
  clock,
}) => {
  await app.launchOnboarded();
  const otherTab = createAppDriver(await context.newPage(), backend.url);
  await otherTab.openPath();
  await app.startTimer('Pool');
  await clock.advanceMinutes(20);
  await expectRing(otherTab, /60 minutes left/);
  await otherTab.tapButton('Reapply');
  await expectRing(app, /80 minutes left/);
  await app.tapButton('Got wet');
  await app.tapButton(/^Towelled off/);
  await expectRing(otherTab, /^Not protected/);
  expect((await app.getStoredEvents()).filter(({ type }) => type === 'applied')).toHaveLength(2);
});
