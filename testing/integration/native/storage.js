// RNAsyncStorage, of @react-native-async-storage/async-storage: named databases.
export const createStorage = () => {
  const databases = {};
  const open = (name) => (databases[name] ??= new Map());
  let answering;
  return {
    databases,
    /** Holds every write until the returned function is called. */
    holdWrites() {
      let answer;
      answering = new Promise((resolve) => (answer = resolve));
      return answer;
    },
    text: () =>
      Object.values(databases)
        .flatMap((each) => [...each])
        .join(),
    modules: () => ({
      RNAsyncStorage: {
        getValues: async (name, keys) =>
          keys.map((key) => ({ key, value: open(name).get(key) ?? null })),
        async setValues(name, entries) {
          await answering;
          entries.forEach(({ key, value }) => open(name).set(key, value));
          return entries;
        },
        async removeValues(name, keys) {
          keys.forEach((key) => open(name).delete(key));
        },
        getKeys: async (name) => [...open(name).keys()],
        clearStorage: async (name) => open(name).clear(),
      },
    }),
  };
};
