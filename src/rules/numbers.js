import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import {
  FIELD_CAPACITY,
  PHONE_MAX_DIGITS,
  PHONE_MIN_DIGITS,
  SHORTEST_FULL_NUMBER,
} from '../config/limits';
import { cleanTyped } from './typedText';

const PUNCTUATION = /[\s\p{Pd}−ー.·()[\]/,;]/gu;
const BETWEEN_NUMBERS = /[/,;|&\n]|\b(?:or|and)\b|(?=\+)/i;

const countDigits = (text) => text.replace(/\D/g, '').length;

const holdsTwoNumbers = (text) => {
  const total = countDigits(text);
  let before = 0;
  return text.split(BETWEEN_NUMBERS).some((part) => {
    before += countDigits(part);
    return Math.min(before, total - before) >= SHORTEST_FULL_NUMBER;
  });
};

// In order: the first that applies names the cause.
const REFUSALS = [
  [(text) => text === '', 'Enter a phone number'],
  [holdsTwoNumbers, 'This looks like two numbers. Keep one of them'],
  [
    (text) => /\d[\s).]*(?:[,;]|x|ext)[a-z\s,;.:=#]*\d+#?$/i.test(text),
    'An extension cannot be saved. Remove it',
  ],
  [(text) => /[*#]/.test(text), 'A number cannot contain * or #'],
  [(text) => /(?!ー)\p{L}/u.test(text), 'A number cannot contain letters'],
  [(_, bare) => bare.lastIndexOf('+') > 0, 'A + can only come first'],
  [
    (text) => /\d\D*[,;]\D*\d/.test(text),
    'A comma or semicolon starts an extension. Remove it',
  ],
  [(_, bare) => /[^\d+]/.test(bare), 'A number cannot contain symbols'],
  [
    (text) => countDigits(text) < PHONE_MIN_DIGITS,
    `Too few digits: use at least ${PHONE_MIN_DIGITS}`,
  ],
  [
    (text) => countDigits(text) > PHONE_MAX_DIGITS,
    `Too many digits: use at most ${PHONE_MAX_DIGITS}`,
  ],
];

const parsePossible = (phone) => {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.isPossible() ? parsed : undefined;
};

/**
 * The phone to store, or the reason the typed text is not one. No country is
 * guessed: only a number typed with + becomes E.164.
 */
export const readPhone = (typed) => {
  if (typed.length >= FIELD_CAPACITY) {
    return { error: `Too long: use at most ${PHONE_MAX_DIGITS} digits` };
  }
  const text = cleanTyped(typed);
  const bare = text.replace(PUNCTUATION, '');
  const refusal = REFUSALS.find(([applies]) => applies(text, bare));
  return refusal
    ? { error: refusal[1] }
    : { phone: parsePossible(bare)?.number ?? bare };
};

/** Groups a + number for reading. Its digits never change. */
export const formatPhone = (phone) => {
  const parsed = parsePossible(phone);
  return parsed?.number === phone ? parsed.formatInternational() : phone;
};
