jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer's views have no native tags, and the sheet asks for one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const { memoize } = require('es-toolkit/function/memoize');
  let lastTag = 0;
  const tagOf = memoize(() => (lastTag += 1), { cache: new WeakMap() });
  return {
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
    findNodeHandle: (view) => view && tagOf(view),
  };
});

// The real ones turn `aria-*` into what the native views get, or leave it unread.
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.unmock('react-native/Libraries/Text/Text');

// In development React takes a stack trace for each element and reads the clock
// all the time. Jest's long traces, and a clock that records its calls, make that slow.
Error.stackTraceLimit = 10;
global.performance.now = () => Date.now();
