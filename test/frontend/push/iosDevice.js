import { createNotificationCenter } from '../../fakes/notificationCenter';
import { createAsyncStorage, createExpoModule, startProcess } from './nativeModules';

/**
 * Simulates iOS below JavaScript: the native side of react-native-notifications and modules/notification-responses.
 * pushContract.js describes the returned interface.
 */
export function createIosDevice({ clock, ...permissionOptions }) {
  const center = createNotificationCenter({ clock, ...permissionOptions });
  const asyncStorage = createAsyncStorage();
  const responses = new Map();
  const completionHandlers = new Map();
  let responseCount = 0;
  let categories = [];
  let resolvePresentation;
  let app;

  const RNBridgeModule = {
    setCategories: (nextCategories) => (categories = nextCategories),
    postLocalNotification(userInfo, numericId) {
      if (!Number.isInteger(numericId)) throw new TypeError(`numericId must be an integer, got ${numericId}`);
      const { title, body, fireDate } = userInfo;
      const fireAt = fireDate ? Math.floor(Date.parse(fireDate) / 1000) * 1000 : clock.getNow();
      // A calendar trigger that is not in the future never fires.
      if (fireDate && fireAt <= clock.getNow()) return;
      center.add({ id: String(numericId), fireAt, title, body, userInfo });
    },
    cancelLocalNotification: (numericId) => center.removePending(String(numericId)),
    removeDeliveredNotifications: (identifiers) => identifiers.forEach(center.removeDelivered),
    finishPresentingNotification: (identifier, options) => resolvePresentation(options.alert),
    finishHandlingAction: (identifier) => completionHandlers.get(identifier)(),
  };

  const getActions = (item) =>
    categories.find(({ identifier }) => identifier === item.userInfo.category).actions;
  const getPayload = (item) => ({ identifier: item.id, ...item.userInfo });
  const waitForCompletion = (key) => new Promise((resolve) => completionHandlers.set(key, resolve));

  /** The library's own delegate. Its event is lost when JavaScript is not running. */
  function notifyLibrary(item, identifier) {
    if (!app) return undefined;
    const completion = waitForCompletion(item.id);
    app.reactNative.DeviceEventEmitter.emit('notificationOpened', {
      notification: getPayload(item),
      action: { identifier },
    });
    return completion;
  }

  return {
    center,
    asyncStorage,
    getButtonTitles: (item) => getActions(item).map(({ title }) => title),
    enterForeground: () => app.enterForeground(),
    terminateApp: () => (app = undefined),

    launchApp(runEntry) {
      const NotificationResponses = createExpoModule({
        getResponses: async () => Object.fromEntries(responses),
        async removeResponse(key) {
          responses.delete(key);
          completionHandlers.get(key)();
        },
        getPermission: async () => center.getPermission(),
        requestPermission: async () => center.requestPermission(),
      });
      const RNEventEmitter = { addListener() {}, removeListeners() {} };
      const reactNativeModules = { RNBridgeModule, RNEventEmitter };
      app = {
        NotificationResponses,
        ...startProcess({ expoModules: { NotificationResponses }, reactNativeModules, asyncStorage }),
      };
      return runEntry();
    },

    tapButton(item, buttonTitle) {
      const action = getActions(item).find(({ title }) => title === buttonTitle);
      expect(action).toMatchObject({ activationMode: 'background', authenticationRequired: false });
      // The Swift delegate casts `data` to [String: String].
      for (const value of Object.values(item.userInfo.data)) expect(typeof value).toBe('string');

      const key = `response-${responseCount++}`;
      center.removeDelivered(item.id);
      responses.set(key, {
        actionId: action.identifier,
        timestamp: clock.getNow(),
        data: item.userInfo.data,
      });
      const completions = [waitForCompletion(key), notifyLibrary(item, action.identifier)];
      app?.NotificationResponses.emit('onResponse');
      return Promise.all(completions);
    },

    tapBody: (item) => notifyLibrary(item, 'com.apple.UNNotificationDefaultActionIdentifier'),

    presentInForeground: (item) =>
      new Promise((resolve) => {
        resolvePresentation = resolve;
        app.reactNative.DeviceEventEmitter.emit('notificationReceived', getPayload(item));
      }),
  };
}
