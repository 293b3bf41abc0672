import { randomUUID } from 'expo-crypto';
import { createClient } from '../api/client';
import { createApi } from '../api/createApi';
import { createBackgroundTask } from './backgroundTask';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createDocuments } from './documents';
import { createHaptics } from './haptics';
import { createIdentity } from './identity';
import { createLifecycle } from './lifecycle';
import { createLocale } from './locale';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createPush } from './push/createPush';
import { API_URL, OAUTH_CLIENT_IDS } from './settings';
import { createStorage } from './storage';
import { createWatch } from './watch';
import { createWidgets } from './widgets';

/** Creates the real device adapters. A service that the platform lacks is undefined. */
export function createServices({ clock = createClock(), client = createClient(API_URL) } = {}) {
  return {
    api: createApi(client),
    backgroundTask: createBackgroundTask(),
    billing: createBilling({ client }),
    clock,
    createId: randomUUID,
    documents: createDocuments(),
    haptics: createHaptics(),
    identity: createIdentity({ clientIds: OAUTH_CLIENT_IDS, apiUrl: API_URL }),
    lifecycle: createLifecycle(),
    locale: createLocale(),
    location: createLocation(),
    network: createNetwork(),
    push: createPush({ clock }),
    storage: createStorage(),
    watch: createWatch({ clock }),
    widgets: createWidgets({ clock }),
  };
}
