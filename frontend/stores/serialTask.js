/**
 * Returns a function that runs `task` with no overlap. Calls made during a run share one further run, so
 * the returned promise always belongs to a run that started after the call.
 */
export function createSerialTask(task) {
  let currentRun = Promise.resolve();
  let queuedRun = null;

  function startRun() {
    queuedRun = null;
    currentRun = task();
    return currentRun;
  }

  return () => (queuedRun ??= currentRun.then(startRun, startRun));
}

/** Returns a function that runs the operations passed to it one at a time, in order. */
export function createMutex() {
  let lastOperation = Promise.resolve();
  return (operation) => (lastOperation = lastOperation.then(operation, operation));
}
