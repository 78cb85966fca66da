import { render, screen } from '@testing-library/react-native';
import { Platform, Pressable, Text, TextInput, View } from 'react-native';
import { screenReaderFaults } from './screenReader';

const faultsIn = (element) => {
  render(element);
  return screenReaderFaults(screen.toJSON());
};
const one = (text) => [expect.stringContaining(text)];
const ICON = '\u{F0156}';

describe.each([
  ['a live region', { 'aria-live': 'polite' }],
  ['an escape handler', { onAccessibilityEscape() {} }],
])('%s', (what, given) => {
  test.each([
    {},
    { role: 'alert', onLayout() {}, style: { flex: 1, opacity: 1 } },
    { testID: 'kept-but-empty', style: { backgroundColor: 'red' } },
    { style: { pointerEvents: 'box-none', shadowColor: 'transparent' } },
  ])('is lost on a View with %j', (props) =>
    expect(faultsIn(<View {...given} {...props} />)).toEqual(one(what)),
  );

  test.each([
    { collapsable: false },
    { id: 'named' },
    { accessibilityViewIsModal: true },
    { onTouchStart() {} },
    { style: { overflow: 'hidden' } },
    { style: [{ opacity: 0.5 }] },
    { style: { shadowColor: 'black' } },
  ])('is kept on a View with %j', (props) =>
    expect(faultsIn(<View {...given} {...props} />)).toEqual([]),
  );

  test('is kept by elevation on Android alone', () =>
    expect(faultsIn(<View {...given} style={{ elevation: 2 }} />)).toEqual(
      Platform.OS === 'android' ? [] : one(what),
    ));
});

test('a Text does not read aria-live', () =>
  expect(faultsIn(<Text aria-live="polite">Saved</Text>)).toEqual(
    one('aria-live'),
  ));

test.each([
  ['busy', <View key="" aria-busy />],
  ['line break', <TextInput key="" aria-label="Name" />],
])('only Android has the fault with %s', (fault, element) =>
  expect(faultsIn(element)).toEqual(
    Platform.OS === 'android' ? one(fault) : [],
  ),
);

test('even a space needs a Text', () =>
  expect(faultsIn(<View> </View>)).toEqual(one('outside a Text')));

const button = (props, text) => (
  <Pressable {...props}>
    <Text>{text}</Text>
  </Pressable>
);

test('a name is a label or words, and an icon is none', () => {
  expect(faultsIn(button({}, ICON))).toEqual(one('no name'));
  expect(faultsIn(<TextInput numberOfLines={1} />)).toEqual(one('no name'));
  expect(faultsIn(button({}, 'Save'))).toEqual([]);
  expect(faultsIn(button({ 'aria-label': 'Close' }, ICON))).toEqual([]);
  expect(faultsIn(button({ 'aria-hidden': true }, ICON))).toEqual([]);
});
