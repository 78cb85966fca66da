import { contactsWithNumber, suggestedPlusForm } from './numberForms';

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
