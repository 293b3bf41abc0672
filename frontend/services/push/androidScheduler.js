import { NOTIFICATION_CATEGORIES } from '@noonring/core';
import * as Notifications from 'expo-notifications';
import { isDue } from './nativeScheduling';
import { buildNotificationData } from './responseDispatcher';

/** Creates one channel per category, so that each can be silenced separately in the system settings. */
async function registerCategories() {
  for (const [category, { label, actions }] of Object.entries(NOTIFICATION_CATEGORIES)) {
    await Notifications.setNotificationChannelAsync(category, {
      name: label,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    // The library rejects a category without actions.
    if (actions.length === 0) continue;
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map(({ id, title }) => ({
        identifier: id,
        buttonTitle: title,
        options: { opensAppToForeground: false },
      })),
    );
  }
}

/** Posts at `triggerAt`, or at once when it is undefined. */
function postNotification(identifier, { categoryIdentifier, title, body, data }, triggerAt) {
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { categoryIdentifier, title, body, data, sound: true },
    trigger: {
      channelId: categoryIdentifier,
      ...(triggerAt && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt }),
    },
  });
}

/** Schedules through expo-notifications. Operations run in call order, after the channels exist. */
export function createAndroidScheduler({ clock }) {
  let lastOperation = registerCategories();

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    schedule: (id, fireAt, payload) =>
      enqueueOperation(async () => {
        const { category: categoryIdentifier, title, body } = payload;
        const content = { categoryIdentifier, title, body, data: buildNotificationData(id, fireAt, payload) };
        // A notification without a date does not replace a pending one.
        await Notifications.cancelScheduledNotificationAsync(id);
        await postNotification(id, content, isDue(fireAt, clock.getNow()) ? undefined : fireAt);
      }),

    cancel: (id) =>
      enqueueOperation(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),

    /**
     * Sets every future alarm again. Android deletes alarms on a force stop and when exact alarms are revoked,
     * and an alarm set before they were granted stays inexact.
     */
    restoreAlarms: () =>
      enqueueOperation(async () => {
        for (const {
          identifier,
          content,
          trigger,
        } of await Notifications.getAllScheduledNotificationsAsync()) {
          if (!isDue(trigger.value, clock.getNow()))
            await postNotification(identifier, content, trigger.value);
        }
      }),
  };
}
