import { areValid, readDialled } from './plans';

// These also hold the library's private calls in place across an upgrade.
test.each([
  ['4155550143', 'US', '4155550143'],
  ['14155550143', 'US', '4155550143'],
  ['0155550143', 'US', undefined],
  ['3101234', 'US', undefined],
  ['4155550143', 'UN', undefined],
  ['0301234567', 'DE', '301234567'],
  ['301234567', 'DE', undefined],
  ['0412345678', 'AU', '412345678'],
  ['412345678', 'AU', undefined],
  ['1300123456', 'AU', '1300123456'],
  ['8121234567', 'RU', '8121234567'],
  ['0612345678', 'IT', '0612345678'],
  ['62889', 'AC', '62889'],
  ['02111912345678', 'BR', '11912345678'],
  ['0111523456789', 'AR', '91123456789'],
  ['+49301234567', 'US', '301234567'],
  ['+4402079460123', 'US', '2079460123'],
  ['+5215512345678', 'US', '5512345678'],
  ['+999123456', 'US', undefined],
  ['011442079460123', 'US', '2079460123'],
  ['0014155550143', 'AU', '4155550143'],
  ['01123456789', 'SG', undefined],
])('%s from %s reaches %s', (digits, region, national) =>
  expect(readDialled(digits, region).national).toBe(national),
);

test.each([
  [['4155550143', '+442079460123'], 'US', true],
  [['4155550143', '5555550143'], 'US', false],
  [['0301234567', '301234567'], 'DE', false],
])('%j in %s are all valid: %s', (numbers, region, valid) =>
  expect(areValid(numbers, region)).toBe(valid),
);
