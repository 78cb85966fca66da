import { QUERY_MAX_LENGTH } from '../../config/limits';
import { cleanTyped } from '../typedText';
import { fold } from './fold';
import { numberNeedles } from './keys';

const NUMBER = /^\+?\d*$/;
const DIGITS = /^\d+$/;

/** The query's words: { typed, text (folded), isNumber, needles }. */
export const parseQuery = (query, region) => {
  const words = [];
  const cleaned = cleanTyped(query.slice(0, QUERY_MAX_LENGTH));
  for (const typed of cleaned.split(/[\s,]+/)) {
    const text = fold(typed);
    const previous = words.at(-1);
    if (previous?.isNumber && DIGITS.test(text)) {
      previous.typed += ` ${typed}`;
      previous.text += text;
    } else if (text) {
      words.push({ typed, text, isNumber: NUMBER.test(text) });
    }
  }
  return words.map((word) => ({
    ...word,
    needles: word.isNumber ? numberNeedles(word.text, region) : [word.text],
  }));
};

// Shorter runs, as in "Room 214", are more likely part of a name.
const SHORTEST_DRAFT_NUMBER = 5;

/** What Quick add starts with, for a query that found nobody. */
export const draftFromWords = (words) => {
  const number = words.findLast(
    ({ isNumber, text }) =>
      isNumber && (words.length === 1 || text.length >= SHORTEST_DRAFT_NUMBER),
  );
  return {
    name: words
      .filter((word) => word !== number)
      .map(({ typed }) => typed)
      .join(' '),
    phone: number?.typed ?? '',
  };
};
