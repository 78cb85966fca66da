import fc from 'fast-check';
import {
  getCountries,
  getExampleNumber,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { ACCEPTED, REFUSED } from '../../../testing/cases/numbers';
import { doubtAbout, formatPhone } from './format';
import { readPhone } from './readPhone';

const digitsOf = (text) => text.replace(/\D/g, '');

test.each(
  ACCEPTED.map(([typed, phone, region = 'US']) => [typed, phone, region]),
)('%j is stored as %s', (typed, phone, region) =>
  expect(readPhone(typed, region)).toEqual({ phone }),
);

test.each(REFUSED)('%j is refused for %s', (typed, cause) => {
  expect(readPhone(typed, 'US').error).toContain(cause);
  expect(readPhone(typed.replaceAll('\n', ' '), 'US').error).toContain(cause);
});

test.each([
  ['202_5550143', 'symbols'],
  ['5550143x12', 'An extension'],
  ['5550143 EXTENSION 12', 'An extension'],
  ['5550143 x12 please', 'letters'],
  ['box 12', 'letters'],
  ['2025550143 '.repeat(6), 'two numbers'],
  ['2025550143 '.repeat(7), 'Too many digits'],
  ['0000000-0000000', 'two numbers'],
])('%j is refused: %s', (typed, cause) =>
  expect(readPhone(typed, 'US').error).toContain(cause),
);

test.each([
  ['0044 ( 0 ) 20 7946 0123', '00442079460123'],
  ['0044 020 7946 0123', '004402079460123'],
  ['12 44 (0) 2079', '124402079'],
  ['202           5550143', '2025550143'],
  ['000000-00000000', '00000000000000'],
  ['00000000-000000', '00000000000000'],
  ['1.2.2027', '122027'],
  ['０１ー２', '012'],
])('%s is stored as %s', (typed, phone) =>
  expect(readPhone(typed, 'US')).toEqual({ phone }),
);

test('only too few digits is an error that more typing mends', () => {
  expect(
    ['20', '(', '+', '20x', ''].map((typed) => readPhone(typed).unfinished),
  ).toEqual([true, true, true, undefined, undefined]);
  expect(readPhone(' ').error).toBe('Enter a phone number');
});

test('a megabyte is refused, even when it starts with a number', () =>
  expect(readPhone('5550143'.padEnd(1e6)).error).toMatch(/Too long/));

const EXAMPLES = getCountries().map((country) =>
  getExampleNumber(country, examples),
);

const EXAMPLE_FORMS = EXAMPLES.flatMap((number) => {
  const abroad = number.formatInternational();
  return [number.formatNational(), abroad, abroad.replace('+', '00')];
});

// Among them are short numbers, any length, and 00 as part of a longer prefix.
test.each(['US', 'DE', 'DK', 'BR', 'AD', 'AU', 'SG', 'BG', 'UN'])(
  'every country’s national, + and 00 form is kept digit for digit in %s',
  (region) =>
    expect(
      EXAMPLE_FORMS.map((typed) => readPhone(typed, region).phone),
    ).toEqual(EXAMPLE_FORMS.map((typed) => typed.replace(/[^\d+]/g, ''))),
);

const anyRegion = fc.constantFrom(...getCountries(), 'UN');
const gap = fc.constantFrom(
  '',
  '',
  '',
  ' ',
  '-',
  '.',
  '\u00A0',
  '—',
  '\u200E',
  '•',
);
const punctuated = (digits) =>
  fc
    .tuple(digits, fc.array(gap, { minLength: 22, maxLength: 22 }))
    .map(([text, gaps]) =>
      [...text].map((digit, at) => digit + gaps[at]).join(''),
    );

// A valid number with its last digits redrawn.
const validNumber = fc
  .tuple(fc.constantFrom(...EXAMPLES), fc.stringMatching(/^\d{2}$/))
  .map(([{ number }, end]) =>
    parsePhoneNumberFromString(number.slice(0, -2) + end),
  )
  .filter((number) => number?.isValid());

const typedNumber = fc.oneof(
  punctuated(fc.stringMatching(/^\+?\d{3,20}$/)),
  fc
    .tuple(
      fc.constantFrom('+', '00'),
      validNumber,
      fc.constantFrom('', ' 0', ' (0)', ' 00 ', ' 1 ', ' 8 '),
      fc.nat(2),
    )
    .map(
      ([start, { countryCallingCode, nationalNumber }, trunk, cut]) =>
        start + countryCallingCode + trunk + nationalNumber.slice(cut),
    ),
);

const forEachStored = (check) => {
  let tried = 0;
  let stored = 0;
  fc.assert(
    fc.property(typedNumber, anyRegion, (typed, region) => {
      const { phone } = readPhone(typed, region);
      tried += 1;
      if (!phone) return;
      stored += 1;
      check({ typed, phone, region });
    }),
    { numRuns: 1500 },
  );
  expect(stored / tried).toBeGreaterThan(0.6);
};

test('a stored number stays the same when read again, also as it is shown', () =>
  forEachStored(({ phone, region }) => {
    expect(readPhone(phone)).toEqual({ phone });
    expect(readPhone(formatPhone(phone, region), region)).toEqual({ phone });
  }));

test('digits change only where that makes a valid number', () =>
  forEachStored(({ typed, phone }) => {
    if (digitsOf(phone) === digitsOf(typed)) return;
    expect(isValidPhoneNumber(phone.replace(/^00/, '+'))).toBe(true);
  }));

test('up to seven digits are one number, however they are punctuated', () =>
  fc.assert(
    fc.property(
      punctuated(fc.stringMatching(/^[1-9]\d{2,6}$/)),
      anyRegion,
      (typed, region) =>
        expect(readPhone(typed, region)).toEqual({ phone: digitsOf(typed) }),
    ),
  ));

test('two valid numbers are never stored as one', () => {
  const written = fc
    .tuple(
      validNumber,
      fc.constantFrom('NATIONAL', 'INTERNATIONAL', 'E.164'),
      fc.boolean(),
    )
    // Without its country, a number of six digits is only half of any other.
    .filter(
      ([number, form]) =>
        form !== 'NATIONAL' || number.nationalNumber.length > 6,
    )
    .map(([number, form, solid]) => {
      const text = number.format(form);
      return solid ? text.replace(/[^\d+]/g, '') : text;
    });
  const separator = fc.constantFrom(
    ' ',
    '\n',
    '\t',
    '-',
    '.',
    '/',
    ' - ',
    ', ',
    ';',
    '|',
    '•',
    ' or ',
    '_',
    '  ',
  );
  fc.assert(
    fc.property(
      written,
      separator,
      written,
      anyRegion,
      (a, between, b, region) =>
        expect(readPhone(a + between + b, region).phone).toBeUndefined(),
    ),
    { numRuns: 1500 },
  );
});

test('two short ones in their own country are refused, or at least doubted', () => {
  const unnoticed = EXAMPLES.filter((number) => {
    const written = number.formatNational();
    const { phone } = readPhone(`${written} ${written}`, number.country);
    return phone && !doubtAbout(phone, number.country);
  });
  expect(unnoticed).toEqual([]);
});
