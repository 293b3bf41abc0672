import {
  buildNotificationData,
  createResponseDispatcher,
} from '../../frontend/services/push/responseDispatcher.js';
import { createNotificationCenter } from './notificationCenter.js';

/**
 * In-memory `Push`. An item counts as delivered once `clock` reaches its `fireAt`.
 * `promptResult` is the user's answer when `requestPermission` is called while `permission` is 'undetermined'.
 */
export function createFakePush({
  clock,
  permission = 'granted',
  promptResult = 'granted',
  deliveryLimit = null,
}) {
  const responses = new Set();
  const { onAction, onOpen, drainQueue, dispatchOpen } = createResponseDispatcher({
    getEntries: async () => [...responses.entries()],
    removeItem: async (response) => responses.delete(response),
  });
  const center = createNotificationCenter({ clock, permission, promptResult });

  return {
    onAction,
    onOpen,
    schedule: async (id, fireAt, payload) => center.add({ id, fireAt, payload }),
    async cancel(id) {
      center.removePending(id);
      center.removeDelivered(id);
    },
    getPermission: async () => center.getPermission(),
    requestPermission: async () => center.requestPermission(),
    getDeliveryLimit: async () => deliveryLimit,
    /** Acts as a user who turns notifications on in the system settings. */
    openSettings: async () => center.setPermission('granted'),

    // Test controls. Items are `{ id, fireAt, payload }`, earliest first.
    getPending: center.getPending,
    getDelivered: center.getDelivered,
    setPermission: center.setPermission,
    fireOpen: dispatchOpen,

    /** Taps button `actionId` of `item` and resolves with whether it was saved. Call it again to redeliver. */
    async fireAction({ id, fireAt, payload }, actionId, timestamp = clock.getNow()) {
      center.removeDelivered(id);
      const response = { actionId, timestamp, data: buildNotificationData(id, fireAt, payload) };
      responses.add(response);
      await drainQueue();
      return !responses.has(response);
    },
  };
}
