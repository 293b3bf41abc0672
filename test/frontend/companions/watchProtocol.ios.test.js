import { MINUTE_MS } from '@noonring/core';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createFakeClock } from '../../fakes/clock';
import { createFakeWatch } from '../../fakes/watch';
import { PLUS_ENTITLEMENT, START_TIME } from '../../support/records';
import { startOnboardedApp, waitForIdle } from '../testApp';

const EVENT_NAMES = ['WatchReceiveMessage', 'WatchUserInfoReceived', 'WatchInstallStatusChanged'];

let clock, watch, queuedUserInfo, isWatchAppInstalled;

// The native side of react-native-watch-connectivity.
const nativeModule = {
  addListener() {},
  removeListeners() {},
  dequeueUserInfo() {},
  getQueuedUserInfo: async () => queuedUserInfo,
  getIsWatchAppInstalled: async () => isWatchAppInstalled,
  updateApplicationContext: jest.fn(({ json }) => watch.receiveContext(json, clock.getNow())),
  transferCurrentComplicationUserInfo: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const { createWatch } = require('../../../frontend/services/watch');

/** In the foreground each publication waits for a timer, and a command causes several. */
async function waitForPublications() {
  for (let turn = 0; turn < 25; turn++) await waitForIdle();
}

function buildPayload(commands) {
  return { json: JSON.stringify({ commands }) };
}

function sendMessage(...commands) {
  DeviceEventEmitter.emit('WatchReceiveMessage', buildPayload(commands));
  return waitForPublications();
}

function transferUserInfo(...commands) {
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '1', userInfo: buildPayload(commands) });
  return waitForPublications();
}

function tapButton(type, minute) {
  return watch.tapButton(type, START_TIME + minute * MINUTE_MS);
}

function listApplications(app) {
  return app
    .getSession()
    .applications.map(({ appliedAt, source }) => [(appliedAt - START_TIME) / MINUTE_MS, source]);
}

function removeNativeListeners() {
  for (const eventName of EVENT_NAMES) DeviceEventEmitter.removeAllListeners(eventName);
}

async function startPhone(options) {
  const app = await startOnboardedApp({
    clock,
    entitlement: PLUS_ENTITLEMENT,
    watch: createWatch(),
    ...options,
  });
  await waitForPublications();
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  removeNativeListeners();
  clock = createFakeClock();
  watch = createFakeWatch();
  queuedUserInfo = {};
  isWatchAppInstalled = true;
});

test('Start logs an Application from the watch, schedules the reminders and is acknowledged', async () => {
  const app = await startPhone();
  await sendMessage(tapButton('reapply', 0));
  expect(listApplications(app)).toEqual([[0, 'watch']]);
  expect(app.push.getPending().map(({ id }) => id)).toContain('reminder');
  expect(watch.getPendingCommands()).toEqual([]);
  expect(watch.getTimerEntry(START_TIME)).toMatchObject({ label: 'Protected', minutesLeft: 120 });
});

test('a command that arrives on both channels, and again after a restart, is logged once', async () => {
  const app = await startPhone();
  const command = tapButton('reapply', 0);
  await Promise.all([sendMessage(command, command), transferUserInfo(command), sendMessage(command)]);

  removeNativeListeners();
  const restartedApp = await app.restartApp();
  await transferUserInfo(command);
  expect(restartedApp.getState().events.filter(({ type }) => type === 'applied')).toHaveLength(1);
  expect(watch.getContext().acknowledgedIds).toEqual([command.id]);
});

test('a late Reapply repeats the last sunscreen at the time of the tap, as the watch predicted', async () => {
  const app = await startPhone();
  await app.applySunscreen('pool');
  await waitForPublications();
  await app.device.setForeground(false);
  const command = tapButton('reapply', 70);
  await clock.advanceMinutes(145);
  const predictedEntry = watch.getTimerEntry(clock.getNow());

  await transferUserInfo(command);
  expect(listApplications(app)).toEqual([
    [0, 'app'],
    [70, 'watch'],
  ]);
  expect(watch.getPendingCommands()).toEqual([]);
  for (const entry of [predictedEntry, watch.getTimerEntry(clock.getNow())]) {
    expect(entry).toMatchObject({ level: 'red', minutesLeft: 5 });
  }
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'commands in the order %s give one result',
  async (order) => {
    const app = await startPhone();
    const commands = [tapButton('reapply', 5), tapButton('pause', 15), tapButton('confirm', 20)];
    await clock.advanceMinutes(25);
    for (const index of order) await sendMessage(commands[index]);
    expect(app.getSession()).toMatchObject({
      state: 'active',
      minutesProtected: 15,
      timer: { minutesLeft: 100 },
    });
    expect(watch.getPendingCommands()).toEqual([]);
  },
);

test('a background launch handles the commands that were queued before JavaScript started', async () => {
  const app = await startPhone();
  queuedUserInfo = { 1: buildPayload([tapButton('reapply', 0)]) };
  removeNativeListeners();
  nativeModule.updateApplicationContext.mockClear();
  const restartedApp = await app.restartApp({ isForeground: false });
  await waitForPublications();
  expect(listApplications(restartedApp)).toEqual([[0, 'watch']]);
  expect(JSON.stringify(nativeModule.updateApplicationContext.mock.calls)).not.toContain('setup');
});

test('a command is not acknowledged until it is stored', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startPhone();
  const command = tapButton('reapply', 0);
  app.storage.setFull(true);
  await sendMessage(command);
  await sendMessage(command);
  expect(watch.getPendingCommands()).toEqual([command]);

  app.storage.setFull(false);
  await sendMessage(command);
  expect(watch.getPendingCommands()).toEqual([]);
  expect(listApplications(await app.restartApp())).toEqual([[0, 'watch']]);
  warn.mockRestore();
});

test('sign-out clears the watch, and a command for that account is discarded', async () => {
  const app = await startPhone();
  await app.actions.signInWithCode('user@example.com', '123456');
  await app.actions.saveRecords({ entitlement: PLUS_ENTITLEMENT });
  await waitForPublications();
  const command = tapButton('reapply', 0);
  expect(watch.getTimerEntry(START_TIME).label).toBe('Protected');

  await app.actions.signOut();
  await waitForPublications();
  expect(watch.getTimerEntry(START_TIME).level).toBe('setup');
  expect(JSON.stringify(watch.getContext())).not.toMatch(/Daily SPF|user-/);
  await sendMessage(command);
  expect(app.getState().events).toEqual([]);
  expect(watch.getPendingCommands()).toEqual([]);
});

test('the context is sent once the watch app is installed, and whenever the watch asks', async () => {
  isWatchAppInstalled = false;
  await startPhone();
  expect(watch.getContext()).toBeNull();

  isWatchAppInstalled = true;
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });
  await waitForPublications();
  expect(watch.getContext().builtAt).toBe(START_TIME);
  await clock.advanceMinutes(1);
  await sendMessage();
  expect(watch.getContext().builtAt).toBe(clock.getNow());
});

test('a complication transfer is used only for a change of the timer', async () => {
  const app = await startPhone();
  nativeModule.transferCurrentComplicationUserInfo.mockClear();
  await app.applySunscreen();
  await clock.advanceMinutes(5);
  await sendMessage();
  expect(nativeModule.transferCurrentComplicationUserInfo).toHaveBeenCalledTimes(1);
  app.actions.recordWetSkin('towel');
  await waitForPublications();
  expect(nativeModule.transferCurrentComplicationUserInfo).toHaveBeenCalledTimes(2);
});

test('a widget failure neither rejects nor keeps the context from the watch', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startPhone({ widgets: { showTimeline: () => Promise.reject(new Error('No layout.')) } });
  await app.applySunscreen();
  await expect(app.actions.publishTimeline()).resolves.toBeUndefined();
  expect(watch.getTimerEntry(START_TIME).minutesLeft).toBe(80);
  expect(warn).toHaveBeenCalledWith('Failed to update the widgets.', expect.any(Error));
  warn.mockRestore();
});
