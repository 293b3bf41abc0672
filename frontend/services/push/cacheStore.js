const getUrl = (key) => `/${encodeURIComponent(key)}`;
const getKey = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** JSON records in the browser's Cache Storage, which every tab and the service worker share. */
export function createCacheStore(cacheName) {
  return {
    async getEntries() {
      const cache = await caches.open(cacheName);
      const entries = [];
      for (const request of await cache.keys()) {
        // Another tab may have removed the record since `keys()`.
        const response = await cache.match(request);
        if (response) entries.push([getKey(request.url), await response.json()]);
      }
      return entries;
    },
    async setItem(key, value) {
      const cache = await caches.open(cacheName);
      await cache.put(getUrl(key), new Response(JSON.stringify(value)));
    },
    async removeItem(key) {
      const cache = await caches.open(cacheName);
      await cache.delete(getUrl(key));
    },
  };
}
