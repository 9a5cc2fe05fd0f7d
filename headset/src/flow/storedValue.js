/** Returns the JSON value `name` in a Web Storage. An absent or unreadable value is null. */
export const createStoredValue = (storage, name) => {
  const key = `mendway.headset.${name}`;
  return {
    readValue: () => {
      try {
        return JSON.parse(storage.getItem(key));
      } catch {
        return null;
      }
    },
    writeValue: value => storage.setItem(key, JSON.stringify(value)),
  };
};
