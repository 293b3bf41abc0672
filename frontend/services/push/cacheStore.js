/** JSON records in the browser's Cache Storage, which every tab and the service worker share. */
export function createCacheStore(cacheName) {
  const getUrl = (key) => `/${encodeURIComponent(key)}`;

  return {
    /** Runs `operation({ getEntries, setItem, removeItem })` while no other tab is using the store. */
    runExclusive(operation) {
      return navigator.locks.request(cacheName, async () => {
        const cache = await caches.open(cacheName);
        const readEntry = async (request) => [
          decodeURIComponent(new URL(request.url).pathname.slice(1)),
          await (await cache.match(request)).json(),
        ];
        return operation({
          getEntries: async () => Promise.all((await cache.keys()).map(readEntry)),
          setItem: (key, value) => cache.put(getUrl(key), new Response(JSON.stringify(value))),
          removeItem: (key) => cache.delete(getUrl(key)),
        });
      });
    },
  };
}
