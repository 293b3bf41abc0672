// A new release activates at once, and Workbox then deletes the previous release's files. A tab that still runs
// that release may request its lazy chunks later, when the server no longer has them, so they are copied first.

const RETAINED_CACHE_NAME = 'retained-chunks';
const MAX_RETAINED_CHUNK_COUNT = 60;

async function retainChunks() {
  const precacheName = (await caches.keys()).find((name) => name.startsWith('workbox-precache'));
  if (!precacheName) return;
  const precache = await caches.open(precacheName);
  const retainedCache = await caches.open(RETAINED_CACHE_NAME);
  for (const request of await precache.keys()) {
    if (request.url.includes('/_expo/static/'))
      await retainedCache.put(request, await precache.match(request));
  }
  // `keys()` lists the oldest entry first.
  const evictedRequests = (await retainedCache.keys()).slice(0, -MAX_RETAINED_CHUNK_COUNT);
  await Promise.all(evictedRequests.map((request) => retainedCache.delete(request)));
}

self.addEventListener('install', (event) => {
  if (self.registration.active) event.waitUntil(retainChunks());
});
