import { offersIn } from './offers';

// Each # stands for a number.
const namesIn = (text) => {
  let count = 0;
  const filled = text.replace(/#/g, () => `415-555-010${(count += 1)}`);
  return offersIn(filled, 'US')
    .sort((a, b) => a.phone - b.phone)
    .map(({ name }) => name);
};

test.each([
  ['Mahi Ravi #', 'Mahi Ravi'],
  ['# Mahi Ravi', 'Mahi Ravi'],
  ['dan the good-for-nothing #', ''],
  ['dan the new plumber #', 'dan the new plumber'],
  ['Ann Tel. #', 'Ann'],
  ['🔧 #', '🔧'],
  ['田中 #', '田中'],
  ['Ann, NYC #', 'Ann, NYC'],
  ['we sent Ann Lee (#) to you', 'Ann Lee'],
  ['we sent Ann (#) to you', 'Ann'],
  [`${'and so on '.repeat(9)}Ann (#)`, 'Ann'],
  ["hi it's Ann Lee, try # later", 'Ann Lee'],
  ["hi it's Ann Call # later", 'Ann'],
  ["it's Ann Where: here, or #", 'Ann'],
  ['SOY Inés y vivo aquí, #', 'Inés'],
  ["I'm late, this is O’Dell, # ok", 'O’Dell'],
  ["it's Ann, again it's Ann, # ok", 'Ann'],
  ['[8:02 AM] ~ Dave: try # later', 'Dave'],
  ['06.01.27, 18:02 - Dave Li: try # later', 'Dave Li'],
  ['[8:02] Dave: hi [8:03] Dave: try # later', 'Dave'],
  ["[8:02] Dave: it's Sam on #", 'Sam'],
  ['Dave: My number is #', 'Dave'],
])('%s is the number of %j', (text, name) =>
  expect(namesIn(text)).toEqual([name]),
);

test.each([
  'my number is #',
  'Rappelle au #',
  'Gareth på #',
  'Door #',
  'Thanks #',
  'Booking #',
  'Room 12 #',
  'Reno, NV #',
  'Wow! #',
  'One Two Three Four Five #',
  '今日はありがとうございましたまた明日 #',
  '# anytime',
  'Ann # Lee',
  'please ask Ann or else Bob on # today',
  'we sent Ann (late) with #',
  "it's Monday, try #",
  "it's late and Ann has #",
  "it's Ann and this is Bob, #",
  '[8:02] Dave: which? [8:03] Sam: try #',
  'Address: by the park, try #',
  'ask 2 people. Dave: my number is #',
])('%s is not sure of a name', (text) => expect(namesIn(text)).toEqual(['']));

test.each([
  ['Ann #, Bob #', ['Ann', 'Bob']],
  ['# Ann, # Bob', ['Ann', 'Bob']],
  ['Ann # or #', ['Ann', '']],
  ['Ann # Bob # Cy', ['', '']],
  ['this is Ann, on # or #', ['Ann', 'Ann']],
])('the numbers in %s belong to %j', (text, names) =>
  expect(namesIn(text)).toEqual(names),
);
