import {
  onlyConsonantsPattern,
  romanise,
  soundPattern,
  soundsOf,
} from './sounds';
import { differsInVowels } from './vowels';

test.each([
  ['Mi\u200Dra', 'mira'],
  ['Anne-Marie', 'anne marie'],
  ['Ольга', 'olga'],
  ['علي', 'aly'],
  ['王明', ' wang  ming '],
  ['𠮷a', ' kichi a'],
])('%s romanises as %j', (text, latin) => expect(romanise(text)).toBe(latin));

test('a run of one letter is one sound', () =>
  expect(soundsOf('mirrra')).toBe('mira'));

test.each([
  ['aleks', ' alex ', true, true],
  ['aleks', ' alexa ', true, false],
  ['aleks', ' alexa ', false, true],
  ['aleksandr', ' alexandra ', true, true],
  ['aleksa', ' alexandra ', true, false],
  ['sara', ' sarah ', true, true],
  ['tomas', ' thomas ', true, true],
  ['sara', ' ara ', true, false],
  ['kara', ' kra ', true, false],
  ['bob', ' pop ', true, true],
  ['tom', ' toem ', true, true],
  ['tom', ' tm ', true, false],
])(
  'the sound %s may be in %j, as a whole word %s: %s',
  (sound, text, whole, is) =>
    expect(new RegExp(soundPattern(sound, { whole })).test(text)).toBe(is),
);

test.each([
  [' mira ', true],
  [' amar ', true],
  [' mirko ', false],
  [' tamir ', false],
])('%j has only the consonants m and r: %s', (text, is) =>
  expect(new RegExp(onlyConsonantsPattern('mr')).test(text)).toBe(is),
);

test.each([
  ['sam', 'sm', true],
  ['sam', 'smr', false],
  ['semir', 'simr', true],
])('%s only adds vowels to %s: %s', (name, typed, is) =>
  expect(differsInVowels(name, typed, true)).toBe(is),
);
