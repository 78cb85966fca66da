// What Android can read back.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** The part of a named AsyncStorage database that the Store uses. */
export const createMemoryStorage = (initial = {}) => {
  const values = new Map(Object.entries(initial));
  const read = (key) => {
    const text = values.get(key) ?? null;
    // A character takes three bytes at most.
    const large =
      text?.length * 3 > MAX_READABLE_BYTES &&
      new TextEncoder().encode(text).length > MAX_READABLE_BYTES;
    if (large) throw new Error('Row too big to fit into CursorWindow');
    return [key, text];
  };
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map(read)),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
};
