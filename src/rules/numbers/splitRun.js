// Tells where one number ends in a run. A field turns a line break into a space,
// so the punctuation alone cannot.
import { maxBy } from 'es-toolkit/array/maxBy';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { SHORTEST_FULL_NUMBER } from '../../config/limits';
import {
  internationalDigits,
  parseInRegion,
  planOfInternational,
} from './numberForms';
import { bareOf, digitsOf } from './run';

// Most countries' numbers have ten or eleven digits at home.
const LONG_NUMBER = 10;
const LONGEST_USUAL = 11;
// Longer than any house number, room or postcode.
const LONGEST_STRAY = 6;

const describe = (run, region) => {
  const bare = bareOf(run);
  const abroad = internationalDigits(bare, region);
  const code = abroad && planOfInternational(abroad)?.code;
  const size = code ? abroad.length - code.length : digitsOf(run).length;
  const valid = Boolean(parseInRegion(bare, region)?.isValid());
  return { run, bare, code, size, valid, full: size >= SHORTEST_FULL_NUMBER };
};

const isValidWith = (bare, defaultCallingCode) =>
  Boolean(parsePhoneNumberFromString(bare, { defaultCallingCode })?.isValid());

/** Each way to part a run in two, as { left, gap, right }. */
const cutsOf = (run, region) =>
  [...run.matchAll(/(?<=\d)\D+/g)].map(({ 0: gap, index }) => {
    const left = describe(run.slice(0, index), region);
    const start = index + gap.replace(/\($/, '').length;
    const right = describe(run.slice(start), region);
    // A second number often leaves out the first one's country code.
    right.valid ||= Boolean(left.code) && isValidWith(right.bare, left.code);
    return { left, gap, right };
  });

const partsTwoNumbers = ({ left, right }, whole) => {
  if (left.full && right.full) return true;
  if (whole.valid) return false;
  if (whole.code) return left.valid && (right.full || right.valid);
  // Small countries have short numbers, but so has the end of a foreign one.
  const slack = whole.size > LONGEST_USUAL ? 2 : 0;
  return left.valid && right.valid && Math.abs(left.size - right.size) <= slack;
};

const likelihood = ({ left, gap, right }) =>
  [
    [4, left.valid],
    [4, right.valid],
    [5, /[/\n]|\s\S\s/.test(gap)],
    [2, /\s/.test(gap)],
    [2, gap.endsWith('(')],
    [3, left.bare.slice(0, 2) === right.bare.slice(0, 2)],
    [1, left.bare[0] === '0' && right.bare[0] === '0'],
    [-Math.abs(left.size - right.size) / 10, true],
  ].reduce((sum, [weight, holds]) => sum + (holds ? weight : 0), 0);

// As in 555-0143/44 and 555-0143 (12). Some write 06/39/98/12/34.
const addsAnEnding = ({ left, gap, right }, whole) =>
  left.full &&
  ((gap.includes('/') && whole.run.split('/').length <= 3) ||
    (right.run[0] === '(' && !right.run.includes(')') && !whole.code));

const looksWhole = ({ run, size, valid, full }) => {
  const unspaced = !/\s/.test(run);
  return size >= LONG_NUMBER ? valid || unspaced : valid && full && unspaced;
};

const isStray = ({ size }, gap) => size <= LONGEST_STRAY && /\s/.test(gap);

const endsInStray = ({ left, gap, right }) =>
  isStray(right, gap) && (looksWhole(left) || (left.code && left.valid));

// A foreign number cannot be checked, but few are as long as this one would be.
const mayEndInStray = ({ left, gap, right }) =>
  /\s/.test(gap) &&
  right.size <= 3 &&
  left.size >= LONG_NUMBER &&
  left.size + right.size > LONGEST_USUAL;

const startsWithStray = ({ left, gap, right }) =>
  isStray(left, gap) &&
  /^[1-9]/.test(left.run) &&
  (right.valid ||
    looksWhole(right) ||
    (right.bare[0] === '0' && right.size >= LONG_NUMBER));

/**
 * The numbers in a run, as runs, without the room or house numbers beside them.
 * The run itself comes last if it may be one foreign number after all.
 */
export const splitRun = (run, region) => {
  const whole = describe(run, region);
  const cuts = cutsOf(run, region);
  const split = ({ run: part }) => splitRun(part, region);

  const between = maxBy(
    cuts.filter((cut) => partsTwoNumbers(cut, whole)),
    likelihood,
  );
  if (between) return [...split(between.left), ...split(between.right)];

  const ending = cuts.find((cut) => addsAnEnding(cut, whole));
  if (ending) return split(ending.left);

  // It may also be an international number without its +.
  if (whole.valid || isValidWith(`+${digitsOf(run)}`)) return [run];
  const trailing = cuts.findLast(endsInStray);
  if (trailing) return [trailing.left.run];
  const leading = cuts.find(startsWithStray);
  if (!leading) {
    const doubtful = !whole.code && cuts.find(mayEndInStray);
    return doubtful ? [doubtful.left.run, run] : [run];
  }
  const numbersAList = /^[.)]\s/.test(leading.gap);
  return whole.size > LONGEST_USUAL || numbersAList
    ? [leading.right.run]
    : [leading.right.run, run];
};
