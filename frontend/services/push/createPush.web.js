import { NOTIFICATION_CATEGORIES } from '@noonring/core';
import { createCacheStore } from './cacheStore';
import { buildNotificationData, createResponseDispatcher } from './responseDispatcher';

/** Timeouts stop while the computer sleeps, so the clock is read again at least this often. */
const MAX_TIMEOUT_MS = 15_000;
/** An item this overdue came due with no tab running. It is dropped: it could now fall in quiet hours. */
const MAX_DELAY_MS = 5 * 60_000;
/** Tabs that react to one state change each schedule the same item, within this time of each other. */
const DUPLICATE_WINDOW_MS = 5000;

const PERMISSION_STATUSES = { granted: 'granted', denied: 'denied', default: 'undetermined' };

async function showNotification(registration, id, { fireAt, payload }) {
  if (Notification.permission !== 'granted') return;
  const { actions } = NOTIFICATION_CATEGORIES[payload.category];
  await registration.showNotification(payload.title, {
    tag: id,
    timestamp: fireAt,
    renotify: true,
    requireInteraction: actions.length > 0,
    body: payload.body,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge.png',
    actions: actions.map((action) => ({ action: action.id, title: action.title })),
    data: buildNotificationData(id, fireAt, payload),
  });
}

async function dismissNotification(id) {
  const registration = await navigator.serviceWorker.getRegistration();
  for (const notification of (await registration?.getNotifications({ tag: id })) ?? []) notification.close();
}

/**
 * `Push` on the Notification API, or undefined in a browser without it. Browsers cannot schedule a notification, so
 * every tab watches one shared list of pending items and the first to remove a due item shows it.
 * public/worker/notificationClicks.js receives the taps.
 */
export function createPush({ clock }) {
  if (!globalThis.Notification || !navigator.serviceWorker) return undefined;

  const { onAction, onOpen, drainQueue, dispatchOpen } = createResponseDispatcher(
    createCacheStore('push-responses'),
  );
  const pendingStore = createCacheStore('push-pending');
  const deliveryTimeStore = createCacheStore('push-delivery-times');
  const runExclusive = (operation) => navigator.locks.request('push-pending', operation);
  const scheduleChannel = new BroadcastChannel('push-pending');
  let timeoutId;

  function deliverAt(dueAt) {
    clearTimeout(timeoutId);
    if (dueAt === Infinity) return;
    const delayMs = dueAt - clock.getNow();
    if (delayMs <= 0) deliverDueItems();
    else timeoutId = setTimeout(() => deliverAt(dueAt), Math.min(delayMs, MAX_TIMEOUT_MS));
  }

  /** Resolves with false if a tab has shown this item already. Forgets deliveries that can no longer recur. */
  async function claimDelivery(id, fireAt) {
    for (const [deliveredId, deliveredAt] of await deliveryTimeStore.getEntries()) {
      const distanceMs = Math.abs(fireAt - deliveredAt);
      if (deliveredId === id && distanceMs < DUPLICATE_WINDOW_MS) return false;
      if (distanceMs > MAX_DELAY_MS) await deliveryTimeStore.removeItem(deliveredId);
    }
    await deliveryTimeStore.setItem(id, fireAt);
    return true;
  }

  async function deliverDueItems() {
    // On a first visit this waits for the worker to install, so it must not hold the lock.
    const registration = await navigator.serviceWorker.ready;
    await runExclusive(async () => {
      let nextDueAt = Infinity;
      for (const [id, item] of await pendingStore.getEntries()) {
        const overdueMs = clock.getNow() - item.dueAt;
        if (overdueMs < 0) {
          nextDueAt = Math.min(nextDueAt, item.dueAt);
          continue;
        }
        await pendingStore.removeItem(id);
        if (overdueMs <= MAX_DELAY_MS && (await claimDelivery(id, item.fireAt))) {
          await showNotification(registration, id, item);
        }
      }
      deliverAt(nextDueAt);
    });
  }

  scheduleChannel.addEventListener('message', deliverDueItems);
  navigator.serviceWorker.addEventListener('message', ({ data }) => {
    if (data === 'push-response') drainQueue();
    if (data === 'push-open') dispatchOpen();
  });
  document.addEventListener('visibilitychange', drainQueue);
  // A tap made with no tab open may cancel an item that is now due.
  drainQueue().then(deliverDueItems);

  return {
    onAction,
    onOpen,

    async schedule(id, fireAt, payload) {
      const dueAt = Math.max(fireAt, clock.getNow());
      await runExclusive(() => pendingStore.setItem(id, { fireAt, dueAt, payload }));
      scheduleChannel.postMessage(id);
      deliverDueItems();
    },

    async cancel(id) {
      await runExclusive(() => pendingStore.removeItem(id));
      await dismissNotification(id);
    },

    dismiss: dismissNotification,
    getPermission: async () => PERMISSION_STATUSES[Notification.permission],
    requestPermission: async () => PERMISSION_STATUSES[await Notification.requestPermission()],
    /** A browser's site settings change the permission while the page stays visible. */
    async onPermissionChange(listener) {
      (await navigator.permissions.query({ name: 'notifications' })).addEventListener('change', listener);
    },
    getDeliveryLimit: async () => 'openTab',
  };
}
