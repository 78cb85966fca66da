import { LETTER, MARK, pattern } from '../../characters';
import { unite } from '../lines';

// What it costs to take a word of the query for a word of a name. The costs of
// a query's words add up, and the cheapest contact comes first.
export const COST = {
  same: 0,
  sound: 1,
  start: 2,
  inside: 3,
  typo: 3,
  firstLetter: 0.5,
  vowels: 4,
  stem: 5,
  label: 5,
  // From here up, a guess: dropped when a match starts a word.
  guess: 7,
};

export const LETTERS = pattern()`^(?:${LETTER}|${MARK})+$`;
// A shorter word is one typo away from too many names to stand alone.
export const SHORTEST_TYPO = 4;
export const SHORTEST_START = 3;
const SHORTEST_STEM = 4;
const STEM_SHARE = 2 / 3;

// Every spelling with one wrong, missing, extra or swapped letter, and the stem.
// `typed` is only letters, so nothing needs escaping.
const nearPattern = (typed) => {
  const letters = [`${typed[0]} ?`, ...typed.slice(1).split('')];
  const spellings = letters.slice(0, SHORTEST_STEM).map((letter, at) => {
    const from = (skip) => letters.slice(at + skip).join('');
    const swapped = `${letters[at + 1] ?? ''}${letter}${from(2)}`;
    return `${letters.slice(0, at).join('')}(?:.?${from(1)}|.${from(0)}|${swapped})`;
  });
  return [letters.slice(0, SHORTEST_STEM).join(''), ...spellings].join('|');
};

/** At least every line within a typo of `typed`, or with its stem. */
export const shortlist = (lines, typed, within) => {
  const { find, findPattern, hasSpaces } = lines;
  // Either half of the word is whole, unless the two middle letters swapped.
  const cut = Math.min(typed.length >> 1, SHORTEST_STEM);
  const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
  const swapped = head.slice(0, -1) + tail[0] + head.at(-1) + tail.slice(1);
  // Where lines have spaces, one may split the head, as in O’Dell.
  const heads = hasSpaces ? [` ${head}`, ` ${head[0]} `] : [head];
  return findPattern(
    nearPattern(typed.slice(0, 2 * SHORTEST_STEM)),
    within ?? unite([...heads, tail, swapped].map((needle) => find(needle))),
  );
};

/**
 * Where a word ends in `text` if it starts at `start` and differs from `typed`
 * by one wrong, extra, missing or swapped letter, the first after `shared`.
 */
const endsAfterTypo = (text, start, typed, shared) => {
  const at = start + shared;
  const end = start + typed.length;
  const rest = typed.slice(shared + 1);
  const ends = [];
  if (text.startsWith(rest, at + 1)) ends.push(end);
  if (text.startsWith(rest, at)) ends.push(end - 1);
  if (text[at + 1] === typed[shared]) {
    if (text.startsWith(rest, at + 2)) ends.push(end + 1);
    if (text[at] === rest[0] && text.startsWith(rest.slice(1), at + 2)) {
      ends.push(end);
    }
  }
  return ends;
};

// Four letters with a typo at either end are only three letters of a name.
const isTellingStart = (length, shared) =>
  length > SHORTEST_STEM ||
  (length === SHORTEST_STEM && shared > 0 && shared !== length - 1);

/**
 * The least cost of `typed` against any of the words in `spaced`, alone or run
 * together with those after it. `costs` prices each likeness that counts:
 * `same`, `start`, `stem`, `typo` and `typoInStart`.
 */
export const costAgainst = (spaced, typed, costs) => {
  const words = spaced.split(' ').filter(Boolean);
  const text = words.join('');
  let offset = 0;
  const wordEnds = words.map((word) => (offset += word.length));
  const { length } = typed;
  let least = Infinity;
  const note = (cost) => {
    if (cost < least) least = cost;
  };

  wordEnds.forEach((wordEnd, at) => {
    const start = wordEnd - words[at].length;
    let shared = 0;
    while (shared < length && text[start + shared] === typed[shared]) {
      shared += 1;
    }
    if (shared === length) {
      note(wordEnds.includes(start + length) ? costs.same : costs.start);
    }
    const shorter = Math.min(length, wordEnd - start);
    if (Math.min(shared, shorter) >= SHORTEST_STEM) {
      if (shared >= shorter * STEM_SHARE) note(costs.stem);
    }
    const extra = shared === 0 ? COST.firstLetter : 0;
    endsAfterTypo(text, start, typed, Math.min(shared, length - 1)).forEach(
      (end) => {
        if (wordEnds.includes(end)) note(costs.typo + extra);
        else if (end < wordEnd && isTellingStart(end - start, shared)) {
          note(costs.typoInStart + extra);
        }
      },
    );
  });
  return least;
};
