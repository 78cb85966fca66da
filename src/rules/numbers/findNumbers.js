// Finds the phone numbers in a text: blanks what is plainly something else, weighs
// every stretch of what is left, and keeps the best that do not overlap.
import { maxBy } from 'es-toolkit/array/maxBy';
import { CASED_LETTER } from '../characters';
import { cueBefore } from './cueWords';
import { weigh } from './evidence';
import { blankCertain, blankLikely, LOOKALIKE, SPELLED } from './otherDigits';
import { areValid } from './plans';
import { RUN, storedForm, unwrap } from './run';
import { stretchesOf } from './stretches';

// Digits in groups need more, as a house number and a postcode look like them.
const SCORE_TO_OFFER = { solid: 2, inGroups: 3 };
const SCORE_TO_BE_SURE = 7;
// The 10 of +49 7131 123456-10.
const LAST_GROUP = /^[ /-]{1,3}\d{1,3}(?![ .,/-]?\d)/;

const candidatesIn = (text, region) => {
  const [masked, doubted] = [blankCertain(text), blankLikely(text)];
  const isInShortText = text.replace(RUN, '').length <= 20;
  const unwrapped = unwrap(text);
  return [...masked.matchAll(RUN)].flatMap((run) => {
    const [cue, isAlone] = [cueBefore(text, run.index), run[0] === unwrapped];
    return stretchesOf(run, region).flatMap((stretch) => {
      const { start, end, written, bare, right } = stretch;
      const undoubted = doubted.slice(start, end);
      const overlapsLikely = undoubted !== written;
      const context = { cue, isAlone, isInShortText, overlapsLikely };
      const weighed = weigh(stretch, context, region);
      const least = SCORE_TO_OFFER[written === bare ? 'solid' : 'inGroups'];
      if (weighed.net < least) return [];
      const isSomethingElse =
        weighed.cue === 'joined' ||
        CASED_LETTER.test(masked.charAt(end)) ||
        SPELLED.test(masked.slice(start, end + 3)) ||
        LOOKALIKE.test(written) ||
        !/\d/.test(undoubted);
      const rest = right && LAST_GROUP.exec(doubted.slice(end, end + 8))?.[0];
      return { ...stretch, ...weighed, isSomethingElse, rest };
    });
  });
};

const bestApart = (candidates, text) => {
  const taken = new Uint8Array(text.length);
  return candidates
    .sort((a, b) => b.net - a.net || b.bare.length - a.bare.length)
    .filter(({ start, end }) => {
      const isFree = !taken.subarray(start, end).includes(1);
      if (isFree) taken.fill(1, start, end);
      return isFree;
    })
    .sort((a, b) => a.start - b.start);
};

const describe = (it, region) => {
  const { written, bare, net, cue } = it;
  const phone = storedForm(written);
  const longer = it.rest && storedForm(written + it.rest);
  const isValid = areValid([phone], region);
  const whole = longer && areValid([longer], region) && longer;
  const isCode = bare[0] !== '+' && (cue === 'code' || it.isSomethingElse);
  const isSure = bare[0] === '+' || (isValid && net >= SCORE_TO_BE_SURE);
  const isDoubtful = isCode || (!isSure && !it.mayBeForeign);
  return { ...it, phone, whole, isValid, isCode, isSure, isDoubtful };
};

/**
 * Each number in a cleaned text, in order. It has a `whole` if it is also valid with
 * the digits after it. One that `isSure` hides each that `isDoubtful`, as a code is.
 */
export const findNumbers = (text, region) => {
  // The rest keeps its place until now, so that no part of it is taken for a number.
  const found = bestApart(candidatesIn(text, region), text)
    .filter((it) => it.bare[0] === '+' || it.typical || !it.isSomethingElse)
    .map((candidate) => describe(candidate, region));
  const likely = found.filter((it) => !it.isDoubtful);
  if (likely.some((it) => it.isSure)) return likely;
  const best = likely[0] ?? maxBy(found, (it) => it.net);
  const rivals = (it) =>
    it === best || (it.phoneLike && best.cue !== 'calling');
  return found.filter((it) => !it.isCode || rivals(it));
};
