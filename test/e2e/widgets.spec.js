import { MINUTE_MS, toIsoString } from '@noonring/core';
import { PLUS_ENTITLEMENT, START_TIME } from '../support/records.js';
import { expect, test } from './fixtures.js';

function getPreview(page, name) {
  return page.getByRole('img', { name: new RegExp(`^${name}:`) });
}

async function openWidgets(app) {
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: /^Widgets and watch/ }).click();
}

test('a free user sees the UV widget, locked Plus previews and the way to upgrade', async ({ app, page }) => {
  await app.launchOnboarded();
  await openWidgets(app);
  await expect(getPreview(page, 'UV widget')).toHaveAccessibleName(
    /UV 4, Moderate, Lisbon.*Reading at 11:00/,
  );
  await expect(getPreview(page, 'Timer widget')).toHaveAccessibleName(/Noonring Plus, Tap to unlock/);
  await expect(getPreview(page, 'Watch app')).toHaveAccessibleName(/Subscribe on your iPhone/);
  await app.tapButton('Upgrade');
  await expect(page).toHaveURL(/\/plus/);
});

test('the previews follow a timer through amber and red to "Not protected"', async ({ app, page, clock }) => {
  await app.launchOnboarded({ entitlement: PLUS_ENTITLEMENT });
  await app.startTimer('Pool');
  await openWidgets(app);
  await expect(getPreview(page, 'Timer widget')).toContainText('1:20:00');
  await expect(getPreview(page, 'Watch app')).toContainText('ReapplyI’m inside');
  await clock.advanceMinutes(0.5);
  await expect(getPreview(page, 'Timer widget')).toContainText('1:19:30');

  const stages = [
    [0, /Protected, 80 minutes left, Reapply at 12:20/],
    [55.5, /Running low, 24 minutes left/],
    [17, /Almost out, 7 minutes left/],
    [7, /Not protected, Ran out at 12:20/],
  ];
  for (const [minutes, expectedName] of stages) {
    await clock.advanceMinutes(minutes);
    // The "Still outside?" sheet may cover the screen, which hides the previews from role queries.
    for (const name of ['Timer widget', 'Lock screen', 'Watch app', 'Watch face']) {
      await expect(page.locator(`[aria-label^="${name}:"]`)).toHaveAttribute('aria-label', expectedName);
    }
  }
});

test('the Android preview dates its minutes and locks when Plus lapses', async ({ app, page, clock }) => {
  const expiresAt = toIsoString(START_TIME + 15 * MINUTE_MS);
  await app.launchOnboarded({ entitlement: { ...PLUS_ENTITLEMENT, expiresAt } });
  await app.startTimer('Pool');
  await openWidgets(app);
  await app.selectRadio('Android');
  await clock.advanceMinutes(10);
  await expect(getPreview(page, 'Timer widget')).toHaveAccessibleName(
    'Timer widget: Reapply at 12:20, 70 minutes left, As of Mon 11:10',
  );
  await expect(app.getHeading('Apple Watch')).toHaveCount(0);
  await clock.advanceMinutes(5);
  await expect(getPreview(page, 'Timer widget')).toHaveAccessibleName(/Noonring Plus/);
});
