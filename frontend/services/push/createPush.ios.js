import { NOTIFICATION_CATEGORIES } from '@noonring/core';
import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';
import { NotificationAction, NotificationCategory, Notifications } from 'react-native-notifications';
import { addForegroundListener, isDue } from './nativeScheduling';
import { buildNotificationData, createResponseDispatcher } from './responseDispatcher';

const BODY_TAP_IDENTIFIER = 'com.apple.UNNotificationDefaultActionIdentifier';

/** Hashes `id` with FNV-1a, because the library accepts only numeric ids and replaces 0. */
function getNumericId(id) {
  let hash = 0x811c9dc5;
  for (const character of id) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return (hash >>> 0) + 1;
}

/** Rounds `fireAt` up, because the library truncates it to whole seconds. */
function formatFireDate(fireAt) {
  return new Date(Math.ceil(fireAt / 1000) * 1000).toISOString();
}

function registerCategories() {
  const createAction = ({ id, title }) => new NotificationAction(id, 'background', title, false);
  Notifications.setCategories(
    Object.entries(NOTIFICATION_CATEGORIES).map(
      ([category, { actions }]) => new NotificationCategory(category, actions.map(createAction)),
    ),
  );
}

/**
 * `Push` on react-native-notifications. The library loses a tap that launches the app, so button taps come from
 * modules/notification-responses, which persists each one and keeps the app running until it is removed.
 */
export function createPush({ clock }) {
  const nativeModule = requireNativeModule('NotificationResponses');
  const { onAction, onOpen, drainQueue, dispatchOpen } = createResponseDispatcher({
    getEntries: async () => Object.entries(await nativeModule.getResponses()),
    removeItem: (key) => nativeModule.removeResponse(key),
  });

  registerCategories();
  Notifications.events().registerNotificationReceivedForeground((notification, complete) =>
    complete({ alert: true, sound: true, badge: false }),
  );
  Notifications.events().registerNotificationOpened((notification, complete, action) => {
    if (action.identifier === BODY_TAP_IDENTIFIER) dispatchOpen();
    // This completes only the library's delegate. iOS is told once the native module's has completed too.
    complete();
  });
  nativeModule.addListener('onResponse', drainQueue);
  addForegroundListener(drainQueue);
  drainQueue();

  return {
    onAction,
    onOpen,

    async schedule(id, fireAt, payload) {
      const { category, title, body } = payload;
      const notification = { category, title, body, data: buildNotificationData(id, fireAt, payload) };
      if (!isDue(fireAt, clock.getNow())) notification.fireDate = formatFireDate(fireAt);
      Notifications.postLocalNotification(notification, getNumericId(id));
    },

    async cancel(id) {
      Notifications.cancelLocalNotification(getNumericId(id));
      Notifications.ios.removeDeliveredNotifications([String(getNumericId(id))]);
    },

    // The library cannot tell denied from undetermined, and its request also registers the device with APNs.
    getPermission: () => nativeModule.getPermission(),
    requestPermission: () => nativeModule.requestPermission(),
    openSettings: () => Linking.openSettings(),
    getDeliveryLimit: async () => null,
  };
}
