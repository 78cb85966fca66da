import examples from 'libphonenumber-js/examples.mobile.json';
import { getExampleNumber } from 'libphonenumber-js/max';
import {
  contactsWithNumber,
  internationalReadings,
  isProbablySameNumber,
  planOfInternational,
  planOfRegion,
  sameNumberAs,
} from './numberForms';
import { digitsOf } from './run';

const sameBothWays = (a, b, region) =>
  [
    [a, b],
    [b, a],
  ].map(
    ([phone, typed]) =>
      contactsWithNumber([{ phone }], typed, region).length === 1,
  );

test('plans are read through calls that the library keeps private', () => {
  expect(planOfRegion('RU')).toMatchObject({ code: '7', trunk: '8' });
  expect(planOfInternational('3620')).toMatchObject({
    code: '36',
    trunk: '06',
  });
  expect(planOfInternational('80012')).toMatchObject({ code: '800' });
  expect(planOfInternational('999')).toBeUndefined();
});

test.each([
  ['+5215512340100', '+525512340100', 'US'],
  ['+5491123450100', '+541123450100', 'US'],
  ['+553188880100', '+5531988880100', 'US'],
  ['+5215512340100', '5512340100', 'MX'],
  ['+553188880100', '31988880100', 'US'],
  ['+5511912345678', '02111912345678', 'BR'],
  ['+541123450100', '0111523450100', 'AR'],
  ['+14155550177', '0014155550177', 'AU'],
  ['+14155550177', '001114155550177', 'AU'],
  ['+821099998888', '00821099998888', 'KR'],
  ['+441134960123', '01134960123', 'US'],
  ['+447400123456', '447400123456', 'US'],
  ['+919876543210', '9876543210', 'US'],
  ['+6837012', '7012', 'US'],
])('%s and %s are one number in %s', (a, b, region) =>
  expect(sameBothWays(a, b, region)).toEqual([true, true]),
);

test.each([
  ['+12025550143', '+12125550143', 'US'],
  ['+12025550143', '+442025550143', 'US'],
  ['+551132340100', '+5511932340100', 'BR'],
  ['+553188880100', '+5511988880100', 'BR'],
  ['+12025550143', '5550143', 'US'],
  ['+33612345678', '+31612345678', 'FR'],
  ['000', '0000', 'US'],
])('%s and %s are two numbers in %s', (a, b, region) =>
  expect(sameBothWays(a, b, region)).toEqual([false, false]),
);

test.each(['US', 'DE', 'AU', 'BR', 'UN'])(
  'on a phone from %s, each country’s mobile is known in national form',
  (region) => {
    const missed = Object.keys(examples).filter((country) => {
      const parsed = getExampleNumber(country, examples);
      const national = digitsOf(parsed.formatNational());
      return sameBothWays(parsed.number, national, region).includes(false);
    });
    expect(missed).toEqual([]);
  },
);

test.each([
  ['+12025550143', '5550143', true],
  ['07700900123', '7700900123', true],
  ['+12025550143', '+442025550143', false],
  ['2025550143', '3035550143', false],
  ['2025550143', '550143', false],
])('%s is probably %s: %s', (a, b, expected) =>
  expect(isProbablySameNumber(a, b)).toBe(expected),
);

test.each([
  ['011442079460123', 'US', ['442079460123']],
  ['00442079460123', 'DE', ['442079460123']],
  ['00442079460123', 'US', ['442079460123']],
  ['2025550143', 'US', []],
])('%s from %s dials %j abroad', (phone, region, readings) =>
  expect(internationalReadings(phone, region)).toStrictEqual(readings),
);

test('a country with no trunk prefix has an empty one', () =>
  expect(planOfRegion('PT').trunk).toBe(''));

test('a number that cannot be parsed is the same as itself alone', () => {
  const isSame = sameNumberAs('5550143', 'UN');
  expect(['5550143', '15550143', '+442075550143'].map(isSame)).toEqual([
    true,
    false,
    false,
  ]);
});

test('leading zeros do not hide a probable double', () =>
  expect(isProbablySameNumber('00351912345678', '+351912345678')).toBe(true));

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
