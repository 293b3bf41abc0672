/** An operating system's notification state: the permission, the pending items and the tray. */
export function createNotificationCenter({ clock, permission = 'granted', promptResult = 'granted' }) {
  const pendingItems = new Map();
  const deliveredItems = new Map();

  const listItems = (items) => [...items.values()].sort((first, second) => first.fireAt - second.fireAt);

  /** Wraps `operation` so that it sees every delivery up to the clock's current time. */
  const afterDelivery =
    (operation) =>
    (...parameters) => {
      for (const item of listItems(pendingItems).filter(({ fireAt }) => fireAt <= clock.getNow())) {
        pendingItems.delete(item.id);
        if (permission === 'granted') deliveredItems.set(item.id, item);
      }
      return operation(...parameters);
    };

  return {
    /** Adds `{ id, fireAt, ...content }`, replacing a pending item with that `id`. */
    add: afterDelivery((item) => void pendingItems.set(item.id, item)),
    removePending: afterDelivery((id) => void pendingItems.delete(id)),
    removeDelivered: afterDelivery((id) => void deliveredItems.delete(id)),
    getPending: afterDelivery(() => listItems(pendingItems)),
    getDelivered: afterDelivery(() => listItems(deliveredItems)),
    getPermission: () => permission,
    setPermission: afterDelivery((status) => {
      permission = status;
    }),
    requestPermission: afterDelivery(() => {
      if (permission === 'undetermined') permission = promptResult;
      return permission;
    }),
  };
}
