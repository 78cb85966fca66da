import fc from 'fast-check';
import { highlightName, highlightPhone } from './highlight';
import { parseQuery } from './query';

const marked = (runs) =>
  runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test('a highlight loses no text', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => {
      const runs = highlightName(name, parseQuery(name));
      expect(runs.map(({ text }) => text).join('')).toBe(name);
    }),
    { seed: 11 },
  ));

test.each([
  ['Weiß Jörg', 'jor', 'Weiß [Jör]g'],
  ['Weiß', 'weis', '[Weiß]'],
  ['ﬁona Lee', 'ona', 'ﬁ[ona] Lee'],
  ['👩‍🔧 O’Dell', 'odel', '👩‍🔧 [O’Del]l'],
  ['👩‍🔧 Kit', '🔧', '[👩‍🔧] Kit'],
  ['Ine\u0301s', 'ne', 'I[ne\u0301]s'],
  ['Mira Vale', 'vale mira', '[Mira] [Vale]'],
  ['🇵🇹 Kit', '🇵', '[🇵🇹] Kit'],
  ['𝓜𝓲𝓪', 'ia', '𝓜[𝓲𝓪]'],
  ['김하늘', '김ㅎ', '[김하]늘'],
  ['ｶﾞｲ', 'が', '[ｶﾞ]ｲ'],
  ['Fred Edwards', 'ed', 'Fred [Ed]wards'],
  ['Room 214', '214 0177', 'Room [214]'],
])('%s for %s highlights %s', (name, query, expected) =>
  expect(marked(highlightName(name, parseQuery(query)))).toBe(expected),
);

test.each([
  ['+442079460123', '020 79', '+44 [20 79]46 0123'],
  ['+442079460123', '0044 20', '+[44 20] 7946 0123'],
  ['2025550143', '+1 202', '[202]5550143'],
  ['2025550143', 'kit 0143', '202555[0143]'],
  ['2025550177', 'room 214 0177', '202555[0177]'],
  ['2025550144', 'room 214', '2025550144'],
  ['2012340123', '0123', '201234[0123]'],
])('%s for %s highlights %s', (phone, query, expected) =>
  expect(
    marked(
      highlightPhone(
        expected.replace(/[[\]]/g, ''),
        phone,
        parseQuery(query),
        'US',
      ),
    ),
  ).toBe(expected),
);
