import fc from 'fast-check';
import { MESSAGES, REFUSED } from '../../../testing/cases/numbers';
import { FIELD_CAPACITY } from '../../config/limits';
import { readName } from '../names';
import { draftFrom, entriesIn } from './draft';
import { formatPhone } from './format';
import { readPhone } from './readPhone';

const phonesIn = (text, region = 'US') =>
  entriesIn(text, region).map(({ phone }) => phone);

test.each(REFUSED)('%j, refused for %s, offers %j', (typed, _, offers) =>
  expect(phonesIn(typed)).toEqual(offers),
);

test.each(MESSAGES)('%j is from %s', (message, name, phone) => {
  expect(entriesIn(message, 'US')[0]).toMatchObject({ name, phone });
  expect(entriesIn(message.replaceAll('\n', ' '), 'US')[0]).toMatchObject({
    name,
    phone,
  });
});

test('each number goes with its own name, or with none', () => {
  const namesIn = (text) => entriesIn(text, 'US').map(({ name }) => name);
  expect(namesIn('Ann 202-555-0143, Bob 202-555-0199')).toEqual(['Ann', 'Bob']);
  expect(namesIn('Ann 202-555-0143 or 202-555-0199')).toEqual(['Ann', 'Ann']);
  expect(namesIn('Call me on 202-555-0143 thanks!')).toEqual(['']);
  expect(namesIn('+1 (202) 555-0143 (mobile)')).toEqual(['']);
});

test.each([
  ['João 11 91234-5678', 'PT', ['912345678', '11912345678']],
  ['Joe 020 7946 0123 12 High St', 'US', ['02079460123', '0207946012312']],
  ['Joe 020 7946 0123 12 High St', 'GB', ['02079460123']],
  ['Berlin 10115, order 123456', 'DE', []],
  ['Marc 312 345', 'AD', ['312345']],
])('%j in %s offers every reading: %j', (text, region, phones) =>
  expect(phonesIn(text, region)).toEqual(phones),
);

test('a number that a full field has cut short is not offered', () => {
  const text = '202-555-0143 '.padEnd(FIELD_CAPACITY - 9, 'x') + ' 020 7946';
  expect(phonesIn(text)).toEqual(['2025550143']);
});

test.each([
  ['Room 305 2025550188', 'Room 305', '2025550188'],
  ['Flat 12 07700 900999', 'Flat 12', '07700 900999'],
  ['2025550188 24/7 locks', '24/7 locks', '2025550188'],
  ['Zed: 202 555 0188', 'Zed', '202 555 0188'],
  ['sam reed', 'sam reed', ''],
  ['Room 214', 'Room 214', ''],
  ['555 01', '', '555 01'],
  ['Ann 5550143 Bob 5550199', 'Ann 5550143 Bob 5550199', ''],
])('the query %j drafts %j with %j', (query, name, phone) =>
  expect(draftFrom(query, 'US')).toEqual({ name, phone }),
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
        for (const { phone, name } of entriesIn(typed, region)) {
          expect(readPhone(formatPhone(phone, region), region)).toEqual({
            phone,
          });
          expect(typed.replace(/\D/g, '')).toContain(phone.slice(-4));
          expect(readName(name).name ?? '').toBe(name);
        }
      },
    ),
    { numRuns: 1000 },
  );
});
