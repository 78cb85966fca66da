import fc from 'fast-check';
import { getCountries, isValidPhoneNumber } from 'libphonenumber-js/max';
import { ACCEPTED, REFUSED } from '../../../testing/cases/numbers';
import {
  anyRegion,
  formsOf,
  grouping,
  keyByKey,
  MOBILES,
  validNumber,
} from '../../../testing/cases/validNumbers';
import { doubtAbout, formatPhone } from './format';
import { offersIn } from './offers';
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
  ['1000000-1000000', 'two numbers'],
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

test('too few digits is only the start of a number after a + or a bracket', () => {
  const unfinished = (typed) => readPhone(typed).unfinished;
  expect(['(', '+', '+90', '2', '(20', '20x', ''].filter(unfinished)).toEqual([
    '(',
    '+',
    '+90',
  ]);
  expect(readPhone(' ').error).toBe('Enter a phone number');
});

test.each(
  [
    ['089 631985 / 374004', 'DE', 'two numbers', '089631985374004'],
    ['0176/1234/5678', 'DE', 'two numbers', '017612345678'],
    ['917-555-0143\n24', 'US', 'two numbers'],
    ['0171 3920012 24', 'DE', 'spare digits', '0171392001224'],
    ['+49 171 3920012 24', 'DE', 'spare digits'],
    ['2012345620123457', 'DK', 'two numbers'],
    ['Date: 20.12.2027', 'DK', 'does not look like'],
  ].map(([typed, region, cause, whole]) => ({ typed, region, cause, whole })),
)('$typed waits in $region: $cause', ({ typed, region, cause, whole }) => {
  const read = readPhone(typed, region);
  expect(read.error).toContain(cause);
  expect(read.whole || undefined).toBe(whole);
});

test('a megabyte is refused, even when it starts with a number', () =>
  expect(readPhone('5550143'.padEnd(1e6)).error).toMatch(/Too long/));

const EXAMPLES = MOBILES.map(({ number }) => number);
const bareOf = (text) => text.replace(/[^\d+]/g, '');

const CHAT_FORMS = [
  '+52 1 55 1234 5678',
  '+55 31 8888-0100',
  '+54 11 2345-6789',
];
const MOBILE_FORMS = [...EXAMPLES.flatMap(formsOf), ...CHAT_FORMS];

// Among the few are short numbers, any length, and 00 as part of a longer prefix.
test.each(
  process.env.RUNS
    ? getCountries()
    : ['US', 'DE', 'DK', 'BR', 'PT', 'AD', 'AU', 'SG', 'BG', 'UN'],
)('every country’s mobile saves at once in %s, digit for digit', (region) =>
  expect(MOBILE_FORMS.map((typed) => readPhone(typed, region).phone)).toEqual(
    MOBILE_FORMS.map(bareOf),
  ),
);

test('past its first two digits, no mobile gets a warning while it is typed', () => {
  const warned = MOBILES.flatMap(({ number, region }) =>
    formsOf(number)
      .flatMap(keyByKey)
      .filter((typed) => {
        const read = readPhone(typed, region);
        const remark = read.phone ? doubtAbout(read.phone, region) : read;
        return remark && !remark.unfinished && !/^\d\d?$/.test(bareOf(typed));
      }),
  );
  expect(warned).toEqual([]);
});

test('a valid number in any groups is saved, or abroad at least offered whole', () =>
  fc.assert(
    fc.property(
      validNumber,
      grouping,
      anyRegion,
      ({ number, region }, group, abroad) => {
        const national = bareOf(number.formatNational());
        const withPlus = `+${group(number.number.slice(1))}`;
        expect(readPhone(group(national), region)).toEqual({ phone: national });
        expect(readPhone(withPlus, abroad)).toEqual({ phone: number.number });
        expect(
          [
            readPhone(group(national), abroad),
            ...offersIn(group(national), abroad),
          ].map(({ phone }) => phone),
        ).toContain(national);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 1500) },
  ));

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

const parsedNumber = validNumber.map(({ number }) => number);

const typedNumber = fc.oneof(
  punctuated(fc.stringMatching(/^\+?\d{3,20}$/)),
  fc
    .tuple(
      fc.constantFrom('+', '00'),
      parsedNumber,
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

test('but for a (0), digits change only where that makes a valid number', () =>
  forEachStored(({ typed, phone }) => {
    const unchanged = [typed, typed.replace('(0)', '')].map(digitsOf);
    if (unchanged.includes(digitsOf(phone))) return;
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
      parsedNumber,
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
