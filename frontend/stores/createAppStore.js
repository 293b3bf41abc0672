import { GUEST_ID } from '@noonring/core';
import { createStore } from 'zustand/vanilla';
import { createAccountActions } from './accountActions';
import { createArchiveActions } from './archiveActions';
import { createBillingActions } from './billingActions';
import { createCompanionActions } from './companionActions';
import { createHistoryActions } from './historyActions';
import { createLifecycleActions } from './lifecycleActions';
import { createLocationActions } from './locationActions';
import { createNotificationActions } from './notificationActions';
import { createHistoryArchive } from './persistence/historyArchive';
import { DEVICE_RECORDS, OWNER_RECORDS } from './persistence/records';
import { createRepository } from './persistence/repository';
import { createProfileActions } from './profileActions';
import { createSessionActions } from './sessionActions';
import { createStorageActions } from './storageActions';
import { createSunscreenActions } from './sunscreenActions';
import { createSyncActions } from './syncActions';
import { createTransferActions } from './transferActions';
import { createUvActions } from './uvActions';

const ACTION_FACTORIES = [
  createAccountActions,
  createArchiveActions,
  createBillingActions,
  createCompanionActions,
  createHistoryActions,
  createLifecycleActions,
  createLocationActions,
  createNotificationActions,
  createProfileActions,
  createSessionActions,
  createStorageActions,
  createSunscreenActions,
  createSyncActions,
  createTransferActions,
  createUvActions,
];

function createInitialState({ clock, lifecycle }) {
  const records = Object.entries({ ...DEVICE_RECORDS, ...OWNER_RECORDS });
  return {
    ...Object.fromEntries(records.map(([name, { defaultValue }]) => [name, defaultValue])),
    ownerId: GUEST_ID,
    sunscreens: [],
    events: [],
    // Null until a screen calls loadArchive.
    archivedSessions: null,

    // The remaining fields are not stored.
    now: clock.getNow(),
    loadStatus: 'loading',
    hasUnsavedChanges: false,
    hasQuarantinedRecords: false,
    isForeground: lifecycle.isForeground(),
    isOnline: true,
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    deliveryLimit: null,
    hasSchedulingFailed: false,
    isRefreshingUv: false,
    uvError: null,
    isSignInDue: false,
    syncStatus: 'idle',
    syncError: null,
    syncedAt: null,
  };
}

/** Returns the zustand `store` and its `actions`. Nothing runs until `actions.startApp()`. */
export function createAppStore(services) {
  const store = createStore(() => createInitialState(services));
  const repository = createRepository(services, {
    onFlush: (hasUnsavedChanges) => store.setState({ hasUnsavedChanges }),
    onQuarantine: () => store.setState({ hasQuarantinedRecords: true }),
  });
  const context = {
    store,
    services,
    repository,
    archive: createHistoryArchive(services, repository),
    actions: {},
  };
  for (const createActions of ACTION_FACTORIES) Object.assign(context.actions, createActions(context));
  return { store, actions: context.actions };
}
