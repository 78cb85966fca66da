// How likely a stretch of digit groups is to be one whole phone number.
import { sumBy } from 'es-toolkit/math/sumBy';
import { SHORTEST_FULL_NUMBER } from '../../config/limits';
import { readDialled } from './plans';
import { digitsOf } from './run';

// The sizes of the groups in most countries, as "334" for 415 555 0143. Left out
// are an address (120 00184), a parcel (7712 3456 7890), and a pair too many.
const COMMON_SIZES =
  /^(?!(?:35|444|32222)$)[1-5]?(?:[1-6][5-9]|[2-5]4|[23]3|3?2{2,4})$/;
// A full number, and then more: "555-0143/44", "912 345 678 - 24", "66969123 20".
const RUNS_PAST_A_NUMBER =
  /^(?:\+\d\d|00\d\d|(?!00))(?:[ .()-]*\d){7,}(?:\/| \W )|\d{8} /;
// As "020 ", "(11) " and "+44 " are: the start of a number, never a house number.
const PREFIX = /^(?:\(?(?:\+|0\d{0,3}\b)|\(\d\d+\))\D*(?:\d\D*){0,5}$/;

/** Adds up the weights that hold, from { name: [weight, holds] }. */
const total = (evidence) =>
  sumBy(Object.values(evidence), ([weight, holds]) => (holds ? weight : 0));

/** Undefined if no number has its length. `size` leaves out every prefix. */
const describe = ({ written, bare }, region) => {
  const { plan, grouping, national, possible } = readDialled(bare, region);
  const digits = national ?? (bare[0] === '+' ? possible : bare);
  if (!digits) return undefined;
  const size = digits.replace(/^0+/, '').length;
  // A plan of short numbers has few lengths, and most with no trunk prefix use eight.
  const isShort = plan?.lengths.at(-1) < 10 || (size === 8 && !plan?.trunk);
  const usual = (size >= 9 && size <= 11) || (national && isShort);
  const full = usual || (size >= SHORTEST_FULL_NUMBER && size <= 13);
  if (!full && bare[0] !== '+') return undefined;

  // Its own groups, without a country code or a trunk prefix.
  let before = digitsOf(bare).length - digits.length;
  const own = written
    .replace(/\d/g, (digit) => ((before -= 1) < 0 ? digit : ''))
    .replace(/^[018][ -](?=\(?\d{3})/, '') // 1-800, 8 (912)
    .match(/\d+/g);
  const typical =
    national && usual && own.length > 1 && grouping.test(own.join(' '));
  const common = COMMON_SIZES.test(own.map((group) => group.length).join(''));
  return { national, size, usual, typical, grouped: typical || common };
};

const hasLostItsPlus = ({ written, bare }) => {
  const { plan, national } = readDialled(`+${bare}`);
  return national && written.startsWith(`${plan.code} `);
};

/**
 * The `score` of a stretch, and the `net` of that after parting it from the rest of
 * its run. It is `typical` if it is grouped as the plan that it fits.
 */
export const weigh = (stretch, context, region) => {
  const { written, bare, left, right } = stretch;
  const number = describe(stretch, region);
  if (!number) return { net: 0 };
  const { national, size, usual, typical, grouped } = number;
  const [solid, spaced] = [written === bare, /[ /]/.test(written)];
  const isWholeRun = !left && !right;
  const isAllTyped = isWholeRun && context.isAlone;
  const isOneNumber = isWholeRun && size <= (national || grouped ? 11 : 8);
  // As if it were a group of the same number: "12 " before it, or " - 24" after.
  const continuesLeft = (spaced ? /\b\d{1,4}[ /]$/ : /\d$/).test(left);
  const continuesRight = spaced && /^(?:[ /]| - )\d{1,4}\b/.test(right);
  // The word before a run speaks of its first number.
  const cue = (!left || continuesLeft) && context.cue;
  const isCode = cue === 'code' || cue === 'joined';
  const score = total({
    startsWithPlus: [6, bare[0] === '+'],
    fitsItsPlan: [5, national],
    groupedAsItsPlan: [3, typical],
    groupedAsAnyPlan: [3, grouped],
    writtenSolid: [2, solid],
    usualLength: [2, usual],
    rareLength: [-1, !usual && size !== 8],
    startsWithZero: [1, bare[0] === '0'],
    fillsItsRun: [2, isOneNumber && usual && !solid],
    afterCallingWord: [3, cue === 'calling' && !left],
    inShortText: [2, context.isInShortText],
    typedByItself: [20, isAllTyped && (isOneNumber || hasLostItsPlus(stretch))],
    afterAbbreviation: [-6, cue === 'abbreviation' && !context.isInShortText],
    overlapsOtherDigits: [isCode ? -12 : -4, context.overlapsLikely],
    runsPastANumber: [-4, RUNS_PAST_A_NUMBER.test(written)],
  });
  // A few digits after a 0, as 0176 12 34, are no whole number.
  const isOnlyTheStart =
    continuesRight && !(typical && size > 7) && /^0\d{0,8}$/.test(bare);
  const cutsANumber = PREFIX.test(left) || isOnlyTheStart;
  const cost = total({
    leavesDigitsBefore: [continuesLeft ? 2 : 1, left],
    leavesDigitsAfter: [continuesRight ? 2 : 1, right],
    cutsANumber: [context.isAlone ? 20 : 6, cutsANumber],
  });
  // Enough for a number that fits no known plan to be offered beside one that does.
  const isLong = size > 7 && cue !== 'abbreviation';
  const phoneLike = isLong && (grouped || bare[0] === '0');
  const mayBeForeign = phoneLike || (isLong && solid) || cue === 'calling';
  return { score, net: score - cost, typical, phoneLike, mayBeForeign, cue };
};
