// How likely a stretch of digit groups is to be one whole phone number.
import { SHORTEST_FULL_NUMBER } from '../../config/limits';
import { readDialled } from './plans';
import { digitsOf } from './run';

// The sizes of the groups in most countries: an area code, and then 123456,
// 123 4567, 123 456 or pairs. Left out: an address, a parcel, and a pair too many.
const COMMON_SIZES =
  /^(?!(?:35|444|32222)$)[1-5]?(?:[1-6][5-9]|[2-5]4|[23]3|3?2{2,4})$/;
// A slash, " - " or a long group ends a full number. A country code does not count.
const RUNS_PAST_A_NUMBER =
  /^(?:\+\d\d|00\d\d|(?!00))(?:[ .()-]*\d){7,}(?:\/| \W )|\d{8} /;
// As "020 " and "+44 " are: the start of a number, never a house number.
const PREFIX = /^\(?(?:\+|0\d{0,3}\b)\D*(?:\d\D*){0,5}$/;

const total = (evidence) =>
  evidence.reduce((sum, [weight, holds]) => (holds ? sum + weight : sum), 0);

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
    .replace(/^[018] (?=\(?\d{3})/, '')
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
 * The `score` of a stretch, and the `cost` of parting it from the `left` and `right`
 * of its run. It is `typical` if it is grouped as the plan that it fits.
 */
export const weigh = (stretch, context, region) => {
  const { written, bare, left, right } = stretch;
  const number = describe(stretch, region);
  if (!number) return { score: 0, cost: 0 };
  const { national, size, usual, typical, grouped } = number;
  const [solid, spaced] = [written === bare, /[ /]/.test(written)];
  const isWholeRun = !left && !right;
  const isAllTyped = isWholeRun && context.isAlone;
  const isOneNumber = isWholeRun && size <= (national || grouped ? 11 : 8);
  const continuesLeft = (spaced ? /\b\d{1,4}[ /]$/ : /\d$/).test(left);
  const continuesRight = spaced && /^(?:[ /]| - )\d{1,4}\b/.test(right);
  // The word before a run speaks of its first number.
  const cue = (!left || continuesLeft) && context.cue;
  const score = total([
    [6, bare[0] === '+'],
    [5, national],
    [3, typical],
    [3, grouped],
    [2, solid],
    [2, usual],
    [-1, !usual && size !== 8],
    [1, bare[0] === '0'],
    [2, isOneNumber && usual && !solid],
    [3, cue === 'calling' && !left],
    [2, context.isInShortText],
    // A number typed by itself outweighs any part of it.
    [20, isAllTyped && (isOneNumber || hasLostItsPlus(stretch))],
    [-6, cue === 'abbreviation' && !context.isInShortText],
    [cue === 'code' ? -12 : -4, context.overlapsLikely],
    [-4, RUNS_PAST_A_NUMBER.test(written)],
  ]);
  // A few digits after a 0 are an area code and more, but no whole number.
  const isOnlyTheStart =
    continuesRight && !(typical && size > 7) && /^0\d{0,8}$/.test(bare);
  const cost = total([
    [continuesLeft ? 2 : 1, left],
    [continuesRight ? 2 : 1, right],
    [context.isAlone ? 20 : 6, PREFIX.test(left) || isOnlyTheStart],
  ]);
  return { score, cost, typical, cue };
};
