import { MINUTE_MS } from '@noonring/core';
import { buildSnapshot, PLUS_ENTITLEMENT, START_TIME } from '../../support/records';
import { startOnboardedApp, waitForIdle } from '../testApp';

async function startRunningApp(options) {
  const app = await startOnboardedApp(options);
  await app.applySunscreen();
  return app;
}

test('a double tap logs once, with one haptic', async () => {
  const app = await startRunningApp();
  app.clock.advanceMinutes(30);
  expect(app.actions.reapplySunscreen()).toBe(app.actions.reapplySunscreen());
  expect(app.getSession().applications).toHaveLength(2);
  expect(app.services.haptics.notifySuccess).toHaveBeenCalledTimes(2);
});

test('an edit affects only the next Application, and Reapply works after a deletion', async () => {
  const app = await startRunningApp();
  const [sunscreen] = app.getState().sunscreens;
  app.actions.saveSunscreen({ ...sunscreen, waterResistance: 40 });
  app.clock.advanceMinutes(1);
  app.actions.reapplySunscreen();
  app.actions.deleteSunscreen(sunscreen.id);
  app.clock.advanceMinutes(1);
  app.actions.reapplySunscreen();
  expect(app.getSession().applications.map(({ durationMin }) => durationMin)).toEqual([80, 40, 40]);
});

test('an Application cannot be dated before the previous one or more than 2 hours back', async () => {
  const app = await startOnboardedApp();
  await app.applySunscreen('pool', START_TIME - 300 * MINUTE_MS);
  await app.applySunscreen('hike', START_TIME - 200 * MINUTE_MS);
  const earliestTime = START_TIME - 120 * MINUTE_MS;
  expect(app.getSession().applications.map(({ appliedAt }) => appliedAt)).toEqual([
    earliestTime,
    earliestTime + 1,
  ]);
});

test('after a clock rollback the timer stays expired when the clock catches up, and Reapply works', async () => {
  const app = await startRunningApp();
  app.clock.advanceMinutes(20);
  app.clock.advanceMinutes(-30);
  app.clock.advanceMinutes(35);
  const restartedApp = await app.restartApp();
  expect(restartedApp.getSession()).toMatchObject({ state: 'expired', minutesProtected: 20 });
  restartedApp.actions.reapplySunscreen();
  expect(restartedApp.getSession().timer.minutesLeft).toBe(80);
});

test('Reapply from an ended session’s notification starts a new session, and its I’m inside is ignored', async () => {
  const app = await startRunningApp();
  const [prompt] = app.push.getPending();
  app.clock.advanceMinutes(200);
  await app.push.fireAction(prompt, 'reapply');
  app.clock.advanceMinutes(1);
  await app.push.fireAction(prompt, 'pause');
  expect(app.getSession()).toMatchObject({
    state: 'active',
    applications: [{ source: 'notification', activity: 'pool' }],
  });
});

test('an action that cannot be stored is reported as failed and logged once when it is redelivered', async () => {
  const app = await startRunningApp();
  const [prompt] = app.push.getPending();
  app.clock.advanceMinutes(70);
  app.storage.setFull(true);
  const command = {
    ...prompt.payload,
    id: 'tap',
    type: 'reapply',
    source: 'notification',
    timestamp: prompt.fireAt,
  };
  await expect(app.actions.handleCommand(command)).rejects.toThrow('command tap');
  app.storage.setFull(false);
  await app.actions.handleCommand(command);
  expect((await app.restartApp()).getSession().applications).toHaveLength(2);
});

test('a refused schedule call is shown, and a retry schedules everything', async () => {
  const app = await startOnboardedApp();
  jest.spyOn(app.push, 'schedule').mockRejectedValueOnce(new Error('Refused.'));
  await app.applySunscreen();
  expect(app.getState().hasSchedulingFailed).toBe(true);
  await app.actions.reconcileNotifications();
  expect([app.getState().hasSchedulingFailed, app.push.getPending().length]).toEqual([false, 3]);
});

test('no timer or position watch runs in the background', async () => {
  const app = await startRunningApp({ entitlement: PLUS_ENTITLEMENT });
  expect([app.clock.getIntervalCount(), app.device.isWatchingPosition()]).toEqual([1, true]);
  await app.device.setForeground(false);
  expect([app.clock.getIntervalCount(), app.device.isWatchingPosition()]).toEqual([0, false]);
});

test('the free tier fetches once a day, whatever restarts and moves happen', async () => {
  const app = await (await startOnboardedApp()).restartApp();
  await app.device.setPosition({ lat: 41.1496, lon: -8.611 });
  app.clock.advanceMinutes(600);
  await waitForIdle();
  expect(app.server.listRequests('getSnapshot')).toHaveLength(1);
  app.clock.advanceMinutes(24 * 60);
  await waitForIdle();
  expect(app.server.listRequests('getSnapshot').slice(1)).toMatchObject([
    { parameters: [{ lat: 41.15, lon: -8.61 }] },
  ]);
});

test('a refresh uses the watched position instead of waiting for another', async () => {
  const app = await startOnboardedApp();
  await app.device.setPosition({ lat: 41.15, lon: -8.61 });
  jest.spyOn(app.services.location, 'getPosition').mockRejectedValue(new Error('Timed out.'));
  await app.actions.refreshUv();
  expect(app.getState().uvError).toBeNull();
});

test('the background task fetches for the last position and schedules the UV alert', async () => {
  const app = await startOnboardedApp();
  app.actions.updateProfile({ quietStart: '00:00', quietEnd: '00:00' });
  await app.device.setForeground(false);
  app.clock.advanceMinutes(24 * 60);
  app.server.update({ snapshot: buildSnapshot({ uv: 8, fetchedAt: app.clock.getNow() }) });
  const backgroundTask = { register: jest.fn() };
  const headlessApp = await app.restartApp({ isForeground: false, backgroundTask });
  const getPosition = jest.spyOn(headlessApp.services.location, 'getPosition');

  await backgroundTask.register.mock.calls[0][0]();
  expect(headlessApp.push.getDelivered()).toMatchObject([
    { payload: { title: 'UV has reached 8 in Lisbon' } },
  ]);
  expect(getPosition).not.toHaveBeenCalled();
});

test('a slow response for the previous city is discarded', async () => {
  const app = await startOnboardedApp();
  const buildCity = (id, name) => ({ id, name, region: null, country: 'Norway', lat: 60, lon: id });
  let releaseResponse;
  app.server.update({
    snapshot: buildSnapshot({ uv: 1 }),
    beforeResponse: () => new Promise((resolve) => (releaseResponse = resolve)),
  });
  const slowRefresh = app.actions.selectCity(buildCity(5, 'Bergen'));
  await waitForIdle();
  app.server.update({ snapshot: buildSnapshot({ uv: 6 }), beforeResponse: null });
  await app.actions.selectCity(buildCity(10, 'Oslo'));
  releaseResponse();
  await slowRefresh;
  expect(app.getState().snapshot).toMatchObject({ locationName: 'Oslo', uvNow: 6 });
});

test('reminders are scheduled with the permission as it is now, not as it was at launch', async () => {
  const app = await startOnboardedApp();
  app.store.setState({ notificationPermission: 'undetermined' });
  await app.applySunscreen();
  expect(app.push.getPending()).toHaveLength(3);
});
