import fc from 'fast-check';
import { createTapGuard, touchOf } from './doubleTap';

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

const SAVE = { control: 'save' };
const CALL = { control: 'call', dials: true };
const CHIP = { control: 'chip', toggles: true };

/** Whether each of the taps acts. */
const admitted = (...taps) => {
  const admit = createTapGuard();
  return taps.map(({ x = 100, y = 200, time = 0, ...traits }) =>
    admit({ nativeEvent: { pageX: x, pageY: y, timestamp: time } }, traits),
  );
};

test.each([
  [{ time: 499 }, false],
  [{ time: 500 }, true],
  [{ x: 130, y: 170 }, false],
  [{ x: 69 }, true],
  [{ y: 231 }, true],
  [CHIP, false],
  [{ ...CALL, time: 999 }, false],
  [{ ...CALL, time: 1000 }, true],
  [{ ...CALL, x: 131 }, true],
])('after a tap on Save, %j acts: %s', (tap, acts) =>
  expect(admitted(SAVE, { ...SAVE, ...tap })).toEqual([true, acts]),
);

test('a toggle may be tapped again at once, and Call after half a second', () => {
  expect(admitted(CHIP, CHIP)).toEqual([true, true]);
  expect(admitted(CALL, { ...CALL, time: 500 })).toEqual([true, true]);
});

test('ignored taps hold a spot for less than a second and a half in all', () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 100, max: 700 }), { minLength: 10 }),
      (gaps) => {
        let time = 0;
        const taps = gaps.map((gap) => ({ ...CALL, time: (time += gap) }));
        let lastActed = 0;
        admitted(SAVE, ...taps)
          .slice(1)
          .forEach((acts, at) => {
            const held = taps[at].time - lastActed;
            expect(acts ? held >= 500 : held < 1500).toBe(true);
            if (acts) lastActed = taps[at].time;
          });
      },
    ),
  ));
