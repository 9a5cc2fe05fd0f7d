/** Returns the value in `text`, or undefined if it is absent or not JSON. */
const parseStoredText = text => {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
};

/** Returns a view of `storage` that holds JSON values under `prefix`. */
export const createJsonStore = (storage, prefix) => {
  const listKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    readValue: async name =>
      parseStoredText(await storage.getItem(prefix + name)),
    writeValue: (name, value) =>
      storage.setItem(prefix + name, JSON.stringify(value)),
    removeValues: names => storage.removeMany(names.map(name => prefix + name)),
    /** Returns the readable values. An unreadable one stays in storage. */
    listValues: async () =>
      Object.values(await storage.getMany(await listKeys()))
        .map(parseStoredText)
        .filter(value => value !== undefined),
    removeAllValues: async () => storage.removeMany(await listKeys()),
  };
};
