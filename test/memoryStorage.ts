export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async key => rows.get(key) ?? null,
    async setItem(key, value) {
      rows.set(key, value);
    },
    async removeItem(key) {
      rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
    multiGet: async keys => keys.map(key => [key, rows.get(key) ?? null]),
    multiSet: async entries => entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async keys => keys.forEach(key => rows.delete(key)),
  };
}
