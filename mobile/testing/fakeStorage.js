/** Returns an in-memory storage with the methods of AsyncStorage. */
export const createFakeStorage = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
};
