import { doubtAbout, formatPhone, suggestedPlusForm } from './format';

test.each([
  ['+12025550143', 'DE', '+1 202 555 0143'],
  ['2025550143', 'US', '(202) 555-0143'],
  ['12025550143', 'US', '1 (202) 555-0143'],
  ['02079460123', 'GB', '020 7946 0123'],
  ['00442079460123', 'GB', '00 44 20 7946 0123'],
  ['02079460123', 'US', '02079460123'],
  ['5551234567', 'US', '5551234567'],
  ['2025550143', 'UN', '2025550143'],
  ['+1202', 'US', '+1202'],
  ['+15555550143', 'GB', '+1 555 555 0143'],
])('%s in %s reads %s', (phone, region, shown) =>
  expect(formatPhone(phone, region)).toBe(shown),
);

test.each([
  ['+1202555', { hint: expect.stringMatching(/too short/), unfinished: true }],
  [
    '+120255501439',
    { hint: expect.stringMatching(/too long/), unfinished: false },
  ],
  [
    '+4407700900123',
    { hint: expect.stringMatching(/too long/), unfinished: false },
  ],
  [
    '+4412345678',
    { hint: expect.stringMatching(/short or too long/), unfinished: true },
  ],
  [
    '+999123456',
    { hint: expect.stringMatching(/No country/), unfinished: false },
  ],
  ['+12025550143', undefined],
  ['202555', undefined],
])('the doubt about %s', (phone, doubt) =>
  expect(doubtAbout(phone)).toEqual(doubt),
);

const hint = 'Check the digits, or start with + and the country code';

test.each([
  ['912345678', 'US', { hint, unfinished: true }],
  ['91234567', 'US', { hint, unfinished: true }],
  ['1202555014', 'US', { hint, unfinished: true }],
  ['02079460123', 'US', { hint, unfinished: false }],
  ['917555014324', 'US', { hint, unfinished: false }],
  ['063998123', 'FR', { hint, unfinished: true }],
  ['442079460123', 'GB', { hint, unfinished: false }],
  ['01144207946012345', 'US', { hint, unfinished: true }],
  ['5550143', 'US', undefined],
  ['5551234567', 'US', undefined],
  ['12025550143', 'US', undefined],
  ['02079460123', 'GB', undefined],
  ['00000000000', 'GB', undefined],
  ['8121234567', 'RU', undefined],
  ['02111912345678', 'BR', undefined],
  ['0111523456789', 'AR', undefined],
  ['011442079460123', 'US', undefined],
  ['00442079460123', 'US', undefined],
  ['0014155550143', 'AU', undefined],
  ['912345678', 'UN', undefined],
])('the doubt about %s in %s', (phone, region, doubt) =>
  expect(doubtAbout(phone, region)).toStrictEqual(doubt),
);

test.each([
  ['00442079460123', '+44 20 7946 0123'],
  ['0014155550143', '+1 415 555 0143'],
  ['004420794601', undefined],
  ['2025550143', undefined],
  ['01713920012', undefined],
  ['011442079460123', undefined],
  ['+12025550143', undefined],
])('the + form to suggest for %s is %s', (phone, form) =>
  expect(suggestedPlusForm(phone)).toBe(form),
);
