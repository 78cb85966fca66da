import fc from 'fast-check';
import {
  CLOSE_NAMES,
  CLOSE_NUMBERS,
  UNLIKE_NAMES,
} from '../../../../testing/cases/search';
import { contactRecord } from '../../../../testing/records';
import { highlightName, highlightPhone } from '../highlight';
import { parseQuery } from '../query';
import { createSearch, SCREENFUL } from '../search';

const recordOf = (each) => (each.name ? each : contactRecord(each));

/** `contacts` are records, or only names. */
const find = (query, contacts) =>
  createSearch({ Active: contacts.map(recordOf), Archive: [] }, 'US').find(
    parseQuery(query),
    'Active',
  );

const closeTo = (query, contacts) =>
  find(query, contacts)
    .close()
    .map(({ contact }) => contact.name);

const isShown = (query, name) => {
  const found = find(query, [name]);
  return found.total + found.close().length === 1;
};

const numbered = (name, count) =>
  Array.from({ length: count }, (_, at) => `${name} ${at}`);

test.each(CLOSE_NAMES)('%s is close to %s', (query, name) =>
  expect(closeTo(query, [name])).toEqual([name]),
);

test.each(UNLIKE_NAMES)('%s is not close to %s', (query, name) =>
  expect(isShown(query, name)).toBe(false),
);

test.each(CLOSE_NUMBERS)('%s is close: %s, to %s', (query, close, phone) =>
  expect(closeTo(query, [contactRecord('João host', { phone })])).toEqual(
    close ? ['João host'] : [],
  ),
);

test.each([
  ['travel', 'travel', true],
  ['travle', 'travel', true],
  ['trav', 'travel', true],
  ['gig work', 'gig', true],
  ['work', 'gig', true],
  ['service', 'services', true],
  ['dati', 'dating', true],
  ['dat', 'dating', false],
  ['travis', 'travel', false],
  ['ser', 'services', false],
  ['york', 'gig', false],
  ['travel', 'dating', false],
])('%s is close to the label %s: %s', (query, labelId, close) =>
  expect(
    closeTo(query, [contactRecord('Riad Yasmine', { labelId })]),
  ).toHaveLength(close ? 1 : 0),
);

describe.each(['abcdeiklmnoprstuwy', 'абвгдеклмнопрстшщя', 'αβγδεζηθικλμνξοπ'])(
  'in the letters %s',
  (alphabet) => {
    const letter = fc.constantFrom(...alphabet);
    const word = fc.array(letter, { minLength: 6, maxLength: 12 });
    const withTypo = fc
      .tuple(word, letter, fc.nat(), fc.nat(3))
      .map(([letters, other, place, kind]) => {
        const at = place % (letters.length - 1);
        const [a, b] = letters.slice(at);
        const typed = [...letters];
        typed.splice(at, 2, ...[[other, b], [b], [a, other, b], [b, a]][kind]);
        return [typed.join(''), letters.join('')];
      });
    const words = (maxLength) =>
      fc.array(word, { maxLength }).map((all) => all.map((w) => w.join('')));
    const holds = (...given) =>
      fc.assert(fc.property(...given), { seed: 11, numRuns: 200 });

    test('one word with any one typo is enough, whatever else is typed', () =>
      holds(withTypo, words(3), words(20), ([typed, name], before, after) =>
        isShown([...before, typed, ...after].join(' '), `Kit ${name}`),
      ));

    test('a name typed without its space may have any one typo', () =>
      holds(withTypo, fc.integer({ min: 1, max: 5 }), ([typed, name], at) =>
        isShown(`${typed}son`, `${name.slice(0, at)} ${name.slice(at)}son`),
      ));
  },
);

test.each([
  ['maru', 'Mary', ['Maria', 'Marco', 'Martin', 'Margaret', 'Marlon']],
  ['erik', 'Eric', ['Erin', 'Enrik']],
  ['marke', 'Marek', ['Barke', 'Marketa Lee']],
  ['jon smtih', 'Jon Smith', ['John Smith']],
  ['joe the plumber', 'Joe Plumbing', ['Joe Baker', 'Al plumber', 'The Joes']],
  ['dan hotel', 'Dan Roth', ['Daniel Roth']],
  ['jhon s', 'John Smith', ['John Bass']],
  ['plimber d', 'Dan plumber', ['Sam plumber']],
  ['plumbre xd', 'Xd plumber', ['Sam plumber']],
  ['plumbre mirra', 'Mirra plumber', ['Mirta plumber']],
  ['plumbre ira', 'Ira plumber', ['Mira plumber']],
  ['plumbre 21', '214 plumber', ['Sam plumber']],
  ['mark smiht', 'Mary Smith', ['Mark Jones', 'Ann Smith']],
  ['dan hinge', 'Dan Roth', ['Al Hinge', 'Bo Hinge']],
  ['ㅁㅅ', '민수진', ['김민수']],
  ['minsu lee', '이민수', ['민지']],
  ['park jisung', '박지성', ['김지성']],
])('%s puts %s before %j', (query, first, others) =>
  expect(closeTo(query, [...others, first])[0]).toBe(first),
);

test('one word that only one contact has ranks above one that many have', () => {
  const names = [...numbered('Al Hinge', 9), 'Dann Roth'];
  expect(closeTo('dan hinge', names)[0]).toBe('Dann Roth');
  expect(closeTo('danny hinge', names)[0]).toBe('Dann Roth');
});

test('two common words rank above one rare one', () => {
  const names = ['Zed Roth', ...numbered('Al Hinge', 30)];
  expect(closeTo('al hinge zed', names)[0]).toBe('Al Hinge 0');
});

test('a name ranks above a label, and both together above either', () => {
  const labelled = (name) => contactRecord(name, { labelId: 'travel' });
  const contacts = [labelled('Kit'), 'Travel desk', labelled('Yasmine')];
  expect(closeTo('travel yasmin', contacts)).toEqual([
    'Yasmine',
    'Travel desk',
    'Kit',
  ]);
});

test('equally close matches keep their order, up to a screenful, or three beneath a match', () => {
  const names = numbered('Mira', 25);
  expect(closeTo('mirra', names)).toStrictEqual(names.slice(0, 7));
  expect(closeTo('mirra', ['Mirra', ...names])).toStrictEqual(
    names.slice(0, 3),
  );
});

test('a match inside a name hides no close match', () =>
  expect(closeTo('erik', ['Peter Ikeda', 'Eric Stone'])).toEqual([
    'Eric Stone',
  ]));

test('close matches join fewer than a screenful of matches', () => {
  const beside = (count) =>
    closeTo('erik', ['Eric Stone', ...numbered('Erik', count)]);
  expect(beside(SCREENFUL - 1)).toEqual(['Eric Stone']);
  expect(beside(SCREENFUL)).toEqual([]);
});

test.each([
  [0, 7],
  [1, 2],
  [2, 1],
  [3, 0],
])('under %d matches, %d who share one word of two are shown', (count, shown) =>
  expect(
    closeTo('john smith', [
      ...numbered('John Roth', 10),
      ...numbered('John Smithson', count),
    ]),
  ).toHaveLength(shown),
);

test.each([
  ['tim', 'Tom', 'Tim', false],
  ['tim', 'Tom', 'Fatima', false],
  ['blumb', 'Plumber', 'Blumberg', false],
  ['mark', 'Mary', 'Mark', true],
  ['stiven', 'Stovenger', 'Stiffen', false],
  ['stiven', 'Stovenger', 'Stevan', true],
])(
  '%s, which is close to %s, still is beside %s: %s',
  (query, name, other, is) => {
    expect(closeTo(query, [name])).toEqual([name]);
    expect(closeTo(query, [name, other]).includes(name)).toBe(is);
  },
);

describe('a pasted message', () => {
  const kit = contactRecord('Kit', { phone: '+442079460123' });
  const chatter = 'Sorry, running late again, should arrive around noon. ';

  test('finds its number first, however late that comes', () => {
    const message = `Mira Vale says: ${chatter.repeat(80)}020 7946 0123!`;
    expect(closeTo(message, ['Mira Roth', kit])).toEqual(['Kit', 'Mira Roth']);
  });

  test('finds a late word only as it is spelled', () => {
    expect(closeTo(`${chatter}Mira`, ['Mira', 'Myra'])).toEqual(['Mira']);
    expect(closeTo('aa bb cc plumbre', ['plumber'])).toHaveLength(1);
    expect(closeTo('aa bb cc dd plumbre', ['plumber'])).toHaveLength(0);
  });

  test('keeps an ending beside a whole number', () => {
    const sam = contactRecord('Sam', { phone: '2025550177' });
    expect(closeTo('0177 or 020 7946 0123', [sam, kit])).toEqual([
      'Kit',
      'Sam',
    ]);
  });
});

const marked = (runs) =>
  runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test.each([
  ['joe the plumber', '[Joe] [Plumbing]', '2025550143'],
  ['dmitri', '[Дмитрий] такси', '2025550143'],
  ['kim', '[김]하늘', '2025550143'],
  ['ㅎㄴ', '김[하늘]', '2025550143'],
  ['odelk', 'Pat [O’Dell]', '2025550143'],
  ['dan hotel', '[Dan]iel Roth', '2025550143'],
  ['joeplubming', '[Joe Plumbing] Ltd', '2025550143'],
  ['sam 0143', 'Kit', '202555[0143]'],
  ['kti +91 202 555 0143', '[Kit]', '[2025550143]'],
  ['travel', 'Kit', '2025550143'],
])('%s highlights %s, %s', (query, ...expected) => {
  const [name, phone] = expected.map((text) => text.replace(/[[\]]/g, ''));
  const contact = contactRecord(name, { phone, labelId: 'travel' });
  const [{ words }] = find(query, [contact]).close();
  expect(words.some(({ groups }) => groups?.length > 0)).toBe(
    phone !== expected[1],
  );
  expect(
    [highlightName(name, words), highlightPhone(phone, phone, words, 'US')].map(
      marked,
    ),
  ).toEqual(expected);
});

test('any text is only text', () => {
  const others = ['(C++)', 'k'.repeat(60)];
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (text) =>
      expect(closeTo(`mirra [.*${text}`, [...others, 'Mira'])[0]).toBe('Mira'),
    ),
    { seed: 11, numRuns: 300 },
  );
});
