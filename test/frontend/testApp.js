import { createAppStore } from '../../frontend/stores/createAppStore';
import { selectLatestSession } from '../../frontend/stores/selectors';
import { createFakeClock } from '../fakes/clock';
import { createFakePush } from '../fakes/push';
import { createFakeServer } from '../fakes/server';
import { createFakeStorage } from '../fakes/storage';
import { buildSnapshot, buildSunscreen, buildUuid, LISBON } from '../support/records';

let idCount = 1000;

/** Resolves once every promise that the fakes have started has settled. */
export function waitForIdle() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function createFakeDevice(isForeground) {
  const state = { isForeground, position: LISBON };
  const listeners = {};
  const createSubscriber = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  const createSetter = (name) => (value) => {
    state[name] = value;
    listeners[name]?.(value);
    return waitForIdle();
  };
  return {
    setForeground: createSetter('isForeground'),
    setOnline: createSetter('isOnline'),
    setPosition: createSetter('position'),
    isWatchingPosition: () => 'position' in listeners,
    services: {
      lifecycle: { isForeground: () => state.isForeground, onChange: createSubscriber('isForeground') },
      network: { onChange: createSubscriber('isOnline') },
      location: {
        getPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        getPosition: async () => state.position,
        watchPosition: createSubscriber('position'),
      },
    },
  };
}

/** Starts the real stores on fake services. Any service can be overridden. */
export async function startTestApp({
  clock = createFakeClock(),
  storage = createFakeStorage(),
  push = createFakePush({ clock }),
  server = createFakeServer({ clock }),
  isForeground = true,
  ...overrides
} = {}) {
  const device = createFakeDevice(isForeground);
  const services = {
    ...device.services,
    api: server.api,
    billing: { getEntitlement: () => Promise.reject(new Error('Billing is unreachable.')) },
    clock,
    createId: () => buildUuid(++idCount),
    haptics: { notifySuccess: jest.fn() },
    identity: { providers: [] },
    locale: { getDeviceFormat: () => ({ clockFormat: '24h', temperatureUnit: 'celsius' }) },
    push,
    storage,
    ...overrides,
  };
  const { store, actions } = createAppStore(services);
  await actions.startApp();
  await waitForIdle();

  return {
    store,
    actions,
    services,
    clock,
    storage,
    push,
    server,
    device,
    getState: store.getState,
    getSession: () => selectLatestSession(store.getState()),
    /** Logs the first sunscreen and resolves to the event's id. */
    async applySunscreen(activity = 'pool', appliedAt) {
      const eventId = actions.applySunscreen({
        sunscreen: store.getState().sunscreens[0],
        activity,
        appliedAt,
      });
      await waitForIdle();
      return eventId;
    },
    /** Terminates this process and starts another on what it stored. */
    async restartApp(options) {
      await waitForIdle();
      await device.setForeground(false);
      storage.terminateAfter(0);
      return startTestApp({
        clock,
        server,
        storage: createFakeStorage(storage.entries),
        ...overrides,
        ...options,
      });
    },
  };
}

/** Starts a guest with skin type 3 and an SPF 30, 80-minute sunscreen at `uv`. At UV 4 a pool timer runs 80 minutes. */
export async function startOnboardedApp({ uv = 4, entitlement, ...options } = {}) {
  const app = await startTestApp(options);
  app.server.update({ snapshot: buildSnapshot({ uv, fetchedAt: app.clock.getNow() }) });
  app.actions.saveOnboardingProfile({ skinType: 3 });
  app.actions.storeSunscreens([buildSunscreen()]);
  app.actions.updateOnboarding({ step: 'done' });
  if (entitlement) app.actions.saveRecords({ entitlement });
  await app.actions.followDeviceLocation();
  await waitForIdle();
  return app;
}
