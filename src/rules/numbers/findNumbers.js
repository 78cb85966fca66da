import { sortBy } from 'es-toolkit/array/sortBy';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { isPossiblePhoneNumber, Metadata } from 'libphonenumber-js/min';
import { PHONE_MAX_DIGITS, SHORTEST_FULL_NUMBER } from '../../config/limits';
import { CAPITAL, pattern, SMALL_LETTER } from '../characters';
import { parseInRegion, planOfRegion } from './numberForms';
import { digitsOf, RUN, storedForm, withoutDoubtfulTrunk } from './run';
import { splitRun } from './splitRun';

// Parsing is slow, so a text of nothing but digits has to stop somewhere.
const MOST_DIGITS = 240;
export const LONGEST_RUN = 60;
const FEWEST_DIGITS = 5;

const NOT_A_NUMBER = new RegExp(
  [
    /\b(?:https?:\/\/|www\.)\S+/,
    /\b[\w.+-]{1,64}@\w\S*/,
    // Times, then dates, then sums of money.
    /(?<![\d.-])\b\d\d?(?:[:h]\d\d|\s?[ap]\.?m|st|nd|rd|th)\b/,
    /(?<!\d[./-]?)(?:\d\d?[./-]\d\d?[./-]20\d\d|20\d\d-[01]\d-[0-3]\d)(?![./-]?\d)/,
    /[$€£¥₹₩]\s?\d[\d.,]*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

// Digits that run into a word are part of a code, or of a mistyped number.
// Scripts without capitals often have no spaces either, so they do not count.
const WORD_BEFORE = pattern()`(?:${CAPITAL}|${SMALL_LETTER}|\d[oOlI]+[ .-])$`;
const WORD_AFTER = pattern()`^(?!x|ext)(?:${CAPITAL}|${SMALL_LETTER}|[ .-][oOlI]+\d)`;

// Elsewhere, five or six digits are a postcode, however valid as a number.
const hasOnlyShortNumbers = (region) => {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(region);
  return metadata.numberingPlan.possibleLengths().at(-1) < 10;
};

const isWhole = ({ phone, valid, start, end }, text, region) => {
  const size = digitsOf(phone).length;
  if (size > PHONE_MAX_DIGITS) return false;
  if (phone[0] === '+') return isPossiblePhoneNumber(phone);
  if (size < SHORTEST_FULL_NUMBER) {
    return valid && planOfRegion(region) && hasOnlyShortNumbers(region);
  }
  return (
    valid ||
    (!WORD_BEFORE.test(text.slice(Math.max(0, start - 5), start)) &&
      !WORD_AFTER.test(text.slice(end, end + 5)))
  );
};

const numbersInRun = ({ 0: found, index }, region) => {
  // In +0044 the owner has written the same thing twice.
  const run = found.replace(/^(\(?\+\D*)00/, '$1  ');
  let from = 0;
  return splitRun(run, region).map((part) => {
    const at = part === run ? 0 : run.indexOf(part, from);
    from = at + part.length;
    const phone = storedForm(withoutDoubtfulTrunk(part));
    const valid = Boolean(parseInRegion(phone, region)?.isValid());
    return { phone, valid, start: index + at, end: index + from };
  });
};

/**
 * Each whole number in a cleaned text, as { phone, start, end }. A booking code
 * looks the same as a foreign number, so it is here too, after those that are surer.
 */
export const findNumbers = (text, region) => {
  const masked = text.replace(NOT_A_NUMBER, ({ length }) => '|'.repeat(length));
  const runs = [...masked.matchAll(RUN)].filter(([run]) => {
    const size = digitsOf(run).length;
    return size >= FEWEST_DIGITS && size <= LONGEST_RUN;
  });
  let digits = 0;
  const found = takeWhile(
    runs,
    ([run]) => (digits += digitsOf(run).length) <= MOST_DIGITS,
  )
    .flatMap((match) => numbersInRun(match, region))
    .filter((number) => isWhole(number, text, region));
  return sortBy(found, [
    ({ phone }) => (phone[0] === '+' ? 0 : 1),
    ({ valid }) => (valid ? 0 : 1),
  ]);
};

/** Two that overlap are readings of one number. */
export const liesApart = (a, b) => a.end <= b.start || b.end <= a.start;

export const holdsSeveral = (numbers) =>
  numbers.some((number) => liesApart(number, numbers[0]));
