import { blankCertain, blankLikely, LOOKALIKE } from './otherDigits';

// What should be blanked is in <angle brackets>.
const expectBlanked = (blank) => (marked) =>
  expect(blank(marked.replace(/[<>]/g, ''))).toBe(
    marked.replace(/<(.*?)>/gs, (_, part) => '|'.repeat(part.length)),
  );

test.each([
  'see <http://example.com/2025550199> or <WWW.example.com/12>',
  '<2025550199@example.com> 12',
  '<DE02 1203 0000 0000 2020 51>, 12',
  '<GB29 NWBK 6016 1331 9268 19>',
  '<ES91 2100 0418 4502 0005 1332> 612 34 56 78',
  '<$ 5> <€1.234.567> 12',
  '50€ 06 39 98 12 34',
  '<10:30> <18h45> <8:02:11> <GMT+1> Line 1:415',
  '<1.2.2027> <12/25/2026> <31-01-1999> <1/6/27> <06.01.27> <2027/01/12>',
  '06.12.12.2027 0612.12.2027 12.12.2027.55 12.12.202755 45.12.2027',
  '<24/7> <9.00-17.30> <1990–2027> 030 - 200 1234',
  '<52.520008>, -<151.2093> 06.12345678 333.1234567',
  '<192.168.1.100> 91.123.45.67',
  '0143< x12> 0143<,12> 0143< (12)>, 0143,415-555 0143 (202) 555',
  '7<.> 415<\n>1<)> 030) (0 30) 12.34',
])('%j has its certain parts blanked', expectBlanked(blankCertain));

test.each([
  '<Apt. 7> 415, <Room 305> 912, Flat 07700, Room 415-555',
  '<24 >hours, <1.250,50>€, 34 €50, 555-0143 hours, 12 hats',
  '<4111 1111 1111 1111>, 020 7946 0123 1200',
  '<08/04> <10-12> <0900-1700> 03-12-34',
])('%j has its likely parts blanked', expectBlanked(blankLikely));

test.each([
  ['1 250 000', '1 250 001'],
  ['125.500.000', '025.500.000'],
  ['12.345.678', '912.345.678'],
  ['1.345.678', '1 345 678'],
  ['20270112', '20272112'],
  ['20270112', '202701123'],
  ['12 05 2027', '112 05 2027'],
  ['1 5 2027', '12 05 2127'],
  ['01310-100', '310-100'],
  ['62704-1180', '92704-1180'],
])('%s looks like something else, and %s does not', (...both) =>
  expect(both.map((text) => LOOKALIKE.test(text))).toEqual([true, false]),
);
