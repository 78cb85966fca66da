import fc from 'fast-check';
import { isSecondTap, touchOf } from './taps';

test.each([
  [
    'a phone’s touch',
    { pageX: 0, pageY: 8, timestamp: 5 },
    { x: 0, y: 8, time: 5 },
  ],
  [
    'a browser’s click',
    { pageX: 7, pageY: 8, timeStamp: 5, detail: 1 },
    { x: 7, y: 8, time: 5 },
  ],
  ['TalkBack’s click', { target: 3 }, undefined],
  [
    'a key in a browser',
    { pageX: 0, pageY: 0, timeStamp: 5, detail: 0 },
    undefined,
  ],
])('the touch in %s', (_, nativeEvent, touch) =>
  expect(touchOf({ nativeEvent })).toEqual(touch),
);

const first = { x: 100, y: 200, time: 1000 };

test.each([
  [{ time: 1499 }, true],
  [{ time: 1500 }, false],
  [{ x: 130, y: 170 }, true],
  [{ x: 69 }, false],
  [{ y: 231 }, false],
])('%j after a tap is its second half: %s', (change, second) =>
  expect(isSecondTap(first, { ...first, ...change })).toBe(second),
);

test('only the same toggle may be tapped again at once', () => {
  const toggle = fc.constantFrom(undefined, 'dating', 'travel');
  fc.assert(
    fc.property(toggle, toggle, fc.nat(499), (a, b, later) => {
      const next = { ...first, time: first.time + later, toggle: b };
      expect(isSecondTap(undefined, next)).toBe(false);
      expect(isSecondTap({ ...first, toggle: a }, next)).toBe(!a || a !== b);
    }),
  );
});
