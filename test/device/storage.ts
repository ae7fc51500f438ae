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
