import { findNumbers } from './findNumbers';

const writtenIn = (text, region = 'US') =>
  findNumbers(text, region).map(({ written }) => written);

test('a number is found with its place in the text', () =>
  expect(findNumbers('Kit (+44 (0)7700 900123) today', 'US')).toMatchObject([
    {
      phone: '+447700900123',
      written: '+44 (0)7700 900123',
      start: 5,
      end: 23,
    },
  ]));

// Each number that should be found is in [square brackets].
const expectMarked = (marked, region) =>
  expect(writtenIn(marked.replace(/[[\]]/g, ''), region)).toEqual(
    marked.match(/(?<=\[).*?(?=\])/g) ?? [],
  );

describe('one number among other digits', () =>
  test.each([
    ['94107 [(415) 555-0143] 24', 'US'],
    ['12 [415 555 0143] 7 days a week', 'US'],
    ['[+ 44 20 7946 0123] 12 High St', 'US'],
    ['[+49 171 3920012] 24', 'US'],
    ['[+393475817747] 9 notti', 'US'],
    ['Joe [020 7946 0123] 12 High St', 'GB'],
    ['Joe [020 7946 0123] 12 High St', 'US'],
    ['Dresden 01067 [0351 1234567] 3 Zimmer', 'DE'],
    ['Hauptstr. 12 10115 Berlin [030 1234567]', 'DE'],
    ['Sushi 150-0041 Tokyo [03-1234-5678]', 'JP'],
    ['ul. Długa 120 00-950 Warszawa [+48 22 123 45 67]', 'PL'],
    ['Jonas [0176 12 34 56 78] danke', 'DE'],
    ['Jonas [0171 39200 12] danke', 'DE'],
    ['Jonas [030 12345 - 67] danke', 'DE'],
    ['Jonas [0049 171/1234567] danke', 'DE'],
    ['Jonas [+49 171/1234567] danke', 'DE'],
    ['[612 34 56 78] 24', 'ES'],
    ['[912 345 678] - 24', 'US'],
    ['[555-0143]/44', 'US'],
    ['[06/39/98/12/34]', 'US'],
    ['Marc 2 [312345]', 'AD'],
    ['Gade 12 [2012 3456]', 'DK'],
    ['Blk 25 [9123 4567] after lunch', 'SG'],
    ['Rubén [011 15-2345-6789] porfa', 'AR'],
    ['기사님 [031)617-8780]', 'KR'],
    ['[8 10 33 6 12 34 56 78]', 'RU'],
    ['[00 52 1 55 1234 5678]', 'DE'],
  ])('%s in %s', expectMarked));

describe('several numbers', () =>
  test.each([
    ['[06 39 98 12 34] [06 39 98 12 35] [06 39 98 12 36]', 'FR'],
    ['[9123 4567] [9123 4568] [9123 4569]', 'SG'],
    ['[312 345] [312 346]', 'AD'],
    ['[+1 415 555 0143] [415 555 0199]', 'US'],
    ['at 7, [4155550188][4155550199]', 'US'],
    ['[2012-3456][2012-3457]', 'DK'],
    ['1) [415-555-0143] 2) [415-555-0199]', 'US'],
    ['[912 345 678] or [912 345 679]', 'US'],
  ])('%s in %s', expectMarked));

describe('a foreign number without its +', () =>
  test.each([
    ['You will find him on [9876543210] most days', 'US'],
    ['You will find her on [20 12 34 56] most days', 'US'],
    ['You will find her on [020123456] most days', 'US'],
    ['You will find her on [0151 2345 6789] most days', 'US'],
    ['You will find her on [8 912 345-67-89] most days', 'UN'],
    ['You can always call him on [555-0143], he says', 'US'],
    ['You can always call him on [447700900123], he says', 'US'],
    ['Ann [5550143]', 'US'],
    ['You will find her on [91234567] most days', 'US'],
    ['You will find them on [1-800-414-8617] most days', 'NL'],
    ['João [(11) 9 6123-4567]', 'GB'],
    ['ring [138 1234 5678]', 'DK'],
    ['Marie [06 39 98 12 34] after lunch', 'DK'],
    ['Lao [020 23 123 456] after lunch', 'BG'],
    ['Ann [912 345 678], Bob [4155550143]', 'US'],
    ['Ann [912 345 678], Bob [+44 7700 900123]', 'US'],
    ['Ann [912 345 678], Bob [555-555-0143]', 'US'],
  ])('%s in %s', expectMarked));

describe('what has too little evidence', () =>
  test.each([
    ['The town has had some 1234567 visitors so far', 'US'],
    ['You can always call him on 12345678901234, he says', 'US'],
    ['The flat is in Via Roma 120 00184 near the park', 'US'],
    ['It left the depot as 7712 3456 7890 last night', 'US'],
    ['Berlin 10115, 123456', 'DE'],
    ['+1 555 0143', 'US'],
    ['+999 1234 5678', 'US'],
    ['2 3 4 5 6 7 8 9', 'DK'],
    ['4111211131114111', 'DK'],
    ['51234', 'AC'],
  ])('%s in %s', expectMarked));

test('a short number counts where all are short', () =>
  expect(writtenIn('62889', 'AC')).toEqual(['62889']));

describe('the words before the digits', () =>
  test.each([
    ['電話番号は[0312345678]です', 'JP'],
    ['For an order call [4155550143]', 'US'],
    ['Cell # [4155550143]', 'US'],
    ['Thanks for your order. [4155550143]', 'US'],
    ['About the order, [4155550143]', 'US'],
    ['Your parcel is with our driver [4155550143]', 'US'],
    ['To order [415-555-0143]', 'US'],
    ['Order 415-555-0143, or call [415-555-0199]', 'US'],
    ['Order 4155550143 [415 555 0199]', 'US'],
    ['ABN 51 824 753 556, [415-555-0199]', 'US'],
    ['Card 4111 2111 3111 4111', 'SG'],
    ['AB5550143', 'US'],
    ['AB-4155550143', 'US'],
    ['4155550143AB', 'US'],
    ['Tel[4155550143]x12', 'US'],
    ['Ref [+351 912 345 678]', 'US'],
    ['Please note down my PESEL 85271087653', 'US'],
    ['Please note down our Org. nr. 985 009 075', 'US'],
    ['Please note down this No: 985009075', 'US'],
    ['Please ask for PRIYA at [9876543210]', 'US'],
    ['Please note down my REGON 4155550143, or [415-555-0199]', 'US'],
    ['Please note down this for MOM [4155550143]', 'US'],
    ['MOM [912345678]', 'US'],
  ])('%s in %s', expectMarked));

test.each([
  ['Booking [4155550143]', 'US'],
  ['YOUR ORDER NUMBER IS [4155550143]', 'US'],
  ['Ordrenr. [20123456]', 'DK'],
  ['Kunden-Nr. [0301234567]', 'DE'],
  ['予約番号は[0312345678]です', 'JP'],
  ['Call about order [4155550143]', 'US'],
])('%s is hidden only beside another number', (marked, region) => {
  expectMarked(marked, region);
  expectMarked(
    `${marked.replace(/[[\]]/g, '')}, Ana [+351 912 345 678]`,
    region,
  );
});

describe('what may be one end of a number', () =>
  test.each([
    ['Apt 7 [415 555 0143]', 'US'],
    ['Room 305 [9123 4567]', 'HK'],
    ['Tlf. [31 316 281] 9 personer', 'US'],
    ['[079 123 45 11] am Abend', 'CH'],
    ['It costs 25.500.750 kr', 'DK'],
    ['Open 0900-1700', 'US'],
    ['Lisboa 1100-148', 'US'],
    ['[912 345 000]', 'PT'],
  ])('%s in %s', expectMarked));
