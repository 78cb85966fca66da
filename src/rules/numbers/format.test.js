import { doubtAbout, formatPhone } from './format';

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
])('%s in %s reads %s', (phone, region, shown) =>
  expect(formatPhone(phone, region)).toBe(shown),
);

test.each([
  ['+1202555', { hint: expect.stringMatching(/too short/), unfinished: true }],
  ['+120255501439', { hint: expect.stringMatching(/too long/) }],
  ['+4407700900123', { hint: expect.stringMatching(/too long/) }],
  ['+999123456', { hint: expect.stringMatching(/No country/) }],
  ['+12025550143', undefined],
  ['202555', undefined],
])('the doubt about %s', (phone, doubt) =>
  expect(doubtAbout(phone)).toEqual(doubt),
);
