import { doubtAbout, formatPhone } from './format';
import { readPhone } from './readPhone';

test.each([
  ['202,555 0143 12', 'A comma or semicolon'],
  ['202           5550143', 'too far apart'],
  ['2           02', 'too far apart'],
  ['202_5550143', 'symbols'],
  ['5550143x12', 'An extension'],
  ['5550143 extension 12', 'An extension'],
  ['5550143 x12 please', 'letters'],
  ['box 12', 'letters'],
  ['2025550143 '.repeat(7), 'Too many digits'],
  ['2025550143 '.repeat(6), 'two numbers'],
  ['+1 202 555 0143 (12)', 'An extension'],
])('%j is refused: %s', (typed, cause) =>
  expect(readPhone(typed, 'US').error).toContain(cause),
);

test.each([
  ['+1 202 555 0143 12', '+1202555014312'],
  ['0044 ( 0 ) 20 7946 0123', '00442079460123'],
  ['0044 020 7946 0123', '004402079460123'],
  ['12 44 (0) 2079', '124402079'],
])('%s is stored as %s', (typed, phone) =>
  expect(readPhone(typed, 'US')).toEqual({ phone }),
);

test('a + number is grouped if it is possible, though not valid', () =>
  expect(formatPhone('+15555550143', 'GB')).toBe('+1 555 555 0143'));

test('a length between a country’s two is doubted both ways', () =>
  expect(doubtAbout('+4412345678')).toEqual({
    hint: expect.stringContaining('too short or too long'),
    unfinished: true,
  }));
