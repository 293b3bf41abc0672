/** Returns the data that a notification carries so that a tap on it can be turned into an action. */
export function buildNotificationData(id, fireAt, { ownerId, applicationId }) {
  return { deliveryId: `${id}:${fireAt}`, ownerId, ...(applicationId && { applicationId }) };
}

/** Returns the same id for every delivery of one tap. */
export function getResponseId({ actionId, data }) {
  return `${data.deliveryId}:${actionId}`;
}

/**
 * Routes notification taps to the app. Every `Push` adapter exposes its `onAction` and `onOpen`.
 * `responseQueue` is the platform's durable list of button taps: `getEntries()` resolves with
 * `[key, { actionId, timestamp, data }]` pairs and `removeItem(key)` deletes one.
 */
export function createResponseDispatcher(responseQueue) {
  const openListeners = new Set();
  let actionHandler;
  let startDraining;
  let lastDrain = new Promise((resolve) => {
    startDraining = resolve;
  });

  async function dispatchQueuedResponses() {
    const entries = await responseQueue.getEntries();
    entries.sort(([, first], [, second]) => first.timestamp - second.timestamp);
    for (const [key, response] of entries) await dispatchResponse(key, response).catch(logFailure);
  }

  async function dispatchResponse(key, response) {
    const { actionId: type, timestamp, data } = response;
    const { ownerId, applicationId } = data;
    await actionHandler({ id: getResponseId(response), type, timestamp, ownerId, applicationId });
    await responseQueue.removeItem(key);
  }

  return {
    onAction(handler) {
      actionHandler = handler;
      startDraining();
    },

    onOpen(listener) {
      openListeners.add(listener);
      return () => {
        openListeners.delete(listener);
      };
    },

    /**
     * Passes each queued tap to the action handler, oldest first, and removes it once the handler resolves.
     * Drains run one at a time, wait for `onAction` and never reject.
     */
    drainQueue() {
      lastDrain = lastDrain.then(dispatchQueuedResponses).catch(logFailure);
      return lastDrain;
    },

    dispatchOpen() {
      for (const listener of openListeners) listener();
    },
  };
}

function logFailure(error) {
  console.warn('A notification action was not saved and stays queued.', error);
}
