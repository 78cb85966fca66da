import { FIELD_CAPACITY, NAME_MAX_LENGTH } from '../config/limits';
import { LETTER } from './characters';

// Direction marks and zero-width spaces come along with pasted text. The two
// joiners stay: emoji and Persian spelling need them.
const STRAY_MARKS =
  /[\u200B\u200E\u200F\u061C\u202A-\u202E\u2060-\u2069\uFEFF\uFFFF]/g;
const VISIBLE = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

const TOO_LONG = `Name is too long: use at most ${NAME_MAX_LENGTH} characters`;

/** The name to store, or the reason the typed text is not one. */
export const readName = (typed) => {
  if (typed.length >= FIELD_CAPACITY) return { error: TOO_LONG };
  const words = typed
    .replace(STRAY_MARKS, '')
    // U+FFFC holds the place of an attachment.
    .replace(/[\s\p{Cc}\uFFFC]+/gu, ' ')
    .trim();
  if (!VISIBLE.test(words)) return { error: 'Enter a name' };
  // Normalising a long pile of accents is slow, and could not shorten it enough.
  if (words.length > 4 * NAME_MAX_LENGTH) return { error: TOO_LONG };
  const name = words.normalize('NFC');
  return [...name].length > NAME_MAX_LENGTH ? { error: TOO_LONG } : { name };
};

/** First letters of the first and last word; empty if there is no letter. */
export const initialsOf = (name) => {
  const letters = name
    .split(' ')
    .flatMap((word) => word.match(LETTER) ?? [])
    .map((letter) => [...letter.toUpperCase()][0]);
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('');
};
