import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { createNotificationCenter } from '../../fakes/notificationCenter';

const WORKER_SOURCE = readFileSync(
  require.resolve('../../../frontend/public/worker/notificationClicks.js'),
  'utf8',
);

function Response(body) {
  return { json: async () => JSON.parse(body) };
}

function createCacheStorage() {
  const responsesByCacheName = {};
  return {
    async open(cacheName) {
      const responses = (responsesByCacheName[cacheName] ??= new Map());
      return {
        keys: async () => [...responses.keys()].map((path) => ({ path, url: `http://localhost${path}` })),
        match: async ({ path }) => responses.get(path),
        put: async (path, response) => responses.set(path, response),
        delete: async (path) => responses.delete(path),
      };
    },
  };
}

/**
 * Simulates a browser with one tab and runs the real service worker script. test/e2e/notifications.spec.js covers
 * Chromium and several tabs. pushContract.js describes the returned interface.
 */
export function createBrowserDevice({ clock, ...permissionOptions }) {
  const center = createNotificationCenter({ clock, ...permissionOptions });
  const caches = createCacheStorage();
  const toBrowserStatus = (status) => (status === 'undetermined' ? 'default' : status);
  const registration = {
    showNotification: async (title, options) =>
      center.add({ id: options.tag, fireAt: clock.getNow(), title, ...options }),
    getNotifications: async ({ tag }) =>
      center
        .getDelivered()
        .filter(({ id }) => id === tag)
        .map((item) => ({ ...item, close: () => center.removeDelivered(tag) })),
  };
  let clients = [];
  let clickListener;

  runInNewContext(WORKER_SOURCE, {
    caches,
    Date,
    Response,
    crypto: { randomUUID },
    self: {
      addEventListener: (type, listener) => (clickListener = listener),
      clients: { matchAll: async () => clients },
    },
  });

  const clickNotification = (item, action) =>
    new Promise((waitUntil) => {
      const notification = { data: item.data, close: () => center.removeDelivered(item.id) };
      clickListener({ action, notification, waitUntil });
    });

  return {
    center,
    getButtonTitles: (item) => item.actions.map(({ title }) => title),
    terminateApp: () => (clients = []),
    tapButton: (item, buttonTitle) =>
      clickNotification(item, item.actions.find(({ title }) => title === buttonTitle).action),
    tapBody: (item) => clickNotification(item, ''),

    launchApp(runEntry) {
      const serviceWorker = Object.assign(new EventTarget(), {
        ready: Promise.resolve(registration),
        getRegistration: async () => registration,
      });
      let lastLockHolder = Promise.resolve();
      const locks = { request: (name, operation) => (lastLockHolder = lastLockHolder.then(operation)) };
      Object.assign(navigator, { serviceWorker, locks });
      Object.assign(globalThis, {
        caches,
        Response,
        BroadcastChannel: class extends EventTarget {
          postMessage() {}
        },
        Notification: {
          get permission() {
            return toBrowserStatus(center.getPermission());
          },
          requestPermission: async () => toBrowserStatus(center.requestPermission()),
        },
      });
      clients = [
        {
          focus() {},
          postMessage: (data) => serviceWorker.dispatchEvent(new MessageEvent('message', { data })),
        },
      ];
      return runEntry();
    },
  };
}
