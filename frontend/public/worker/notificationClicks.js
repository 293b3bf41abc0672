// Service worker side of services/push/createPush.web.js, which reads this cache and these messages.

/** Persists the tap before notifying tabs, because no tab may be open until much later. */
async function saveResponse({ action, notification }) {
  const response = { actionId: action, timestamp: Date.now(), data: notification.data };
  const cache = await caches.open('push-responses');
  await cache.put(`/${crypto.randomUUID()}`, new Response(JSON.stringify(response)));
  for (const client of await getWindowClients()) client.postMessage('push-response');
}

async function openApp() {
  const [client] = await getWindowClients();
  if (!client) return self.clients.openWindow('/');
  client.postMessage('push-open');
  return client.focus();
}

/** Resolves with the open tabs, most recently focused first. */
function getWindowClients() {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(event.action ? saveResponse(event) : openApp());
});
