import {
  internationalReadings,
  isProbablySameNumber,
  planOfRegion,
  sameNumberAs,
} from './numberForms';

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
