/**
 * Reloads every module as if on that platform, with these native modules and
 * none of the libraries' own mocks. Returns what `load` does.
 */
export const onPlatform = (os, nativeModules, load) => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, nativeModules);
  return load();
};

/** A native module that records calls, and answers as given or with nothing. */
export const fakeNativeModule = (answers = {}) => {
  const methods = {};
  return new Proxy(methods, {
    get: (_, name) =>
      (methods[name] ??= jest.fn(answers[name] ?? (async () => {}))),
  });
};
