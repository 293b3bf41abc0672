/** Returns the data that a notification carries so that a tap on it can be turned into an action. */
export function buildNotificationData(id, fireAt, { ownerId, applicationId }) {
  return { deliveryId: `${id}:${fireAt}`, ownerId, ...(applicationId && { applicationId }) };
}

/** Returns the same id for every delivery of one tap. */
export function getResponseId({ actionId, data }) {
  return `${data.deliveryId}:${actionId}`;
}

/** Routes notification taps to the app. Every `Push` adapter exposes its `onAction` and `onOpen`. */
export function createResponseDispatcher() {
  const openListeners = new Set();
  let resolveHandler;
  const handlerPromise = new Promise((resolve) => {
    resolveHandler = resolve;
  });

  return {
    /** Sets the only action handler. Actions dispatched earlier wait for it. */
    onAction: resolveHandler,

    onOpen(listener) {
      openListeners.add(listener);
      return () => {
        openListeners.delete(listener);
      };
    },

    /** Resolves with true once the handler has saved `response`, or with false if it must be kept for a retry. */
    async dispatchAction(response) {
      const { actionId: type, timestamp, data } = response;
      const { ownerId, applicationId } = data;
      const handler = await handlerPromise;
      try {
        await handler({ id: getResponseId(response), type, timestamp, ownerId, applicationId });
        return true;
      } catch (error) {
        console.warn(`Notification action "${type}" was not saved and stays queued.`, error);
        return false;
      }
    },

    dispatchOpen() {
      for (const listener of openListeners) listener();
    },
  };
}
