import { draftFrom } from './draft';
import { nameBeside, NUMBER_MARK } from './nameBeside';

// A # stands where a number was.
test.each([
  ['please ask Ann or else Bob on # today', 'Bob'],
  ['please call # and ask Ann or else Bob', 'Ann'],
  ['please ask Ann in the shop on # not Bob', 'Ann'],
  ['please ask Ann. or on # for dear old Bob', 'Bob'],
  ['please ask for Ann on the number # today. ask Bob', 'Ann'],
  ['Hi Ann, ring # today. ask for Bob', 'Bob'],
  ['"Hi Ann, ring # today. ask for Bob', 'Bob'],
  ['please go and ask Ann, on # today. not Bob', 'Ann'],
  ['ask Ann on the number # today, thanks. not Bob', 'Ann'],
  ['Just ring # and ask for Bob, please', 'Bob'],
  ['ok then. Just ring # and ask for Bob, please', 'Bob'],
  ['ok then.Just ring # and ask for Bob, please', 'Bob'],
  ['Ann Lee is on # if you do not want Bob', 'Ann Lee'],
  ['ok. so Ann is on # if you do not want Bob', 'Ann'],
  ['Ann # is who to ask if not Bob', 'Ann'],
  ['este es mi Número de casa # y soy Inés', 'Inés'],
  ['wir kommen um 14 Uhr an # sagt Jan', 'Jan'],
  ['please ring me on Monday on # and ask for Bob', 'Bob'],
  ['Thank you, it is the number # ok', ''],
  ['please ring # now, it is not An Emergency', 'Emergency'],
  ['Mahi Ravi #', 'Mahi Ravi'],
  ['one two three four five six #', 'one two three four five six'],
  ['Ann # then ask Bob #', 'Ann'],
  ['the plumber # or #', 'the plumber'],
  ['Ann # Lee', 'Ann Lee'],
  ['Ann http://example.com #', 'Ann'],
  ['12 #', ''],
  ['🔧 #', '🔧'],
  ['你好。王明,#,谢谢', '王明'],
  ['#,王明。谢谢', '王明'],
])('%s is the number of %j', (text, name) =>
  expect(nameBeside(text.replaceAll('#', NUMBER_MARK), 0)).toBe(name),
);

test.each([
  [' Kit ', 'Kit', ''],
  ['🔧', '🔧', ''],
  ['555', '', '555'],
  ['Kit (2025550143)', 'Kit', '2025550143'],
  ['Kit (202) 555-0143', 'Kit', '(202) 555-0143'],
  ['Kit\uFFFF 2025550143', 'Kit', '2025550143'],
])('the query %j starts a form with %j and %j', (query, name, phone) =>
  expect(draftFrom(query, 'US')).toEqual({ name, phone }),
);
