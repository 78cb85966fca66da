import { anyWord } from './characters';

const WORDS = new RegExp(anyWord('ring\n  ll[aá]m* my_number 电话'), 'i');

test.each([
  ['Ring me', true],
  ['llámame', true],
  ['my number', true],
  ['请打电话给我', true],
  ['Ringstraße', false],
  ['pøring', false],
  ['my_number', false],
])('%s holds a word of the list: %s', (text, holds) =>
  expect(WORDS.test(text)).toBe(holds),
);
