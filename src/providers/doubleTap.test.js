import fc from 'fast-check';
import { isSecondTap, isStrayCall, touchOf } from './doubleTap';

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

const control = fc.constantFrom('save', 'call');

test('only the same toggle may be tapped again at once', () =>
  fc.assert(
    fc.property(control, fc.boolean(), fc.nat(499), (next, toggles, later) => {
      const touch = {
        ...first,
        time: first.time + later,
        control: next,
        toggles,
      };
      expect(isSecondTap(undefined, touch)).toBe(false);
      expect(isSecondTap({ ...first, control: 'save' }, touch)).toBe(
        !toggles || next !== 'save',
      );
    }),
  ));

test.each([
  [{ time: 1999 }, true],
  [{ time: 2000 }, false],
  [{ x: 131 }, false],
  [{ control: 'save' }, false],
  [{ dials: false }, false],
])('after a tap on Save, a call with %j is a stray: %s', (change, stray) =>
  expect(
    isStrayCall(
      { ...first, control: 'save' },
      { ...first, control: 'call', dials: true, ...change },
    ),
  ).toBe(stray),
);
