import { createExpoModule, createTaskManager, startProcess } from './nativeModules';

const STATUS_AVAILABLE = 2;

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Network request failed'))],
])('the registered task runs the handler and reports %s', async (resultName, implementation) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const ExpoTaskManager = createTaskManager();
  const ExpoBackgroundTask = createExpoModule({
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: jest.fn(),
  });
  startProcess({ expoModules: { ExpoTaskManager, ExpoBackgroundTask } });
  const handler = jest.fn(implementation);

  await require('../../../frontend/services/backgroundTask').createBackgroundTask().register(handler);
  const [taskName, options] = ExpoBackgroundTask.registerTaskAsync.mock.lastCall;
  expect(options).toEqual({ minimumInterval: 30 });
  expect(handler).not.toHaveBeenCalled();

  expect(await ExpoTaskManager.runTask(taskName)).toBe(
    require('expo-background-task').BackgroundTaskResult[resultName],
  );
  expect(handler).toHaveBeenCalledTimes(1);
});
