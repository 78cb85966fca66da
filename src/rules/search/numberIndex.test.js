import { createNumberIndex, isWholeNumber, startsNumber } from './numberIndex';

test.each([
  ['+44020794', '02079460123', 'US', true],
  ['+44020794', '+442079460123', 'US', true],
  ['+4420794', '02079460123', 'US', true],
  ['+4430794', '02079460123', 'US', false],
  ['+4492079', '02079460123', 'US', false],
  ['+1202555', '2025550143', 'GB', true],
  ['+4420794', '2079460123', 'US', false],
  ['+4', '+442079460123', 'US', true],
  ['+4', '4152025550', 'US', false],
  ['0', '+36201111111', 'US', true],
  ['+442', '02079460123', 'US', true],
  ['004', '+442079460123', 'US', false],
  ['0044', '+442079460123', 'US', true],
  ['0015', '+15550100', 'GB', false],
  ['02079', '2079460123', 'GB', true],
  ['02', '2079460123', 'GB', true],
  ['1202', '2025550143', 'US', true],
  ['92079', '2079460123', 'GB', false],
  ['0207', '+442079460123', 'US', true],
  ['8207', '+442079460123', 'US', false],
  ['1912', '+351912345678', 'US', true],
  ['0912', '+351912345678', 'US', false],
  ['+4420', '011442079460123', 'US', true],
  ['+4420', '00442079460123', 'UN', true],
  ['+4420', '4479460123', 'UN', false],
])('%s finds %s on a phone from %s: %s', (typed, phone, region, found) =>
  expect(createNumberIndex([phone], region).find(typed)).toStrictEqual(
    found ? [0] : [],
  ),
);

test('every number in a list is found in its other form', () => {
  const phones = [
    '+442079460123',
    '+49301234567',
    '00442079460124',
    '00442079460125',
  ];
  const numbers = createNumberIndex(phones, 'US');
  expect(numbers.find('0301')).toStrictEqual([1]);
  expect(numbers.find('+4420')).toStrictEqual([0, 2, 3]);
  expect(numbers.find('0207', [1, 3])).toStrictEqual([3]);
});

test.each([
  [6, false],
  [7, true],
  [21, true],
  [22, false],
])('%d characters may be a whole number: %s', (length, is) =>
  expect(isWholeNumber(length)).toBe(is),
);

test.each([
  ['2025550143', '202', true],
  ['2025550143', '143', false],
  ['2025550143', '025', false],
  ['+442079460123', '4420', true],
  ['+442079460123', '207', true],
  ['+442079460123', '946', false],
  ['+999123456', '234', false],
])('in %s, %s is at the start: %s', (phone, typed, is) =>
  expect(startsNumber(phone, typed)).toBe(is),
);
