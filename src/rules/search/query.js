import { disassemble } from 'es-hangul';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';
import { QUERY_MAX_LENGTH } from '../../config/limits';
import { LETTER, pattern } from '../characters';
import { PHONE_WORD } from '../numbers/labels';
import { cleanTyped } from '../typedText';
import { foldEach, withoutSpaces } from './fold';
import { LINE_BREAK } from './lines';

const NUMBER = /^\+?\d*$/;
const DIGITS = /^\d+$/;
// A Japanese keyboard types its long vowel mark for a dash.
const DASH_IN_NUMBER = /([\d０-９])ー/g;

// A Korean keyboard joins two typed initials, as ㄱ and ㅅ into ㄳ.
const KOREAN_CONSONANT = /[ㄱ-ㅎ]/g;
const splitKnown = memoize(disassemble);

// A pasted number may come in brackets, or after an emoji or "Phone:".
const WRAPPING = pattern()`(?:(?!${LETTER})[^\d+])*`;
const WRAPPED_NUMBER = pattern(
  'i',
)`^${WRAPPING}(?:${PHONE_WORD}${WRAPPING})?(\+?\d(?:(?!${LETTER})[^]){5,}\d)${WRAPPING}$`;
const unwrapNumber = (text) =>
  /\d.{5,}\d/.test(text) ? text.replace(WRAPPED_NUMBER, '$1') : text;

/**
 * The query's distinct words: { typed, text (folded), groups }. Neighbouring
 * digit groups make one word, and only such a word has `groups`.
 */
export const parseQuery = (query) => {
  const typed = query
    .slice(0, QUERY_MAX_LENGTH)
    .replaceAll(LINE_BREAK, '')
    .replace(KOREAN_CONSONANT, splitKnown)
    .replace(DASH_IN_NUMBER, '$1-');
  const parts = unwrapNumber(cleanTyped(typed)).split(/[\s,]+/);
  const words = [];
  foldEach(parts).forEach((folded, at) => {
    const text = withoutSpaces(folded);
    const previous = words.at(-1);
    if (previous?.groups && DIGITS.test(text)) {
      previous.typed += ` ${parts[at]}`;
      previous.text += text;
      previous.groups.push(text);
    } else if (text) {
      const groups = NUMBER.test(text) ? [text] : undefined;
      words.push({ typed: parts[at], text, groups });
    }
  });
  return uniqBy(words, ({ text }) => text);
};

const MOST_GROUPS_IN_NAME = 3;

/** How digit groups may divide into a name's and a number's: 214 and 0177. */
export const divisionsOf = (groups) => {
  const divide = (name, number) => ({
    inName: name.join(''),
    inNumber: number.join(''),
  });
  return groups
    .slice(1, MOST_GROUPS_IN_NAME + 1)
    .flatMap((_, at) => [
      divide(groups.slice(0, at + 1), groups.slice(at + 1)),
      divide(groups.slice(-at - 1), groups.slice(0, -at - 1)),
    ]);
};

export const longestFirst = (words) =>
  [...words].sort((a, b) => b.text.length - a.text.length);
