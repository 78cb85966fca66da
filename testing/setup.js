jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// The real ones turn `aria-*` into what the native views get, or leave it unread.
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.unmock('react-native/Libraries/Text/Text');

// Seeded, so that a failure repeats.
require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: 300,
});
