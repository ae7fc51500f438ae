export function inMemoryKeychain() {
  let token = null;

  return {
    readToken: async () => token,
    saveToken: async value => void (token = value),
    clear: async () => void (token = null),
  };
}

/** All that a store holds, as one text. */
export async function contentsOf(store) {
  const keys = await store.getAllKeys();

  return (await Promise.all(keys.map(store.getItem))).join('\n');
}

export function inMemoryStorage() {
  const saved = new Map();

  return {
    getItem: async key => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
    removeItem: async key => void saved.delete(key),
    getAllKeys: async () => [...saved.keys()],
    clear: async () => saved.clear(),
  };
}
