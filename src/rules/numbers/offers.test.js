import fc from 'fast-check';
import {
  MESSAGE_SETS,
  ratesOf,
  sampleMessages,
} from '../../../testing/cases/generatedMessages';
import { PASTED_MESSAGES } from '../../../testing/cases/messages';
import { MESSAGES, REFUSED } from '../../../testing/cases/numbers';
import { FIELD_CAPACITY } from '../../config/limits';
import { readName } from '../names';
import { prefillFrom, offersIn } from './offers';
import { readPhone } from './readPhone';

const phonesIn = (text, region = 'US') =>
  offersIn(text, region).map(({ phone }) => phone);
// A field may turn line breaks into spaces.
const bothWays = (text) => [text, text.replaceAll('\n', ' ')];

test.each(REFUSED)('%j, refused for %s, offers %j', (typed, _, offers) =>
  expect(phonesIn(typed)).toEqual(offers),
);

test.each(MESSAGES)('%j is from %j', (message, name, phone) => {
  for (const text of bothWays(message)) {
    expect(offersIn(text, 'US')[0]).toMatchObject({ name, phone });
  }
});

test.each(PASTED_MESSAGES)(
  '$pasted offers $offers',
  ({ pasted, region = 'US', offers, name }) => {
    for (const text of bothWays(pasted)) {
      expect(phonesIn(text, region)).toEqual(offers);
      expect([undefined, offers[0]]).toContain(readPhone(text, region).phone);
      if (name !== undefined) expect(offersIn(text, region)[0].name).toBe(name);
    }
  },
);

test('an offer keeps its spacing, its tag and the extension it leaves out', () =>
  expect(offersIn('Ann, cell: (415) 555‑0143 x12', 'US')).toMatchObject([
    {
      phone: '4155550143',
      written: '(415) 555‐0143',
      tag: 'Cell',
      extension: '12',
      name: 'Ann',
    },
  ]));

test('spacing that would read differently by itself is left out', () =>
  expect(offersIn('ring 415 555 01/43 now', 'US')[0].written).toBe(
    '4155550143',
  ));

test.each([
  ['Tel +49 (0) 7131 / 12 34 56 - 10 bitte', 'DE', '+49713112345610'],
  ['11 9 6123-4567', 'GB', '11961234567'],
])('%s is also offered whole in %s', (text, region, whole) =>
  expect(phonesIn(text, region)).toContain(whole),
);

// In these, A, B and C stand for three numbers.
const withNumbers = (text) =>
  text.replace(/\b[ABC]\b/g, (mark) => `415-555-010${'ABC'.indexOf(mark)}`);

test.each([
  ['Fax A Office B Cell C', ['Cell C', 'Office B', 'Fax A']],
  ['F: A | O: B | M: C', ['M C', 'O B', 'F A']],
  ['A (fax) B (home) C (MOBILE)', ['MOBILE C', 'Home B', 'Fax A']],
  ['A fax, B work; C mobile.', ['Mobile C', 'Work B', 'Fax A']],
  ['my work number is A and my cell is (B)', ['Cell B', 'Work A']],
  ['A or call B', ['B', 'A']],
  ['A, home alone B', ['B', 'A']],
  ['A or B or A', ['A', 'B']],
])('%s offers %j', (text, offers) =>
  expect(
    offersIn(withNumbers(text), 'US').map(({ tag, written }) =>
      tag ? `${tag} ${written}` : written,
    ),
  ).toEqual(offers.map(withNumbers)),
);

test.each([
  ['A x12', '12'],
  ['(A), Ext. 204 today', '204'],
  ['A,12', '12'],
  ['A (12)', '12'],
  ['A (24 hours)', undefined],
  ['A, 12 Pine St', undefined],
  ['A or x12', undefined],
])('the extension in %s is %s', (text, extension) =>
  expect(offersIn(withNumbers(text), 'US')).toMatchObject([{ extension }]),
);

test('a number that a full field has cut short is not offered', () => {
  const text =
    '202-555-0143 '.padEnd(FIELD_CAPACITY - 16, 'x') + ' +49 171 3920012';
  expect(phonesIn(text)).toEqual(['2025550143']);
  expect(phonesIn(`${text}, 202-555-0199`)).toEqual(['2025550143']);
  expect(phonesIn(text.slice(13))).toEqual(['+491713920012']);
});

test('a number after thousands of other digits is still found', () => {
  const text = `${'12 13 '.repeat(800)}415-555-0143`;
  expect(phonesIn(text)[0]).toBe('4155550143');
});

test.each([
  ['Room 305 2025550188', 'Room 305', '2025550188'],
  ['Flat 12 07700 900999', 'Flat 12', '07700 900999'],
  ['2025550188 24/7 locks', '24/7 locks', '2025550188'],
  ['Zed: 202 555 0188', 'Zed', '202 555 0188'],
  ['Dave (plumber) 2025550188', 'Dave (plumber)', '2025550188'],
  ['Dave (plumber 2025550188', 'Dave (plumber', '2025550188'],
  [
    'the man who is fixing our boiler 2025550188',
    'the man who is fixing our boiler',
    '2025550188',
  ],
  ['Front desk 2025550188', 'Front desk', '2025550188'],
  ['Kit 📞 (2025550143) upstairs', 'Kit upstairs', '2025550143'],
  ['Kit (202) 555-0143', 'Kit', '(202) 555-0143'],
  ['Kit + 00 44 20 7946 0123', 'Kit', '+44 20 7946 0123'],
  ['Kit 202-555-0143 ext. 12', 'Kit', '202-555-0143 x12'],
  ['Call me on 202-555-0143 thanks!', '', '202-555-0143'],
  ['Running late. Try 202-555-0143', '', '202-555-0143'],
  ['see example.org 202-555-0143', 'see example.org', '202-555-0143'],
  [
    "It's Sam, see you at 7. 415-555-0143",
    "It's Sam, see you at 7",
    '415-555-0143',
  ],
  [`${'la '.repeat(30)}202-555-0143`, '', '202-555-0143'],
  ['202-555-0143 24', '', '202-555-0143 24'],
  [' sam reed ', 'sam reed', ''],
  ['🔧', '🔧', ''],
  ['Room 214', 'Room 214', ''],
  ['Flat 12b', 'Flat 12b', ''],
  ['555 01', '', '555 01'],
  ['Ann 5550143 Bob 5550199', 'Ann 5550143 Bob 5550199', ''],
  ['555-0143 555-0199', '', '555-0143 555-0199'],
])('the query %j drafts %j with %j', (query, name, phone) =>
  expect(prefillFrom(query, 'US')).toEqual({ name, phone }),
);

test('whatever is offered can be saved, with digits that the text holds', () => {
  const piece = fc.oneof(
    fc.stringMatching(/^\+?[1-9]\d{1,10}$/),
    fc.constantFrom(
      'Ann',
      'call',
      '王',
      '(202) 555-0143',
      '020 7946 0123',
      '14:30',
      '🔧',
      'x',
    ),
    fc
      .string({ unit: 'grapheme', maxLength: 3 })
      .filter((text) => !/\p{N}/u.test(text)),
  );
  const gap = fc.constantFrom(' ', ' ', '\n', ', ', '-', '/', '');
  const text = fc
    .array(fc.tuple(piece, gap), { maxLength: 9 })
    .map((parts) => parts.flat().join(''));
  fc.assert(
    fc.property(
      text,
      fc.constantFrom('US', 'DE', 'DK', 'UN'),
      (typed, region) => {
        for (const { phone, written, name } of offersIn(typed, region)) {
          expect(readPhone(written, region)).toEqual({
            phone,
          });
          expect(typed.replace(/\D/g, '')).toContain(phone.slice(-4));
          expect(readName(name).name ?? '').toBe(name);
        }
      },
    ),
    { numRuns: 500 },
  );
});

describe.each([
  ['first', 0.035],
  // It is full of local registers that no word list names.
  ['second', 0.14],
])('the %s set of generated messages', (name, mostSpare) => {
  test('has every number offered, whole and first, and little else', () => {
    const messages = sampleMessages(MESSAGE_SETS[name], 2027, 1000);
    const rates = ratesOf(messages, offersIn);
    expect(rates.complete).toBeGreaterThanOrEqual(0.98);
    expect(rates.cutOff).toBeLessThan(0.005);
    expect(rates.first).toBeGreaterThanOrEqual(0.98);
    expect(rates.foreignFirst).toBeGreaterThanOrEqual(0.9);
    expect(rates.spare).toBeLessThanOrEqual(mostSpare);
  });

  test('is never saved as a number other than the first offer', () =>
    fc.assert(
      fc.property(MESSAGE_SETS[name], ({ text, region }) => {
        const { phone } = readPhone(text, region);
        const [offer] = offersIn(text, region);
        if (!offer) return;
        expect([undefined, offer.phone]).toContain(phone);
        expect(readPhone(offer.written, region)).toEqual({
          phone: offer.phone,
        });
      }),
    ));
});
