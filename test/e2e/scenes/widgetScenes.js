import { PLUS_ENTITLEMENT } from '../../support/records.js';

export const WIDGET_SCENES = {
  async 'widgets on the free tier'({ app, page, captureScreen }) {
    await app.launchOnboarded({ path: '/settings/widgets' });
    await page.getByRole('img', { name: /^UV widget: UV \d/ }).waitFor();
    await captureScreen('widgets-free');
  },

  async 'widgets and watch with a running timer'({ app, page, clock, weather, captureScreen }) {
    const watchFace = page.getByRole('img', { name: /^Watch face/ });
    weather.update({ uv: 7 });
    await app.launchOnboarded({ entitlement: PLUS_ENTITLEMENT });
    await app.startTimer('Pool');
    await clock.advanceMinutes(20);
    await app.openPath('/settings/widgets');
    await watchFace.waitFor();
    await captureScreen('widgets-iphone');
    await app.getText('under Complications').scrollIntoViewIfNeeded();
    await captureScreen('widgets-watch');
    await app.selectRadio('Android');
    await captureScreen('widgets-android');
  },
};
