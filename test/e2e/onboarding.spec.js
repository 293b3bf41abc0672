import { expect, test } from './fixtures.js';
import { completeProfileSteps, expectRing, grantPermissions } from './flows.js';

test('acceptance 1: after onboarding, Today shows an empty ring and the UV', async ({ app }) => {
  await completeProfileSteps(app);
  await grantPermissions(app);
  await app.tapButton('Skip for now');
  await expectRing(app, 'Not protected, UV is moderate');
  await expect(app.getHeading('UV 4')).toBeVisible();
  await expect(app.getButton('Lisbon, change location')).toBeVisible();
  await expect(app.getButton('Reapply')).toBeHidden();
});

test('onboarding validates each step, survives a reload and follows the browser’s Back', async ({
  app,
  page,
}) => {
  await app.openPath('/setup/notifications');
  await expect(app.getText('not a medical device')).toBeVisible();
  await app.tapButton('Get started');
  await app.tapButton('Continue');
  await expect(page.getByRole('alert')).toContainText('Choose the type');
  await app.selectRadio(/^Type 5/);
  await app.tapButton('Continue');
  await app.getField('Everyday SPF').fill('101');
  await app.tapButton('Continue');
  await expect(page.getByRole('alert')).toContainText('15 to 100');

  await page.goBack();
  await expect(app.getRadio(/^Type 5/)).toBeChecked();
  await page.reload();
  await expect(app.getRadio(/^Type 5/)).toBeChecked();
  await app.tapButton('Back');
  await expect(app.getButton('Get started')).toBeVisible();
});

test.describe('with both permissions denied', () => {
  test.use({ permissions: [] });

  test('acceptance 10: entering a city loads its UV', async ({ app, weather }) => {
    weather.update({ uv: 11 });
    await completeProfileSteps(app);
    await app.tapButton('Use my location');
    await app.getField('City').fill('  SAO  paulo ');
    await app.page
      .getByRole('button', { name: /^São Paulo.*Brazil/ })
      .first()
      .click();
    await app.tapButton('Turn on reminders');
    await app.tapButton('Skip for now');
    await expect(app.getHeading('UV 11')).toBeVisible();
    await expect(app.getButton('São Paulo, change location')).toBeVisible();
    expect(weather.requests[0].lat).toBeCloseTo(-23.55, 1);
  });

  test('without a location the UV is unknown and the timer is cautious', async ({ app }) => {
    await app.launchOnboarded();
    await expect(app.getHeading('UV unknown')).toBeVisible();
    await app.tapButton('Apply');
    await expect(app.timerDuration).toHaveText('102 min');
    await app.tapButton('Start');

    await app.tapButton('Set location');
    await app.tapButton('Use my location');
    await expect(app.getText('Location is blocked')).toBeVisible();
    await app.getField('City').fill('qqqqxxxx');
    await expect(app.getText('Nothing found for “qqqqxxxx”')).toBeVisible();
    await app.getField('City').fill('Melborne');
    await app.tapButton(/^Melbourne Victoria/);
    await expect(app.getHeading('UV 4')).toBeVisible();
  });
});
