// Finds the phone numbers in a text: blanks what is plainly something else, weighs
// every stretch of what is left, and keeps the best that do not overlap.
import { CASED_LETTER, LETTER } from '../characters';
import { weigh } from './evidence';
import { cueBefore } from './cueWords';
import { blankCertain, blankLikely, LOOKALIKE } from './otherDigits';
import { areValid } from './plans';
import { digitsOf, RUN, storedForm, unwrap, withoutDoubtfulTrunk } from './run';
import { stretchesOf } from './stretches';

const SCORE_TO_OFFER = 3;
const SCORE_TO_BE_SURE = 7;

const candidatesIn = (text, region) => {
  const [masked, doubted] = [blankCertain(text), blankLikely(text)];
  const isInShortText = text.replace(RUN, '').length <= 20;
  const unwrapped = unwrap(text);
  // A short code typed by itself is never split, however it is punctuated.
  const isShortCode =
    !LETTER.test(unwrapped) && digitsOf(unwrapped).length <= 7;
  return [...masked.matchAll(RUN)].flatMap((run) => {
    const [cue, isAlone] = [cueBefore(text, run.index), run[0] === unwrapped];
    return stretchesOf(run, region).flatMap((stretch) => {
      const { start, end, written } = stretch;
      if (isShortCode && written !== unwrapped) return [];
      const undoubted = doubted.slice(start, end);
      const overlapsLikely = undoubted !== written;
      const context = { cue, isAlone, isInShortText, overlapsLikely };
      const weighed = weigh(stretch, context, region);
      const { score, cost, typical } = weighed;
      if (score - cost < SCORE_TO_OFFER) return [];
      const isCode =
        weighed.cue === 'code' ||
        CASED_LETTER.test(masked.charAt(end)) ||
        LOOKALIKE.test(written) ||
        !/\d/.test(undoubted);
      return { ...stretch, score, net: score - cost, typical, isCode };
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

/**
 * Each number in a cleaned text, in order, as { phone, written, start, end, score }.
 * A foreign one without its + counts only where there is no surer one.
 */
export const findNumbers = (text, region) => {
  // A code keeps its place until now, so that no part of it is taken for a number.
  const found = bestApart(candidatesIn(text, region), text).filter(
    ({ bare, isCode, typical }) => bare[0] === '+' || typical || !isCode,
  );
  const sure = found.filter(
    ({ bare, net, isCode }) =>
      bare[0] === '+' ||
      (net >= SCORE_TO_BE_SURE && !isCode && areValid([bare], region)),
  );
  return (sure.length > 0 ? sure : found).map(({ end, score, ...it }) => {
    // A bracket around the whole number is no part of it.
    const start = /^\((?![^(]*\))/.test(it.written) ? it.start + 1 : it.start;
    const written = withoutDoubtfulTrunk(text.slice(start, end));
    return { phone: storedForm(written), written, start, end, score };
  });
};
