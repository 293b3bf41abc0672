import { createNotificationCenter } from '../../fakes/notificationCenter';
import { createAsyncStorage, createExpoModule, createTaskManager, startProcess } from './nativeModules';

const IMPORTANCE_NONE = 2;

function serializeRequest({ id, fireAt, title, body, categoryIdentifier, channelId, data }) {
  return {
    identifier: id,
    content: { title, body, categoryIdentifier, dataString: JSON.stringify(data) },
    trigger: { type: 'date', value: fireAt, channelId },
  };
}

/**
 * Simulates Android 14 below JavaScript: the native side of expo-notifications, expo-task-manager and
 * modules/exact-alarms. pushContract.js describes the returned interface.
 */
export function createAndroidDevice({ clock, canScheduleExactAlarms = true, ...permissionOptions }) {
  const center = createNotificationCenter({ clock, ...permissionOptions });
  const asyncStorage = createAsyncStorage();
  const channels = new Map();
  const actionsByCategory = new Map();
  const launchCallbacks = [];
  let registeredTaskName;
  let app;

  // The library reports 'denied' before the first request, and Android allows a second request after a refusal.
  const getPermissionResponse = (status) => ({
    status: status === 'granted' ? status : 'denied',
    canAskAgain: true,
  });

  const moduleDefinitions = {
    ExpoBadgeModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoPushTokenManager: {},
    ExpoTopicSubscriptionModule: {},
    ExpoNotificationsEmitter: {},
    ExpoNotificationsHandlerModule: {},
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoBackgroundNotificationTasksModule: {
      registerTaskAsync: async (taskName) => (registeredTaskName = taskName),
    },
    ExpoNotificationPresenter: { dismissNotificationAsync: async (id) => center.removeDelivered(id) },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => getPermissionResponse(center.getPermission()),
      requestPermissionsAsync: async () => getPermissionResponse(center.requestPermission()),
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (channelId) => channels.get(channelId) ?? null,
      // The app cannot change the importance of an existing channel.
      setNotificationChannelAsync: async (channelId, channel) =>
        channels.set(channelId, channels.get(channelId) ?? channel),
    },
    ExpoNotificationCategoriesModule: {
      async setNotificationCategoryAsync(category, actions) {
        if (actions.length === 0) throw new Error(`Category "${category}" needs at least one action`);
        actionsByCategory.set(category, actions);
      },
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => center.getPending().map(serializeRequest),
      cancelScheduledNotificationAsync: async (id) => center.removePending(id),
      async scheduleNotificationAsync(id, content, { type, timestamp, channelId }) {
        if (!channels.has(channelId)) throw new Error(`Channel "${channelId}" does not exist`);
        const fireAt = type === 'date' ? timestamp : clock.getNow();
        if (fireAt < clock.getNow()) return;
        center.add({ ...content, id, fireAt, channelId, isExact: canScheduleExactAlarms });
      },
    },
    ExactAlarms: {
      canScheduleExactAlarms: async () => canScheduleExactAlarms,
      // Acts as a user who allows exact alarms on that settings page.
      openSettings: async () => (canScheduleExactAlarms = true),
    },
  };

  const getActions = (item) => actionsByCategory.get(item.categoryIdentifier) ?? [];
  const serializeTap = (item, actionIdentifier) => ({
    actionIdentifier,
    notification: { request: serializeRequest(item) },
  });
  const notifyListener = (tap) => app?.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', tap);

  return {
    center,
    asyncStorage,
    getButtonTitles: (item) => getActions(item).map(({ buttonTitle }) => buttonTitle),
    enterForeground: () => app.enterForeground(),
    terminateApp: () => (app = undefined),
    blockChannel: (channelId) => channels.set(channelId, { importance: IMPORTANCE_NONE }),

    launchApp(runEntry) {
      const expoModules = { ExpoTaskManager: createTaskManager() };
      for (const [name, members] of Object.entries(moduleDefinitions))
        expoModules[name] = createExpoModule(members);
      app = { ...expoModules, ...startProcess({ expoModules, asyncStorage }) };
      const entryResult = runEntry();
      for (const callback of launchCallbacks.splice(0)) callback();
      return entryResult;
    },

    async tapButton(item, title, { isAppInForeground = false } = {}) {
      const action = getActions(item).find(({ buttonTitle }) => buttonTitle === title);
      expect(action.options).toEqual({ opensAppToForeground: false });
      const tap = serializeTap(item, action.identifier);
      notifyListener(tap);
      if (isAppInForeground) return;
      if (!app) await new Promise((resolve) => launchCallbacks.push(resolve));
      await app.ExpoTaskManager.runTask(registeredTaskName, tap);
    },

    tapBody: (item) => notifyListener(serializeTap(item, 'expo.modules.notifications.actions.DEFAULT')),

    presentInForeground: (item) =>
      new Promise((resolve) => {
        const handlerModule = app.ExpoNotificationsHandlerModule;
        handlerModule.handleNotificationAsync = async (id, behavior) => resolve(behavior.shouldShowBanner);
        handlerModule.emit('onHandleNotification', {
          id: item.id,
          notification: { request: serializeRequest(item) },
        });
      }),
  };
}
