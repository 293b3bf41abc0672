import { buildCommandEvent } from '@noonring/core';
import { startTicker } from './ticker';

// The state from which notifications, widgets and the watch are derived.
const PUBLISHED_FIELDS = [
  'activeSunscreenId',
  'deviceFormat',
  'devicePosition',
  'entitlement',
  'events',
  'notificationPermission',
  'ownerId',
  'preferences',
  'profile',
  'snapshot',
  'sunscreens',
];

export function createLifecycleActions(context) {
  const { store, services, repository, actions } = context;
  const { lifecycle, location, network, storage, push, backgroundTask } = services;
  let stopTicker = null;

  function publishState() {
    return Promise.all([actions.reconcileNotifications(), actions.publishTimeline()]);
  }

  /** Reads everything that can change while this process is not running. */
  async function loadState() {
    const [locationPermission] = await Promise.all([
      location.getPermission(),
      actions.refreshNotificationPermission(),
      actions.reloadState(),
    ]);
    actions.observeClock();
    if (locationPermission !== 'granted' && store.getState().devicePosition) {
      actions.saveRecords({ devicePosition: null });
    }
    store.setState({ locationPermission, loadStatus: 'loaded' });
  }

  function contactBackend() {
    actions.refreshUvIfDue({ skipRetryInterval: true });
    actions.syncAccount();
    actions.refreshEntitlement();
  }

  function handleTick() {
    actions.observeClock();
    actions.refreshUvIfDue();
    if (store.getState().hasUnsavedChanges) actions.retryWrites();
  }

  function updateForegroundWork() {
    stopTicker?.();
    stopTicker = lifecycle.isForeground() ? startTicker(context, handleTick) : null;
    actions.updatePositionWatch();
  }

  async function resumeApp() {
    // The ring must be current before storage has been read.
    store.setState({ now: services.clock.getNow(), isForeground: lifecycle.isForeground() });
    try {
      await loadState();
    } catch {
      if (store.getState().loadStatus !== 'loaded') return store.setState({ loadStatus: 'failed' });
    }
    updateForegroundWork();
    if (lifecycle.isForeground()) contactBackend();
    await publishState();
    // Sessions that cannot be archived stay in the event log until the next resume.
    await actions.archiveOldSessions().catch(() => {});
  }

  function suspendApp() {
    store.setState({ isForeground: false });
    updateForegroundWork();
  }

  /** Records a notification action or watch command, with or without a React tree. Rejects if it is not stored. */
  async function handleCommand(command) {
    await loadState();
    const event = buildCommandEvent(store.getState(), command, store.getState().now);
    if (event) actions.appendEvent(event);
    const [isStored] = await Promise.all([repository.flushWrites(), publishState()]);
    if (!isStored) throw new Error(`Failed to store the event of command ${command.id}.`);
  }

  async function runBackgroundRefresh() {
    await loadState();
    await actions.refreshUvIfDue({ skipRetryInterval: true });
    await Promise.all([repository.flushWrites(), publishState()]);
  }

  /** Subscribes to the services and loads the state. Entry points call it at module scope, for headless launches. */
  function startApp() {
    store.subscribe((state, previousState) => {
      const hasChanged = PUBLISHED_FIELDS.some((name) => state[name] !== previousState[name]);
      if (hasChanged && state.loadStatus === 'loaded') publishState();
    });
    lifecycle.onChange((isForeground) => (isForeground ? resumeApp() : suspendApp()));
    network.onChange((isOnline) => {
      const hasReconnected = isOnline && !store.getState().isOnline;
      store.setState({ isOnline });
      if (hasReconnected) contactBackend();
    });
    storage.onExternalChange?.(() => actions.reloadState().then(actions.reloadArchive));
    push?.onAction((action) => handleCommand({ ...action, source: 'notification' }));
    push?.onPermissionChange?.(actions.refreshNotificationPermission);
    backgroundTask?.register(runBackgroundRefresh);
    actions.connectCompanions();
    return resumeApp();
  }

  return { getNow: () => services.clock.getNow(), startApp, resumeApp, loadState, handleCommand };
}
