import fc from 'fast-check';
import { ACCEPTED, REFUSED } from '../../testing/cases/numbers';
import { contactsWithNumber, suggestedPlusForm } from './numberForms';
import { formatPhone, readPhone } from './numbers';

test.each(ACCEPTED)('%j is stored as %s', (typed, phone) =>
  expect(readPhone(typed)).toEqual({ phone }),
);

test.each(REFUSED)('%j is refused with %s', (typed, cause) =>
  expect(readPhone(typed)).toEqual({ error: expect.stringMatching(cause) }),
);

const digits = fc.stringMatching(/^[0-9]{3,20}$/);

test('punctuation never changes the digits', () => {
  const gap = fc.constantFrom(
    '',
    ' ',
    '-',
    '.',
    '(',
    ')',
    '\u00A0',
    '—',
    '\u200E',
  );
  fc.assert(
    fc.property(
      digits,
      fc.array(gap, { minLength: 20, maxLength: 20 }),
      (phone, gaps) => {
        const typed = [...phone].map((digit, at) => gaps[at] + digit).join('');
        expect(readPhone(typed)).toEqual({ phone });
      },
    ),
  );
});

test('what is shown can be pasted back unchanged', () =>
  fc.assert(
    fc.property(digits, (typed) => {
      const { phone } = readPhone(`+${typed}`);
      expect(readPhone(formatPhone(phone))).toEqual({ phone });
    }),
  ));

test('a megabyte is refused, even when it starts with a number', () =>
  expect(readPhone('5550143'.padEnd(1e6)).error).toMatch(/Too long/));

test.each([
  ['2025550143', 'US', '+12025550143'],
  ['00442079460123', 'US', '+442079460123'],
  ['5551234567', 'US', undefined],
  ['2025550143', 'UN', undefined],
  ['+12025550143', 'US', undefined],
])('the + form of %s in %s is %s', (phone, region, form) =>
  expect(suggestedPlusForm(phone, region)).toBe(form),
);

test.each([
  ['+12025550143', '2025550143', 'US', true],
  ['12025550143', '2025550143', 'US', true],
  ['+442079460123', '02079460123', 'US', true],
  ['+442079460123', '00442079460123', 'UN', true],
  ['+442025550143', '2025550143', 'US', false],
  ['2025550143', '3035550143', 'US', false],
  ['911', '5550911', 'US', false],
])('%s and %s in %s are one number: %s', (a, b, region, same) => {
  const count = (stored, typed) =>
    contactsWithNumber([{ phone: stored }], typed, region).length;
  expect([count(a, b), count(b, a)]).toEqual(same ? [1, 1] : [0, 0]);
});
