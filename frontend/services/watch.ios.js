import {
  getIsWatchAppInstalled,
  transferCurrentComplicationUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

/** Both directions carry `{ json }`, because property lists cannot hold null and Swift decodes JSON by type. */
export function createWatch() {
  let complicationSignature = null;

  return {
    async sendContext(context) {
      // Also false until the session is activated, which raises a connection change.
      if (!(await getIsWatchAppInstalled())) return;
      const payload = { json: JSON.stringify(context) };
      updateApplicationContext(payload);

      // A complication transfer has priority but a daily budget, so it is used only when the timer changes.
      const [{ level, isRunning, expiresAt }] = context.timerEntries;
      const signature = isRunning ? expiresAt : level;
      if (signature !== complicationSignature) transferCurrentComplicationUserInfo(payload);
      complicationSignature = signature;
    },

    onMessage(listener) {
      // The library flushes its queue of events when the first listener is added.
      watchEvents.addListener('user-info', (payloads) => payloads.forEach(({ json }) => listener(json)));
      watchEvents.addListener('message', ({ json }) => listener(json));
    },

    onConnectionChange(listener) {
      watchEvents.addListener('installed', () => listener());
      watchEvents.addListener('reachability', () => listener());
    },
  };
}
