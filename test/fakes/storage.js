/** In-memory storage service. `entries` may be shared by several instances, as by two processes. */
export function createFakeStorage(entries = new Map()) {
  let remainingWriteCount = Infinity;
  let isFull = false;

  function writeEntry(applyWrite) {
    if (remainingWriteCount-- <= 0) throw new Error('The process has terminated.');
    applyWrite();
  }

  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    removeItem: async (key) => writeEntry(() => entries.delete(key)),
    async setItem(key, text) {
      if (isFull) throw new Error('The storage quota is exceeded.');
      writeEntry(() => entries.set(key, text));
    },
    setFull: (value) => (isFull = value),
    /** Lets `writeCount` more writes through and no later one. */
    terminateAfter: (writeCount) => (remainingWriteCount = writeCount),
  };
}
