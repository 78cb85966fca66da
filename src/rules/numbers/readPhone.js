import {
  FIELD_CAPACITY,
  PHONE_MAX_DIGITS,
  PHONE_MIN_DIGITS,
} from '../../config/limits';
import { LETTER, pattern } from '../characters';
import { cleanTyped } from '../typedText';
import { findNumbers, holdsSeveral, LONGEST_RUN } from './findNumbers';
import { LEADING_LABEL } from './labels';
import {
  bareOf,
  digitsOf,
  GAP,
  RUN,
  storedForm,
  withoutDoubtfulTrunk,
} from './run';
import { splitRun } from './splitRun';

// Quotes, brackets, emoji and the like: whatever cannot be part of the number.
const MEANT = pattern()`${LETTER}|${/[\d\p{No}\p{Sc}+*#%]/u}`;
const FROM_FIRST_TO_LAST = pattern()`\(?${MEANT}(?:[^]*${MEANT})?`;
const trimWrapping = (text) => FROM_FIRST_TO_LAST.exec(text)?.[0] ?? '';

const unwrap = (text) => {
  const trimmed = trimWrapping(text);
  return trimWrapping(trimmed.replace(LEADING_LABEL, '')) || trimmed;
};

const ONE_RUN = pattern()`^${RUN}$`;
const GAPS = pattern('g')`${GAP}`;
const EXTENSION =
  /\d[\s).,;(]{0,4}(?:[,;]|x|ext[a-z]{0,6})[\s,;.:=#]{0,4}\d{1,6}#?$/i;

const TWO_NUMBERS = 'This looks like two numbers. Keep one of them';
const HAS_EXTENSION = 'An extension cannot be saved. Remove it';
const TOO_FEW = `Too few digits: use at least ${PHONE_MIN_DIGITS}`;
const TOO_MANY = `Too many digits: use at most ${PHONE_MAX_DIGITS}`;

// In order: the first that applies names the cause.
const FAULTS = [
  [(text, region) => holdsSeveral(findNumbers(text, region)), TWO_NUMBERS],
  [(text) => EXTENSION.test(text), HAS_EXTENSION],
  [
    (text) => LETTER.test(text.replace(GAPS, '')),
    'A number cannot contain letters',
  ],
  [(text) => /[*#]/.test(text), 'A number cannot contain * or #'],
  [(text) => bareOf(text).lastIndexOf('+') > 0, 'A + can only come first'],
  [
    (text) => /[,;]/.test(text),
    'A comma or semicolon starts an extension. Remove it',
  ],
  [
    (text) => /[^\d+]/.test(text.replace(GAPS, '')),
    'A number cannot contain symbols',
  ],
  [(text) => digitsOf(text).length < PHONE_MIN_DIGITS, TOO_FEW],
  [() => true, 'The digits are too far apart. Remove the gap'],
];

const faultInRun = (run, region) => {
  const size = digitsOf(run).length;
  if (size < PHONE_MIN_DIGITS) return TOO_FEW;
  if (size > LONGEST_RUN) return TOO_MANY;
  if (bareOf(run).startsWith('+0')) return 'No country code starts with 0';
  if (withoutDoubtfulTrunk(run) !== run)
    return 'The (0) is not dialled. Remove it';
  const parts = splitRun(run, region);
  if (!parts.includes(run)) {
    const [first] = parts;
    const endsEarly = parts.length === 1 && run.startsWith(first);
    if (!endsEarly || run.includes('/', first.length)) return TWO_NUMBERS;
    // After a + the country is known, and a hint speaks of the length.
    if (!run.includes('+') || /\(\d+$/.test(run)) return HAS_EXTENSION;
  }
  return size > PHONE_MAX_DIGITS ? TOO_MANY : undefined;
};

/**
 * The `phone` to store, or an `error` that names the cause; it is `unfinished` if
 * more typing would mend it. The region helps to tell two numbers from one, but
 * never changes what is stored.
 */
export const readPhone = (typed, region) => {
  if (typed.length >= FIELD_CAPACITY) {
    return { error: `Too long: use at most ${PHONE_MAX_DIGITS} digits` };
  }
  if (typed.trim() === '') return { error: 'Enter a phone number' };
  const text = unwrap(cleanTyped(typed));
  const error = ONE_RUN.test(text)
    ? faultInRun(text, region)
    : FAULTS.find(([applies]) => applies(text, region))[1];
  if (!error) return { phone: storedForm(text) };
  return error === TOO_FEW ? { error, unfinished: true } : { error };
};
