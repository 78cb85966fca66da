import { LETTER, MARK, pattern } from '../../characters';

const WORD = pattern('g')`${LETTER}(?:${LETTER}|${MARK}|['’׳]|-(?=${LETTER}))*`;

// These say nothing about who is meant. Will, May and the like are also names.
const FILLERS = new Set(
  `a about and are at but by for from had has have here hi him his i in is it me
  my not of on or our she that the their them there they this to was we were what
  when who with you your de del der des die et la las les los mit und von`.split(
    /\s+/,
  ),
);

// Chinese, Japanese and Korean names have no space after the family name.
const UNSPACED_NAME = /^(?:[\u3400-\u9FFF]{2,4}|[가-힣]{3})$/;

// A word of several parts counts both whole and as each of them.
const withParts = (word) => {
  if (word.includes('-')) return [word, ...word.split('-')];
  if (!UNSPACED_NAME.test(word)) return word;
  const half = word.length >> 1;
  return [word, word.slice(0, half), word.slice(half)];
};

/** The words of a name or a query that close matches compare. */
export const wordsIn = (text) =>
  (text.normalize('NFKC').toLowerCase().match(WORD) ?? [])
    .flatMap(withParts)
    .filter((word) => !FILLERS.has(word));

/** Digits have no typos, and an initial has no sound to speak of. */
export const isComparable = (word) => !/\d|^[^\u3400-\u9FFF가-힣]$/.test(word);
