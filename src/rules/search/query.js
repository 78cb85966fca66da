import { disassemble } from 'es-hangul';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';
import { FIELD_CAPACITY, QUERY_MAX_LENGTH } from '../../config/limits';
import { LETTER, pattern } from '../characters';
import { PHONE_WORD } from '../numbers/cueWords';
import { cleanTyped } from '../typedText';
import { foldEach, TEXT_END, withoutSpaces } from './fold';

const NUMBER = /^\+?\d*$/;
const DIGITS = /^\d+$/;
const DIGIT_GROUP = /\+ *\d*|\d+/g;
// A Japanese keyboard types its long vowel mark for a dash.
const DASH_IN_NUMBER = /([\d０-９])ー/g;

// A Korean keyboard joins two typed initials, as ㄱ and ㅅ into ㄳ.
const KOREAN_CONSONANT = /[ㄱ-ㅎ]/g;
const splitKnown = memoize(disassemble);

// Seven or more digits, with what people put between them.
const GAP = /[\s()./\p{Pd}−]/u;
const LONG_NUMBER = pattern('g')`(?:\+${GAP}{0,5})?\d(?:${GAP}{0,5}\d){6,}`;
const IN_NUMBER = pattern()`${GAP}|${/[+\p{Nd}]/u}`;
const TRAILING_NUMBER = pattern()`(?<!${IN_NUMBER})${IN_NUMBER}+$`;

// Bookings and banks hide all but the last digits: *0143, (xxx) xxx-0143.
const HIDDEN_DIGITS = /(?<![^\s\d(+-])(?:[*#]|xx|••)[*#x•\s().-]{0,20}(?=\d)/i;

// A pasted number may come in brackets, or after an emoji or "Phone:".
const WRAPPING = pattern()`(?:(?!${LETTER})[^\d+])*`;
const WRAPPED_NUMBER = pattern(
  'i',
)`^${WRAPPING}(?:${PHONE_WORD}${WRAPPING})?(\+?\d(?:(?!${LETTER})[^]){5,}\d)${WRAPPING}$`;

/** Leaves a long number alone, or apart from whatever clings to it. */
const isolateNumbers = (text) =>
  /\d[^]{5,}\d/.test(text)
    ? text.replace(WRAPPED_NUMBER, '$1').replace(LONG_NUMBER, ' $& ')
    : text;

/** The first `length` characters, less any number that may go on after them. */
const cut = (text, length) =>
  text.length < length
    ? text
    : text.slice(0, length).replace(TRAILING_NUMBER, '');

const wordsOf = (passage) => {
  const parts = passage.split(/[\s,]+/);
  const words = [];
  foldEach(parts).forEach((folded, at) => {
    const [text, spaced] = [withoutSpaces(folded), folded.trim()];
    if (!text) return;
    const groups = NUMBER.test(text)
      ? folded.match(DIGIT_GROUP).map(withoutSpaces)
      : undefined;
    const previous = words.at(-1);
    if (previous?.groups && DIGITS.test(text)) {
      previous.typed += ` ${parts[at]}`;
      previous.spaced += ` ${spaced}`;
      previous.text += text;
      previous.groups.push(...groups);
    } else {
      words.push({ typed: parts[at], text, spaced, groups });
    }
  });
  return words;
};

/**
 * The query's distinct words: { typed, text, spaced, groups }, where O'Dell has the
 * `text` "odell" and is `spaced` "o dell". Neighbouring digit groups make one word,
 * and only that has `groups`. Of a long message, the start is read, and its numbers.
 */
export const parseQuery = (query) => {
  const text = cleanTyped(
    cut(query, FIELD_CAPACITY)
      .replaceAll(TEXT_END, '')
      .replace(KOREAN_CONSONANT, splitKnown)
      .replace(DASH_IN_NUMBER, '$1-'),
  );
  const isLong = text.length > QUERY_MAX_LENGTH;
  const start = isLong ? cut(text, QUERY_MAX_LENGTH) : text;
  const passages = [
    ...start.split(HIDDEN_DIGITS).map(isolateNumbers),
    ...((isLong && text.match(LONG_NUMBER)) || []),
  ];
  return uniqBy(passages.flatMap(wordsOf), (word) => word.text);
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
