/** Returns an Expo native module with `members`, whose `emit` sends an event to JavaScript. */
export function createExpoModule(members = {}) {
  return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: 'fake' }, members);
}

/**
 * Starts a new JavaScript process: every module loads again, against these native modules and `asyncStorage`.
 * Returns the process's `react-native` and `enterForeground`, which sends it the 'active' app state.
 */
export function startProcess({ expoModules, reactNativeModules, asyncStorage }) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);

  const overrides = { ExpoGo: null, ...expoModules };
  const expoCore = require('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireDefaultMock = expoCore[functionName];
    expoCore[functionName] = (moduleName) =>
      moduleName in overrides ? overrides[moduleName] : requireDefaultMock(moduleName);
  }

  const reactNative = require('react-native');
  Object.assign(reactNative.NativeModules, reactNativeModules);
  const { AppState } = reactNative;
  AppState.currentState = 'background';

  return {
    reactNative,
    enterForeground() {
      AppState.currentState = 'active';
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    },
  };
}

/** Returns an empty instance of AsyncStorage's own in-memory mock, which outlives the processes that use it. */
export function createAsyncStorage() {
  let asyncStorage;
  jest.isolateModules(() => {
    asyncStorage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  });
  return asyncStorage;
}

/** Returns expo-task-manager's native module. `runTask` resolves with the result that JavaScript reports. */
export function createTaskManager() {
  const resolversByEventId = [];
  const taskManager = createExpoModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: async (taskName, { eventId, result }) => resolversByEventId[eventId](result),
    runTask: (taskName, data) =>
      new Promise((resolve) => {
        const eventId = resolversByEventId.push(resolve) - 1;
        taskManager.emit(taskManager.EVENT_NAME, { data, error: null, executionInfo: { eventId, taskName } });
      }),
  });
  return taskManager;
}
