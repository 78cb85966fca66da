import { readingsOf } from './sounds';

const soundsOf = (word) => readingsOf(word).map(({ sound }) => sound);

test.each([
  ['julia', ['Julia', 'iulia']],
  ['cecil', ['sesil', 'kekil']],
  ['ginger', ['JinJeR', 'ginger']],
  ['badger', ['baJeR', 'badger']],
  ['mitchell', ['miSel', 'mitkel']],
  ['schulz', ['Suls']],
  ['chris', ['kris']],
  ['james', ['Jams', 'iames']],
  ['anne', ['an', 'ane']],
  ['harry', ['hari']],
  ['will', ['uil', 'fil']],
  ['xavi', ['ksafi']],
  ['phoebe', ['fob', 'fobe']],
  ['quincy', ['kuinsi', 'kuinki']],
  ['fritz', ['fris']],
  ['lee', ['li']],
  ['yousoof', ['iusuf']],
  ['johanna', ['Johana', 'iohana']],
  ['sarah', ['sara']],
  ['thomas', ['tomas']],
  ['o’dell', ['odel']],
  ['leung', ['leung']],
  ['жанна', ['Jana']],
  ['джим', ['Jim']],
  ['محمد', ['mhmd']],
  ['علي', ['ali']],
  ["ג'ק", ['Jk']],
  ['צ׳ק', ['Sk']],
  ['שבו', ['Sbu', 'Sbf']],
  ['ミック', ['miku']],
  ['스미스', ['smis']],
  ['성', ['song']],
])('%s sounds like %j', (word, sounds) =>
  expect([...new Set(soundsOf(word))]).toStrictEqual(sounds),
);

test('a skeleton has no vowels, and one letter for consonants that are alike', () =>
  expect(readingsOf('bafadagazhashalahamar')[0].skeleton).toBe('pptkssrm'));
