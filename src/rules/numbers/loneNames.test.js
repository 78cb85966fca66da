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
  ['DHL driver #', 'DHL driver'],
  ['Tax guy #', 'Tax guy'],
  ['Home Depot #', 'Home Depot'],
  ['Front desk: #', 'Front desk'],
  ['Ann (#)', 'Ann'],
])('%s is the number of %j', (text, name) =>
  expect(namesIn(text)).toEqual([name]),
);

test.each([
  'my number is #',
  'Rappelle au #',
  'Gareth på #',
  'Door #',
  'Thanks #',
  'Office: #',
  'My cell is #',
  "Anna's cell is #",
  "I'm Ann #",
  'we sent Ann Lee (#) to you',
  "Hi it's Anna. The plumber's number is #",
  'this is Dr. Patel #',
  '[8:02 AM] Dave: #',
  'Dave: My number is #',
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
])('%s gives no name', (text) => expect(namesIn(text)).toEqual(['']));

test.each([
  ['Ann #, Bob #', ['Ann', 'Bob']],
  ['# Ann, # Bob', ['Ann', 'Bob']],
  ['Ann # or #', ['Ann', '']],
  ['Ann # Bob # Cy', ['', '']],
  ['this is Ann, on # or #', ['', '']],
])('the numbers in %s belong to %j', (text, names) =>
  expect(namesIn(text)).toEqual(names),
);
