import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { createResponseDispatcher, getResponseId } from './responseDispatcher';

const TASK_NAME = 'notification-response';
const KEY_PREFIX = 'push:response:';

const responseQueue = {
  async getEntries() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    return Promise.all(keys.map(async (key) => [key, JSON.parse(await AsyncStorage.getItem(key))]));
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/**
 * Subscribes to notification taps and returns their dispatcher. A tap reaches the headless task when the app is
 * terminated, the listener when it is in the foreground, and both when it is in the background.
 */
export function subscribeToResponses({ clock }) {
  const dispatcher = createResponseDispatcher(responseQueue);
  const completionsByResponseId = new Map();

  async function enqueueResponse(notificationId, response) {
    const key = KEY_PREFIX + getResponseId(response);
    if (!(await AsyncStorage.getItem(key))) await AsyncStorage.setItem(key, JSON.stringify(response));
    // Android leaves a notification in the tray after a button tap, so an unrecorded tap can be repeated.
    await Notifications.dismissNotificationAsync(notificationId);
    await dispatcher.drainQueue();
  }

  function receiveButtonTap({ actionIdentifier, notification }, data) {
    // Android reports no tap time, but it starts JavaScript for every tap.
    const response = { actionId: actionIdentifier, timestamp: clock.getNow(), data };
    const responseId = getResponseId(response);
    if (!completionsByResponseId.has(responseId)) {
      const completion = enqueueResponse(notification.request.identifier, response).catch((error) => {
        completionsByResponseId.delete(responseId);
        console.warn(`Notification action "${actionIdentifier}" could not be queued.`, error);
      });
      completionsByResponseId.set(responseId, completion);
    }
    return completionsByResponseId.get(responseId);
  }

  defineTask(TASK_NAME, ({ data: tap }) =>
    receiveButtonTap(tap, JSON.parse(tap.notification.request.content.dataString)),
  );
  Notifications.registerTaskAsync(TASK_NAME);
  Notifications.addNotificationResponseReceivedListener((tap) => {
    if (tap.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) dispatcher.dispatchOpen();
    else receiveButtonTap(tap, tap.notification.request.content.data);
  });

  return dispatcher;
}
