import { contactRecord } from '../../../../testing/records';
import { parseQuery } from '../query';
import { createSearch } from '../search';

const closeTo = (query, ...names) =>
  createSearch(
    {
      Active: names.map((name) => contactRecord(name, { labelId: 'dating' })),
      Archive: [],
    },
    'US',
  )
    .find(parseQuery(query), 'Active')
    .close()
    .map(({ name }) => name);

test.each([
  ['plumbre ira', 'Mira plumber', true],
  ['plumbre ir', 'Mira plumber', false],
  ['plumbre ир', 'Мира plumber', true],
  ['plumbre 21', '214 plumber', true],
  ['plumbre xd', 'Ed plumber', true],
  ['plumbre x', 'E plumber', false],
  ['дмитрик', 'Dmitriy', true],
  ['mira1', 'Mira', false],
  ['1mira', 'Mira', false],
  ['ci', 'Kira', false],
  ['cir', 'Kira', true],
  ['kit', 'Kat', false],
  ['marko', 'Mirka', false],
  ['dati', 'Kit', true],
  ['dat', 'Kit', false],
  ['ㅁㅅ', '김민수', true],
  ['minsu lee', '이민수', true],
  ['minsu plumber', '이민수', false],
  ['minsu lee', '민수', false],
  ['minsu lee', 'Dr 이민수', false],
  ['aa bb cc dd ee plumbre', 'aa bb cc dd ee plumber', true],
  ['aa bb cc dd ee ff plumbre', 'aa bb cc dd ee ff plumber', false],
])('%s is close to %s: %s', (query, name, is) =>
  expect(closeTo(query, name)).toStrictEqual(is ? [name] : []),
);

test.each([
  ['plumbre ira', ['Mira plumber', 'Ira plumber']],
  ['ㅁㅅ', ['김민수', '민수진']],
  ['plumbre mirra', ['Mirta plumber', 'Mirra plumber']],
])('%s puts the second of %j first', (query, names) =>
  expect(closeTo(query, ...names)).toStrictEqual([...names].reverse()),
);

test('equally close matches keep their order, up to twenty', () => {
  const names = Array.from({ length: 25 }, (_, at) => `Mira ${at}`);
  expect(closeTo('mirra', ...names)).toStrictEqual(names.slice(0, 20));
});

test.each(['c++guy', 'mi*a', 'mira[', '[mira', 'm|ra', 'mira\\', '+?mira'])(
  '%s is never read as a pattern',
  (query) => expect(closeTo(query, 'Mira', 'Kit')).toStrictEqual([]),
);
